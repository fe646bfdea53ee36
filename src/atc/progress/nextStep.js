import { getOverallAccuracy, MODE_ORDER } from './sessions';
import { getWeakestElements } from './weakestElements';

const PASSING_ACCURACY = 0.8;
const SAMPLE_SESSION_COUNT = 3;

const FIRST_SESSION_REASONS = {
  alphabet: 'Every call is built from these 26 words',
  callsign: 'Put your letters to work on tail numbers',
  traffic: 'Learn to point out traffic by the clock',
  phrase: 'Learn the standard clearances and readbacks',
  tower: 'You have the words: now work the tower',
};

/** `accuracy` covers the latest Practice sessions and is null without one. */
const assessMode = (progress, mode) => {
  const sessions = progress.recentSessions[mode] ?? [];
  const practiceSessions = sessions
    .filter(session => !session.learnMode && session.itemCount > 0)
    .slice(-SAMPLE_SESSION_COUNT);
  return {
    mode,
    lastEndedAt: sessions.at(-1)?.endedAt ?? null,
    accuracy:
      practiceSessions.length > 0 ? getOverallAccuracy(practiceSessions) : null,
  };
};

const describeWeakestElement = (progress, mode) => {
  const [weakest] = getWeakestElements(progress, mode);
  if (!weakest) {
    return null;
  }
  const [kind] = weakest.key.split(':');
  return kind === 'letter' || kind === 'phrase'
    ? `“${weakest.label}” is your weakest ${kind}`
    : `${weakest.label} is your weakest element`;
};

const explainStep = (progress, { mode, accuracy, lastEndedAt }, learnMode) => {
  if (lastEndedAt === null) {
    return FIRST_SESSION_REASONS[mode];
  }
  if (accuracy === null && !learnMode) {
    return 'Now try it with the answers hidden';
  }
  return (
    describeWeakestElement(progress, mode) ?? 'A short session keeps it fresh'
  );
};

const compareByLastSession = (first, second) =>
  Date.parse(first.lastEndedAt) - Date.parse(second.lastEndedAt);

/**
 * Suggests the most basic mode below PASSING_ACCURACY, or the least recently
 * completed one when every mode passes. A mode's first session is in Learn.
 */
export const suggestNextStep = (progress, hasAccess) => {
  const modes = hasAccess ? MODE_ORDER : ['alphabet'];
  const assessments = modes.map(mode => assessMode(progress, mode));
  const next =
    assessments.find(({ accuracy }) => (accuracy ?? 0) < PASSING_ACCURACY) ??
    assessments.sort(compareByLastSession)[0];
  const learnMode = !hasAccess || next.lastEndedAt === null;
  return {
    mode: next.mode,
    learnMode,
    reason: explainStep(progress, next, learnMode),
  };
};
