const MASTERED_WEIGHT = 1;
const UNATTEMPTED_WEIGHT = 4;
const ALWAYS_MISSED_WEIGHT = 12;

/**
 * Returns the relative frequency with which to draw an element. `stat` is its
 * { attempts, correct }, or undefined before the first attempt.
 */
export const getWeaknessWeight = stat => {
  if (!stat?.attempts) {
    return UNATTEMPTED_WEIGHT;
  }
  const errorRate = 1 - stat.correct / stat.attempts;
  return MASTERED_WEIGHT + errorRate * (ALWAYS_MISSED_WEIGHT - MASTERED_WEIGHT);
};
