import { getSessionAccuracy } from './sessions';

const MIN_ITEM_COUNT = 10;
const EMPTY_BEST = { bestAccuracy: 0, bestRun: 0 };

const isEligibleForBest = session =>
  session.countsForBest &&
  !session.learnMode &&
  session.itemCount >= MIN_ITEM_COUNT;

/** Returns which of 'accuracy' and 'run' the completed `session` improves. */
export const getNewBests = (personalBests, session) => {
  if (!isEligibleForBest(session)) {
    return [];
  }
  const best = personalBests[session.mode] ?? EMPTY_BEST;
  return [
    getSessionAccuracy(session) > best.bestAccuracy && 'accuracy',
    session.bestRun > best.bestRun && 'run',
  ].filter(Boolean);
};

export const updatePersonalBests = (personalBests, { session }) => {
  const { mode } = session;
  const isFirstResult = isEligibleForBest(session) && !personalBests[mode];
  if (!isFirstResult && getNewBests(personalBests, session).length === 0) {
    return personalBests;
  }
  const best = personalBests[mode] ?? EMPTY_BEST;
  return {
    ...personalBests,
    [mode]: {
      mode,
      bestAccuracy: Math.max(best.bestAccuracy, getSessionAccuracy(session)),
      bestRun: Math.max(best.bestRun, session.bestRun),
      setAt: session.endedAt,
    },
  };
};
