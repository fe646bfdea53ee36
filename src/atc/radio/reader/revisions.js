import { isCallsign, isInstruction } from './segments';
import { decodeCallsign } from './slotValues';
import { CHARACTERS_BY_WORD, DIGIT_WORDS, NEGATION_WORDS } from './text/words';

const isCharacter = step => CHARACTERS_BY_WORD.has(step.word);
const isDigit = step => DIGIT_WORDS.includes(step.word);
const isSide = step => step.word === 'left' || step.word === 'right';

const replaceSteps = (segment, start, end, steps) => ({
  ...segment,
  steps: [
    ...segment.steps.slice(0, start),
    ...steps.map(step => ({
      ...step,
      slotName: segment.steps[start].slotName,
    })),
    ...segment.steps.slice(end),
  ],
});

/**
 * Handles "four seven three, correction, two Charlie Papa". The text does not say
 * how many characters are replaced, so a count that gives one of
 * `knownCallsigns` is preferred to the count that was restated.
 */
const correctCharacters = (segment, { steps }, knownCallsigns) => {
  const end = segment.steps.findLastIndex(isCharacter) + 1;
  const candidates = [];
  for (
    let start = end - 1;
    start >= 0 && isCharacter(segment.steps[start]) && candidates.length < 8;
    start -= 1
  ) {
    if (segment.steps[start].slotName !== 'prefix') {
      candidates.push(replaceSteps(segment, start, end, steps));
    }
  }
  const isKnown = candidate => {
    const { characters } = decodeCallsign(candidate);
    return (
      characters.length >= 3 &&
      knownCallsigns.some(callsign => callsign.endsWith(characters))
    );
  };
  return (
    candidates.find(isKnown) ??
    candidates[steps.length - 1] ??
    candidates.at(-1) ??
    segment
  );
};

const restatesCharacters = (restated, previous) => {
  const lastCharacter = previous?.steps.findLast(isCharacter);
  return (
    lastCharacter &&
    restated.steps.every(step => step.slotName === 'characters') &&
    (isCallsign(previous) ||
      restated.steps.every(step => isDigit(step) === isDigit(lastCharacter)))
  );
};

/** Replaces the latest value of the restated slot. Returns that segment's index, or -1. */
const correctSlot = (segments, restated) => {
  const steps = restated.steps.filter(step => step.slotName);
  const slotName = steps[0]?.slotName;
  const isReplaced =
    slotName === 'side' ? isSide : step => step.slotName === slotName;
  const index = slotName
    ? segments.findLastIndex(segment => segment.steps.some(isReplaced))
    : -1;
  if (index >= 0) {
    const target = segments[index];
    segments[index] = replaceSteps(
      target,
      target.steps.findIndex(isReplaced),
      target.steps.findLastIndex(isReplaced) + 1,
      steps.filter(step => step.slotName === slotName),
    );
  }
  return index;
};

/** Replaces the element that `restated` repeats. Returns its index, or -1. */
const correctElement = (segments, restated) => {
  if (!restated.clause.isHead && !isCallsign(restated)) {
    return correctSlot(segments, restated);
  }
  const index = segments.findLastIndex(
    ({ clause }) => clause.id === restated.clause.id,
  );
  if (index >= 0) {
    segments[index] = restated;
  }
  return index;
};

const applyCorrection = (original, restatedSegments, knownCallsigns) => {
  const segments = [...original];
  const additions = [];
  // A new instruction replaces the latest one after the point where the speaker restarted.
  let restartIndex = -1;
  restatedSegments.forEach((restated, order) => {
    let index = segments.length - 1;
    if (order === 0 && restatesCharacters(restated, segments[index])) {
      segments[index] = correctCharacters(
        segments[index],
        restated,
        knownCallsigns,
      );
    } else {
      index = correctElement(segments, restated);
    }
    if (index < 0) {
      additions.push(restated);
    } else if (order === 0 || isInstruction(restated)) {
      restartIndex = index;
    }
  });
  const replacedIndex = segments.findLastIndex(isInstruction);
  if (additions.some(isInstruction) && replacedIndex > restartIndex) {
    segments.splice(replacedIndex, 1);
  }
  return [...segments, ...additions];
};

const CLEARANCE_PATTERN = /^(cleared|cross|line_up|taxi)/;
const LINKING_WORDS = [...NEGATION_WORDS, 'to', 'a', 'the', 'be', 'yet', 'or'];

/**
 * Tells "do not land, go around" from "no need to go around". A clearance is
 * never outside a preceding negation, because obeying it in error is unsafe.
 */
const isOutsideNegation = ({ clause, steps }) =>
  clause.isHead &&
  !CLEARANCE_PATTERN.test(clause.phrase) &&
  !LINKING_WORDS.includes(steps[0].firstToken.previousWord);

/** Removes each "not" or "expect" with what follows it, up to the next instruction. */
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

/** Removes what precedes the last "disregard", except a callsign that is not restated. */
const removeWithdrawn = segments => {
  const index = segments.findLastIndex(
    ({ clause }) => clause.kind === 'withdrawal',
  );
  const remaining = segments.slice(index + 1);
  return index < 0 || remaining.some(isCallsign)
    ? remaining
    : [...segments.slice(0, index).filter(isCallsign), ...remaining];
};

/** Returns the segments that the speaker still means at the end of a transmission. */
export const applyRevisions = (segments, knownCallsigns) => {
  const groups = [[]];
  for (const segment of removeNegated(removeWithdrawn(segments))) {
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
