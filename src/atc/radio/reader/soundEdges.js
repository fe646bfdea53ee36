import { SLOTS } from '../slots';
import { addEdge } from './lattice';
import { selectConsonants } from './sound/phonemes';
import { pronounceRadioWord } from './sound/pronounce';
import { searchBySound } from './sound/soundSearch';
import { isSpellingOf } from './text/words';

// Limits on the cost of a match, as a fraction of the weight of its word.
const SAME_SOUND_LIMIT = 0.11;
// Spelling rules are least reliable for vowels, which also vary with accent.
const SAME_CONSONANTS_LIMIT = 0.19;
const PROTECTED_PART_LIMIT = 0.28;
export const UNFAVORED_WORD_LIMIT = 0.3;

/** Added to every match that is not written, so that a written word wins. */
export const UNWRITTEN_WORD_PENALTY = 2;
const SPLIT_TOKEN_PENALTY = 1;

// An offset with no phoneme, which no match can span.
const SEPARATOR = -1;

/** Returns the most that `word` may cost, as a fraction of its weight. */
export const getWordLimit = (word, { favoredWords, favoredWordLimit }) =>
  favoredWords.has(word) ? favoredWordLimit : UNFAVORED_WORD_LIMIT;

/** Returns the phoneme offsets of `tokens`, with SEPARATOR between runs. */
const listOffsets = tokens =>
  tokens.flatMap(({ start, phonemes }, index) => {
    const offsets = phonemes.map((_, phonemeIndex) => start + phonemeIndex);
    return index > 0 && tokens[index - 1].end < start
      ? [SEPARATOR, ...offsets]
      : offsets;
  });

/** Returns the matches in `tokens`, with `start` and `end` as lattice offsets. */
const findMatches = (lattice, tokens, garbledTokens, grammar) => {
  const offsets = listOffsets(tokens);
  const heard = offsets.map(offset => lattice.phonemes[offset]);
  // Only a garbled token can be split between two words.
  const isBoundary = [...offsets, SEPARATOR].map(offset => {
    const token = lattice.tokenByOffset[offset];
    return !token || token.start === offset || garbledTokens.has(token);
  });
  const getCostLimit = ({ word, weight, isAlternate }) =>
    weight * (isAlternate ? UNFAVORED_WORD_LIMIT : getWordLimit(word, grammar));
  return searchBySound(heard, isBoundary, grammar.soundIndex, getCostLimit).map(
    ({ word, weight, cost, start, end }) => ({
      word,
      weight,
      cost,
      start: offsets[start],
      end: offsets[end - 1] + 1,
    }),
  );
};

const isSameSound = (lattice, { word, weight, cost, start, end }) =>
  cost <= weight * SAME_SOUND_LIMIT ||
  (cost <= weight * SAME_CONSONANTS_LIMIT &&
    String(selectConsonants(lattice.phonemes.slice(start, end))) ===
      String(selectConsonants(pronounceRadioWord(word))));

/** Tells whether `match` is the word `token` with some noise attached. */
const containsToken = ({ word, start, end }, token) =>
  start <= token.start && token.end <= end && isSpellingOf(token.word, word);

/**
 * Many words contain a distant match for a side ("at", "without"), so the token
 * must start with the side's L or R.
 */
const isImplausibleSide = (lattice, { word, weight, cost, start }) =>
  SLOTS.side.values.includes(word) &&
  cost > weight * UNFAVORED_WORD_LIMIT &&
  lattice.tokenByOffset[start].phonemes[0] !== pronounceRadioWord(word)[0];

const addMatch = (lattice, match, garbledTokens) => {
  const { word, weight, cost, start, end } = match;
  const firstToken = lattice.tokenByOffset[start];
  const lastToken = lattice.tokenByOffset[end - 1];
  const tokens = lattice.tokens.slice(firstToken.index, lastToken.index + 1);
  // A clear word may be a part of another ("nine air"), but never all of it.
  const isAllowed =
    tokens.some(token => garbledTokens.has(token)) &&
    !isImplausibleSide(lattice, match) &&
    (cost <= weight * PROTECTED_PART_LIMIT ||
      !tokens.some(token => token.isProtected));
  if (isAllowed) {
    const isExact =
      isSameSound(lattice, match) ||
      tokens.some(token => containsToken(match, token));
    const splitCount =
      Number(start > firstToken.start) + Number(end < lastToken.end);
    addEdge(lattice, start, end, {
      word,
      kind: isExact ? 'exact' : 'near_miss',
      cost: cost + UNWRITTEN_WORD_PENALTY + splitCount * SPLIT_TOKEN_PENALTY,
    });
  }
};

/**
 * Adds an edge for each word of `grammar` that sounds like a stretch of
 * `tokens`. The stretch must overlap one of the Set `garbledTokens`.
 */
export const addSoundEdges = (lattice, tokens, garbledTokens, grammar) => {
  findMatches(lattice, tokens, garbledTokens, grammar).forEach(match =>
    addMatch(lattice, match, garbledTokens),
  );
};
