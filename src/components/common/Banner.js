import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Metrics } from '../../theme/Metrics';
import { Tones } from '../../theme/Palette';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline notice. `action` is an optional { label, onPress, loading? }. */
export const Banner = ({
  title,
  message,
  action,
  icon = TriangleAlert,
  tone = 'warning',
  style,
}) => {
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: Tones[tone].fill }, style]}
    >
      <View style={styles.content}>
        <Icon icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="subheading" tone={tone}>
            {title}
          </Text>
          {message && <Text variant="caption">{message}</Text>}
        </View>
      </View>
      {action && <Button variant="ghost" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: 10, padding: 12, borderRadius: Metrics.radius.panel },
  content: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
});
