import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { spellCharacters } from '../../atc/radio/alphabet';

// A segment is the speech between two pauses, as candidate texts, best first.

const MIN_PAUSE_MS = 1000;
// Fractions of the previous text's sounds that a revision can change and must keep.
const MAX_REVISED_FRACTION = 0.5;
const MIN_RETAINED_FRACTION = 1 / 3;

const getSoundKey = text =>
  text
    .replace(/\d+/g, digits => ` ${spellCharacters(digits)} `)
    .split(/\W+/)
    .map(word => doubleMetaphone(word)[0])
    .join('');

/**
 * iOS can discard its text after a pause without any event. The returned
 * function takes each text of a session and tells whether it starts a new
 * segment, as opposed to revising or extending the previous text.
 */
export const createRestartDetector = () => {
  let previousKey = '';
  let changedAtMs = 0;

  return text => {
    const key = getSoundKey(text);
    if (key === previousKey) {
      return false;
    }
    const { length } = previousKey;
    const isUnrelated =
      distance(previousKey, key.slice(0, length)) >
      length * MAX_REVISED_FRACTION;
    const followsPause = Date.now() - changedAtMs >= MIN_PAUSE_MS;
    const isMuchShorter = key.length < length * MIN_RETAINED_FRACTION;
    previousKey = key;
    changedAtMs = Date.now();
    return isUnrelated && (followsPause || isMuchShorter);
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
