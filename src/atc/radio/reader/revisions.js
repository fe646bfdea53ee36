import { applyCorrection } from './corrections';
import { NEGATION_TEXTS } from './grammar/fixedTexts';
import { isCallsign, isInstruction } from './segments';

const CLEARANCE_PATTERN = /^(cleared|cross|line_up|taxi)/;

/** An instruction after one of these words continues the negation. */
const LINKING_WORDS = [
  ...NEGATION_TEXTS.map(text => text.split(' ').at(-1)),
  'to',
  'a',
  'the',
  'be',
  'have',
  'yet',
  'or',
];

/**
 * Tells "do not land, go around" from "no need to go around". A clearance is
 * never outside a preceding negation, because obeying it in error is unsafe.
 */
const isOutsideNegation = ({ clause, steps }) =>
  clause.isHead &&
  !CLEARANCE_PATTERN.test(clause.phrase) &&
  !LINKING_WORDS.includes(steps[0].firstToken.previousWord);

/**
 * Removes each "not" or "expect" with what follows it, up to the next
 * instruction.
 */
const removeNegated = segments => {
  let isNegated = false;
  return segments.filter(segment => {
    const { kind, isHead } = segment.clause;
    const isRemoved =
      kind === 'negation' ||
      (isNegated &&
        (isHead || kind === 'phrase') &&
        !isOutsideNegation(segment));
    isNegated =
      kind === 'negation' ||
      (isNegated && !isInstruction(segment) && kind !== 'correction');
    return !isRemoved;
  });
};

/**
 * Removes what precedes the last "disregard", except a callsign that is not
 * restated.
 */
const removeWithdrawn = segments => {
  const index = segments.findLastIndex(
    ({ clause }) => clause.kind === 'withdrawal',
  );
  const remaining = segments.slice(index + 1);
  return index < 0 || remaining.some(isCallsign)
    ? remaining
    : [...segments.slice(0, index).filter(isCallsign), ...remaining];
};

/** Tells whether `later` restarts `segment`: "runway two, runway two seven". */
const isRestartedBy = (segment, later) =>
  segment.steps.length < later?.steps.length &&
  segment.steps.every(({ word }, index) => word === later.steps[index].word);

/**
 * A speaker restarts one clause, or the whole call. A later callsign is not a
 * restart, because it may name another aircraft.
 */
const removeFalseStarts = segments => {
  const lastByClauseId = new Map(
    segments.map(segment => [segment.clause.id, segment]),
  );
  const isFalseStart = (segment, index) =>
    isRestartedBy(segment, segments[index + 1]) ||
    (segment.clause.kind === 'phrase' &&
      isRestartedBy(segment, lastByClauseId.get(segment.clause.id)));
  return segments.filter((segment, index) => !isFalseStart(segment, index));
};

/**
 * Returns the segments that the speaker still means at the end of a
 * transmission.
 */
export const applyRevisions = (segments, knownCallsigns) => {
  const groups = [[]];
  for (const segment of removeNegated(
    removeWithdrawn(removeFalseStarts(segments)),
  )) {
    if (segment.clause.kind === 'correction') {
      groups.push([]);
    } else {
      groups.at(-1).push(segment);
    }
  }
  return groups.reduce((original, restated) =>
    applyCorrection(original, restated, knownCallsigns),
  );
};
