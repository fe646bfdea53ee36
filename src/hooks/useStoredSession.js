import { useEffect, useMemo, useRef } from 'react';
import { useProgressActions } from '../context/ProgressContext';

/**
 * The progress actions, bound to a session that starts on mount. It is
 * abandoned on unmount unless it was completed.
 */
export const useStoredSession = ({ mode, learnMode, countsForBest }) => {
  const actions = useProgressActions();
  const sessionId = useRef(null);

  useEffect(() => {
    const id = actions.startSession({ mode, learnMode, countsForBest });
    sessionId.current = id;
    return () => actions.abandonSession(id);
  }, [actions, mode, learnMode, countsForBest]);

  return useMemo(() => {
    const bindAction = action => value => action(sessionId.current, value);
    return {
      recordAttempt: bindAction(actions.recordAttempt),
      replaceLastAttempt: bindAction(actions.replaceLastAttempt),
      completeSession: bindAction(actions.completeSession),
    };
  }, [actions]);
};
