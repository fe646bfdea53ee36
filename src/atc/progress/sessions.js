/** The values of a session's `mode`, from basic to advanced. */
export const MODE_ORDER = [
  'alphabet',
  'callsign',
  'traffic',
  'phrase',
  'tower',
];

export const RECENT_SESSION_COUNT = 30;

export const createSession = ({
  id,
  mode,
  learnMode = false,
  countsForBest = true,
  startedAt,
}) => ({
  id,
  mode,
  learnMode,
  countsForBest,
  startedAt,
  endedAt: null,
  itemCount: 0,
  correct: 0,
  bestRun: 0,
  status: 'active',
  shift: null,
});

/** `runLength` is the run within the session, including `attempt`. */
export const countAttempt = (
  session,
  { attempt, replacedAttempt, runLength },
) => ({
  ...session,
  itemCount: session.itemCount + (replacedAttempt ? 0 : 1),
  correct:
    session.correct +
    (attempt.correct ? 1 : 0) -
    (replacedAttempt?.correct ? 1 : 0),
  bestRun: Math.max(session.bestRun, runLength),
});

/** Selects the fields of a tower shift's result that its session stores. */
export const summarizeShift = (shiftResult, scenarioId = null) => ({
  scenarioId,
  score: shiftResult.score,
  handled: shiftResult.handled,
  conflicts: shiftResult.conflicts,
  goArounds: shiftResult.goArounds,
  durationSeconds: shiftResult.durationSeconds,
  lessonPassed: shiftResult.lesson?.passed ?? null,
  evaluationTotal: shiftResult.evaluation?.total ?? null,
});

export const getSessionAccuracy = ({ correct, itemCount }) =>
  itemCount === 0 ? 0 : correct / itemCount;

/** Returns the accuracy over all the attempts of `sessions`. */
export const getOverallAccuracy = sessions =>
  getSessionAccuracy({
    correct: sessions.reduce((sum, session) => sum + session.correct, 0),
    itemCount: sessions.reduce((sum, session) => sum + session.itemCount, 0),
  });

export const addRecentSession = (recentSessions, { session }) => ({
  ...recentSessions,
  [session.mode]: [...(recentSessions[session.mode] ?? []), session].slice(
    -RECENT_SESSION_COUNT,
  ),
});

export const addPassedLesson = (passedLessons, { session: { shift } }) =>
  shift?.lessonPassed && !passedLessons.includes(shift.scenarioId)
    ? [...passedLessons, shift.scenarioId]
    : passedLessons;
