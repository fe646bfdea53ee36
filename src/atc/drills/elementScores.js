/** Returns { key: boolean }. A repeated key is true only if it always passed. */
export const collectElementScores = grade => {
  const scores = {};
  for (const { key, correct } of grade.elements) {
    scores[key] = correct && scores[key] !== false;
  }
  return scores;
};
