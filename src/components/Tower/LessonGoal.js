import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Flag from 'lucide-react-native/icons/flag';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export const LessonGoal = memo(({ goal }) => (
  <View style={styles.bar}>
    <Icon icon={Flag} size={15} tone="accent" />
    <Text variant="caption" style={styles.text}>
      <Text variant="badge" tone="accent">
        {'Goal: '}
      </Text>
      {goal}
    </Text>
  </View>
));

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: Metrics.gutter,
    paddingVertical: 5,
    backgroundColor: Palette.surface.card,
  },
  text: { flex: 1 },
});
