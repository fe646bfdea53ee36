import { ABBREVIATED_LENGTH } from '../../callsigns';
import { getPrefixWords } from '../grammar/callsignClauses';
import { pronounceRadioWord, sumWordWeights } from '../sound/pronounce';
import { matchOpening } from '../sound/soundSearch';
import { getCharacterWord, isSpellingOf } from '../text/words';

// Longer than any spoken callsign.
const MAX_OPENING_PHONEMES = 36;

// The most that a match may cost, as a fraction of its characters' weight.
const CALLSIGN_COST_LIMIT = 0.4;

// Added for each clear radio word that the callsign does not contain.
const CONTRADICTION_COST = 20;

// The best aircraft must beat the next by about 10% of a callsign's weight.
const MIN_LEAD = 12;

/** Returns the full and abbreviated forms of a callsign. */
const listForms = aircraft => {
  const [november, ...characters] = aircraft.callsign
    .split('')
    .map(getCharacterWord);
  const [typeWord] = getPrefixWords(aircraft.type);
  return [
    [november, ...characters],
    [typeWord, ...characters],
    [typeWord, ...characters.slice(-ABBREVIATED_LENGTH)],
  ].map(words => ({
    aircraft,
    words,
    phonemes: words.flatMap(pronounceRadioWord),
    costLimit: CALLSIGN_COST_LIMIT * sumWordWeights(words.slice(1)),
  }));
};

/** Counts the protected tokens before `end` that are not among `words`. */
const countContradictions = (tokens, { words, end }) =>
  tokens.filter(
    token =>
      token.end <= end &&
      token.isProtected &&
      !token.isGroupForm &&
      !words.some(word => isSpellingOf(token.word, word)),
  ).length;

/**
 * Returns the one of `aircraftList` whose whole callsign sounds like the start
 * of `tokens`, or null. It finds a callsign too garbled to read word by word.
 */
export const findAircraftBySound = (tokens, aircraftList) => {
  const heard = tokens
    .flatMap(token => token.phonemes)
    .slice(0, MAX_OPENING_PHONEMES);
  const [best, ...others] = matchOpening(heard, aircraftList.flatMap(listForms))
    .map(match => ({
      aircraft: match.aircraft,
      margin:
        match.costLimit -
        match.cost -
        CONTRADICTION_COST * countContradictions(tokens, match),
    }))
    .sort((first, second) => second.margin - first.margin);
  const isAmbiguous = others.some(
    ({ aircraft, margin }) =>
      aircraft !== best.aircraft && margin > best.margin - MIN_LEAD,
  );
  return best?.margin >= 0 && !isAmbiguous ? best.aircraft : null;
};
