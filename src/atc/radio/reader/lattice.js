import { sumGapCosts } from './sound/phonemes';
import { pronounceRadioWord, pronounceWord } from './sound/pronounce';
import { getVariantsByForm } from './text/variants';
import { PROTECTED_WORDS } from './text/words';

const MAX_JOINED_TOKENS = 3;
const OPTIONAL_TOKEN_COST = 0.5;

// Skipping a whole token is a little cheaper than absorbing its phonemes.
const NOISE_COST_FACTOR = 0.9;
const PROTECTED_NOISE_COST = 20;

/**
 * Adds an edge: one way to read the phonemes from `start` to `end`. `word` is a
 * word of the grammar, or null to skip the phonemes. `kind` is 'exact',
 * 'near_miss', a kind from variants.js, or for a skip 'noise' or 'optional'.
 */
export const addEdge = (lattice, start, end, { word, kind, cost }) => {
  lattice.edges[start] ??= [];
  lattice.edges[start].push({
    word,
    kind,
    cost,
    start,
    end,
    firstToken: lattice.tokenByOffset[start],
    lastToken: lattice.tokenByOffset[end - 1],
  });
};

const addSkipEdge = (lattice, token) => {
  const { start, end } = token;
  if (token.isOptional) {
    addEdge(lattice, start, end, { word: null, kind: 'optional', cost: 0 });
  } else {
    const cost = token.isProtected
      ? PROTECTED_NOISE_COST
      : NOISE_COST_FACTOR * sumGapCosts(token.phonemes);
    addEdge(lattice, start, end, { word: null, kind: 'noise', cost });
  }
};

/**
 * Adds the words that start at `firstToken`, including split ones ("fox trot").
 */
const addWrittenWords = (lattice, firstToken, vocabulary) => {
  const { start, index, isOptional } = firstToken;
  const baseCost = isOptional ? OPTIONAL_TOKEN_COST : 0;
  let joinedWord = '';
  let form = '';
  lattice.tokens.slice(index, index + MAX_JOINED_TOKENS).forEach(token => {
    joinedWord += token.word;
    form += form ? ` ${token.word}` : token.word;
    if (vocabulary.has(joinedWord)) {
      addEdge(lattice, start, token.end, {
        word: joinedWord,
        kind: 'exact',
        cost: baseCost,
      });
    }
    getVariantsByForm()
      .get(form)
      ?.forEach(variant => addEdge(lattice, start, token.end, variant));
  });
};

/**
 * Returns the word lattice of what is written: { tokens, phonemes, edges,
 * tokenByOffset }. Its nodes are phoneme offsets, and `edges[offset]` lists the
 * edges that leave a node.
 */
export const createLattice = (textTokens, vocabulary) => {
  const lattice = { tokens: [], phonemes: [], edges: [], tokenByOffset: [] };
  textTokens.forEach((textToken, index) => {
    const { word } = textToken;
    const isProtected = PROTECTED_WORDS.has(word);
    const isRadioWord = isProtected || vocabulary.has(word);
    const phonemes = (isRadioWord ? pronounceRadioWord : pronounceWord)(word);
    const start = lattice.phonemes.length;
    const end = lattice.phonemes.push(...phonemes);
    const token = {
      ...textToken,
      index,
      previousWord: textTokens[index - 1]?.word,
      isProtected,
      isRadioWord,
      phonemes,
      start,
      end,
    };
    lattice.tokens.push(token);
    phonemes.forEach(() => lattice.tokenByOffset.push(token));
  });
  lattice.tokens.forEach(token => {
    addSkipEdge(lattice, token);
    addWrittenWords(lattice, token, vocabulary);
  });
  return lattice;
};
