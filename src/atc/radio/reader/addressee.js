import { ABBREVIATED_LENGTH } from '../callsigns';
import { isNearMiss } from './readText';
import { isCallsign } from './revisions';
import { decodeCallsign, getSlotSteps } from './slotValues';

const MIN_SCORE = 0.74;
const AMBIGUITY_MARGIN = 0.1;

const MAX_CALLSIGN_LENGTH = 5;

// Each of the last three characters weighs 1.
const LEADING_CHARACTER_WEIGHT = 0.75;
const TYPE_PREFIX_WEIGHT = 1;
const NOVEMBER_PREFIX_WEIGHT = 0.5;

// The cost of a slip, as a fraction of the token's weight. A substitution costs 1.
const SLIP_COSTS = {
  dropped: 0.75,
  doubled: 0.5,
  swapped: 0.75,
  wrongType: 0.75,
};

// A token that was read by sound is weaker evidence both for and against.
const NEAR_MISS_COSTS = { same: 0.15, different: 0.55 };

// Unexplained words in a callsign's position: it was spoken, but not understood.
const MIN_GARBLED_CALLSIGN_PHONEMES = 8;

const compareCharacters = (heard, character) => {
  const isSame = heard.character === character;
  if (heard.isNearMiss) {
    return isSame ? NEAR_MISS_COSTS.same : NEAR_MISS_COSTS.different;
  }
  return isSame ? 0 : 1;
};

const getWeight = (form, index) =>
  form.length - index > ABBREVIATED_LENGTH ? LEADING_CHARACTER_WEIGHT : 1;

/** Returns the weighted Damerau-Levenshtein distance from `heard` to the string `form`. */
const measureSlips = (heard, form) => {
  const rows = [Array.from({ length: heard.length + 1 }, (_, count) => count)];
  for (let index = 0; index < form.length; index += 1) {
    const weight = getWeight(form, index);
    const previousRow = rows[index];
    const row = [previousRow[0] + weight * SLIP_COSTS.dropped];
    for (let at = 0; at < heard.length; at += 1) {
      const { character } = heard[at];
      const previousCharacter = heard[at - 1]?.character;
      const isSwapped =
        character === form[index - 1] && previousCharacter === form[index];
      row.push(
        Math.min(
          previousRow[at] + weight * compareCharacters(heard[at], form[index]),
          previousRow[at + 1] + weight * SLIP_COSTS.dropped,
          row[at] + (character === previousCharacter ? SLIP_COSTS.doubled : 1),
          isSwapped ? rows[index - 1][at - 1] + SLIP_COSTS.swapped : Infinity,
        ),
      );
    }
    rows.push(row);
  }
  return rows[form.length][heard.length];
};

/** Scores a heard callsign from 0 to 1 against `form`, a suffix of the aircraft's callsign. */
const scoreForm = ({ prefix, tokens }, aircraft, form) => {
  const isType = prefix && prefix !== 'N';
  const prefixWeight = isType ? TYPE_PREFIX_WEIGHT : NOVEMBER_PREFIX_WEIGHT;
  const weight =
    (prefix ? prefixWeight : 0) +
    ABBREVIATED_LENGTH +
    (form.length - ABBREVIATED_LENGTH) * LEADING_CHARACTER_WEIGHT;
  const prefixCost =
    isType && prefix !== aircraft.type ? SLIP_COSTS.wrongType : 0;
  return 1 - (prefixCost + measureSlips(tokens, form)) / weight;
};

/** Separates `form` from a false start before it, or from a number after it. */
const trimToForm = (heard, form) => {
  const { characters, tokens } = heard;
  const isMalformed =
    characters.length > MAX_CALLSIGN_LENGTH || /[A-Z]\d/.test(characters);
  const falseStart = characters.slice(0, -form.length);
  if (
    characters.endsWith(form) &&
    (isMalformed || form.startsWith(falseStart))
  ) {
    return { ...heard, tokens: tokens.slice(-form.length) };
  }
  return isMalformed && characters.startsWith(form)
    ? { ...heard, tokens: tokens.slice(0, form.length) }
    : heard;
};

// Ranks a trimmed match below an exact one.
const TRIM_PENALTY = 0.01;

const scoreAircraft = (heard, aircraft) => {
  let bestScore = 0;
  for (
    let start = 1;
    aircraft.callsign.length - start >= ABBREVIATED_LENGTH;
    start += 1
  ) {
    const form = aircraft.callsign.slice(start);
    const trimmed = trimToForm(heard, form);
    if (Math.abs(trimmed.tokens.length - form.length) <= 1) {
      const trimmedCount = heard.tokens.length - trimmed.tokens.length;
      bestScore = Math.max(
        bestScore,
        scoreForm(trimmed, aircraft, form) - trimmedCount * TRIM_PENALTY,
      );
    }
  }
  return bestScore;
};

const describeCallsign = segment => {
  const { prefix, characters } = decodeCallsign(segment);
  const steps = getSlotSteps(segment, 'characters');
  const tokens = characters.split('').map((character, index) => ({
    character,
    isNearMiss: isNearMiss(steps[index] ?? steps.at(-1)),
  }));
  return { prefix, characters, tokens, segment };
};

/** Tells a callsign from a stray number or letter. */
const isPlausible = ({ prefix, characters }) =>
  prefix ? characters.length > 0 : /.{3}|[A-Z]{2}/.test(characters);

/** Returns the callsigns that can name the addressee, and not other traffic or a number. */
const selectCandidates = segments => {
  const callsigns = segments
    .filter(isCallsign)
    .map(describeCallsign)
    .filter(isPlausible);
  const firstHead = segments.find(({ clause }) => clause.isHead);
  const leading = callsigns.filter(
    ({ segment, tokens }) =>
      tokens.some(token => !token.isNearMiss) &&
      segment.steps[0].end < firstHead?.steps[0].end,
  );
  return leading.length > 0 ? leading : callsigns;
};

const hasGarbledCallsign = ({ segments, noiseTokens }) => {
  const firstPhrase = segments.find(({ clause }) => clause.kind === 'phrase');
  const phraseStart = firstPhrase?.steps[0].firstToken.start ?? 0;
  const noiseLength = noiseTokens
    .filter(token => token.start < phraseStart)
    .reduce((sum, token) => sum + token.phonemes.length, 0);
  return (
    noiseLength >= MIN_GARBLED_CALLSIGN_PHONEMES ||
    (segments.length > 0 && isCallsign(segments[0]))
  );
};

/** Returns { status, callsign } for the one of `aircraftList` that `reading` addresses. */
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
        ...candidates.map(heard => scoreAircraft(heard, aircraft)),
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
  return !isExact && runnerUp?.score >= best.score * (1 - AMBIGUITY_MARGIN)
    ? { status: 'ambiguous', callsign: null }
    : {
        status: 'matched',
        callsign: best.callsign,
        isAbbreviated: candidates.every(
          ({ tokens }) => tokens.length < best.callsign.length - 1,
        ),
      };
};
