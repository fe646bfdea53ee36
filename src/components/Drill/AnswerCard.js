import { StyleSheet } from 'react-native';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { AnswerParts } from './AnswerParts';

export const AnswerCard = ({ modelAnswer, isDense }) => (
  <Card style={[styles.card, isDense && styles.dense]}>
    {!isDense && (
      <Text role="heading" variant="kicker" tone="secondary">
        Say
      </Text>
    )}
    <AnswerParts parts={modelAnswer.parts} isDense={isDense} />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 8 },
  dense: { padding: 8 },
});
