import {
  getFirstIndex,
  isDigit,
  isInstruction,
  isNearMiss,
  isReliable,
  listSteps,
} from '../segments';

// The opening of a transmission is what precedes its message: normally the
// callsign.

// Any other unexplained word in the opening may be a garbled callsign.
const LEAD_IN_PATTERN =
  /^(and|now|so|then|well|yes|yeah|sorry|actually|just|i|need|you|youre|are|can|to)$/;

// A callsign can be misread as a type, a runway number or any near miss.
const isMessageStep = step =>
  step.cost === 0 && step.slotName !== 'type' && !isDigit(step);

const startsMessage = ({ clause, steps }) =>
  clause.kind === 'phrase' && steps.some(isMessageStep) && isReliable(steps);

const sliceReading = ({ tokens, noiseTokens, segments }, endIndex) => ({
  tokens: tokens.slice(0, endIndex),
  noiseTokens: noiseTokens.filter(token => token.index < endIndex),
  steps: listSteps(segments).filter(step => step.firstToken.index < endIndex),
});

/** Returns the tokens of the opening, or null if all of them are clear. */
export const findGarbledOpening = reading => {
  const { tokens, noiseTokens, steps } = sliceReading(
    reading,
    getFirstIndex(reading.segments.find(startsMessage)) ?? Infinity,
  );
  const isGarbled =
    noiseTokens.length > 0 ||
    steps.some(step => step.kind !== 'exact' || step.firstToken.isGroupForm);
  return isGarbled ? tokens : null;
};

/** Tells "go around, Cessna" from "extend downwind for the Cessna". */
const endsWithPrefix = segments => {
  if (segments.length < 2 || !segments.some(isInstruction)) {
    return false;
  }
  const [step] = segments.at(-1).steps;
  return (
    ['prefix', 'type'].includes(step.slotName) &&
    !isNearMiss(step) &&
    step.start === segments.at(-2).steps.at(-1).end
  );
};

/** Tells whether `reading` has words that may be a part of a callsign. */
export const hasCallsignFragment = reading => {
  const { segments } = reading;
  const message =
    segments.find(startsMessage) ?? segments.findLast(isInstruction);
  const { noiseTokens, steps } = sliceReading(
    reading,
    getFirstIndex(message) ?? 0,
  );
  return (
    noiseTokens.some(token => !LEAD_IN_PATTERN.test(token.word)) ||
    steps.some(step => step.slotName || isNearMiss(step)) ||
    endsWithPrefix(segments)
  );
};
