import { StyleSheet, View } from 'react-native';
import { format } from 'date-fns/format';
import {
  getOverallAccuracy,
  getSessionAccuracy,
} from '../../atc/progress/sessions';
import { formatCount, formatPercent } from '../../utils/format';
import { AccuracyChart, AXIS_WIDTH } from '../Charts/AccuracyChart';
import { Text } from '../common/Text';

const formatSessionDate = session => format(session.endedAt, 'MMM d');

/** `sessions` is a non-empty list of graded sessions, oldest first. */
export const SessionChart = ({ title, sessions }) => {
  const values = sessions.map(session => ({
    accuracy: getSessionAccuracy(session),
    isHollow: session.learnMode,
  }));
  const sessionCount = formatCount(sessions.length, 'session');
  const average = formatPercent(getOverallAccuracy(sessions));
  const first = formatPercent(values[0].accuracy);
  const latest = formatPercent(values.at(-1).accuracy);
  return (
    <View>
      <AccuracyChart
        label={`${title} accuracy over ${sessionCount}: first ${first}, latest ${latest}, average ${average}`}
        values={values}
      />
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" tone="secondary">
          {formatSessionDate(sessions[0])}
        </Text>
        <Text
          variant="caption"
          tone="secondary"
          centered
          style={styles.summary}
        >
          {sessionCount} · average {average}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatSessionDate(sessions.at(-1))}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', gap: 6, paddingLeft: AXIS_WIDTH },
  summary: { flex: 1 },
});
