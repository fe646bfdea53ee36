import { StyleSheet, View } from 'react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { formatCallsign } from '../../atc/radio/callsigns';
import { Bubble } from '../common/Bubble';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ListenButton } from '../Radio/ListenButton';

/** Dims the callsign of `call`, so that the phrase stands out. */
const CallText = ({ spoken, call }) => {
  const callsign = formatCallsign(call.aircraft, call.callsignForm).spoken;
  const [before, after] = spoken.split(callsign);
  return (
    <Text>
      {before}
      <Text tone="secondary">{callsign}</Text>
      {after}
    </Text>
  );
};

export const ArticleCard = ({
  entry: { title, usage, examples, reference },
}) => (
  <Card style={styles.card}>
    <Text role="heading" variant="heading">
      {title}
    </Text>
    <Text variant="bodySmall" tone="secondary">
      {usage}
    </Text>
    {examples.map(({ label, spoken, call }) => (
      <Bubble key={label} style={styles.example}>
        <View accessible style={styles.words}>
          <Text variant="kicker" tone="accent">
            {label}
          </Text>
          {call ? (
            <CallText spoken={spoken} call={call} />
          ) : (
            <Text>{spoken}</Text>
          )}
        </View>
        <ListenButton
          compact
          spoken={spoken}
          label={`Listen to ${title}: ${label}`}
        />
      </Bubble>
    ))}
    <View style={styles.reference}>
      <Icon icon={BookOpen} size={13} tone="secondary" />
      <Text variant="monoSmall" tone="secondary" style={styles.words}>
        {`FAA ${reference}`}
      </Text>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 8 },
  example: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  words: { flex: 1, gap: 3 },
  reference: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
