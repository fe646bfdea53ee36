import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Touchable } from './Touchable';

/** Renders as a button when `onPress` is given. */
export const Card = ({ selected = false, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, selected && styles.selected, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: {
    padding: 14,
    borderRadius: Metrics.radius.card,
    borderWidth: 1,
    borderColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
  selected: {
    borderColor: Palette.accent.base,
    backgroundColor: Palette.accent.faint,
  },
});
