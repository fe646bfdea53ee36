import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

export const PromptCard = ({ instruction, children }) => (
  <Card style={styles.card}>
    <Text variant="kicker" tone="accent" centered>
      {instruction}
    </Text>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
