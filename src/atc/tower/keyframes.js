const KEYFRAME_INTERVAL_SECONDS = 10;

/**
 * Stores a snapshot at each interval, so that a replay never simulates more
 * than one interval. The append-only lists are stored as their lengths.
 */
export const captureKeyframe = shift => {
  if (shift.elapsedSeconds % KEYFRAME_INTERVAL_SECONDS !== 0) {
    return shift;
  }
  const { log, events, transmissions, keyframes, ...snapshot } = shift;
  const keyframe = {
    snapshot,
    logLength: log.length,
    eventCount: events.length,
    transmissionCount: transmissions.length,
  };
  return { ...shift, keyframes: [...keyframes, keyframe] };
};

/** Returns the shift at the last keyframe of `recording` up to `seconds`. */
export const restoreKeyframe = (recording, seconds) => {
  const index = Math.min(
    Math.floor(seconds / KEYFRAME_INTERVAL_SECONDS),
    recording.keyframes.length - 1,
  );
  const { snapshot, logLength, eventCount, transmissionCount } =
    recording.keyframes[index];
  return {
    ...snapshot,
    log: recording.log.slice(0, logLength),
    events: recording.events.slice(0, eventCount),
    transmissions: recording.transmissions.slice(0, transmissionCount),
    keyframes: recording.keyframes.slice(0, index + 1),
  };
};
