import {
  containsClearWords,
  getSlotSteps,
  isDigit,
  isNearMiss,
  isSubstitute,
} from '../../radio/reader/segments';
import { decodeSlot } from '../../radio/reader/slotValues';
import { splitWords } from '../../radio/reader/text/tokenize';
import { getVariantsByForm } from '../../radio/reader/text/variants';
import { findWordingErrors } from '../../radio/reader/wordingErrors';
import { formatSlot } from '../../radio/slotFormats';
import { SLOTS } from '../../radio/slots';

/** Returns the unexplained words that are not radio words at all, as steps. */
export const findGarbledSteps = ({ noiseTokens }) =>
  noiseTokens
    .filter(
      ({ isRadioWord, word }) =>
        !isRadioWord && !getVariantsByForm().get(word)?.some(isSubstitute),
    )
    .map(token => ({ firstToken: token, lastToken: token }));

/**
 * Tells whether a mis-hearing could explain why `steps` are not the words of
 * `expected`: something is garbled, and no clear word contradicts them.
 */
export const couldBeMisheard = (reading, steps, expected) =>
  !reading.hasNegation &&
  (steps.some(isNearMiss) || findGarbledSteps(reading).length > 0) &&
  containsClearWords(splitWords(expected), steps);

/** Converts "Runway" to "the runway", and "Who you are" to "who you are". */
const formatLabel = label => {
  const lowercaseLabel = label.replace(/^[A-Z](?=[a-z])/, letter =>
    letter.toLowerCase(),
  );
  return label.includes(' you ') ? lowercaseLabel : `the ${lowercaseLabel}`;
};

/** Adds feedback to `check`: { key, label, expected, steps, correct }. */
export const createCheck = (reading, check) => {
  if (check.correct) {
    return check;
  }
  const { key, label, expected, steps } = check;
  const isGarbled = couldBeMisheard(reading, steps, expected);
  // "Line up" and "do not cross" are attempts, although they give no steps.
  const isAttempted =
    steps.length > 0 ||
    (key === 'instruction' &&
      !isGarbled &&
      (reading.hasNegation || reading.noiseTokens.length > 0));
  const missingText = isGarbled ? 'Didn’t catch' : 'You left out';
  const problem = `${isAttempted ? 'Check' : missingText} ${formatLabel(
    label,
  )}`;
  return { ...check, isGarbled, feedback: `${problem}. Say “${expected}”.` };
};

// Every wind under 3 knots is written the same way.
const serializeValue = (slotName, value) =>
  slotName === 'wind' ? formatSlot(slotName, value).written : String(value);

/** A position may add the side of the pattern: "midfield right downwind". */
const isSameValue = (slotName, heardValue, value) =>
  serializeValue(slotName, heardValue) === serializeValue(slotName, value) ||
  (slotName === 'position' &&
    heardValue?.replace(/(left|right) /, '') === value);

/** Tells whether "or" joins `steps` to half a guess: "six or two o'clock". */
const isBesideGuess = ({ tokens, noiseTokens }, steps) => {
  const isGuess = (conjunction, other) =>
    conjunction?.word === 'or' &&
    noiseTokens.includes(conjunction) &&
    other?.isProtected &&
    isDigit(other) === isDigit(steps[0]);
  const start = steps[0].firstToken.index;
  const end = steps.at(-1).lastToken.index;
  return (
    isGuess(tokens[start - 1], tokens[start - 2]) ||
    isGuess(tokens[end + 1], tokens[end + 2])
  );
};

/**
 * Checks a slot in each of `segments`, so that several guesses are wrong.
 * `isAccepted(heardValue)` defaults to equality with `value`.
 */
export const checkSlot = (reading, segments, slotName, value, isAccepted) => {
  const { spoken } = formatSlot(slotName, value);
  const isEqual = heardValue => isSameValue(slotName, heardValue, value);
  const filled = segments.filter(segment => {
    const steps = getSlotSteps(segment, slotName);
    return steps.length > 0 && !steps.some(step => step.isDoubtful);
  });
  const accepted = filled.filter(
    segment =>
      (isAccepted ?? isEqual)(decodeSlot(segment, slotName)) &&
      !isBesideGuess(reading, getSlotSteps(segment, slotName)),
  );
  // A second value counts as a guess only when it was heard clearly.
  const wrong = filled.find(
    segment =>
      !accepted.includes(segment) &&
      (accepted.length === 0 ||
        !getSlotSteps(segment, slotName).some(isNearMiss)),
  );
  const shown = wrong ?? accepted[0];
  return createCheck(reading, {
    key: slotName,
    label: SLOTS[slotName].label,
    expected: spoken,
    steps: shown ? getSlotSteps(shown, slotName) : [],
    correct: Boolean(shown) && !wrong,
  });
};

/** Finds the check that contains `steps`, or the instruction they replace. */
const findCheckIndex = (checks, steps) => {
  const index = checks.findIndex(check => check.steps.includes(steps.at(-1)));
  return index >= 0
    ? index
    : checks.findIndex(
        check => check.key === 'instruction' && check.steps.length === 0,
      );
};

/**
 * Returns { checks, tips } with the non-standard wordings of `reading` applied.
 * One that is not tolerated fails the check that it concerns, or a new check.
 */
export const applyWordingErrors = (
  reading,
  originalChecks,
  originalTips = [],
) => {
  const checks = [...originalChecks];
  const tips = [...originalTips];
  for (const error of findWordingErrors(reading)) {
    const { steps, message, correction } = error;
    const failure = { correct: false, isGarbled: false, feedback: message };
    const index = findCheckIndex(checks, steps);
    if (error.isTolerated) {
      tips.push(message);
    } else if (index >= 0) {
      const check = checks[index];
      checks[index] = {
        ...check,
        ...failure,
        steps: check.steps.length > 0 ? check.steps : steps,
      };
    } else {
      checks.push({
        key: 'instruction',
        label: 'Wording',
        expected: correction,
        steps,
        ...failure,
      });
    }
  }
  return { checks, tips };
};
