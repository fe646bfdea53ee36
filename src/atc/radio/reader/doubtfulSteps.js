import { listSteps } from './segments';
import { sumGapCosts } from './sound/phonemes';
import { pronounceRadioWord } from './sound/pronounce';

// A step's cost includes fixed penalties, which the cost limit does not.
const PENALTY_ALLOWANCE = 5;

/**
 * Makes each step that explains only a part of its token a near miss. If the
 * rest puts it over the cost limit, like Oscar in "banana split", the step also
 * gets `isDoubtful`, and a drill gives no credit for it.
 */
export const markDoubtfulSteps = (segments, lattice, { favoredWordLimit }) => {
  const allSteps = listSteps(segments);
  allSteps.forEach((step, index) => {
    const start = Math.max(
      step.firstToken.start,
      allSteps[index - 1]?.end ?? 0,
    );
    const end = Math.min(
      step.lastToken.end,
      allSteps[index + 1]?.start ?? Infinity,
    );
    const skippedCost =
      sumGapCosts(lattice.phonemes.slice(start, step.start)) +
      sumGapCosts(lattice.phonemes.slice(step.end, end));
    const costLimit =
      favoredWordLimit * sumGapCosts(pronounceRadioWord(step.word));
    if (skippedCost > 0) {
      step.kind = 'near_miss';
      step.isDoubtful = step.cost + skippedCost > costLimit + PENALTY_ALLOWANCE;
    }
  });
};
