import { StyleSheet, View } from 'react-native';
import { Palette } from '../../theme/Palette';
import { ListRow } from './ListRow';

/** The whole row is the switch, so that its target exceeds 44 points. */
export const SwitchRow = ({ value, onChange, ...props }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    trailing={
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    }
    {...props}
  />
);

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: Palette.line.control,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: Palette.accent.base },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: Palette.text.primary,
  },
  thumbOn: { backgroundColor: Palette.text.inverse },
});
