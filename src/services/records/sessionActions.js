import { v4 as createUuid } from 'uuid';
import { getNewBests } from '../../atc/progress/bests';
import { advanceRun, EMPTY_RUN } from '../../atc/progress/runs';
import {
  countAttempt,
  createSession,
  getSessionAccuracy,
  summarizeShift,
} from '../../atc/progress/sessions';
import { formatLocalDate } from '../../atc/progress/dailyStreak';

// Bounds the size of a page. Fifteen seconds of speech is about 300 characters.
const MAX_TEXT_LENGTH = 500;

const truncateText = text => text.slice(0, MAX_TEXT_LENGTH);

/** Converts session commands to events. A session that has ended ignores them. */
export const createSessionActions = ({ getData, dispatchEvent, clock }) => {
  // Session id => { session, run, lastAttempt }
  const activeSessions = new Map();

  const getTimestamp = () => clock.getNow().toISOString();

  const startSession = ({ mode, learnMode, countsForBest }) => {
    const session = createSession({
      id: createUuid(),
      mode,
      learnMode,
      countsForBest,
      startedAt: getTimestamp(),
    });
    activeSessions.set(session.id, {
      session,
      run: EMPTY_RUN,
      lastAttempt: null,
    });
    dispatchEvent('session_started', { session });
    return session.id;
  };

  const saveAttempt = (sessionId, answer, { replacesLast }) => {
    const active = activeSessions.get(sessionId);
    if (!active) {
      return;
    }
    const replacedAttempt = replacesLast ? active.lastAttempt : null;
    const attempt = {
      id: replacedAttempt?.id ?? createUuid(),
      sessionId,
      prompt: truncateText(answer.prompt),
      expected: truncateText(answer.expected),
      heard: truncateText(answer.heard),
      elementScores: answer.elementScores,
      correct: answer.correct,
      at: getTimestamp(),
    };
    const run = advanceRun(active.run, { attempt, replacedAttempt });
    const session = countAttempt(active.session, {
      attempt,
      replacedAttempt,
      runLength: run.current,
    });
    activeSessions.set(sessionId, { session, run, lastAttempt: attempt });
    dispatchEvent('attempt_recorded', { session, attempt, replacedAttempt });
  };

  const listUnlockedAchievements = sessionId =>
    Object.values(getData('achievements'))
      .filter(achievement => achievement.unlockedInSessionId === sessionId)
      .map(achievement => achievement.id);

  /** Returns the session's summary, or null if the session has already ended. */
  const completeSession = (sessionId, { shiftResult, scenarioId } = {}) => {
    const active = activeSessions.get(sessionId);
    if (!active) {
      return null;
    }
    const session = {
      ...active.session,
      endedAt: getTimestamp(),
      status: 'completed',
      shift: shiftResult ? summarizeShift(shiftResult, scenarioId) : null,
    };
    const newBests = getNewBests(getData('personalBests'), session);
    const localDate = formatLocalDate(clock.getNow());
    activeSessions.delete(sessionId);
    dispatchEvent('session_completed', { session, localDate });
    return {
      session,
      accuracy: getSessionAccuracy(session),
      newBests,
      unlockedAchievements: listUnlockedAchievements(sessionId),
    };
  };

  const markAbandoned = (session, endedAt) =>
    dispatchEvent('session_abandoned', {
      session: { ...session, endedAt, status: 'abandoned' },
    });

  const abandonSession = sessionId => {
    const active = activeSessions.get(sessionId);
    if (active) {
      activeSessions.delete(sessionId);
      markAbandoned(active.session, getTimestamp());
    }
  };

  /** Abandons the sessions of a killed process, whose end time is unknown. */
  const abandonOrphanedSessions = () =>
    getData('sessions')
      .filter(
        ({ id, status }) => status === 'active' && !activeSessions.has(id),
      )
      .forEach(session => markAbandoned(session, null));

  const deleteProgress = () => {
    activeSessions.clear();
    dispatchEvent('progress_reset', {});
  };

  return {
    startSession,
    recordAttempt: (sessionId, answer) =>
      saveAttempt(sessionId, answer, { replacesLast: false }),
    replaceLastAttempt: (sessionId, answer) =>
      saveAttempt(sessionId, answer, { replacesLast: true }),
    completeSession,
    abandonSession,
    abandonOrphanedSessions,
    deleteProgress,
  };
};
