import { StyleSheet, View } from 'react-native';
import { getScenario } from '../../atc/tower/scenarios';
import { useTextScale } from '../../hooks/useTextScale';
import { Metrics } from '../../theme/Metrics';
import { StorageBanner } from '../Progress/StorageBanner';
import { LessonGoal } from './LessonGoal';
import { RadioLog } from './RadioLog';
import { StripList, useStripSize } from './StripList';

const MAX_STRIP_ROW_COUNT = 3;
// Two log entries of two lines and a call of three, at a text scale of 1.
const LOG_HEIGHT = 78;
const NEXT_CALL_HEIGHT = 86;

/** Everything below the scopes. `nextCall` is Learn's NextCall element. */
export const ShiftConsole = ({
  shift,
  aircraftViews,
  pushToTalk,
  nextCall,
  onSelect,
}) => {
  const { goal } = getScenario(shift);
  const textScale = useTextScale();
  const { rowHeight } = useStripSize();
  // Independent of the content, so the radar keeps its size as strips change.
  const minHeight =
    MAX_STRIP_ROW_COUNT * rowHeight +
    (nextCall ? NEXT_CALL_HEIGHT * textScale : 0);
  const flexBasis = minHeight + LOG_HEIGHT * textScale;
  return (
    <View style={[styles.console, { minHeight, flexBasis }]}>
      {goal && <LessonGoal goal={goal} />}
      <StripList aircraftViews={aircraftViews} onSelect={onSelect} />
      <StorageBanner style={styles.banner} />
      <RadioLog
        log={shift.log}
        openingHint="Callsign first. Tap ? to see what you can say."
        pushToTalk={pushToTalk}
      />
      {nextCall}
    </View>
  );
};

const styles = StyleSheet.create({
  console: { flexGrow: 6, flexShrink: 0.5 },
  banner: { marginTop: 4, marginHorizontal: Metrics.gutter },
});
