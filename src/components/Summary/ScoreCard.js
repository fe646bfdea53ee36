import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { AccuracyRing } from './AccuracyRing';

const Statistic = ({ label, value }) => (
  <View accessible>
    <Text variant="caption" tone="secondary">
      {label}
    </Text>
    <Text variant="title">{value}</Text>
  </View>
);

export const ScoreCard = ({ summary: { session, accuracy } }) => (
  <Card style={styles.card}>
    <AccuracyRing accuracy={accuracy} />
    <View style={styles.statistics}>
      <Statistic
        label={session.mode === 'tower' ? 'Right calls' : 'Right answers'}
        value={`${session.correct} of ${session.itemCount}`}
      />
      <Statistic label="Best streak" value={`${session.bestRun} in a row`} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 24,
    rowGap: 14,
    padding: 16,
    borderRadius: Metrics.radius.hero,
  },
  statistics: { gap: 14 },
});
