import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Text } from './Text';

/** Container for spoken words inside a Card. */
export const Bubble = ({ label, children, style }) => (
  <View style={[styles.bubble, style]}>
    {label && (
      <Text variant="kicker" tone="secondary">
        {label}
      </Text>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  bubble: {
    gap: 3,
    padding: 12,
    borderRadius: Metrics.radius.inset,
    backgroundColor: Palette.surface.page,
  },
});
