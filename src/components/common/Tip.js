import { StyleSheet, View } from 'react-native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Icon } from './Icon';
import { Text } from './Text';

export const Tip = ({ icon = Lightbulb, children, style }) => (
  <View style={[styles.tip, style]}>
    <Icon icon={icon} tone="accent" />
    <Text variant="caption" style={styles.text}>
      {children}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: Metrics.radius.panel,
    borderWidth: 1,
    borderColor: Palette.accent.strong,
    backgroundColor: Palette.accent.faint,
  },
  text: { flex: 1 },
});
