import { splitWords } from '../text/tokenize';

// A pattern is a regular expression over words. It compiles backwards: given
// the state that follows it and a context, it returns the state that starts it.
// A state is { arcs, exitCost }, and an arc is { word, next, cost, context }.

const FINAL_STATE = { arcs: [], exitCost: 0 };

const mergeStates = states => ({
  arcs: [].concat(...states.map(state => state.arcs)),
  exitCost: Math.min(...states.map(state => state.exitCost)),
});

export const matchNothing = next => next;

export const matchOneOf = words => (next, context) => ({
  arcs: words.map(word => ({ word, next, cost: 0, context, dropsWord: false })),
  exitCost: Infinity,
});

export const matchWord = word => matchOneOf([word]);

export const matchSequence =
  (...patterns) =>
  (next, context) =>
    patterns.reduceRight((state, pattern) => pattern(state, context), next);

export const matchAny =
  (...patterns) =>
  (next, context) =>
    mergeStates(patterns.map(pattern => pattern(next, context)));

/** Matches any of `texts`, normalized as a transcript is. */
export const matchText = (...texts) =>
  matchAny(
    ...texts.map(text => matchSequence(...splitWords(text).map(matchWord))),
  );

export const addCost = (cost, pattern) => (next, context) => {
  const { arcs, exitCost } = pattern(next, context);
  return {
    arcs: arcs.map(arc => ({ ...arc, cost: arc.cost + cost })),
    exitCost: exitCost + cost,
  };
};

/** Matches `pattern` or nothing. It adds no word to the search by sound. */
export const matchOptional = pattern =>
  matchAny(
    (next, context) => pattern(next, { ...context, isOptional: true }),
    matchNothing,
  );

/** Matches `pattern`, or nothing at `omissionCost`. */
export const matchOmissible = (pattern, omissionCost) =>
  matchAny(pattern, addCost(omissionCost, matchNothing));

/** Matches `word`, or in lenient mode nothing. Another word must follow. */
export const matchDroppable = (word, dropCost) =>
  matchAny(
    matchWord(word),
    addCost(dropCost, next => ({
      arcs: next.arcs.map(arc => ({ ...arc, dropsWord: true })),
      exitCost: Infinity,
    })),
  );

/** Matches `pattern` one or more times. */
export const matchRepeated = pattern => (next, context) => {
  const loopState = {};
  const startState = pattern(loopState, context);
  Object.assign(loopState, mergeStates([startState, next]));
  return startState;
};

/** Records the words of `pattern` as the value of the slot `slotName`. */
export const captureSlot = (slotName, pattern) => (next, context) =>
  pattern(next, { ...context, slotName });

/** Marks `pattern` as likely, which discounts its near misses. */
export const favorPattern = pattern => (next, context) =>
  pattern(next, { ...context, isFavored: true });

/** Marks `pattern` as unlikely, so that no near miss can match it. */
export const forbidNearMisses = pattern => (next, context) =>
  pattern(next, { ...context, forbidsNearMisses: true });

/** Returns the arcs that start `clauses`, each of which has a `pattern`. */
export const compileClauses = clauses =>
  clauses.flatMap(clause => clause.pattern(FINAL_STATE, { clause }).arcs);

/** Returns every arc reachable from `startArcs`. */
export const collectArcs = startArcs => {
  const arcs = [...startArcs];
  const visitedStates = new Set();
  for (let index = 0; index < arcs.length; index += 1) {
    const { next } = arcs[index];
    if (!visitedStates.has(next)) {
      visitedStates.add(next);
      arcs.push(...next.arcs);
    }
  }
  return arcs;
};
