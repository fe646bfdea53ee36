import { spellCharacters } from '../alphabet';
import {
  getSlotSteps,
  isDigit,
  isInstruction,
  isNearMiss,
  listSteps,
  quoteSteps,
} from './segments';
import { decodeSlot } from './slotValues';
import { CHARACTERS_BY_WORD } from './text/words';
import { WORDINGS } from './wordings';

const DIGIT_BY_DIGIT_SLOTS = new Set([
  'characters',
  'runway',
  'wind',
  'frequency',
  'heading',
  'altimeter',
  'code',
]);

const RUNWAY_ENTRY_PATTERN =
  /^(cross_runway|line_up_and_wait|cleared_for_takeoff)$/;

const selectPhrases = (segments, pattern) =>
  segments.filter(({ clause }) => clause.phrase && pattern.test(clause.phrase));

const selectWording = (segments, id) =>
  listSteps(segments.filter(({ clause }) => clause.wording === id));

const findSlotSteps = (segments, slotName, predicate) =>
  segments
    .map(segment => getSlotSteps(segment, slotName))
    .find(steps => steps.length > 0 && predicate(steps)) ?? [];

/**
 * Finds an unexplained "cleared" just before an instruction that matches
 * `pattern`.
 */
const findMisplacedCleared = ({ segments }, pattern) =>
  selectPhrases(segments, pattern).flatMap(segment => {
    const previous = segments[segments.indexOf(segment) - 1];
    return previous?.clause.kind === 'cleared'
      ? [...previous.steps, segment.steps[0]]
      : [];
  });

const findMultipleCrossings = ({ segments }) => {
  const crossings = segments.filter(
    (segment, index) =>
      segment.clause.phrase === 'cross_runway' ||
      (segments[index - 1]?.clause.phrase === 'cross_runway' &&
        !segment.clause.isHead &&
        !segments.slice(index, index + 3).some(isInstruction)),
  );
  const runways = crossings.flatMap(
    segment => decodeSlot(segment, 'runway') ?? [],
  );
  return new Set(runways).size > 1 ? listSteps(crossings) : [];
};

/** Each detector returns the offending steps of (reading, all of its steps). */
const DETECTORS = {
  cleared_to_taxi: reading => findMisplacedCleared(reading, /^taxi_/),
  cleared_to_cross: reading => findMisplacedCleared(reading, /^cross_/),
  conditional_instruction: ({ segments, noiseTokens }) =>
    selectPhrases(segments, RUNWAY_ENTRY_PATTERN).length > 0 ||
    noiseTokens.some(({ word }) => word === 'line')
      ? selectWording(segments, 'conditional_instruction')
      : [],
  multiple_crossings: findMultipleCrossings,
  go_ahead: ({ segments }) =>
    segments.some(isInstruction) ? selectWording(segments, 'go_ahead') : [],
  missing_side: ({ segments }) =>
    findSlotSteps(segments, 'runway', steps => isDigit(steps.at(-1))),
  group_form: (reading, steps) =>
    steps.filter(
      step =>
        step.firstToken.isGroupForm &&
        isDigit(step) &&
        DIGIT_BY_DIGIT_SLOTS.has(step.slotName) &&
        !isNearMiss(step),
    ),
  altitude_in_hundreds: ({ segments }) =>
    findSlotSteps(
      segments,
      'altitude',
      ([tens, , unit]) =>
        unit?.word === 'hundred' &&
        (tens.firstToken.isGroupForm ||
          unit.firstToken.index === tens.firstToken.index + 2),
    ),
  altimeter_point: (reading, steps) =>
    steps.filter(
      step => step.slotName === 'altimeter' && step.word === 'point',
    ),
  degrees: (reading, steps) => steps.filter(step => step.word === 'degrees'),
  // Letters attached to digits ("N472CP") are the usual way to write a
  // callsign.
  letter_name: ({ text }, steps) =>
    steps.filter(
      ({ kind, firstToken: { textStart, textEnd } }) =>
        kind === 'letter_name' &&
        !/\d/.test(`${text[textStart - 1]}${text[textEnd]}`),
    ),
};

const describeLetter = (reading, [{ word }]) => {
  const letter = CHARACTERS_BY_WORD.get(word);
  const correction = spellCharacters(letter);
  return { correction, message: `${letter} is ${correction}.` };
};

const describeGroupForm = (reading, [firstStep]) => {
  const segment = reading.segments.find(({ steps }) =>
    steps.includes(firstStep),
  );
  const steps = getSlotSteps(segment, firstStep.slotName)
    .filter(step => step.start >= firstStep.start)
    .slice(0, 2);
  const correction = steps.map(({ word }) => word).join(' ');
  const heard = quoteSteps(reading, steps);
  return {
    correction,
    message: `Say each digit by itself: “${correction}”, not “${heard}”.`,
  };
};

/** Each function fits a row's `correction` and `message` to what was said. */
const DESCRIBERS = {
  letter_name: describeLetter,
  wrong_code_word: describeLetter,
  group_form: describeGroupForm,
};

/**
 * Returns the WORDINGS rows that `reading` contains, with `id`, `heard` and
 * `steps`.
 */
export const findWordingErrors = reading => {
  const allSteps = listSteps(reading.segments);
  const ids = new Set([
    ...reading.segments.map(({ clause }) => clause.wording),
    ...Object.keys(DETECTORS),
    ...allSteps.map(({ kind }) => kind),
  ]);
  return [...ids]
    .filter(id => WORDINGS[id])
    .flatMap(id => {
      const steps = DETECTORS[id]?.(reading, allSteps) ?? [
        ...selectWording(reading.segments, id),
        ...allSteps.filter(({ kind }) => kind === id),
      ];
      return steps.length > 0
        ? {
            id,
            ...WORDINGS[id],
            ...DESCRIBERS[id]?.(reading, steps),
            steps,
            heard: quoteSteps(reading, steps),
          }
        : [];
    });
};
