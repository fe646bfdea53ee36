import { sumWordWeights } from './sound/pronounce';
import { DIGIT_WORDS } from './text/words';

// A segment is one heard clause: { clause, steps }. A step is one of its words:
// { word, kind, cost, slotName, firstToken, lastToken }.

/** Phrases that inform rather than instruct, and may accompany any other. */
const INFORMATION_PHRASES = new Set([
  'wind',
  'altimeter',
  'traffic_advisory',
  'traffic_no_factor',
  'parallel_traffic',
  'caution_wake_turbulence',
  'not_in_sight',
  'landing_sequence',
]);

// The near misses in a run of words may cost this fraction of its weight, less
// a constant, because noise resembles a short run more often than a long one.
const RELIABLE_COST_LIMIT = 0.4;
const RELIABLE_COST_OFFSET = 1;

export const isCallsign = ({ clause }) => clause.kind === 'callsign';

export const isInstruction = ({ clause }) =>
  Boolean(clause.isHead) && !INFORMATION_PHRASES.has(clause.phrase);

export const isDigit = ({ word }) => DIGIT_WORDS.includes(word);

export const isAcknowledgment = ({ word }) =>
  word === 'roger' || word === 'wilco';

export const isNearMiss = step => step.kind === 'near_miss';

/** Tells whether a step is a letter's name or a wrong code word. */
export const isSubstitute = ({ kind }) =>
  kind === 'letter_name' || kind === 'wrong_code_word';

export const listSteps = segments => segments.flatMap(({ steps }) => steps);

/** Returns the index of the first token of `segment`, which may be undefined. */
export const getFirstIndex = segment => segment?.steps[0].firstToken.index;

export const getSlotSteps = (segment, slotName) =>
  segment.steps.filter(step => step.slotName === slotName);

/** Tells whether `steps` as a whole are close enough to the text to rely on. */
export const isReliable = steps => {
  const cost = steps.reduce((sum, step) => sum + step.cost, 0);
  const weight = sumWordWeights(steps.map(step => step.word));
  return (
    !steps.some(isNearMiss) ||
    cost <= RELIABLE_COST_LIMIT * weight - RELIABLE_COST_OFFSET
  );
};

/** Returns the steps that identify a phrase, which excludes its runway. */
export const getKeywordSteps = ({ steps }) =>
  steps.filter(step => !step.slotName && step.word !== 'runway');

export const isReliablePhrase = segment =>
  isReliable(getKeywordSteps(segment)) && isReliable(segment.steps);

/** Tells whether `words` has every clear word of `steps`, in order. */
export const containsClearWords = (words, steps) => {
  let nextIndex = 0;
  return steps
    .filter(step => !isNearMiss(step))
    .every(({ word }) => {
      nextIndex = words.indexOf(word, nextIndex) + 1;
      return nextIndex > 0;
    });
};

/** Returns the [{ start, end }] ranges of the text that `steps` came from. */
export const getTextRanges = steps => {
  const ranges = [];
  steps.forEach(({ firstToken, lastToken }, index) => {
    const tokenGap = firstToken.index - steps[index - 1]?.lastToken.index;
    // A gap of 2 spans one skipped token, such as the point of "6.5".
    if (tokenGap >= 0 && tokenGap <= 2) {
      ranges.at(-1).end = lastToken.textEnd;
    } else {
      ranges.push({ start: firstToken.textStart, end: lastToken.textEnd });
    }
  });
  return ranges;
};

/** Returns `steps` as the recognizer wrote them. */
export const quoteSteps = ({ text }, steps) =>
  getTextRanges(steps)
    .map(({ start, end }) => text.slice(start, end))
    .join(' ');
