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

/** Tells whether a token's word is `radioWord`, counting "nine" as "niner". */
export const isSpellingOf = (tokenWord, radioWord) =>
  tokenWord === radioWord || (tokenWord === 'nine' && radioWord === 'niner');

/** Returns the value of a 'choice' slot, with its short form if it has one. */
export const listSpokenForms = value => [
  ...new Set([
    value,
    value.replace(/\bthe /, '').replace('midfield downwind', 'midfield'),
  ]),
];

export const NEGATION_WORDS = [
  'not',
  'dont',
  'cannot',
  'cant',
  'arent',
  'isnt',
  'werent',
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
  ...'nine left right center north east south west climb descend'.split(' '),
  'correction',
  'disregard',
]);
