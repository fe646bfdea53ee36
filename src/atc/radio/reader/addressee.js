import { ABBREVIATED_LENGTH } from '../callsigns';
import { scoreCallsign } from './callsignScore';
import { getSlotSteps, isCallsign, isNearMiss, listSteps } from './segments';
import { decodeCallsign } from './slotValues';

const MIN_SCORE = 0.72;
const AMBIGUITY_MARGIN = 0.1;

// A callsign that starts later than this token needs some clear characters.
const MAX_OPENING_TOKENS = 2;
const MIN_CLEAR_TOKENS = 2;

// This much noise in a callsign's position was a callsign, but not understood.
const MIN_GARBLED_CALLSIGN_PHONEMES = 8;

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

    firstIndex: segment.steps[0].firstToken.index,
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
 * instruction or a complete callsign names other traffic, unless it restates
 * it.
 */
const selectCandidates = segments => {
  const callsigns = segments
    .filter(isCallsign)
    .map(describeCallsign)
    .filter(isPlausible);
  const messageIndex =
    segments.find(({ clause }) => clause.isHead)?.steps[0].firstToken.index ??
    Infinity;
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

const startsMessage = ({ clause, steps }) =>
  clause.kind === 'phrase' && steps.some(step => step.slotName !== 'type');

/** Tells whether something that may be a callsign precedes the message. */
const hasGarbledCallsign = ({ segments, noiseTokens }) => {
  const messageIndex =
    segments.find(startsMessage)?.steps[0].firstToken.index ?? 0;
  const noiseLength = noiseTokens
    .filter(token => token.index < messageIndex)
    .reduce((sum, token) => sum + token.phonemes.length, 0);
  return (
    noiseLength >= MIN_GARBLED_CALLSIGN_PHONEMES ||
    listSteps(segments).some(
      step => step.slotName && step.firstToken.index < messageIndex,
    )
  );
};

/**
 * Returns { status, callsign } for the one of `aircraftList` that `reading`
 * addresses. A 'matched' result also has `isAbbreviated`.
 */
export const findAddressee = (reading, aircraftList) => {
  const candidates = selectCandidates(reading.segments);
  if (candidates.length === 0) {
    return {
      status: hasGarbledCallsign(reading) ? 'unknown' : 'omitted',
      callsign: null,
    };
  }
  const [best, runnerUp] = aircraftList
    .map(aircraft => ({
      callsign: aircraft.callsign,
      score: Math.max(
        ...candidates.map(heard => scoreCallsign(heard, aircraft)),
      ),
      isSpokenInFull: candidates.some(
        heard => `N${heard.characters}` === aircraft.callsign,
      ),
    }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.isSpokenInFull - first.isSpokenInFull,
    );
  if (!best || best.score < MIN_SCORE) {
    return { status: 'unknown', callsign: null };
  }
  const isExact =
    best.score === 1 && (best.isSpokenInFull || runnerUp?.score < 1);
  if (!isExact && runnerUp?.score >= best.score * (1 - AMBIGUITY_MARGIN)) {
    return { status: 'ambiguous', callsign: null };
  }
  return {
    status: 'matched',
    callsign: best.callsign,
    isAbbreviated: candidates.every(
      ({ tokens }) => tokens.length < best.callsign.length - 1,
    ),
  };
};
