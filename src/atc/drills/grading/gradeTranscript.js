import { MAX_ALTERNATIVES, readTextCached } from '../../radio/reader/readText';
import { getTextRanges, quoteSteps } from '../../radio/reader/segments';

const splitHeardText = (text, wrongSteps) => {
  const ranges = wrongSteps
    .flatMap(getTextRanges)
    .sort((first, second) => first.start - second.start);
  const segments = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push(
      { text: text.slice(offset, start), correct: true },
      { text: text.slice(Math.max(offset, start), end), correct: false },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), correct: true });
  return segments.filter(segment => segment.text);
};

const gradeText = (text, readOptions, checkReading) => {
  const reading = readTextCached(text, readOptions);
  const isEmpty = reading.status !== 'read' || reading.isWithdrawn;
  const { checks, tips } = isEmpty
    ? { checks: [], tips: [] }
    : checkReading(reading);
  const failures = checks.filter(check => !check.correct);
  return {
    status: isEmpty ? 'empty' : 'graded',
    correct: !isEmpty && failures.length === 0,
    elements: checks.map(({ key, label, expected, steps, correct }) => ({
      key,
      label,
      expected,
      heard: quoteSteps(reading, steps) || null,
      correct,
    })),
    feedback:
      (failures.find(check => !check.isGarbled) ?? failures[0])?.feedback ??
      null,
    tips: [...new Set(tips)],
    canRetry: failures.length > 0 && failures.every(check => check.isGarbled),
    heardSegments: splitHeardText(
      text,
      failures.map(check => check.steps),
    ),
  };
};

/**
 * Reads `transcript` with `readOptions` (see readText) and returns its Grade.
 * `checkReading(reading)` returns { checks, tips }, where a check is
 * { key, label, expected, steps, correct, feedback, isGarbled }.
 *
 * The recognizer's alternatives are tried only when every mistake is garbled,
 * so they never overrule a clear wrong word.
 */
export const gradeTranscript = (transcript, readOptions, checkReading) => {
  const grade = gradeText(transcript.text, readOptions, checkReading);
  if (grade.canRetry) {
    for (const text of transcript.alternatives.slice(0, MAX_ALTERNATIVES)) {
      const alternativeGrade = gradeText(text, readOptions, checkReading);
      if (alternativeGrade.correct) {
        return alternativeGrade;
      }
    }
  }
  return grade;
};
