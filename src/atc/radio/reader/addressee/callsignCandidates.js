import { ABBREVIATED_LENGTH } from '../../callsigns';
import {
  getFirstIndex,
  getSlotSteps,
  isCallsign,
  isNearMiss,
  isReliable,
} from '../segments';
import { decodeCallsign } from '../slotValues';

// A callsign that starts later than this token needs some clear characters.
const MAX_OPENING_TOKENS = 2;
const MIN_CLEAR_TOKENS = 2;

const describeCallsign = segment => {
  const { prefix, characters } = decodeCallsign(segment);
  const steps = getSlotSteps(segment, 'characters');
  return {
    prefix,
    characters,
    isPrefixNearMiss: getSlotSteps(segment, 'prefix').some(isNearMiss),
    tokens: characters.split('').map((character, index) => {
      const step = steps[index] ?? steps.at(-1);
      return {
        character,
        isNearMiss: isNearMiss(step),
        cost: step.cost,
        followsNoise: step.start > steps[index - 1]?.end,
      };
    }),
    isReliable: isReliable(segment.steps),
    firstIndex: getFirstIndex(segment),
    lastIndex: segment.steps.at(-1).lastToken.index,
  };
};

const countClearTokens = tokens =>
  tokens.filter(token => !token.isNearMiss).length;

/** Tells a callsign from a stray number, and from noise that resembles one. */
const isPlausible = ({ prefix, characters, tokens, firstIndex }) =>
  (prefix ? characters.length > 0 : /.{3}|[A-Z]{2}/.test(characters)) &&
  (firstIndex <= MAX_OPENING_TOKENS ||
    countClearTokens(tokens) >= MIN_CLEAR_TOKENS);

const isUnmistakable = ({ prefix, isPrefixNearMiss, tokens }) =>
  prefix && !isPrefixNearMiss && countClearTokens(tokens) >= ABBREVIATED_LENGTH;

/**
 * Returns the callsigns that can name the addressee. One that follows an
 * instruction or a complete callsign names other traffic, or is a restatement.
 */
export const selectCandidates = segments => {
  const callsigns = segments
    .filter(isCallsign)
    .map(describeCallsign)
    .filter(isPlausible);
  const messageIndex =
    getFirstIndex(segments.find(({ clause }) => clause.isHead)) ?? Infinity;
  const leading = callsigns.filter(
    ({ firstIndex }) => firstIndex < messageIndex,
  );
  const [first, second] = leading.filter(isUnmistakable);
  if (first) {
    return second?.firstIndex === first.lastIndex + 1
      ? [first, second]
      : leading.slice(0, leading.indexOf(first) + 1);
  }
  return leading.some(({ tokens }) => countClearTokens(tokens) > 0)
    ? leading
    : callsigns;
};
