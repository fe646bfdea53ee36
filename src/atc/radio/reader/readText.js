import memoizeOne from 'memoize-one';
import { addCorrectionEdges } from './correctionEdges';
import { markDoubtfulSteps } from './doubtfulSteps';
import { createLattice } from './lattice';
import { addNearMisses } from './nearMisses';
import { parseLattice } from './parse';
import { applyRevisions } from './revisions';
import { listSteps } from './segments';
import { removeRepetition, tokenizeText } from './text/tokenize';

const MAX_TEXT_LENGTH = 2000;

// Each digit is a token, so MAX_TEXT_LENGTH alone does not bound the work.
const MAX_TOKEN_COUNT = 600;

/** Each alternative costs a whole reading, and later ones rarely help. */
export const MAX_ALTERNATIVES = 3;

const findUncoveredTokens = (tokens, steps) => {
  const isCovered = tokens.map(token => token.isOptional);
  steps.forEach(({ firstToken, lastToken }) =>
    isCovered.fill(true, firstToken.index, lastToken.index + 1),
  );
  return tokens.filter(token => !isCovered[token.index]);
};

/**
 * Parses the words as written, and searches by sound only if that leaves some
 * unexplained.
 */
const findSegments = (lattice, grammar) => {
  const segments = parseLattice(lattice, grammar);
  const cleanSteps = listSteps(segments).filter(step => step.cost === 0);
  const unexplainedTokens = findUncoveredTokens(lattice.tokens, cleanSteps);
  if (unexplainedTokens.length === 0) {
    return segments;
  }
  addCorrectionEdges(lattice, unexplainedTokens);
  addNearMisses(lattice, unexplainedTokens, grammar);
  const repairedSegments = parseLattice(lattice, grammar);
  markDoubtfulSteps(repairedSegments, lattice, grammar);
  return repairedSegments;
};

/**
 * Runs every stage of the reader on `text`. Returns a reading:
 *
 *   status        'read', 'empty' or 'too_long'
 *   tokens        the words of the text (lattice.js)
 *   segments      the clauses that were heard, after revisions (parse.js)
 *   noiseTokens   the tokens that no clause explains
 *   isWithdrawn   whether the text ends with "disregard"
 *   hasRevision   whether anything was corrected or withdrawn
 *   hasNegation   whether anything was negated or withdrawn
 */
export const readText = (
  text,
  { grammar, strictness, knownCallsigns = [] },
) => {
  const tokens =
    text.length <= MAX_TEXT_LENGTH
      ? removeRepetition(tokenizeText(text))
      : null;
  if (!tokens || tokens.length > MAX_TOKEN_COUNT) {
    return {
      status: 'too_long',
      text,
      tokens: [],
      segments: [],
      noiseTokens: [],
    };
  }
  const lattice = createLattice(tokens, grammar.vocabulary, strictness);
  const segments = findSegments(lattice, grammar);
  const kinds = segments.map(({ clause }) => clause.kind);
  return {
    status: tokens.length > 0 ? 'read' : 'empty',
    text,
    tokens: lattice.tokens,
    segments: applyRevisions(segments, knownCallsigns),
    noiseTokens: findUncoveredTokens(lattice.tokens, listSteps(segments)),
    isWithdrawn: kinds.at(-1) === 'withdrawal',
    hasRevision: kinds.includes('correction') || kinds.includes('withdrawal'),
    hasNegation: kinds.includes('negation') || kinds.includes('withdrawal'),
  };
};

/**
 * readText, reusing the last reading if `text` and the options object are the
 * same. A final transcript often repeats the partial one that was read ahead.
 */
export const readTextCached = memoizeOne(readText);
