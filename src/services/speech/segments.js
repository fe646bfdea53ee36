import { distance } from 'fastest-levenshtein';
import { spellCharacters } from '../../atc/radio/alphabet';

// A segment is the speech between two pauses, as candidate texts, best first.

const MIN_PAUSE_MS = 1000;
const MAX_FIRST_RESULT_WORD_COUNT = 3;
// Fractions of the previous text that a revision can change and must retain.
const MAX_REVISED_FRACTION = 1 / 2;
const MIN_RETAINED_FRACTION = 1 / 3;

// "472" and "four seven two" must compare as equal.
const getSpokenLetters = text =>
  text.replace(/\d+/g, spellCharacters).replace(/\W/g, '').toLowerCase();

const isRevision = (previous, next) =>
  distance(previous, next.slice(0, previous.length)) <=
  previous.length * MAX_REVISED_FRACTION;

/**
 * iOS can discard its text after a pause without any event. The returned
 * function takes each text of a session and tells whether it starts a new
 * segment, as opposed to revising or extending the previous text.
 */
export const createRestartDetector = () => {
  let previous = '';
  let changedAtMs = 0;

  return text => {
    const next = getSpokenLetters(text);
    const followsPause = Date.now() - changedAtMs >= MIN_PAUSE_MS;
    const isMuchShorter = next.length < previous.length * MIN_RETAINED_FRACTION;
    const isRestart =
      (followsPause || isMuchShorter) &&
      text.split(' ').length <= MAX_FIRST_RESULT_WORD_COUNT &&
      !isRevision(previous, next);
    if (next !== previous) {
      previous = next;
      changedAtMs = Date.now();
    }
    return isRestart;
  };
};

/** Builds a transcript. Each alternative differs from `text` in one segment. */
export const joinSegments = allSegments => {
  const segments = allSegments.filter(candidates => candidates.length > 0);
  const joinWithCandidate = (candidate, segment) =>
    segments.map(other => (other === segment ? candidate : other[0])).join(' ');
  const [text = '', ...alternatives] = new Set(
    segments.flatMap(segment =>
      segment.map(candidate => joinWithCandidate(candidate, segment)),
    ),
  );
  return { text, alternatives };
};
