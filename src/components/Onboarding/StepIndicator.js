import { StyleSheet, View } from 'react-native';
import { Palette } from '../../theme/Palette';

export const StepIndicator = ({ stepIndex, stepCount }) => (
  <View
    accessible
    role="img"
    aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
    style={styles.row}
  >
    {Array.from({ length: stepCount }, (_, index) => (
      <View
        key={index}
        style={[styles.dot, index === stepIndex && styles.current]}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: Palette.line.control,
  },
  current: { width: 20, backgroundColor: Palette.accent.base },
});
