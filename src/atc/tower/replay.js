import { clampValue } from '../geometry';
import { restoreKeyframe } from './keyframes';
import { STEP_SECONDS, applyTransmission, stepShift } from './shift';

/**
 * Returns a shift as plain JSON. `config` and `transmissions` determine it; the
 * log, events and keyframes only spare getShiftAt from simulating it again.
 */
export const getRecording = shift => ({
  config: shift.config,
  transmissions: shift.transmissions,
  endSeconds: shift.elapsedSeconds,
  log: shift.log,
  events: shift.events,
  keyframes: shift.keyframes,
});

const stepToTime = (shift, seconds) => {
  let result = shift;
  while (
    result.elapsedSeconds + STEP_SECONDS <= seconds &&
    !result.isComplete
  ) {
    result = stepShift(result);
  }
  return result;
};

/** Returns the shift as it was at `seconds`, ready to be drawn or resumed. */
export const getShiftAt = (recording, seconds) => {
  const targetSeconds = clampValue(seconds, 0, recording.endSeconds);
  const start = restoreKeyframe(recording, targetSeconds);
  const replayed = recording.transmissions
    .slice(start.transmissions.length)
    .filter(({ atSeconds }) => atSeconds <= targetSeconds)
    .reduce(
      (shift, transmission) =>
        applyTransmission(
          stepToTime(shift, transmission.atSeconds),
          transmission,
        ).shift,
      start,
    );
  return stepToTime(replayed, targetSeconds);
};
