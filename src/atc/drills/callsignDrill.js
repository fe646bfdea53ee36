import { AIRCRAFT_TYPE_CODES, AIRCRAFT_TYPES } from '../radio/aircraftTypes';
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

const formatItem = ({ type, characters }) =>
  formatCallsign(
    { callsign: `N${characters}`, type },
    type ? 'full' : 'registration',
  );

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
