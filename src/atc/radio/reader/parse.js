// A Viterbi beam search. `columns[offset]` holds the hypotheses that end at a
// phoneme offset, one for each grammar state. A hypothesis is
// { state, cost, previous, edge, arc }; `arc` is null where `edge` is skipped.

// The most by which a hypothesis may exceed the best cost of its column.
const BEAM_WIDTH = 12;

// A clean word costs 0, so this discount never lets a near miss beat it.
const FAVORED_COST_FACTOR = 0.8;
const UNFAVORED_NEAR_MISS_PENALTY = 3;

const NOISE_IN_CLAUSE_PENALTY = 1;

/** The state between two clauses. */
const BOUNDARY = {};

const createColumn = () => ({
  hypotheses: new Map(),
  boundary: null,
  maxCost: Infinity,
});

const groupArcsByWord = arcs => {
  const arcsByWord = new Map();
  for (const arc of arcs) {
    if (arcsByWord.has(arc.word)) {
      arcsByWord.get(arc.word).push(arc);
    } else {
      arcsByWord.set(arc.word, [arc]);
    }
  }
  return arcsByWord;
};

/** Ignores the beam, so that a complete path always exists. */
const updateBoundary = (column, cost, previous, edge, arc) => {
  if (!column.boundary || cost < column.boundary.cost) {
    column.boundary = { state: BOUNDARY, cost, previous, edge, arc };
  }
};

const addHypothesis = (column, state, cost, previous, edge, arc) => {
  if (cost + BEAM_WIDTH < column.maxCost) {
    column.maxCost = cost + BEAM_WIDTH;
  }
  if (state.exitCost < Infinity) {
    updateBoundary(column, cost + state.exitCost, previous, edge, arc);
  }
  if (state.arcs.length > 0) {
    const existing = column.hypotheses.get(state);
    if (!existing || cost < existing.cost) {
      column.hypotheses.set(state, { state, cost, previous, edge, arc });
    }
  }
};

const isArcAllowed = ({ context, dropsWord }, edge, isStrict) =>
  !(isStrict && dropsWord) &&
  !(context.forbidsNearMisses && edge.kind === 'near_miss') &&
  edge.cost <= (context.clause.maxWordCost ?? Infinity) &&
  (!edge.slotName || edge.slotName === context.slotName);

/** The parser's hot loop: indexed loops are faster under an interpreter. */
const followArcs = ({ columns, isStrict }, hypothesis, arcs, edges) => {
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex += 1) {
    const edge = edges[edgeIndex];
    if (edge.isCorrection && hypothesis.state === BOUNDARY) {
      continue;
    }
    const column = (columns[edge.end] ??= createColumn());
    const penalty = edge.kind === 'near_miss' ? UNFAVORED_NEAR_MISS_PENALTY : 0;
    const favoredCost = hypothesis.cost + edge.cost * FAVORED_COST_FACTOR;
    const unfavoredCost = hypothesis.cost + edge.cost + penalty;
    for (
      let arcIndex = 0;
      arcIndex < arcs.length && favoredCost <= column.maxCost;
      arcIndex += 1
    ) {
      const arc = arcs[arcIndex];
      const cost =
        arc.cost + (arc.context.isFavored ? favoredCost : unfavoredCost);
      if (cost <= column.maxCost && isArcAllowed(arc, edge, isStrict)) {
        addHypothesis(column, arc.next, cost, hypothesis, edge, arc);
      }
    }
  }
};

/** Extends `hypothesis` by each word of `edgesByWord` that leaves `state`. */
const followWords = (search, hypothesis, state, edgesByWord) => {
  const arcsByWord = (state.arcsByWord ??= groupArcsByWord(state.arcs));
  // Iterates over the smaller map, and looks each word up in the other.
  if (arcsByWord.size < edgesByWord.size) {
    arcsByWord.forEach((arcs, word) => {
      const edges = edgesByWord.get(word);
      if (edges) {
        followArcs(search, hypothesis, arcs, edges);
      }
    });
  } else {
    edgesByWord.forEach((edges, word) => {
      const arcs = arcsByWord.get(word);
      if (arcs) {
        followArcs(search, hypothesis, arcs, edges);
      }
    });
  }
};

const followSkip = ({ columns }, boundary, hypotheses, edge) => {
  const column = (columns[edge.end] ??= createColumn());
  if (boundary) {
    updateBoundary(column, boundary.cost + edge.cost, boundary, edge, null);
  }
  const isOptional = edge.kind === 'optional';
  // A clause cannot continue across a protected word.
  if (isOptional || !edge.firstToken.isProtected) {
    const skipCost = isOptional ? 0 : edge.cost + NOISE_IN_CLAUSE_PENALTY;
    hypotheses.forEach(hypothesis => {
      const cost = hypothesis.cost + skipCost;
      if (cost <= column.maxCost) {
        addHypothesis(column, hypothesis.state, cost, hypothesis, edge, null);
      }
    });
  }
};

const expandColumn = (search, column, { edgesByWord, skipEdges }) => {
  const { boundary, maxCost } = column;
  const hypotheses = [...column.hypotheses.values()].filter(
    hypothesis => hypothesis.cost <= maxCost,
  );
  hypotheses.forEach(hypothesis =>
    followWords(search, hypothesis, hypothesis.state, edgesByWord),
  );
  if (boundary) {
    search.startStates.forEach(state =>
      followWords(search, boundary, state, edgesByWord),
    );
  }
  skipEdges.forEach(edge => followSkip(search, boundary, hypotheses, edge));
};

const collectSegments = lastHypothesis => {
  const path = [];
  for (let node = lastHypothesis; node.previous; node = node.previous) {
    path.push(node);
  }
  const segments = [];
  path.reverse().forEach(({ edge, arc, previous }) => {
    if (arc) {
      if (previous.state === BOUNDARY) {
        segments.push({ clause: arc.context.clause, steps: [] });
      }
      segments.at(-1).steps.push({ ...edge, slotName: arc.context.slotName });
    }
  });
  return segments;
};

/**
 * Returns the cheapest reading of `lattice` as clauses of `grammar` and noise.
 * The result is [{ clause, steps }], where a step is a word edge with the
 * `slotName` that it fills.
 */
export const parseLattice = ({ nodes, phonemes, isStrict }, grammar) => {
  const columns = [createColumn()];
  columns[0].boundary = { state: BOUNDARY, cost: 0 };
  const search = { columns, isStrict, startStates: grammar.startStates };
  nodes.forEach((node, offset) => {
    if (columns[offset]) {
      expandColumn(search, columns[offset], node);
    }
  });
  return collectSegments(columns[phonemes.length].boundary);
};
