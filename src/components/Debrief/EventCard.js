import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../utils/format';
import { Badge } from '../common/Badge';
import { Bubble } from '../common/Bubble';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { EVENT_KINDS } from './eventKinds';

export const EventCard = memo(({ event, isSelected, onSelect }) => {
  const { atSeconds, kind, callsign, title, said, shouldSay, reference } =
    event;
  return (
    <Card
      selected={isSelected}
      accessibilityHint="Shows this moment on the radar."
      onPress={() => onSelect(event)}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="mono">{formatDuration(atSeconds)}</Text>
        <Text variant="mono" tone="secondary" style={styles.callsign}>
          {callsign}
        </Text>
        <Badge {...EVENT_KINDS[kind]} />
      </View>
      <Text variant="subheading">{title}</Text>
      <Bubble label="You said">
        <Text variant="bodySmall" tone={said ? 'primary' : 'secondary'}>
          {said || 'Nothing'}
        </Text>
        <Text variant="kicker" tone="accent" style={styles.secondLabel}>
          What to say
        </Text>
        <Text variant="bodySmall">{shouldSay}</Text>
      </Bubble>
      <Text variant="monoSmall" tone="secondary">
        {reference}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, marginBottom: 10, padding: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  callsign: { flexGrow: 1 },
  secondLabel: { marginTop: 4 },
});
