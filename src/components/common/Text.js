import { createContext, useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { Tones } from '../../theme/Palette';
import { TypeScale } from '../../theme/TypeScale';

/** Upper bound on the system font scale; a fixed layout provides a lower one. */
export const MaxFontScaleContext = createContext(2);

/** `variant` is a TypeScale key and `tone` is a Tones key. */
export const Text = ({
  variant = 'body',
  tone = 'primary',
  centered = false,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
    style={[styles[variant], styles[tone], centered && styles.centered, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  ...TypeScale,
  ...Object.fromEntries(
    Object.entries(Tones).map(([tone, { color }]) => [tone, { color }]),
  ),
  centered: { textAlign: 'center' },
});
