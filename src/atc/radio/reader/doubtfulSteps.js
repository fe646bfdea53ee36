import { listSteps } from './segments';
import { sumGapCosts } from './sound/phonemes';
import { pronounceRadioWord } from './sound/pronounce';

// A step's cost includes fixed penalties, which the cost limit does not.
const PENALTY_ALLOWANCE = 5;

/**
 * Sets `isDoubtful` on each step that is within its cost limit only because the
 * rest of its token was skipped, like Quebec in "cupcake". A drill gives no
 * credit for such a letter or value.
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
    step.isDoubtful =
      skippedCost > 0 &&
      step.cost + skippedCost > costLimit + PENALTY_ALLOWANCE;
  });
};
