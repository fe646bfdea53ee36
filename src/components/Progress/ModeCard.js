import { StyleSheet, View } from 'react-native';
import { getWeakestElements } from '../../atc/progress/weakestElements';
import { MODES } from '../../constants/modes';
import { formatCount, formatPercent } from '../../utils/format';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { SessionChart } from './SessionChart';
import { WeakestElements } from './WeakestElements';

const describeBest = (best, sessions) => {
  if (best) {
    const accuracy = formatPercent(best.bestAccuracy);
    return `Session bests: ${accuracy} · ${best.bestRun} in a row`;
  }
  return sessions.length > 0
    ? 'Ten answers in Practice set a best'
    : 'Finish a session to see a chart here';
};

const describeShift = ({ score, handled, conflicts }) =>
  [
    formatCount(score, 'point'),
    `${handled} handled`,
    formatCount(conflicts, 'conflict'),
  ].join(' · ');

/** The bests, chart and weakest elements of `mode`. */
export const ModeCard = ({
  mode,
  title = MODES[mode].title,
  progress,
  onPress,
}) => {
  const recentSessions = progress.recentSessions[mode] ?? [];
  const sessions = recentSessions.filter(session => session.itemCount > 0);
  const lastShift = recentSessions.at(-1)?.shift;
  const weakestElements = getWeakestElements(progress, mode);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={MODES[mode].icon}
        title={title}
        hint={describeBest(progress.personalBests[mode], sessions)}
        onPress={onPress}
      />
      {sessions.length > 0 && (
        <View style={styles.part}>
          <SessionChart title={MODES[mode].title} sessions={sessions} />
        </View>
      )}
      {lastShift && (
        <View style={styles.part}>
          <Text variant="kicker" tone="secondary">
            Last shift
          </Text>
          <Text variant="bodySmall">{describeShift(lastShift)}</Text>
        </View>
      )}
      {weakestElements.length > 0 && (
        <View style={styles.part}>
          <Text variant="kicker" tone="secondary">
            Weakest
          </Text>
          <WeakestElements elements={weakestElements} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  part: { gap: 6, paddingBottom: 12 },
});
