/** Stores a completed alphabet Practice session of ten correct answers. */
export const storeCompletedSession = records => {
  const sessionId = records.startSession({
    mode: 'alphabet',
    learnMode: false,
    countsForBest: true,
  });
  for (let index = 0; index < 10; index += 1) {
    records.recordAttempt(sessionId, {
      prompt: 'Q',
      expected: 'Quebec',
      heard: 'Quebec',
      elementScores: { 'letter:Q': true },
      correct: true,
    });
  }
  records.completeSession(sessionId);
};
