import { applyTransmission, stepShift } from '../../src/atc/tower/shift';

/**
 * Runs `start` under a controller until `untilSeconds` or the end of the shift.
 * The controller looks once a second, and pauses for `intervalSeconds` after
 * each transmission. `onStep(previous, next)` observes each simulation step.
 */
export const runShift = (
  start,
  getCall,
  { untilSeconds = Infinity, intervalSeconds = 6, onStep } = {},
) => {
  let shift = start;
  let nextLookSeconds = 0;
  while (!shift.isComplete && shift.elapsedSeconds < untilSeconds) {
    if (shift.elapsedSeconds >= nextLookSeconds) {
      const text = getCall(shift);
      nextLookSeconds = shift.elapsedSeconds + (text ? intervalSeconds : 1);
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
