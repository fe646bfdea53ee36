import { applyTransmission, stepShift } from '../../src/atc/tower/shift';

/**
 * Runs `start` under a controller until `untilSeconds` or the end of the shift.
 * `getCall` is polled once a second, and not for `intervalSeconds` after
 * each transmission. `onStep(previous, next)` observes each simulation step.
 */
export const runShift = (
  start,
  getCall,
  { untilSeconds = Infinity, intervalSeconds = 6, onStep } = {},
) => {
  let shift = start;
  let nextPollSeconds = 0;
  while (!shift.isComplete && shift.elapsedSeconds < untilSeconds) {
    if (shift.elapsedSeconds >= nextPollSeconds) {
      const text = getCall(shift);
      nextPollSeconds = shift.elapsedSeconds + (text ? intervalSeconds : 1);
      if (text) {
        const transcript = { text, alternatives: [] };
        shift = applyTransmission(shift, { transcript }).shift;
      }
    }
    const next = stepShift(shift);
    onStep?.(shift, next);
    shift = next;
  }
  return shift;
};
