import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Metrics } from '../../theme/Metrics';
import { Tones } from '../../theme/Palette';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * An inline notice. Each action is an optional { label, onPress }. `compact`
 * puts `action` beside the text, and omits the icon.
 */
export const Banner = ({
  title,
  message,
  action,
  secondaryAction,
  icon = TriangleAlert,
  tone = 'warning',
  compact = false,
  style,
}) => {
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: Tones[tone].fill }, style]}
    >
      <View style={styles.content}>
        {!compact && <Icon icon={icon} tone={tone} />}
        <View style={styles.text}>
          <Text variant="subheading" tone={tone}>
            {title}
          </Text>
          {message && <Text variant="caption">{message}</Text>}
        </View>
        {compact && (
          <Button variant="ghost" style={styles.inlineAction} {...action} />
        )}
      </View>
      {action && !compact && (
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
  inlineAction: { alignSelf: 'center', maxWidth: '45%' },
  action: { flex: 1, paddingHorizontal: 6 },
});
