import { PHRASES } from '../../radio/phrases';
import {
  isAcknowledgment,
  isInstruction,
  quoteSteps,
} from '../../radio/reader/segments';
import { decodeSlot } from '../../radio/reader/slotValues';

/** Instructions that may follow any other without being a second guess. */
const FOLLOW_UP_PHRASES = [
  'contact_ground',
  'fly_runway_heading',
  'follow_traffic',
  'make_left_traffic',
  'make_right_traffic',
  'report_position',
  'taxi_to_parking',
];

const isFailedInstruction = ({ key, correct }) =>
  key === 'instruction' && !correct;

/** Tells whether `segment` names a runway other than those of `call`. */
const hasOtherRunway = (segment, { instructions }) => {
  const runways = instructions.flatMap(({ slots }) => slots.runway ?? []);
  const runway = decodeSlot(segment, 'runway');
  return Boolean(runway) && runways.length > 0 && !runways.includes(runway);
};

/** Returns the side of the pattern that an instruction assigns, or undefined. */
const getPatternSide = ({ phrase, slots }) => {
  switch (phrase) {
    case 'make_left_traffic':
      return 'left';
    case 'make_right_traffic':
      return 'right';
    case 'enter_downwind':
    case 'enter_base':
    case 'closed_traffic_approved':
      return slots.side;
    default:
      return undefined;
  }
};

/** Tells whether `segment` contradicts the side of the pattern in `call`. */
const hasOtherSide = (segment, { instructions }) => {
  const sides = instructions.flatMap(entry => getPatternSide(entry) ?? []);
  const side = getPatternSide({
    phrase: segment.clause.phrase,
    slots: { side: decodeSlot(segment, 'side') },
  });
  return Boolean(side) && sides.length > 0 && !sides.includes(side);
};

/**
 * Finds a clearly heard instruction that `call` should not contain. `parts` and
 * `checks` are those of the expected instructions.
 */
export const findExtraInstruction = (reading, call, parts, checks) => {
  const allowedPhrases = [
    ...(call.allowedPhrases ?? []),
    ...(checks.some(isFailedInstruction) ? [] : FOLLOW_UP_PHRASES),
  ];
  const isAllowed = segment =>
    allowedPhrases.includes(segment.clause.phrase) &&
    !hasOtherRunway(segment, call) &&
    !hasOtherSide(segment, call);
  return reading.segments.find(
    segment =>
      isInstruction(segment) &&
      PHRASES[segment.clause.phrase].controller &&
      !isAllowed(segment) &&
      segment.steps.every(step => step.cost === 0 && !isAcknowledgment(step)) &&
      segment.steps.some(step => !step.slotName) &&
      !parts.some(part => part.segments.includes(segment)),
  );
};

/** Shows an extra instruction in place of a missing one, or by itself. */
export const reportExtraInstruction = (reading, checks, { steps }) => {
  const missing = checks.find(isFailedInstruction);
  const heard = quoteSteps(reading, steps);
  const failure = { steps, correct: false, isGarbled: false };
  if (!missing) {
    const feedback = `“${heard}” does not belong in this call.`;
    return [
      ...checks,
      {
        key: 'instruction',
        label: 'Extra',
        expected: 'nothing more',
        feedback,
        ...failure,
      },
    ];
  }
  const feedback = `Say “${missing.expected}”, not “${heard}”.`;
  return checks.map(check =>
    check === missing ? { ...check, ...failure, feedback } : check,
  );
};
