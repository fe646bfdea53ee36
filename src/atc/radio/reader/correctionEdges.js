import { CLAUSE_COSTS } from './grammar/clauseCosts';
import { REVISION_TEXTS } from './grammar/fixedTexts';
import { addEdge } from './lattice';
import { splitWords } from './text/tokenize';

// corrections.js needs whole clauses on both sides of a marker such as
// "correction". These edges let one clause continue across the marker instead:
// "enter left, correction, right downwind".

const MARKERS = REVISION_TEXTS.correction.map(splitWords);

const MAX_REPLACED_TOKENS = 6;

// As much as a marker and a restated value cost as clauses, so that an edge
// wins only where it explains more words.
const MARKER_COST = CLAUSE_COSTS.standard + CLAUSE_COSTS.bareValue;

// Makes the shortest replacement that fits the grammar win.
const REPLACED_TOKEN_COST = 0.5;

// A stray "and" or "the" does not show that a clause was cut.
const MIN_CONTENT_WORD_LENGTH = 4;

// Bounds the work on a long text.
const MAX_MARKER_COUNT = 2;

/** Returns the [{ start, end }] token indexes of the markers in `tokens`. */
const findMarkers = tokens =>
  MARKERS.flatMap(words =>
    tokens
      .filter(
        ({ word, index }) =>
          word === words[0] &&
          words.every(
            (_, offset) => tokens[index + offset]?.word === words[offset],
          ),
      )
      .map(({ index }) => ({ start: index, end: index + words.length })),
  );

/** Extends each clean word after `marker` back over the tokens it may replace. */
const addMarkerEdges = (lattice, marker) => {
  const { tokens, nodes } = lattice;
  const restatedEdges = [
    ...nodes[tokens[marker.end].start].edgesByWord.values(),
  ]
    .flat()
    .filter(edge => edge.cost === 0);
  const replaceableTokens = tokens
    .slice(0, marker.start)
    .slice(-MAX_REPLACED_TOKENS);
  for (const { start, index } of replaceableTokens) {
    const cost = MARKER_COST + (marker.start - index) * REPLACED_TOKEN_COST;
    restatedEdges.forEach(edge =>
      addEdge(lattice, start, edge.end, { ...edge, cost, isCorrection: true }),
    );
  }
};

/** Adds edges for each marker that has an unexplained radio word near it. */
export const addCorrectionEdges = (lattice, unexplainedTokens) => {
  const strayTokens = unexplainedTokens.filter(
    ({ isRadioWord, word }) =>
      isRadioWord && word.length >= MIN_CONTENT_WORD_LENGTH,
  );
  if (strayTokens.length === 0) {
    return;
  }
  const isUnresolved = ({ start, end }) =>
    end < lattice.tokens.length &&
    strayTokens.some(
      ({ index }) => Math.abs(index - start) <= MAX_REPLACED_TOKENS,
    );
  findMarkers(lattice.tokens)
    .filter(isUnresolved)
    .slice(0, MAX_MARKER_COUNT)
    .forEach(marker => addMarkerEdges(lattice, marker));
};
