import { distance as getEditDistance } from 'fastest-levenshtein';
import { addEdge } from './lattice';
import { GAP_COSTS } from './sound/phonemes';
import { searchBySound } from './sound/soundSearch';

// Limits on the cost of a match, as a fraction of the cost of losing the word.
const SAME_SOUND_LIMIT = 0.13;
const JOINED_WORD_LIMIT = 0.3;
const NEAR_MISS_LIMIT = 0.4;
const FAVORED_WORD_LIMIT = 0.6;

const NEAR_MISS_PENALTY = 2;
const SPLIT_TOKEN_PENALTY = 1;
const PARTIAL_SKIP_PENALTY = 0.1;
const MAX_SPELLING_EDITS = 2;
const SPELLING_EDIT_COST = 5;

// The callsign and the instruction are at the ends of a transmission. Searching
// the middle of a long one is slow, and finds radio words in ordinary speech.
const MAX_SEARCHED_PHONEMES = 64;
const MAX_NEIGHBOR_PHONEMES = 4;

const limitToEnds = tokens => {
  const total = tokens.reduce((sum, token) => sum + token.phonemes.length, 0);
  let end = 0;
  return tokens.filter(({ phonemes }) => {
    const distanceToEnd = total - end;
    end += phonemes.length;
    return (
      Math.min(end, distanceToEnd) <= MAX_SEARCHED_PHONEMES / 2 ||
      total <= MAX_SEARCHED_PHONEMES
    );
  });
};

/** Returns the runs of unclear tokens, with short neighbors that may belong to them. */
const findRegions = (tokens, unclearTokens) => {
  const isSearched = token =>
    unclearTokens.has(token) ||
    (token.phonemes.length <= MAX_NEIGHBOR_PHONEMES &&
      (unclearTokens.has(tokens[token.index - 1]) ||
        unclearTokens.has(tokens[token.index + 1])));
  const regions = [];
  for (const token of limitToEnds(tokens.filter(isSearched))) {
    if (regions.at(-1)?.end === token.start) {
      regions.at(-1).end = token.end;
    } else {
      regions.push({ start: token.start, end: token.end });
    }
  }
  return regions;
};

const addSoundMatches = (lattice, region, unclearTokens, grammar) => {
  const heard = lattice.phonemes.slice(region.start, region.end);
  const tokens = lattice.tokenByOffset.slice(region.start, region.end);
  const isBoundary = tokens
    .map((token, at) => token !== tokens[at - 1] || unclearTokens.has(token))
    .concat(true);
  const clearCounts = [0];
  tokens.forEach((token, at) =>
    clearCounts.push(clearCounts[at] + (unclearTokens.has(token) ? 0 : 1)),
  );
  const getCostLimit = ({ word, weight }) =>
    weight *
    (grammar.favoredWords.has(word) ? FAVORED_WORD_LIMIT : NEAR_MISS_LIMIT);

  searchBySound(heard, isBoundary, grammar.soundIndex, getCostLimit).forEach(
    ({ word, weight, cost, start, end }) => {
      // A clear word may be a part of another ("nine or"), but never all of it.
      const clearCount = clearCounts[end] - clearCounts[start];
      if (
        clearCount === 0 ||
        (clearCount < end - start && cost <= weight * JOINED_WORD_LIMIT)
      ) {
        const isSameSound = cost <= weight * SAME_SOUND_LIMIT;
        addEdge(
          lattice,
          region.start + start,
          region.start + end,
          word,
          isSameSound ? 'exact' : 'near_miss',
          cost +
            NEAR_MISS_PENALTY +
            SPLIT_TOKEN_PENALTY *
              ((tokens[start] === tokens[start - 1]) +
                (tokens[end] === tokens[end - 1])),
        );
      }
    },
  );
};

const addSpellingMatches = (lattice, token, favoredWords) => {
  favoredWords.forEach(word => {
    if (Math.abs(word.length - token.word.length) <= MAX_SPELLING_EDITS) {
      const editCount = getEditDistance(word, token.word);
      if (editCount <= MAX_SPELLING_EDITS && editCount < word.length / 2) {
        const cost = editCount * SPELLING_EDIT_COST + NEAR_MISS_PENALTY;
        addEdge(lattice, token.start, token.end, word, 'near_miss', cost);
      }
    }
  });
};

/** Lets a path skip the part of `token` that no word explains ("kilos"). */
const addPartialSkips = (lattice, token) => {
  token.phonemes.forEach((phoneme, index) => {
    const start = token.start + index;
    addEdge(
      lattice,
      start,
      start + 1,
      null,
      'near_miss',
      GAP_COSTS[phoneme] + PARTIAL_SKIP_PENALTY,
    );
  });
};

/** Adds edges for the words that `unclearTokens` (a Set) resemble. */
export const addNearMisses = (lattice, unclearTokens, grammar) => {
  for (const region of findRegions(lattice.tokens, unclearTokens)) {
    addSoundMatches(lattice, region, unclearTokens, grammar);
    new Set(lattice.tokenByOffset.slice(region.start, region.end)).forEach(
      token => {
        if (unclearTokens.has(token)) {
          addSpellingMatches(lattice, token, grammar.favoredWords);
          addPartialSkips(lattice, token);
        }
      },
    );
  }
};
