import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../common/Card';
import { MaxFontScaleContext, Text } from '../common/Text';
import { ListenButton } from '../Radio/ListenButton';
import { AnswerParts } from './AnswerParts';
import { TrafficScope } from './TrafficScope';
import { WORKED_EXAMPLES } from './workedExamples';

export const WorkedExample = memo(({ mode }) => {
  const { title, introduction, trafficItem, getParts, notes } =
    WORKED_EXAMPLES[mode];
  const parts = getParts();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="kicker" tone="accent">
          Example
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="bodySmall" tone="secondary">
          {introduction}
        </Text>
      </View>
      {trafficItem && (
        // Larger text in the scope's corners would cover its compass.
        <MaxFontScaleContext value={1}>
          <TrafficScope item={trafficItem} showsAnswer style={styles.scope} />
        </MaxFontScaleContext>
      )}
      <AnswerParts parts={parts} />
      <ListenButton spoken={parts.map(part => part.spoken).join(', ')} />
      {notes.map(note => (
        <Text key={note} variant="bodySmall" tone="secondary">
          {note}
        </Text>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { gap: 3 },
  scope: { height: 290 },
});
