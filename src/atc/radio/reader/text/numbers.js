import { DIGITS } from '../../alphabet';

/** The word for the ":00" of a time: either "o'clock" or "zero zero". */
export const ZERO_MINUTES = ':00';

const mapToNumerals = (words, firstValue, increment) =>
  words
    .split(' ')
    .map((word, index) => [word, String(firstValue + index * increment)]);

const GROUP_FORMS = new Map([
  ...mapToNumerals('ten eleven twelve thirteen fourteen fifteen', 10, 1),
  ...mapToNumerals('sixteen seventeen eighteen nineteen', 16, 1),
  ...mapToNumerals('twenty thirty forty fifty sixty', 20, 10),
  ...mapToNumerals('seventy eighty ninety', 70, 10),
]);

// Roman I and V are absent because they are also letter names.
const WRITTEN_DIGITS = new Map([
  ...mapToNumerals('ii iii iv', 2, 1),
  ...mapToNumerals('vi vii viii ix', 6, 1),
  ...mapToNumerals('fourth fifth sixth seventh eighth ninth', 4, 1),
]);

const GROUP_FORM_PARTS_PATTERN = /^(.+?)(teen|ty|ven?|n)$/;
const UNIT_PATTERN = /^(one|two|three|four|five|six|seven|eight|niner?)$/;

export const getDigitWords = numeral =>
  numeral.split('').map(digit => DIGITS[digit].word);

/**
 * Rewrites number words as one token a digit. Tokens that come from words such
 * as "twenty-seven" have `isGroupForm`.
 */
export const expandNumberWords = tokens =>
  tokens.flatMap((token, index) => {
    if (WRITTEN_DIGITS.has(token.word)) {
      return { ...token, word: DIGITS[WRITTEN_DIGITS.get(token.word)].word };
    }
    const numeral = GROUP_FORMS.get(token.word);
    if (!numeral) {
      return token;
    }
    const hasUnit =
      token.word.endsWith('ty') && UNIT_PATTERN.test(tokens[index + 1]?.word);
    return getDigitWords(numeral).map((word, digitIndex) => ({
      ...token,
      word,
      isGroupForm: true,
      // The two digits share the sound of the word that was written.
      spelling: GROUP_FORM_PARTS_PATTERN.exec(token.word)[digitIndex + 1],
      // "sixty two" is 62, or 60 followed by a callsign that starts with 2.
      isOptional: hasUnit && digitIndex === 1,
    }));
  });
