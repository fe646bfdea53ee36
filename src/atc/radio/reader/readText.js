import { createLattice } from './lattice';
import { addNearMisses } from './nearMisses';
import { parseLattice } from './parse';
import { applyRevisions } from './revisions';
import { removeRepetition, tokenizeText } from './text/tokenize';

const MAX_TEXT_LENGTH = 2000;

/** Each alternative costs a whole reading, and later ones rarely help. */
export const MAX_ALTERNATIVES = 3;

export const isNearMiss = step => step.kind === 'near_miss';

export const listSteps = segments => segments.flatMap(({ steps }) => steps);

const findUncoveredTokens = (tokens, steps) => {
  const isCovered = tokens.map(token => token.isOptional);
  steps.forEach(({ firstToken, lastToken }) =>
    isCovered.fill(true, firstToken.index, lastToken.index + 1),
  );
  return tokens.filter(token => !isCovered[token.index]);
};

const findSegments = (lattice, grammar, strictness) => {
  const segments = parseLattice(lattice, grammar, strictness);
  const cleanSteps = listSteps(segments).filter(step => step.cost === 0);
  const unclearTokens = findUncoveredTokens(lattice.tokens, cleanSteps).filter(
    token => !token.isProtected,
  );
  if (unclearTokens.length === 0) {
    return segments;
  }
  addNearMisses(lattice, new Set(unclearTokens), grammar);
  return parseLattice(lattice, grammar, strictness);
};

/**
 * Runs every stage of the reader on `text`. Returns a reading:
 *
 *   status        'read', 'empty' or 'too_long'
 *   segments      the clauses that were heard, after revisions (parse.js)
 *   noiseTokens   the tokens that no clause explains
 *   isWithdrawn   whether the text ends with "disregard"
 *   hasNegation   whether anything was negated or withdrawn
 */
export const readText = (
  text,
  { grammar, strictness, knownCallsigns = [] },
) => {
  if (text.length > MAX_TEXT_LENGTH) {
    return { status: 'too_long', text, segments: [], noiseTokens: [] };
  }
  const tokens = removeRepetition(tokenizeText(text));
  const lattice = createLattice(tokens, grammar.vocabulary);
  const segments = findSegments(lattice, grammar, strictness);
  const kinds = segments.map(({ clause }) => clause.kind);
  return {
    status: tokens.length > 0 ? 'read' : 'empty',
    text,
    segments: applyRevisions(segments, knownCallsigns),
    noiseTokens: findUncoveredTokens(lattice.tokens, listSteps(segments)),
    isWithdrawn: kinds.at(-1) === 'withdrawal',
    hasNegation: kinds.includes('negation') || kinds.includes('withdrawal'),
  };
};

/** Returns the ranges of the text that `steps` came from, as [{ start, end }]. */
export const getTextRanges = steps => {
  const ranges = [];
  steps.forEach(({ firstToken, lastToken }, index) => {
    const gap = firstToken.index - steps[index - 1]?.lastToken.index;
    if (
      gap === 0 ||
      gap === 1 ||
      firstToken.textStart - ranges.at(-1)?.end === 1
    ) {
      ranges.at(-1).end = lastToken.textEnd;
    } else {
      ranges.push({ start: firstToken.textStart, end: lastToken.textEnd });
    }
  });
  return ranges;
};

/** Returns `steps` as the recognizer wrote them. */
export const quoteSteps = ({ text }, steps) =>
  getTextRanges(steps)
    .map(({ start, end }) => text.slice(start, end))
    .join(' ');
