import { GAP_COSTS, getSubstitutionCosts, sumGapCosts } from './phonemes';
import { listPronunciations } from './pronounce';

// A cell packs a cost and the start offset of its match into one integer, so
// that one comparison selects both. The offset is always less than this.
const COST_SCALE = 1024;
const IMPOSSIBLE_COST = 1000;
const MAX_FINAL_INSERTION_COST = 1;

const countSharedPhonemes = (first, second) => {
  const index = first.findIndex((phoneme, at) => phoneme !== second[at]);
  return index < 0 ? first.length : index;
};

/**
 * Returns the search index of `words`. It is sorted by sound, so that an entry
 * can reuse the `sharedCount` rows that the previous entry computed.
 */
export const createSoundIndex = words =>
  words
    .flatMap(word =>
      listPronunciations(word).map((phonemes, index) => ({
        word,
        phonemes,
        isAlternate: index > 0,
        sortKey: String.fromCharCode(...phonemes),
      })),
    )
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ word, phonemes, isAlternate }, index, entries) => ({
      word,
      phonemes,
      isAlternate,
      weight: sumGapCosts(phonemes),
      sharedCount: countSharedPhonemes(
        phonemes,
        entries[index - 1]?.phonemes ?? [],
      ),
    }));

/**
 * Computes one row of the edit-distance table and returns its lowest cell. This
 * is the reader's hot loop.
 */
const fillRow = (row, previousRow, substitutions, insertions, deletion) => {
  const length = insertions.length;
  let diagonal = previousRow[0];
  let cell = diagonal + deletion;
  let lowestCell = cell;
  row[0] = cell;
  for (let offset = 0; offset < length; ) {
    cell += insertions[offset];
    const substituted = diagonal + substitutions[offset];
    if (substituted < cell) {
      cell = substituted;
    }
    offset += 1;
    diagonal = previousRow[offset];
    if (diagonal + deletion < cell) {
      cell = diagonal + deletion;
    }
    if (cell < lowestCell) {
      lowestCell = cell;
    }
    row[offset] = cell;
  }
  return lowestCell;
};

const createTable = (heard, isBoundary) => {
  const scaleCosts = costs =>
    heard.map(phoneme => (costs[phoneme] ?? IMPOSSIBLE_COST) * COST_SCALE);
  return {
    insertions: scaleCosts(GAP_COSTS),
    substitutions: getSubstitutionCosts().map(scaleCosts),
    rows: [
      isBoundary.map((canStart, offset) =>
        canStart ? offset : IMPOSSIBLE_COST * COST_SCALE,
      ),
    ],
    lowestCells: [0],
    filledDepth: 0,
  };
};

/** Returns the last row for `entry`, or null once no cell is under `cellLimit`. */
const fillRows = (table, { phonemes, sharedCount }, cellLimit) => {
  const { rows, lowestCells, substitutions, insertions } = table;
  let depth = Math.min(sharedCount, table.filledDepth);
  while (depth < phonemes.length && lowestCells[depth] < cellLimit) {
    const phoneme = phonemes[depth];
    depth += 1;
    rows[depth] ??= rows[0].slice();
    lowestCells[depth] = fillRow(
      rows[depth],
      rows[depth - 1],
      substitutions[phoneme],
      insertions,
      GAP_COSTS[phoneme] * COST_SCALE,
    );
  }
  table.filledDepth = depth;
  return lowestCells[depth] < cellLimit ? rows[depth] : null;
};

/** Such a match would let a word absorb the noise after it. */
const endsWithInsertion = ({ insertions }, row, end) =>
  insertions[end - 1] > MAX_FINAL_INSERTION_COST * COST_SCALE &&
  row[end] === row[end - 1] + insertions[end - 1];

/**
 * Finds the words of `soundIndex` anywhere in the phonemes `heard`, by weighted
 * edit distance (Sellers' algorithm). A match starts and ends at offsets where
 * `isBoundary` is true, spans no undefined entry of `heard`, and costs at most
 * `getCostLimit(entry)`. Returns [{ word, weight, cost, start, end }]; `weight`
 * is the cost of losing the word.
 */
export const searchBySound = (heard, isBoundary, soundIndex, getCostLimit) => {
  const table = createTable(heard, isBoundary);
  const matches = [];
  soundIndex.forEach(entry => {
    const cellLimit = (Math.floor(getCostLimit(entry)) + 1) * COST_SCALE;
    const row = fillRows(table, entry, cellLimit);
    for (let end = heard.length; row && end > 0; end -= 1) {
      if (
        row[end] < cellLimit &&
        isBoundary[end] &&
        !endsWithInsertion(table, row, end)
      ) {
        const start = row[end] % COST_SCALE;
        const cost = (row[end] - start) / COST_SCALE;
        matches.push({
          word: entry.word,
          weight: entry.weight,
          cost,
          start,
          end,
        });
      }
    }
  });
  return matches;
};
