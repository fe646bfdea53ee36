import { AIRCRAFT_TYPES } from '../../aircraftTypes';
import { DIGITS, getCharacterEntry, LETTERS } from '../../alphabet';

/** Converts an uppercase letter or a digit to its token: 'X' to 'xray'. */
export const getCharacterWord = character =>
  getCharacterEntry(character).word.toLowerCase().replace('-', '');

export const LETTER_WORDS = Object.keys(LETTERS).map(getCharacterWord);
export const DIGIT_WORDS = Object.keys(DIGITS).map(getCharacterWord);

export const CHARACTERS_BY_WORD = new Map(
  [...Object.keys(LETTERS), ...Object.keys(DIGITS)].map(character => [
    getCharacterWord(character),
    character,
  ]),
);

export const NEGATION_WORDS = [
  'not',
  'dont',
  'cannot',
  'cant',
  'arent',
  'wont',
  'unable',
  'cancel',
  'expect',
  'expecting',
];

/** Words that carry meaning, and so are never a near miss of another word. */
export const PROTECTED_WORDS = new Set([
  ...CHARACTERS_BY_WORD.keys(),
  ...NEGATION_WORDS,
  ...Object.values(AIRCRAFT_TYPES)
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .map(name => name.toLowerCase()),
  ...'nine left right center north east south west'.split(' '),
  'correction',
  'disregard',
]);
