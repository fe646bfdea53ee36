import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Metrics } from '../../theme/Metrics';
import { Tones } from '../../theme/Palette';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline notice. Each action is an optional { label, onPress }. */
export const Banner = ({
  title,
  message,
  action,
  secondaryAction,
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
      {action && (
        <View style={styles.content}>
          <Button variant="ghost" style={styles.action} {...action} />
          {secondaryAction && (
            <Button
              variant="ghost"
              style={styles.action}
              {...secondaryAction}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: 10, padding: 12, borderRadius: Metrics.radius.panel },
  content: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
  action: { flex: 1, paddingHorizontal: 6 },
});
