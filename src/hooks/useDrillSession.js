import { useEffect, useRef, useState } from 'react';
import { useProgressActions } from '../context/ProgressContext';

const getMiss = ({ item, attempt: { prompt, expected, heard }, feedback }) => ({
  item,
  prompt,
  expected,
  heard,
  feedback,
});

/**
 * The stored session of a drill. It starts on mount, and is abandoned on
 * unmount unless completed. An answer is { item, attempt, feedback }.
 */
export const useDrillSession = ({ mode, learnMode, countsForBest }) => {
  const actions = useProgressActions();
  const activeSessionId = useRef(null);
  const [answers, setAnswers] = useState([]);

  useEffect(() => {
    const config = { mode, learnMode, countsForBest };
    activeSessionId.current = actions.startSession(config);
    return () => {
      if (activeSessionId.current) {
        actions.abandonSession(activeSessionId.current);
      }
    };
  }, [actions, mode, learnMode, countsForBest]);

  const addAnswer = answer => {
    actions.recordAttempt(activeSessionId.current, answer.attempt);
    setAnswers(previous => [...previous, answer]);
  };

  const replaceLastAnswer = answer => {
    actions.replaceLastAttempt(activeSessionId.current, answer.attempt);
    setAnswers(previous => [...previous.slice(0, -1), answer]);
  };

  /** Returns { summary, misses }, or null if the session is already complete. */
  const completeSession = () => {
    if (!activeSessionId.current) {
      return null;
    }
    const summary = actions.completeSession(activeSessionId.current, {});
    activeSessionId.current = null;
    const misses = answers.filter(({ attempt }) => !attempt.correct);
    return { summary, misses: misses.map(getMiss) };
  };

  const runLength = answers.reduce(
    (length, { attempt }) => (attempt.correct ? length + 1 : 0),
    0,
  );

  return { runLength, addAnswer, replaceLastAnswer, completeSession };
};
