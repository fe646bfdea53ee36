import { StyleSheet, View } from 'react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useTextScale';
import { Metrics } from '../../theme/Metrics';
import { Tones } from '../../theme/Palette';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * An inline notice. Each action is an optional { label, onPress }. A single
 * action sits beside the text, in place of the icon, unless the text is large.
 */
export const Banner = ({
  title,
  message,
  action,
  secondaryAction,
  icon = TriangleAlert,
  tone = 'warning',
  style,
}) => {
  const hasLargeText = useHasLargeText();
  const isInline = Boolean(action) && !secondaryAction && !hasLargeText;
  const actionStyle = !hasLargeText && styles.sharedRowAction;
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        isInline && styles.inline,
        { backgroundColor: Tones[tone].fill },
        style,
      ]}
    >
      <View style={[styles.text, isInline && styles.fill]}>
        <View style={styles.titleRow}>
          {!isInline && <Icon icon={icon} tone={tone} />}
          <Text variant="subheading" tone={tone} style={styles.fill}>
            {title}
          </Text>
        </View>
        {message && <Text variant="caption">{message}</Text>}
      </View>
      {isInline && (
        <Button variant="ghost" style={styles.inlineAction} {...action} />
      )}
      {!isInline && action && (
        <View style={[styles.actions, !hasLargeText && styles.row]}>
          <Button variant="ghost" style={actionStyle} {...action} />
          {secondaryAction && (
            <Button variant="ghost" style={actionStyle} {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: 10, padding: 12, borderRadius: Metrics.radius.panel },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { gap: 3 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  actions: { gap: 8 },
  row: { flexDirection: 'row' },
  inlineAction: { maxWidth: '45%' },
  sharedRowAction: { flex: 1, paddingHorizontal: 6 },
});
