import { AIRCRAFT_TYPE_CODES, AIRCRAFT_TYPES } from '../radio/aircraftTypes';
import { LETTERS } from '../radio/alphabet';
import {
  ABBREVIATED_LENGTH,
  formatCallsign,
  generateCallsign,
} from '../radio/callsigns';
import { getCharacterPart, getLetterWeight } from './alphabetDrill';
import { collectElementScores } from './elementScores';
import { gradeCallsign } from './grading/gradeCallsign';

const TYPE_PREFIX_PROBABILITY = 0.45;
const ABBREVIATION_PROBABILITY = 0.4;

const createItem = ({ random, elementStats }) => {
  const callsign = generateCallsign(random, letter =>
    getLetterWeight(letter, elementStats),
  );
  if (!random.drawBoolean(TYPE_PREFIX_PROBABILITY)) {
    return { type: null, characters: callsign.slice(1) };
  }
  const isAbbreviated = random.drawBoolean(ABBREVIATION_PROBABILITY);
  return {
    type: random.pickItem(AIRCRAFT_TYPE_CODES),
    characters: callsign.slice(isAbbreviated ? -ABBREVIATED_LENGTH : 1),
  };
};

/** True for an abbreviated callsign with letters: "Cessna 3 Alfa Bravo". */
export const hasLetterWords = ({ type, characters }) =>
  type !== null &&
  characters.length === ABBREVIATED_LENGTH &&
  /[A-Z]/.test(characters);

/** Returns the displayed text of each graded token of `item`, prefix first. */
export const getPromptTokens = item => {
  const prefix = item.type ? AIRCRAFT_TYPES[item.type].name : 'N';
  const tokens = [...item.characters].map(character =>
    hasLetterWords(item) && LETTERS[character]
      ? LETTERS[character].word
      : character,
  );
  return [prefix, ...tokens];
};

const formatItem = item => {
  const { written, spoken } = formatCallsign(
    { callsign: `N${item.characters}`, type: item.type },
    item.type ? 'full' : 'registration',
  );
  return {
    written: hasLetterWords(item) ? getPromptTokens(item).join(' ') : written,
    spoken,
  };
};

const getPrefixPart = type =>
  type
    ? { label: 'Type', spoken: AIRCRAFT_TYPES[type].name }
    : getCharacterPart('N');

const getModelAnswer = item => ({
  ...formatItem(item),
  parts: [
    getPrefixPart(item.type),
    ...[...item.characters].map(getCharacterPart),
  ],
});

/** An item is { type, characters }; a null `type` means "November". */
export const callsignDrill = {
  createItem,
  getItemCount: options => options.length,
  getPrompt: item => formatItem(item).written,
  getModelAnswer,
  gradeAnswer: gradeCallsign,
  getElementScores: (item, grade) => collectElementScores(grade),
};
