// A hypothesis that costs this much more than the best one at its offset is
// dropped.
const BEAM_WIDTH = 20;

// The cost of a favored word is multiplied by this. A clean word costs 0, so
// no discount lets a near miss beat it.
const FAVORED_COST_FACTOR = 0.7;

const UNEXPECTED_WORD_PENALTY = 3;

const NOISE_IN_CLAUSE_PENALTY = 1;

/** The state between two clauses. */
const BOUNDARY = { exitCost: 0 };

/** Returns a Map from a word to the arcs or edges of `items` that have it. */
const groupByWord = items => {
  const groups = new Map();
  items.forEach(item => {
    if (groups.has(item.word)) {
      groups.get(item.word).push(item);
    } else {
      groups.set(item.word, [item]);
    }
  });
  return groups;
};

const createColumn = () => ({ hypotheses: new Map(), bestCost: Infinity });

const addHypothesis = (columns, state, cost, previous, edge, arc) => {
  const column = (columns[edge.end] ??= createColumn());
  if (cost > column.bestCost + BEAM_WIDTH) {
    return;
  }
  const rival = column.hypotheses.get(state);
  if (!rival || cost < rival.cost) {
    column.hypotheses.set(state, { state, cost, previous, edge, arc });
    if (cost < column.bestCost) {
      column.bestCost = cost;
    }
  }
};

/** Moves the cheapest hypothesis that can end its clause to BOUNDARY. */
const closeClauses = ({ hypotheses }) => {
  let best = hypotheses.get(BOUNDARY);
  hypotheses.forEach(hypothesis => {
    const cost = hypothesis.cost + hypothesis.state.exitCost;
    if (cost < (best?.cost ?? Infinity)) {
      best = { ...hypothesis, state: BOUNDARY, cost };
    }
  });
  hypotheses.delete(BOUNDARY);
  return best;
};

const followArcs = (columns, hypothesis, arcs, edges, isStrict) => {
  for (let arcIndex = 0; arcIndex < arcs.length; arcIndex += 1) {
    const arc = arcs[arcIndex];
    const { isFavored, clause } = arc.context;
    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex += 1) {
      const edge = edges[edgeIndex];
      const isRefused =
        (isStrict && arc.dropsWord) || edge.cost > clause.maxWordCost;
      if (!isRefused) {
        const wordCost = isFavored
          ? edge.cost * FAVORED_COST_FACTOR
          : edge.cost +
            (edge.kind === 'near_miss' ? UNEXPECTED_WORD_PENALTY : 0);
        const cost = hypothesis.cost + arc.cost + wordCost;
        addHypothesis(columns, arc.next, cost, hypothesis, edge, arc);
      }
    }
  }
};

/**
 * Extends `hypothesis` by each word that both leaves `state` and is in
 * `edgesByWord`.
 */
const followWords = (columns, hypothesis, state, edgesByWord, isStrict) => {
  const arcsByWord = (state.arcsByWord ??= groupByWord(state.arcs));
  const smallerMap =
    arcsByWord.size < edgesByWord.size ? arcsByWord : edgesByWord;
  smallerMap.forEach((_, word) => {
    const arcs = arcsByWord.get(word);
    const edges = arcs && edgesByWord.get(word);
    if (edges) {
      followArcs(columns, hypothesis, arcs, edges, isStrict);
    }
  });
};

/**
 * Skips noise between clauses. It ignores the beam, so a complete path always
 * exists.
 */
const skipBetweenClauses = (columns, boundary, edge) => {
  const { hypotheses } = (columns[edge.end] ??= createColumn());
  const cost = boundary.cost + edge.cost;
  if (cost < (hypotheses.get(BOUNDARY)?.cost ?? Infinity)) {
    hypotheses.set(BOUNDARY, {
      state: BOUNDARY,
      cost,
      previous: boundary,
      edge,
      arc: null,
    });
  }
};

const expandColumn = (columns, column, edges, grammar, isStrict) => {
  const edgesByWord = groupByWord(edges);
  const skipEdges = edgesByWord.get(null) ?? [];
  const boundary = closeClauses(column);
  column.hypotheses.forEach((hypothesis, state) => {
    if (
      state.arcs.length === 0 ||
      hypothesis.cost > column.bestCost + BEAM_WIDTH
    ) {
      return;
    }
    followWords(columns, hypothesis, state, edgesByWord, isStrict);
    skipEdges.forEach(edge => {
      if (edge.kind === 'optional') {
        addHypothesis(columns, state, hypothesis.cost, hypothesis, edge, null);
      } else if (!edge.firstToken.isProtected) {
        const cost = hypothesis.cost + edge.cost + NOISE_IN_CLAUSE_PENALTY;
        addHypothesis(columns, state, cost, hypothesis, edge, null);
      }
    });
  });
  if (boundary) {
    grammar.startStates.forEach(state =>
      followWords(columns, boundary, state, edgesByWord, isStrict),
    );
    skipEdges.forEach(edge => skipBetweenClauses(columns, boundary, edge));
  }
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
 * Returns the cheapest reading of `lattice` as clauses of `grammar` and noise
 * (a Viterbi beam search). The result is [{ clause, steps }], where a step is a
 * word edge with the `slotName` that it fills.
 */
export const parseLattice = (lattice, grammar, strictness) => {
  const isStrict = strictness === 'strict';
  const columns = [createColumn()];
  columns[0].hypotheses.set(BOUNDARY, { state: BOUNDARY, cost: 0 });
  lattice.edges.forEach((edges, offset) => {
    if (columns[offset]) {
      const allowedEdges = isStrict
        ? edges.filter(edge => edge.kind !== 'near_miss')
        : edges;
      expandColumn(columns, columns[offset], allowedEdges, grammar, isStrict);
    }
  });
  return collectSegments(closeClauses(columns[lattice.phonemes.length]));
};
