import { StyleSheet, View } from 'react-native';
import { format } from 'date-fns/format';
import {
  getOverallAccuracy,
  getSessionAccuracy,
} from '../../atc/progress/sessions';
import { useHasLargeText } from '../../hooks/useTextScale';
import { formatCount, formatPercent } from '../../utils/format';
import { AccuracyChart, AXIS_WIDTH } from '../Charts/AccuracyChart';
import { Text } from '../common/Text';

const formatSessionDate = session => format(session.endedAt, 'd MMM');

// The chart's own label gives a screen reader the figures.
const AxisLabel = props => (
  <Text aria-hidden variant="caption" tone="secondary" centered {...props} />
);

/** `sessions` is a non-empty list of graded sessions, oldest first. */
export const SessionChart = ({ title, sessions }) => {
  const hasLargeText = useHasLargeText();
  const values = sessions.map(session => ({
    accuracy: getSessionAccuracy(session),
    isHollow: session.learnMode,
  }));
  const sessionCount = formatCount(sessions.length, 'session');
  const average = formatPercent(getOverallAccuracy(sessions));
  const first = formatPercent(values[0].accuracy);
  const latest = formatPercent(values.at(-1).accuracy);
  const summary = (
    <AxisLabel
      style={styles.summary}
    >{`${sessionCount} · average ${average}`}</AxisLabel>
  );
  return (
    <View>
      <AccuracyChart
        label={`${title} accuracy over ${sessionCount}: first ${first}, latest ${latest}, average ${average}`}
        values={values}
      />
      <View style={styles.axis}>
        <AxisLabel>{formatSessionDate(sessions[0])}</AxisLabel>
        {!hasLargeText && summary}
        <AxisLabel>{formatSessionDate(sessions.at(-1))}</AxisLabel>
      </View>
      {hasLargeText && summary}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 6,
    paddingLeft: AXIS_WIDTH,
  },
  summary: { flexShrink: 1 },
});
