import { isDigit, listSteps } from './segments';
import { sumInsertionCosts } from './sound/phonemes';
import { getWordWeight } from './sound/pronounce';
import { getWordLimit } from './soundEdges';
import { PROTECTED_WORDS } from './text/words';

// A step's cost includes fixed penalties, which the cost limit does not.
const PENALTY_ALLOWANCE = 4;

/** Returns the token that holds the middle of `step`. */
const getMainToken = ({ start, end }, lattice) =>
  lattice.tokenByOffset[Math.floor((start + end - 1) / 2)];

/** Returns the cost of what `steps[index]` leaves of its main token. */
const measureRemainder = (steps, index, lattice) => {
  const step = steps[index];
  const token = getMainToken(step, lattice);
  const measureGap = (start, end, isShared) =>
    sumInsertionCosts(lattice.phonemes.slice(start, end)) / (isShared ? 2 : 1);
  const start = Math.max(token.start, steps[index - 1]?.end ?? 0);
  const end = Math.min(token.end, steps[index + 1]?.start ?? Infinity);
  return (
    measureGap(start, step.start, start > token.start) +
    measureGap(step.end, end, end < token.end)
  );
};

// The words beside a prefix confirm it, and the runways differ only in side.
const isTestedValue = step =>
  PROTECTED_WORDS.has(step.word) &&
  step.slotName !== 'prefix' &&
  !(step.slotName === 'runway' && isDigit(step));

/**
 * Makes each step that explains only a part of its token a near miss. If the
 * rest puts a value over the cost limit, like Oscar in "banana split", the step
 * also gets `isDoubtful`, and a drill gives no credit for it.
 */
export const markDoubtfulSteps = (segments, lattice, grammar) => {
  listSteps(segments).forEach((step, index, steps) => {
    const remainderCost = measureRemainder(steps, index, lattice);
    if (remainderCost > 0) {
      const costLimit =
        getWordLimit(step.word, grammar) * getWordWeight(step.word);
      step.kind = 'near_miss';
      step.cost += remainderCost;
      step.isDoubtful =
        isTestedValue(step) && step.cost > costLimit + PENALTY_ALLOWANCE;
    }
  });
};
