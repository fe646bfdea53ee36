import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { clampValue } from '../../atc/geometry';
import { getScenario } from '../../atc/tower/scenarios';
import { Metrics } from '../../theme/Metrics';
import { StorageBanner } from '../Progress/StorageBanner';
import { LessonGoal } from './LessonGoal';
import { RadioLog } from './RadioLog';
import { StripList } from './StripList';

// Three rows of strips and two log entries, at a text scale of 1.
const BASE_HEIGHT = 222;
const NEXT_CALL_HEIGHT = 60;

/** Everything below the scopes. `nextCall` is Learn's NextCall element. */
export const ShiftConsole = ({
  shift,
  aircraftViews,
  pushToTalk,
  nextCall,
  onSelect,
}) => {
  const { goal } = getScenario(shift);
  const { fontScale } = useWindowDimensions();
  const textScale = clampValue(fontScale, 1, Metrics.fixedLayoutFontScale);
  // Independent of the content, so the radar keeps its size as strips change.
  const flexBasis =
    (BASE_HEIGHT + (nextCall ? NEXT_CALL_HEIGHT : 0)) * textScale;
  return (
    <View style={[styles.console, { flexBasis }]}>
      {goal && <LessonGoal goal={goal} />}
      <StripList
        aircraftViews={aircraftViews}
        textScale={textScale}
        onSelect={onSelect}
      />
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
  console: { flexGrow: 6, flexShrink: 0.2 },
  banner: { marginTop: 4, marginHorizontal: Metrics.gutter },
});
