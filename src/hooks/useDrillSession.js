import { useState } from 'react';
import { useStoredSession } from './useStoredSession';

const getMiss = ({ item, attempt: { prompt, expected, heard }, feedback }) => ({
  item,
  prompt,
  expected,
  heard,
  feedback,
});

/** The counted answers of a drill, each { item, attempt, feedback }. */
export const useDrillSession = config => {
  const storedSession = useStoredSession(config);
  const [answers, setAnswers] = useState([]);

  const addAnswer = answer => {
    storedSession.recordAttempt(answer.attempt);
    setAnswers(previous => [...previous, answer]);
  };

  const replaceLastAnswer = answer => {
    storedSession.replaceLastAttempt(answer.attempt);
    setAnswers(previous => [...previous.slice(0, -1), answer]);
  };

  /** `summary` is null if the session was already complete. */
  const completeSession = () => ({
    summary: storedSession.completeSession(),
    misses: answers.filter(({ attempt }) => !attempt.correct).map(getMiss),
  });

  const runLength = answers.reduce(
    (length, { attempt }) => (attempt.correct ? length + 1 : 0),
    0,
  );

  return { runLength, addAnswer, replaceLastAnswer, completeSession };
};
