import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { ListenButton } from '../Radio/ListenButton';

export const CharacterTile = ({
  entry: { character, title, pronunciation },
}) => (
  <Card style={styles.tile}>
    <Text variant="monoLarge" tone="accent">
      {character}
    </Text>
    <View accessible style={styles.words}>
      <Text variant="label">{title}</Text>
      <Text variant="caption" tone="secondary">
        {pronunciation}
      </Text>
    </View>
    <ListenButton compact spoken={title} label={`Listen to ${title}`} />
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 0,
  },
  words: { flex: 1, marginLeft: 10, marginRight: -8 },
});
