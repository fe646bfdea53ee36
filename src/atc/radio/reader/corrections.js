import { ABBREVIATED_LENGTH } from '../callsigns';
import {
  getSlotSteps,
  isCallsign,
  isDigit,
  isInstruction,
  isNearMiss,
  listSteps,
} from './segments';
import { decodeCallsign } from './slotValues';
import { CHARACTERS_BY_WORD } from './text/words';

const MAX_REPLACED_CHARACTERS = 6;

const isCharacter = step =>
  CHARACTERS_BY_WORD.has(step.word) && step.slotName !== 'prefix';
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
 * Handles "four seven three, correction, two Charlie Papa". The text does not
 * say how many characters are replaced, so a count that gives one of
 * `knownCallsigns` is preferred to the count that was restated.
 */
const correctCharacters = (segment, restated, knownCallsigns) => {
  const steps = restated.steps.filter(isCharacter);
  const end = segment.steps.findLastIndex(isCharacter) + 1;
  const start =
    segment.steps.slice(0, end).findLastIndex(step => !isCharacter(step)) + 1;
  const candidates = Array.from(
    { length: Math.min(end - start, MAX_REPLACED_CHARACTERS) },
    (_, index) => replaceSteps(segment, end - 1 - index, end, steps),
  );
  const isKnown = candidate => {
    const { characters } = decodeCallsign(candidate);
    return (
      characters.length >= ABBREVIATED_LENGTH &&
      knownCallsigns.some(callsign => callsign.endsWith(characters))
    );
  };
  return (
    candidates.find(isKnown) ??
    candidates[steps.length - 1] ??
    candidates.at(-1)
  );
};

/** Characters alone parse as a callsign, or as a pilot's ATIS letter or code. */
const isBareCharacters = segment =>
  isCallsign(segment)
    ? segment.steps[0].slotName === 'characters'
    : segment.clause.isHead && segment.steps.every(isCharacter);

const restatesCharacters = (restated, previous) => {
  const lastCharacter = previous?.steps.findLast(isCharacter);
  return (
    lastCharacter &&
    isBareCharacters(restated) &&
    (isCallsign(previous) ||
      restated.steps.every(step => isDigit(step) === isDigit(lastCharacter)))
  );
};

/** Replaces the latest value of the slot of `steps`. Returns its index, or -1. */
const correctSlot = (segments, steps) => {
  const [{ slotName }] = steps;
  const isReplaced =
    slotName === 'side' ? isSide : step => step.slotName === slotName;
  const index = segments.findLastIndex(segment =>
    segment.steps.some(isReplaced),
  );
  if (index >= 0) {
    const target = segments[index];
    segments[index] = replaceSteps(
      target,
      target.steps.findIndex(isReplaced),
      target.steps.findLastIndex(isReplaced) + 1,
      steps,
    );
  }
  return index;
};

/**
 * Corrects each slot of `restated`, and returns the index of the first, or -1.
 * A later slot that is new joins it: "Cessna, correction, Piper on final".
 */
const correctSlots = (segments, restated) => {
  const [firstSteps, ...laterSlots] = (restated.clause.slotNames ?? [])
    .map(slotName => getSlotSteps(restated, slotName))
    .filter(steps => steps.length > 0);
  const index = firstSteps ? correctSlot(segments, firstSteps) : -1;
  if (index < 0) {
    return index;
  }
  for (const steps of laterSlots) {
    if (correctSlot(segments, steps) < 0) {
      const target = segments[index];
      segments[index] = { ...target, steps: [...target.steps, ...steps] };
    }
  }
  return index;
};

/** Replaces the element that `restated` repeats. Returns its index, or -1. */
const correctElement = (segments, restated) => {
  if (!restated.clause.isHead && !isCallsign(restated)) {
    return correctSlots(segments, restated);
  }
  const index = segments.findLastIndex(
    ({ clause }) => clause.id === restated.clause.id,
  );
  if (index >= 0) {
    segments[index] = restated;
  }
  return index;
};

/** Tells a leftover number or noise from a callsign that was restated. */
const isStrayCallsign = segment =>
  isCallsign(segment) &&
  segment.steps.filter(step => !isNearMiss(step)).length < ABBREVIATED_LENGTH;

/** Merges the segments before a "correction" with those after it. */
export const applyCorrection = (original, restatedSegments, knownCallsigns) => {
  const segments = [...original];
  const additions = [];
  // A new instruction replaces the latest one that follows this index.
  let restartIndex = -1;
  restatedSegments.forEach((restated, order) => {
    let index = segments.length - 1;
    if (order === 0 && restatesCharacters(restated, segments[index])) {
      segments[index] = correctCharacters(
        segments[index],
        restated,
        knownCallsigns,
      );
    } else if (order > 0 && isStrayCallsign(restated)) {
      index = -1;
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
  // An instruction whose correction was not understood must not stand.
  const isUnresolved =
    additions.length === restatedSegments.length &&
    listSteps(additions).every(isNearMiss);
  if (
    (additions.some(isInstruction) || isUnresolved) &&
    replacedIndex > restartIndex
  ) {
    segments.splice(replacedIndex, 1);
  }
  return [...segments, ...additions];
};
