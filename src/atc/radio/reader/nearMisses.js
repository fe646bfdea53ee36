import { distance as getEditDistance } from 'fastest-levenshtein';
import { addEdge } from './lattice';
import { DELETION_COSTS } from './sound/phonemes';
import { addSoundEdges, UNWRITTEN_WORD_PENALTY } from './soundEdges';
import { PROTECTED_WORDS } from './text/words';

// The cost of skipping part of a token, as a fraction of that part's weight.
const PARTIAL_SKIP_COST_FACTOR = 0.75;

const MAX_SPELLING_EDITS = 2;
const SPELLING_EDIT_COST = 5;

// The callsign and the instruction are at the ends of a transmission. Searching
// the middle of a long one is slow, and finds radio words in ordinary speech.
const MAX_SEARCHED_PHONEMES_PER_END = 18;

// A radio word this short ("and", "for") is often a fragment of a longer one.
const MAX_FRAGMENT_PHONEMES = 3;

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

/** A clear word can stand only for a fixed word: "nine up and wait". */
const addSpellingEdges = (lattice, token, isGarbled, favoredWords) => {
  favoredWords.forEach(word => {
    // More than half of the word must be intact.
    const maxEditCount = Math.min(MAX_SPELLING_EDITS, (word.length - 1) / 2);
    const isCandidate =
      Math.abs(word.length - token.word.length) <= maxEditCount &&
      (isGarbled || !PROTECTED_WORDS.has(word));
    const editCount = isCandidate
      ? getEditDistance(word, token.word)
      : Infinity;
    if (editCount <= maxEditCount) {
      const cost = editCount * SPELLING_EDIT_COST + UNWRITTEN_WORD_PENALTY;
      addEdge(lattice, token.start, token.end, {
        word,
        kind: 'near_miss',
        cost,
      });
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
      cost: PARTIAL_SKIP_COST_FACTOR * DELETION_COSTS[phoneme],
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
    (isFragment(token) || (unexplained.has(token) && !token.isProtected)) &&
    (garbledTokens.has(lattice.tokens[token.index - 1]) ||
      garbledTokens.has(lattice.tokens[token.index + 1]));
  const searchedTokens = limitToEnds(
    lattice.tokens.filter(token => unexplained.has(token) || isJoinable(token)),
  );
  const soundTokens = searchedTokens.filter(
    token => garbledTokens.has(token) || isJoinable(token),
  );
  if (soundTokens.length > 0) {
    addSoundEdges(lattice, soundTokens, garbledTokens, grammar);
  }
  for (const token of searchedTokens) {
    addSpellingEdges(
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
