import { distance as getEditDistance } from 'fastest-levenshtein';
import { addEdge } from './lattice';
import { GAP_COSTS, selectConsonants } from './sound/phonemes';
import { pronounceRadioWord } from './sound/pronounce';
import { searchBySound } from './sound/soundSearch';
import { PROTECTED_WORDS } from './text/words';

// Limits on the cost of a match, as a fraction of the cost of losing the word.
const SAME_SOUND_LIMIT = 0.14;
// Spelling rules are least reliable for vowels, which also vary with accent.
const SAME_CONSONANTS_LIMIT = 0.25;
const JOINED_WORD_LIMIT = 0.35;
const NEAR_MISS_LIMIT = 0.4;

const NEAR_MISS_PENALTY = 2;
const SPLIT_TOKEN_PENALTY = 1;

const MAX_SPELLING_EDITS = 2;
const SPELLING_EDIT_COST = 5;

// The callsign and the instruction are at the ends of a transmission. Searching
// the middle of a long one is slow, and finds radio words in ordinary speech.
const MAX_SEARCHED_PHONEMES_PER_END = 24;

// A radio word this short ("and", "for") is often a fragment of a longer one.
const MAX_FRAGMENT_PHONEMES = 3;

const SEPARATOR = -1;

const isFragment = token => token.phonemes.length <= MAX_FRAGMENT_PHONEMES;

const limitToEnds = tokens => {
  const total = tokens.reduce((sum, token) => sum + token.phonemes.length, 0);
  let end = 0;
  return tokens.filter(({ phonemes }) => {
    const start = end;
    end += phonemes.length;
    return Math.min(start, total - end) < MAX_SEARCHED_PHONEMES_PER_END;
  });
};

/**
 * Returns the offsets of the phonemes of `tokens`, with SEPARATOR between runs.
 */
const listOffsets = tokens =>
  tokens.flatMap(({ start, phonemes }, index) => {
    const offsets = phonemes.map((_, phonemeIndex) => start + phonemeIndex);
    return index > 0 && tokens[index - 1].end < start
      ? [SEPARATOR, ...offsets]
      : offsets;
  });

const soundsTheSame = (word, heard, relativeCost) =>
  relativeCost <= SAME_SOUND_LIMIT ||
  (relativeCost <= SAME_CONSONANTS_LIMIT &&
    String(selectConsonants(heard)) ===
      String(selectConsonants(pronounceRadioWord(word))));

const addSoundMatches = (lattice, searchedTokens, garbledTokens, grammar) => {
  const { soundIndex, favoredWords, favoredWordLimit } = grammar;
  const offsets = listOffsets(searchedTokens);
  const heard = offsets.map(offset => lattice.phonemes[offset]);
  const tokens = offsets.map(offset => lattice.tokenByOffset[offset]);
  const isInsideToken = index => tokens[index] === tokens[index - 1];
  const isBoundary = tokens
    .map((token, index) => !isInsideToken(index) || garbledTokens.has(token))
    .concat(true);
  const clearCounts = [0];
  tokens.forEach((token, index) =>
    clearCounts.push(clearCounts[index] + (garbledTokens.has(token) ? 0 : 1)),
  );
  const getCostLimit = ({ word, weight, isAlternate }) =>
    weight *
    (favoredWords.has(word) && !isAlternate
      ? favoredWordLimit
      : NEAR_MISS_LIMIT);

  searchBySound(heard, isBoundary, soundIndex, getCostLimit).forEach(
    ({ word, weight, cost, start, end }) => {
      // A clear word may be a part of another ("nine air"), but never all of
      // it.
      const clearCount = clearCounts[end] - clearCounts[start];
      if (
        clearCount < end - start &&
        (clearCount === 0 || cost <= weight * JOINED_WORD_LIMIT)
      ) {
        const splitCount =
          Number(isInsideToken(start)) + Number(isInsideToken(end));
        addEdge(lattice, offsets[start], offsets[end - 1] + 1, {
          word,
          kind: soundsTheSame(word, heard.slice(start, end), cost / weight)
            ? 'exact'
            : 'near_miss',
          cost: cost + NEAR_MISS_PENALTY + splitCount * SPLIT_TOKEN_PENALTY,
        });
      }
    },
  );
};

/**
 * A clear word can stand only for a fixed word of a phrase: "nine up and wait".
 */
const addSpellingMatches = (lattice, token, isGarbled, favoredWords) => {
  favoredWords.forEach(word => {
    if (
      Math.abs(word.length - token.word.length) <= MAX_SPELLING_EDITS &&
      (isGarbled || !PROTECTED_WORDS.has(word))
    ) {
      const editCount = getEditDistance(word, token.word);
      if (editCount <= MAX_SPELLING_EDITS && editCount < word.length / 2) {
        const cost = editCount * SPELLING_EDIT_COST + NEAR_MISS_PENALTY;
        addEdge(lattice, token.start, token.end, {
          word,
          kind: 'near_miss',
          cost,
        });
      }
    }
  });
};

/** Lets a lenient reading skip the part of `token` that no word explains. */
const addPartialSkips = (lattice, token) => {
  token.phonemes.forEach((phoneme, index) => {
    const start = token.start + index;
    addEdge(lattice, start, start + 1, {
      word: null,
      kind: 'near_miss',
      cost: GAP_COSTS[phoneme],
    });
  });
};

/**
 * Adds edges for the radio words that `unexplainedTokens` resemble in sound or
 * spelling, alone or joined with the tokens beside them.
 */
export const addNearMisses = (lattice, unexplainedTokens, grammar) => {
  const unexplained = new Set(unexplainedTokens);
  const garbledTokens = new Set(
    unexplainedTokens.filter(
      token => !token.isProtected && (!token.isRadioWord || isFragment(token)),
    ),
  );
  const isJoinable = token =>
    isFragment(token) &&
    (garbledTokens.has(lattice.tokens[token.index - 1]) ||
      garbledTokens.has(lattice.tokens[token.index + 1]));
  const searchedTokens = limitToEnds(
    lattice.tokens.filter(token => unexplained.has(token) || isJoinable(token)),
  );
  const soundTokens = searchedTokens.filter(
    token => garbledTokens.has(token) || isJoinable(token),
  );
  if (soundTokens.length > 0) {
    addSoundMatches(lattice, soundTokens, garbledTokens, grammar);
  }
  for (const token of searchedTokens) {
    addSpellingMatches(
      lattice,
      token,
      garbledTokens.has(token),
      grammar.favoredWords,
    );
    if (garbledTokens.has(token)) {
      addPartialSkips(lattice, token);
    }
  }
};
