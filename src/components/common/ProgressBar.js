import { StyleSheet, View } from 'react-native';
import { Palette, Tones } from '../../theme/Palette';

/** `fraction` ranges from 0 to 1. */
export const ProgressBar = ({ label, fraction, tone = 'accent', style }) => {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: Tones[tone].color },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: Palette.line.border,
  },
  fill: { height: '100%' },
});
