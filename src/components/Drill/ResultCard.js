import { StyleSheet, View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Palette } from '../../theme/Palette';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The verdict on one answer; `children` is the drill's own detail. */
export const ResultCard = ({
  result: { grade, isCounted },
  isDense,
  style,
  children,
}) => {
  const tone = grade.correct ? 'success' : 'danger';
  return (
    <Card
      role="status"
      style={[styles.card, styles[tone], isDense && styles.dense, style]}
    >
      <View style={styles.row}>
        <Icon
          icon={grade.correct ? CircleCheck : CircleX}
          size={22}
          tone={tone}
        />
        <Text
          role="heading"
          variant={isDense ? 'subheading' : 'heading'}
          tone={tone}
          style={styles.text}
        >
          {grade.correct ? 'Correct' : grade.feedback.replace(/\.$/, '')}
        </Text>
        {!isCounted && <Badge label="Not counted" tone="secondary" />}
      </View>
      {children}
      {grade.tips.map(tip => (
        <View key={tip} style={styles.row}>
          <Icon icon={Lightbulb} size={16} tone="accent" />
          <Text variant="caption" style={styles.text}>
            {tip}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10 },
  dense: { gap: 6, padding: 10 },
  success: { borderColor: Palette.success.border },
  danger: { borderColor: Palette.danger.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
