import { sumDeletionCosts } from './sound/phonemes';
import { pronounceRadioWord, pronounceWord } from './sound/pronounce';
import { getVariantsByForm } from './text/variants';
import { PROTECTED_WORDS } from './text/words';

const MAX_JOINED_TOKENS = 3;
const OPTIONAL_TOKEN_COST = 0.5;

// The cost of skipping a token, as a fraction of its weight.
const NOISE_COST_FACTOR = 0.7;
const PROTECTED_NOISE_COST = 20;

/**
 * Adds an edge: one way to read the phonemes from `start` to `end`. `word` is a
 * word of the grammar, or null to skip the phonemes. `kind` is 'exact',
 * 'near_miss', a kind from variants.js, or for a skip 'noise' or 'optional'. An
 * edge with a `slotName` can fill only that slot, and one with `isCorrection`
 * cannot start a clause. A strict lattice ignores near misses.
 */
export const addEdge = (
  lattice,
  start,
  end,
  { word, kind, cost, slotName, isCorrection },
) => {
  if (lattice.isStrict && kind === 'near_miss') {
    return;
  }
  const firstToken = lattice.tokenByOffset[start];
  const lastToken = lattice.tokenByOffset[end - 1];
  const edge = {
    word,
    kind,
    cost,
    slotName,
    isCorrection,
    start,
    end,
    firstToken,
    lastToken,
  };
  lattice.nodes[start] ??= { edgesByWord: new Map(), skipEdges: [] };
  const { edgesByWord, skipEdges } = lattice.nodes[start];
  if (word === null) {
    skipEdges.push(edge);
  } else if (edgesByWord.has(word)) {
    edgesByWord.get(word).push(edge);
  } else {
    edgesByWord.set(word, [edge]);
  }
};

const addSkipEdge = (lattice, token) => {
  const { start, end } = token;
  if (token.isOptional) {
    addEdge(lattice, start, end, { word: null, kind: 'optional', cost: 0 });
  } else {
    const cost = token.isProtected
      ? PROTECTED_NOISE_COST
      : NOISE_COST_FACTOR * sumDeletionCosts(token.phonemes);
    addEdge(lattice, start, end, { word: null, kind: 'noise', cost });
  }
};

/** Adds the words that start at `firstToken`, split ones ("fox trot") too. */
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
 * Returns the word lattice of what is written. `nodes[offset]` holds the edges
 * that start at an offset in `phonemes`.
 */
export const createLattice = (textTokens, vocabulary, strictness) => {
  const lattice = {
    tokens: [],
    phonemes: [],
    nodes: [],
    tokenByOffset: [],
    isStrict: strictness === 'strict',
  };
  textTokens.forEach((textToken, index) => {
    const { word, spelling = word } = textToken;
    const isProtected = PROTECTED_WORDS.has(word);
    const isRadioWord = isProtected || vocabulary.has(word);
    const phonemes = (isRadioWord ? pronounceRadioWord : pronounceWord)(
      spelling,
    );
    const start = lattice.phonemes.length;
    const end = lattice.phonemes.push(...phonemes);
    const token = {
      word,
      textStart: textToken.textStart,
      textEnd: textToken.textEnd,
      isOptional: textToken.isOptional,
      isGroupForm: textToken.isGroupForm,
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
