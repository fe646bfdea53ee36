import { memoize } from '../memoize';
import { createSoundIndex } from '../sound/soundSearch';
import { NEGATION_WORDS } from '../text/words';
import { WORDINGS } from '../wordings';
import { createCallsignClause } from './callsignClauses';
import { CLAUSE_COSTS } from './clauseCosts';
import {
  addCost,
  collectArcs,
  compileClauses,
  matchAny,
  matchOmissible,
  matchSequence,
  matchText,
} from './patterns';
import {
  getPhraseClauses,
  listSeatClauses,
  splitTemplate,
} from './phraseClauses';
import { DIGIT, LETTER } from './slotPatterns';
import { attachFavoredPattern, attachPattern } from './templatePatterns';

const REVISION_TEXTS = {
  correction: ['correction', 'I mean', 'make that'],
  withdrawal: [
    'disregard',
    'never mind',
    'scratch that',
    'cancel that',
    'cancel landing clearance',
  ],
};

const UNGRADED_TEXTS = [
  'good day',
  'good morning',
  'good afternoon',
  'good evening',
  'hello',
  'thanks',
  'thank you',
  'see you',
  'negative',
  'not a factor',
];

// JO 7110.65 2-1-21: valid in an advisory, and not graded.
const ADVISORY_TEXTS = [
  'altitude indicates',
  'altitude unknown',
  'opposite direction',
  'same direction',
  'crossing left to right',
  'crossing right to left',
  'converging',
  'closing',
];

// Exceeds the cost of a type and an altitude, so that "Cirrus 3000" is a
// callsign only before the word "traffic".
const UNANNOUNCED_CALLSIGN_COST = 8;

// The cost limit of a favored word's near miss, as a fraction of the cost of
// losing the word. The longer the answer, the more its other words corroborate
// it.
const FAVORED_WORD_LIMITS = {
  alphabet: 0.48,
  repeatRequest: 0.48,
  callsign: 0.6,
  traffic: 0.6,
  controller: 0.7,
  pilot: 0.7,
};

// These clauses override the rest, so their words must be heard almost exactly.
const MAX_WORD_COSTS = {
  repeat_request: 3,
  negation: 4,
  withdrawal: 8,
  correction: 8,
};

const createTextClause = (kind, texts) => ({
  id: kind,
  kind,
  maxWordCost: MAX_WORD_COSTS[kind],
  pattern: addCost(CLAUSE_COSTS.standard, matchText(...texts)),
});

export const createCharacterClause = (cost, pattern) => ({
  id: 'character',
  kind: 'character',
  isHead: true,
  pattern: addCost(cost, pattern),
});

const createAdvisoryCallsignClause = () => {
  const clause = createCallsignClause(CLAUSE_COSTS.favored + 1);
  const traffic = matchOmissible(
    matchText('traffic'),
    UNANNOUNCED_CALLSIGN_COST,
  );
  return { ...clause, pattern: matchSequence(clause.pattern, traffic) };
};

const listWordingClauses = seat =>
  Object.entries(WORDINGS)
    .filter(([, row]) => row.template && (row.seat ?? seat) === seat)
    .map(([wording, { template, phrase }]) =>
      attachPattern({
        ...splitTemplate(template)[0],
        wording,
        phrase,
        isHead: Boolean(phrase),
      }),
    );

const listCallClauses = seat => [
  createCallsignClause(),
  createTextClause('acknowledgment', ['roger', 'wilco']),
  ...listSeatClauses(seat).map(attachPattern),
  ...listWordingClauses(seat),
  createTextClause('negation', [...NEGATION_WORDS, 'no need']),
  createTextClause('cleared', ['cleared to', 'cleared for']),
  createTextClause('ungraded', [
    ...UNGRADED_TEXTS,
    ...(seat === 'controller' ? ['Niner Tower', 'Niner Ground', 'tower'] : []),
  ]),
];

const CLAUSE_FACTORIES = {
  alphabet: () => [
    createCharacterClause(CLAUSE_COSTS.favored, matchAny(LETTER, DIGIT)),
    createTextClause('negation', ['not']),
  ],
  callsign: () => [createCallsignClause()],
  traffic: () => [
    createAdvisoryCallsignClause(),
    ...getPhraseClauses('traffic_advisory', 'controller').map(clause =>
      attachFavoredPattern(clause),
    ),
    createTextClause('ungraded', ADVISORY_TEXTS),
  ],
  controller: () => listCallClauses('controller'),
  pilot: () => listCallClauses('pilot'),
  repeatRequest: () => [
    createTextClause('ungraded', ['I say again', 'I repeat']),
    createTextClause('repeat_request', [
      'say again',
      'say that again',
      'repeat',
    ]),
  ],
};

// A wording error or a negation counts only when the text proves it.
const isSearched = ({ context: { clause, isOptional } }) =>
  !isOptional && !clause.wording && !/negation|ungraded/.test(clause.kind);

const listFavoredWords = arcs =>
  arcs.filter(arc => arc.context.isFavored).map(arc => arc.word);

/**
 * Returns everything that can be said in a situation, by CLAUSE_FACTORIES key.
 */
export const getGrammar = memoize(name => {
  const startArcs = compileClauses([
    ...CLAUSE_FACTORIES[name](),
    ...Object.entries(REVISION_TEXTS).map(([kind, texts]) =>
      createTextClause(kind, texts),
    ),
  ]);
  const arcs = collectArcs(startArcs);
  const searchedWords = arcs.filter(isSearched).map(arc => arc.word);
  return {
    startStates: [{ arcs: startArcs }],
    vocabulary: new Set(arcs.map(arc => arc.word)),
    favoredWords: new Set(listFavoredWords(arcs)),
    favoredWordLimit: FAVORED_WORD_LIMITS[name],
    soundIndex: createSoundIndex([...new Set(searchedWords)]),
  };
});

/**
 * Returns `grammar` with favored `clauses`, whose words it already contains.
 */
export const extendGrammar = (grammar, clauses) => {
  const startArcs = compileClauses(clauses);
  return {
    ...grammar,
    startStates: [{ arcs: startArcs }, ...grammar.startStates],
    favoredWords: new Set([
      ...grammar.favoredWords,
      ...listFavoredWords(collectArcs(startArcs)),
    ]),
  };
};
