import { StyleSheet, View } from 'react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Bubble } from '../common/Bubble';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ListenButton } from '../Radio/ListenButton';

export const MissCard = ({ miss: { prompt, expected, heard, feedback } }) => (
  <Card style={styles.card}>
    <View style={styles.row}>
      <Icon icon={CircleX} tone="danger" />
      <View style={styles.text}>
        <Text variant="subheading">{prompt}</Text>
        <Text variant="caption" tone="secondary">
          {feedback}
        </Text>
      </View>
      <ListenButton compact spoken={expected} label={`Listen: ${prompt}`} />
    </View>
    <Bubble label="Say">
      <Text>{expected}</Text>
      {heard !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {`Heard “${heard}”`}
        </Text>
      )}
    </Bubble>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 2 },
});
