import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { IconWell } from './IconWell';
import { Text } from './Text';

/** `action` is an optional { label, onPress }. */
export const EmptyState = ({ icon, tone, title, message, action }) => (
  <Card style={styles.card}>
    <IconWell icon={icon} tone={tone} size={48} round />
    <Text role="heading" variant="heading" centered>
      {title}
    </Text>
    <Text variant="bodySmall" tone="secondary" centered>
      {message}
    </Text>
    {action && <Button variant="outline" style={styles.action} {...action} />}
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, padding: 24 },
  action: { marginTop: 6 },
});
