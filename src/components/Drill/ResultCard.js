import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Palette } from '../../theme/Palette';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const formatVerdict = ({ correct, feedback }) =>
  correct ? 'Correct' : feedback.replace(/\.$/, '');

// Both icons stay mounted, because mounting an SVG would delay the verdict.
const VerdictIcon = memo(({ isWrong }) => (
  <View>
    <View testID="correct-icon" style={isWrong && styles.hidden}>
      <Icon icon={CircleCheck} size={22} tone="success" />
    </View>
    <View
      testID="wrong-icon"
      style={[StyleSheet.absoluteFill, !isWrong && styles.hidden]}
    >
      <Icon icon={CircleX} size={22} tone="danger" />
    </View>
  </View>
));

/**
 * The verdict on one answer; `children` is the drill's own detail. While
 * `result` is null the card is mounted but hidden, so that it appears sooner.
 */
export const ResultCard = ({ result, isDense, style, children }) => {
  const isWrong = result !== null && !result.grade.correct;
  const tone = isWrong ? 'danger' : 'success';
  return (
    <Card
      testID="result-card"
      role="status"
      aria-hidden={!result}
      style={[
        styles.card,
        styles[tone],
        isDense && styles.dense,
        !result && styles.hidden,
        style,
      ]}
    >
      <View style={styles.row}>
        <VerdictIcon isWrong={isWrong} />
        <Text
          role="heading"
          variant={isDense ? 'subheading' : 'heading'}
          tone={tone}
          style={styles.text}
        >
          {result && formatVerdict(result.grade)}
        </Text>
        {result && !result.isCounted && (
          <Badge label="Not counted" tone="secondary" />
        )}
      </View>
      {children}
      {result?.grade.tips.map(tip => (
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
  hidden: { opacity: 0, pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
