import { parseTemplate } from '../../template';
import { memoize } from '../memoize';
import { createSoundIndex } from '../sound/soundSearch';
import { ZERO_MINUTES } from '../text/numbers';
import { WORDINGS } from '../wordings';
import { listAdvisoryClauses } from './advisoryClauses';
import { createCallsignClause } from './callsignClauses';
import { CLAUSE_COSTS } from './clauseCosts';
import {
  ADVISORY_TEXTS,
  NEGATION_TEXTS,
  REVISION_TEXTS,
  UNGRADED_TEMPLATES,
  UNGRADED_TEXTS,
} from './fixedTexts';
import {
  addCost,
  collectArcs,
  compileClauses,
  matchAny,
  matchText,
} from './patterns';
import {
  getPhraseClauses,
  listSeatClauses,
  splitTemplate,
} from './phraseClauses';
import { DIGIT, LETTER } from './slotPatterns';
import { attachPattern } from './templatePatterns';

// Most of a shift's calls. They are favored whatever state an aircraft is in.
const COMMON_TOWER_PHRASES = [
  'cleared_to_land',
  'go_around',
  'cross_runway',
  'taxi_to_parking',
  'contact_ground',
];

// The most that a favored word's near miss may cost, as a fraction of its
// weight. The longer the answer, the more its other words corroborate it.
const FAVORED_WORD_LIMITS = {
  alphabet: 0.38,
  repeatRequest: 0.38,
  callsign: 0.5,
  traffic: 0.5,
  controller: 0.56,
  pilot: 0.56,
  tower: 0.54,
};

// These clauses override the rest, so their words must be heard almost exactly.
const MAX_WORD_COSTS = {
  repeat_request: 3,
  negation: 4,
  wording: 5,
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

const listWordingClauses = seat =>
  Object.entries(WORDINGS)
    .filter(([, row]) => row.template && (row.seat ?? seat) === seat)
    .map(([wording, { template, phrase }]) =>
      attachPattern({
        ...splitTemplate(template)[0],
        wording,
        phrase,
        isHead: Boolean(phrase),
        maxWordCost: MAX_WORD_COSTS.wording,
      }),
    );

const createUngradedClause = template =>
  attachPattern({
    id: template,
    kind: 'ungraded',
    nodes: parseTemplate(template),
  });

const listRequiredClauseIds = phrases =>
  phrases
    .flatMap(phrase => getPhraseClauses(phrase, 'controller'))
    .filter(clause => !clause.isOptional)
    .map(clause => clause.id);

const listCallClauses = (seat, favoredIds = []) => [
  createCallsignClause(),
  createTextClause('acknowledgment', ['roger', 'wilco']),
  ...listSeatClauses(seat).map(clause =>
    attachPattern(clause, favoredIds.includes(clause.id)),
  ),
  ...listWordingClauses(seat),
  ...UNGRADED_TEMPLATES.map(createUngradedClause),
  createTextClause('negation', NEGATION_TEXTS),
  createTextClause('cleared', ['cleared', 'cleared to', 'cleared for']),
  createTextClause('ungraded', [
    ...UNGRADED_TEXTS,
    ...(seat === 'controller' ? ['Niner Tower', 'Niner Ground', 'tower'] : []),
  ]),
];

const CLAUSE_FACTORIES = {
  alphabet: () => [
    createCharacterClause(CLAUSE_COSTS.favored, matchAny(LETTER, DIGIT)),
    createTextClause('negation', [
      'not',
      'dont',
      'cant',
      'no idea',
      'no clue',
      'dunno',
    ]),
  ],
  callsign: () => [createCallsignClause()],
  traffic: () => [
    ...listAdvisoryClauses(),
    createTextClause('negation', ['not']),
    createTextClause('ungraded', ADVISORY_TEXTS),
  ],
  controller: () => listCallClauses('controller'),
  tower: () =>
    listCallClauses('controller', listRequiredClauseIds(COMMON_TOWER_PHRASES)),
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

// A wording error or a negation counts only when the text proves it. So does
// ZERO_MINUTES, or a spoken "o'clock" would be read as the digits 00.
const isSearched = ({ word, context: { clause, isOptional } }) =>
  word !== ZERO_MINUTES &&
  !isOptional &&
  !clause.wording &&
  !['negation', 'ungraded'].includes(clause.kind);

const listFavoredWords = arcs =>
  arcs.filter(arc => arc.context.isFavored).map(arc => arc.word);

/** Returns all that can be said in a situation, by CLAUSE_FACTORIES key. */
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

/** Returns `grammar` with favored `clauses`, whose words it already has. */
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
