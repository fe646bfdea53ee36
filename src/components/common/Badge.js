import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Tones } from '../../theme/Palette';
import { Icon } from './Icon';
import { Text } from './Text';

/** `description` replaces `label` for screen readers. */
export const Badge = ({ label, description, icon, tone = 'accent', style }) => (
  <View
    accessible
    role={description ? 'img' : undefined}
    aria-label={description}
    style={[styles.badge, { backgroundColor: Tones[tone].fill }, style]}
  >
    {icon && <Icon icon={icon} size={13} tone={tone} />}
    <Text variant="badge" tone={tone}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: Metrics.radius.hero,
  },
});
