import { Pressable, StyleSheet } from 'react-native';
import { Metrics } from '../../theme/Metrics';

/** Base of every control: role, minimum target size and pressed feedback. */
export const Touchable = ({
  role = 'button',
  disabled = false,
  style,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      pressed && styles.pressed,
      disabled && styles.disabled,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: Metrics.touchTarget, minHeight: Metrics.touchTarget },
  pressed: { opacity: Metrics.opacity.pressed, transform: [{ scale: 0.985 }] },
  disabled: { opacity: Metrics.opacity.disabled },
});
