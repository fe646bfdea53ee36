import { ABBREVIATED_LENGTH } from '../callsigns';
import { scoreCallsign } from './callsignScore';
import { getSlotSteps, isCallsign, isNearMiss } from './segments';
import { decodeCallsign } from './slotValues';

const MIN_SCORE = 0.74;
const AMBIGUITY_MARGIN = 0.1;

// This much noise in a callsign's position was a callsign, but not understood.
const MIN_GARBLED_CALLSIGN_PHONEMES = 8;

const describeCallsign = segment => {
  const { prefix, characters } = decodeCallsign(segment);
  const steps = getSlotSteps(segment, 'characters');
  return {
    prefix,
    characters,
    isPrefixNearMiss: getSlotSteps(segment, 'prefix').some(isNearMiss),
    tokens: characters.split('').map((character, index) => ({
      character,
      isNearMiss: isNearMiss(steps[index] ?? steps.at(-1)),
    })),
    firstIndex: segment.steps[0].firstToken.index,
    lastIndex: segment.steps.at(-1).lastToken.index,
  };
};

/** Tells a callsign from a stray number or letter. */
const isPlausible = ({ prefix, characters }) =>
  prefix ? characters.length > 0 : /.{3}|[A-Z]{2}/.test(characters);

const isUnmistakable = ({ prefix, isPrefixNearMiss, tokens }) =>
  prefix &&
  !isPrefixNearMiss &&
  tokens.filter(token => !token.isNearMiss).length >= ABBREVIATED_LENGTH;

/**
 * Returns the callsigns that can name the addressee. One that follows an
 * instruction or a complete callsign names other traffic, unless it restates it.
 */
const selectCandidates = segments => {
  const callsigns = segments
    .filter(isCallsign)
    .map(describeCallsign)
    .filter(isPlausible);
  const firstHead = segments.find(({ clause }) => clause.isHead);
  const maxIndex = Math.min(
    firstHead?.steps[0].firstToken.index ?? Infinity,
    (callsigns.find(isUnmistakable)?.lastIndex ?? Infinity) + 1,
  );
  const leading = callsigns.filter(({ firstIndex }) => firstIndex <= maxIndex);
  return leading.some(({ tokens }) => tokens.some(token => !token.isNearMiss))
    ? leading
    : callsigns;
};

const hasGarbledCallsign = ({ segments, noiseTokens }) => {
  const firstPhrase = segments.find(({ clause }) => clause.kind === 'phrase');
  const phraseStart = firstPhrase?.steps[0].firstToken.start ?? 0;
  const noiseLength = noiseTokens
    .filter(token => token.start < phraseStart)
    .reduce((sum, token) => sum + token.phonemes.length, 0);
  return (
    noiseLength >= MIN_GARBLED_CALLSIGN_PHONEMES ||
    segments.slice(0, 1).some(isCallsign)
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
