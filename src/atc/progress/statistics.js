const LETTER_KEY_PREFIX = 'letter:';
const EMPTY_STAT = { attempts: 0, correct: 0 };

export const MASTERY_ACCURACY = 0.9;

export const getStatAccuracy = stat => stat.correct / stat.attempts;

/** Adds `elementScores` to `stats`, or subtracts them when `increment` is -1. */
const addScores = (stats, elementScores, increment) => {
  const updatedStats = { ...stats };
  for (const [key, isCorrect] of Object.entries(elementScores)) {
    const stat = stats[key] ?? EMPTY_STAT;
    updatedStats[key] = {
      attempts: stat.attempts + increment,
      correct: stat.correct + (isCorrect ? increment : 0),
    };
    if (updatedStats[key].attempts <= 0) {
      delete updatedStats[key];
    }
  }
  return updatedStats;
};

const replaceScores = (stats, removedScores, addedScores) =>
  addScores(addScores(stats, removedScores, -1), addedScores, 1);

export const updateElementStats = (
  elementStats,
  { session, attempt, replacedAttempt },
) => ({
  ...elementStats,
  [session.mode]: replaceScores(
    elementStats[session.mode] ?? {},
    replacedAttempt?.elementScores ?? {},
    attempt.elementScores,
  ),
});

/** Converts { 'letter:Q': true } to { Q: true }. */
const getLetterScores = (elementScores = {}) =>
  Object.fromEntries(
    Object.entries(elementScores)
      .filter(([key]) => key.startsWith(LETTER_KEY_PREFIX))
      .map(([key, score]) => [key.slice(LETTER_KEY_PREFIX.length), score]),
  );

/** Counts the alphabet drill only, in both Learn and Practice. */
export const updateLetterStats = (
  letterStats,
  { session, attempt, replacedAttempt },
) => {
  if (session.mode !== 'alphabet') {
    return letterStats;
  }
  const scores = getLetterScores(attempt.elementScores);
  const removedScores = getLetterScores(replacedAttempt?.elementScores);
  const stats = replaceScores(letterStats, removedScores, scores);
  for (const letter of Object.keys(scores)) {
    stats[letter] = { letter, ...stats[letter], lastAt: attempt.at };
  }
  return stats;
};
