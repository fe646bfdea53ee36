import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Metrics } from '../../theme/Metrics';
import { Palette, Tones } from '../../theme/Palette';
import { formatDuration } from '../../utils/format';
import { EVENT_KINDS } from './eventKinds';

const THUMB_SIZE = 20;
const STEP_SECONDS = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// Keyed by screen reader action and by keyboard key.
const STEP_SIGNS = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

const formatOffset = (seconds, endSeconds) =>
  `${(100 * seconds) / Math.max(endSeconds, 1)}%`;

const EventMarks = memo(({ events, endSeconds }) =>
  events.map(({ atSeconds, kind }, index) => (
    <View
      key={index}
      style={[
        styles.mark,
        {
          left: formatOffset(atSeconds, endSeconds),
          backgroundColor: Tones[EVENT_KINDS[kind].tone].color,
        },
      ]}
    />
  )),
);

/** The replay's position, with a mark at each event. `onSeek` must clamp. */
export const ReplaySlider = ({ atSeconds, endSeconds, events, onSeek }) => {
  const [trackWidth, setTrackWidth] = useState(1);

  const gesture = useMemo(() => {
    const handleTouch = ({ x }) =>
      onSeek(Math.round(((x - THUMB_SIZE / 2) / trackWidth) * endSeconds));
    return Gesture.Pan()
      .minDistance(0)
      .runOnJS(true)
      .onBegin(handleTouch)
      .onUpdate(handleTouch);
  }, [endSeconds, onSeek, trackWidth]);

  const handleStep = inputName => {
    if (STEP_SIGNS[inputName]) {
      onSeek(atSeconds + STEP_SIGNS[inputName] * STEP_SECONDS);
    }
  };

  const offset = formatOffset(atSeconds, endSeconds);
  const times = [atSeconds, endSeconds].map(time => formatDuration(time, 1));
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        tabIndex={0}
        role="slider"
        aria-label="Replay position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(endSeconds)}
        aria-valuenow={Math.floor(atSeconds)}
        aria-valuetext={times.join(' of ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event =>
          handleStep(event.nativeEvent.actionName)
        }
        onKeyDown={event => handleStep(event.nativeEvent.key)}
        style={styles.slider}
      >
        <View
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <View style={[styles.fill, { width: offset }]} />
          <EventMarks events={events} endSeconds={endSeconds} />
          <View style={[styles.thumb, { left: offset }]} />
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  slider: {
    flex: 1,
    justifyContent: 'center',
    height: Metrics.touchTarget,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    justifyContent: 'center',
    height: 4,
    borderRadius: 2,
    backgroundColor: Palette.line.control,
  },
  fill: { height: 4, borderRadius: 2, backgroundColor: Palette.accent.base },
  mark: {
    position: 'absolute',
    width: 3,
    height: 14,
    marginLeft: -1.5,
    borderRadius: 1.5,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: Palette.surface.card,
    backgroundColor: Palette.text.primary,
  },
});
