import { ActivityIndicator, StyleSheet } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Palette, Tones } from '../../theme/Palette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  main: 'inverse',
  filled: 'inverse',
  outline: 'accent',
  ghost: 'primary',
  link: 'accent',
};

export const Button = ({
  label,
  icon,
  trailingIcon,
  variant = 'filled',
  loading = false,
  disabled = false,
  style,
  ...props
}) => {
  const tone = TONE_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.base, styles[variant], style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={Tones[tone].color} />}
      {!loading && icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant={variant === 'main' ? 'label' : 'button'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} tone={tone} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: Metrics.radius.inset,
  },
  main: {
    paddingVertical: 14,
    borderRadius: Metrics.radius.control,
    backgroundColor: Palette.accent.base,
    boxShadow: Metrics.accentShadow,
  },
  filled: { backgroundColor: Palette.accent.base },
  outline: { borderWidth: 1.5, borderColor: Palette.accent.base },
  ghost: { backgroundColor: Palette.surface.raised },
  link: { paddingHorizontal: 8 },
  label: { flexShrink: 1 },
});
