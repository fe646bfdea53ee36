// A segment is one heard clause: { clause, steps }. A step is one of its words:
// { word, kind, cost, slotName, firstToken, lastToken }.

/** Phrases that inform rather than instruct, and may accompany any other. */
const INFORMATION_PHRASES = new Set([
  'wind',
  'altimeter',
  'traffic_advisory',
  'parallel_traffic',
  'caution_wake_turbulence',
  'not_in_sight',
]);

const MAX_MEAN_WORD_COST = 8;

export const isCallsign = ({ clause }) => clause.kind === 'callsign';

export const isInstruction = ({ clause }) =>
  Boolean(clause.isHead) && !INFORMATION_PHRASES.has(clause.phrase);

export const isNearMiss = step => step.kind === 'near_miss';

/** Tells whether a step is a letter's name or a wrong code word. */
export const isSubstitute = ({ kind }) =>
  kind === 'letter_name' || kind === 'wrong_code_word';

export const listSteps = segments => segments.flatMap(({ steps }) => steps);

export const getSlotSteps = (segment, slotName) =>
  segment.steps.filter(step => step.slotName === slotName);

/** Tells whether `steps` as a whole are close enough to the text to rely on. */
export const isReliable = steps =>
  steps.reduce((sum, step) => sum + step.cost, 0) <=
  MAX_MEAN_WORD_COST * steps.length;

/**
 * Tells whether `words` contains, in order, each of `steps` that is not a near
 * miss.
 */
export const containsClearWords = (words, steps) => {
  let nextIndex = 0;
  return steps
    .filter(step => !isNearMiss(step))
    .every(({ word }) => {
      nextIndex = words.indexOf(word, nextIndex) + 1;
      return nextIndex > 0;
    });
};

/**
 * Returns the ranges of the transcript that `steps` came from, as [{ start, end
 * }].
 */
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
