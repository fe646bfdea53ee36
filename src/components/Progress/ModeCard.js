import { StyleSheet, View } from 'react-native';
import { getWeakestElements } from '../../atc/progress/weakestElements';
import { MODES } from '../../constants/modes';
import { formatPercent } from '../../utils/format';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SessionChart } from './SessionChart';
import { WeakestElements } from './WeakestElements';

const describeBest = (best, sessions) => {
  if (best) {
    return `Best ${formatPercent(best.bestAccuracy)} · best run ${
      best.bestRun
    }`;
  }
  return sessions.length > 0
    ? 'Ten answers in Practice set a best'
    : 'Finish a session to start this chart';
};

export const ModeCard = ({ mode, progress, onPress }) => {
  const { title, icon } = MODES[mode];
  const sessions = (progress.recentSessions[mode] ?? []).filter(
    session => session.itemCount > 0,
  );
  const weakestElements = getWeakestElements(progress, mode);
  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={title}
        hint={describeBest(progress.personalBests[mode], sessions)}
        onPress={onPress}
      />
      {sessions.length > 0 && (
        <View style={styles.part}>
          <SessionChart title={title} sessions={sessions} />
        </View>
      )}
      {weakestElements.length > 0 && (
        <View style={styles.part}>
          <WeakestElements elements={weakestElements} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  part: { paddingBottom: 12 },
});
