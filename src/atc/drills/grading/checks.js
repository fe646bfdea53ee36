import {
  containsClearWords,
  getSlotSteps,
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

/**
 * Completes { key, label, expected, steps, correct } with the standard
 * feedback.
 */
export const createCheck = (reading, check) => {
  if (check.correct) {
    return check;
  }
  const isGarbled = couldBeMisheard(reading, check.steps, check.expected);
  const missingText = isGarbled ? 'Didn’t catch' : 'You left out';
  const problem = check.steps.length > 0 ? 'Check' : missingText;
  return {
    ...check,
    isGarbled,
    feedback: `${problem} ${formatLabel(check.label)}. Say “${
      check.expected
    }”.`,
  };
};

// Every wind under 3 knots is written the same way.
const serializeValue = (slotName, value) =>
  slotName === 'wind' ? formatSlot(slotName, value).written : String(value);

/**
 * Checks a slot in each of `segments`, so that several guesses are wrong.
 * `isAccepted(heardValue)` defaults to equality with `value`.
 */
export const checkSlot = (reading, segments, slotName, value, isAccepted) => {
  const { spoken } = formatSlot(slotName, value);
  const isEqual = heardValue =>
    serializeValue(slotName, heardValue) === serializeValue(slotName, value);
  const filled = segments.filter(segment => {
    const steps = getSlotSteps(segment, slotName);
    return steps.length > 0 && !steps.some(step => step.isDoubtful);
  });
  const accepted = filled.filter(segment =>
    (isAccepted ?? isEqual)(decodeSlot(segment, slotName)),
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

/**
 * Returns { checks, tips } with the non-standard wordings of `reading` applied.
 * One that is not tolerated fails the check that contains it, or a check of its
 * own.
 */
export const applyWordingErrors = (reading, originalChecks, tips = []) => {
  const checks = [...originalChecks];
  const errors = findWordingErrors(reading);
  for (const { id, steps, message, correction } of errors.filter(
    error => !error.isTolerated,
  )) {
    const failure = { correct: false, isGarbled: false, feedback: message };
    const index = checks.findIndex(check => check.steps.includes(steps.at(-1)));
    if (index >= 0) {
      checks[index] = { ...checks[index], ...failure };
    } else {
      checks.push({
        key: 'instruction',
        label: 'Wording',
        expected: id === 'group_form' ? 'one digit at a time' : correction,
        steps,
        ...failure,
      });
    }
  }
  const tolerated = errors.filter(error => error.isTolerated);
  return { checks, tips: [...tips, ...tolerated.map(error => error.message)] };
};
