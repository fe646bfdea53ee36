import { memoize } from '../memoize';
import { PHONEMES, sumDeletionCosts } from './phonemes';
import {
  ALTERNATE_PRONUNCIATIONS,
  IRREGULAR_WORDS,
  SPELLING_RULES,
} from './spellingRules';

const PATTERN_MACROS = {
  V: '[aeiouy]',
  C: '[^aeiouy]',
  E: '[^aeiouywx](?:e[sdr]?|ers|ing)$',
};

// Bounds the cost of the rules' lookbehinds, which is quadratic in word length.
const MAX_WORD_LENGTH = 24;

const parseEntries = table =>
  table.split(',').map(entry => {
    const [, key, names] = /^(.*)=([A-Z ]*)$/.exec(entry.trim());
    const phonemes = names.split(' ').filter(Boolean);
    return [key, phonemes.map(name => PHONEMES.indexOf(name))];
  });

const getPronunciations = memoize(table => new Map(parseEntries(table)));

const getRules = memoize(letter =>
  parseEntries(SPELLING_RULES[letter]).map(([source, phonemes]) => ({
    pattern: new RegExp(
      source.replace(/[VCE]/g, macro => PATTERN_MACROS[macro]),
      'y',
    ),
    phonemes,
  })),
);

const findRule = (word, offset) =>
  getRules(word[offset]).find(({ pattern }) => {
    pattern.lastIndex = offset;
    return pattern.test(word);
  });

const applySpellingRules = word => {
  const phonemes = [];
  let offset = 0;
  while (offset < word.length) {
    const rule = findRule(word, offset);
    phonemes.push(...rule.phonemes);
    offset = rule.pattern.lastIndex;
  }
  return phonemes.length > 0 ? phonemes : [PHONEMES.indexOf('HH')];
};

/** Returns the phonemes of a token's word: one or more indexes in PHONEMES. */
export const pronounceWord = word =>
  getPronunciations(IRREGULAR_WORDS).get(word) ??
  applySpellingRules(word.slice(0, MAX_WORD_LENGTH));

/** The cached pronounceWord, for words of the grammar only. */
export const pronounceRadioWord = memoize(pronounceWord);

/** Returns the cost of losing a word of the grammar. */
export const getWordWeight = memoize(radioWord =>
  sumDeletionCosts(pronounceRadioWord(radioWord)),
);

export const sumWordWeights = radioWords =>
  radioWords.reduce((sum, word) => sum + getWordWeight(word), 0);

export const listPronunciations = radioWord =>
  [
    pronounceRadioWord(radioWord),
    getPronunciations(ALTERNATE_PRONUNCIATIONS).get(radioWord),
  ].filter(Boolean);
