import { expandNumberWords, getDigitWords, ZERO_MINUTES } from './numbers';

const LETTER = 'A-Za-zÀ-ÖØ-öø-ž';
const LEXEME_PATTERN = new RegExp(
  [
    '\\b1/2(?= ?(?:mi|nm|naut))|½',
    // "Two o'clock" as 2:00 or 2.00, and with "three miles" as 2:03 miles.
    ':00|\\.00(?!\\d)|:0(?=\\d ?mi)',
    // "November" as the month of a date.
    '^11/(?=\\d)',
    '\\.(?=\\d)',
    // An uppercase suffix is part of a callsign, as in N59ER and N21ST.
    '9-?er\\b',
    '\\d(?:(?:st|nd|rd|th)\\b)?',
    '[&#@]|No\\.(?= ?\\d)',
    'X-ray',
    // Fillers that would otherwise be read as a side and as the letter C.
    "(?:[Aa]ll right|[Ll]et(?:['’]?s| me) see)\\b",
    `[${LETTER}][${LETTER}\\u0300-\\u036f'’]*`,
  ].join('|'),
  'g',
);

const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]+/g;
const COMPASS_PATTERN = /^(north|south)?(east|west)?(bound)?$/;
const COMPASS_ABBREVIATION_PATTERN = /^[NS][EW]$/;
const COMPASS_WORDS = { N: 'north', E: 'east', S: 'south', W: 'west' };
const FILLER_PATTERN =
  /^(u+[hm]+|erm|a+h+|h+m+|mm+|ok|okay|all?right|let(s|me)see|please)$/;
const TWO_LETTER_WORD_PATTERN =
  /^(a[hmnst]|b[ey]|[dgnst]o|er|[hmw]e|i[finstvx]|m[iy]|o[fhknr]|u[hmps]|vi|ft|nm)$/;

const CANONICAL_SPELLINGS = new Map(
  Object.entries({
    '1/2': ['and', 'a', 'half'],
    '½': ['and', 'a', 'half'],
    '&': ['and'],
    '#': ['number'],
    'No.': ['number'],
    '@': ['at'],
    '.': ['point'],
    ':00': [ZERO_MINUTES],
    '.00': [ZERO_MINUTES],
    ':0': [ZERO_MINUTES],
    '11/': ['november'],
    alpha: ['alfa'],
    juliet: ['juliett'],
    tree: ['three'],
    fower: ['four'],
    fife: ['five'],
    lineup: ['line', 'up'],
    readback: ['read', 'back'],
    standby: ['stand', 'by'],
  }),
);

// The longest transmission whose repetition is detected.
const MAX_PERIOD_TOKENS = 40;

/** Tells "CP" in "472 CP" from a word; `precedingText` ends at the lexeme. */
const isSpelled = (word, precedingText) =>
  word.length <= 2 &&
  (/\d$/.test(precedingText) ||
    (word.length === 2 &&
      !TWO_LETTER_WORD_PATTERN.test(word) &&
      (/\d\W$/.test(precedingText) || !/[aeiouy]|^[hm]m/.test(word))));

const normalizeLexeme = (lexeme, precedingText) => {
  if (CANONICAL_SPELLINGS.has(lexeme)) {
    return CANONICAL_SPELLINGS.get(lexeme);
  }
  if (lexeme[0] <= '9') {
    return getDigitWords(lexeme[0]);
  }
  // After a digit, these letters are the end of a callsign.
  if (COMPASS_ABBREVIATION_PATTERN.test(lexeme) && !/\d/.test(precedingText)) {
    return [...lexeme].map(letter => COMPASS_WORDS[letter]);
  }
  const word = lexeme
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  if (isSpelled(word, precedingText)) {
    // The token "a" would be the article.
    return word.split('').map(letter => (letter === 'a' ? 'ay' : letter));
  }
  if (FILLER_PATTERN.test(word)) {
    return [];
  }
  const compassWords = COMPASS_PATTERN.exec(word)?.slice(1).filter(Boolean);
  return compassWords ?? CANONICAL_SPELLINGS.get(word) ?? [word];
};

/**
 * Splits `text` into lowercase words, with one word for each digit and without
 * fillers. Each token is { word, textStart, textEnd }. A token has `isOptional`
 * when the text does not prove that it was spoken, like the point of "6.5".
 */
export const tokenizeText = originalText => {
  const text = originalText.replace(FULL_WIDTH_PATTERN, match =>
    match.normalize('NFKC'),
  );
  const tokens = [];
  for (const { 0: lexeme, index } of text.matchAll(LEXEME_PATTERN)) {
    const precedingText = text.slice(Math.max(0, index - 2), index);
    for (const word of normalizeLexeme(lexeme, precedingText)) {
      tokens.push({
        word,
        textStart: index,
        textEnd: index + lexeme.length,
        isOptional: lexeme === '.',
      });
    }
  }
  return expandNumberWords(tokens);
};

export const splitWords = text => tokenizeText(text).map(({ word }) => word);

/** Reduces a line that the recognizer wrote several times to one copy. */
export const removeRepetition = tokens => {
  const maxPeriod = Math.min(MAX_PERIOD_TOKENS, tokens.length / 2);
  for (let period = 1; period <= maxPeriod; period += 1) {
    if (
      tokens.every(({ word }, index) => word === tokens[index % period].word)
    ) {
      return tokens.slice(0, period);
    }
  }
  return tokens;
};
