import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Text } from '../common/Text';
import { formatAccuracy, getAccuracyLevel } from './accuracyLevels';

/** `elements` is a list of { key, label, accuracy }. */
export const WeakestElements = ({ elements }) => (
  <View style={styles.chips}>
    {elements.map(({ key, label, accuracy }) => {
      const { tone, tint } = getAccuracyLevel(accuracy);
      return (
        <View
          key={key}
          accessible
          style={[styles.chip, { backgroundColor: tint }]}
        >
          <Text variant="badge" style={styles.label}>
            {label}
          </Text>
          <Text variant="monoSmall" tone={tone}>
            {formatAccuracy(accuracy)}
          </Text>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: Metrics.radius.button,
  },
  label: { flexShrink: 1 },
});
