import {
  DELETION_COSTS,
  getSubstitutionCosts,
  INSERTION_COSTS,
  sumDeletionCosts,
} from './phonemes';
import { listPronunciations } from './pronounce';

// Weighted edit distance between phoneme strings. The table has a row for each
// expected phoneme and a column for each heard one.

// A cell packs a cost and the start offset of its match into one integer, so
// that one comparison selects both. The offset is always less than this.
const COST_SCALE = 1024;
const IMPOSSIBLE_COST = 1000;
const MAX_FINAL_INSERTION_COST = 1;

const countSharedPhonemes = (first, second) => {
  const index = first.findIndex(
    (phoneme, offset) => phoneme !== second[offset],
  );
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
      weight: sumDeletionCosts(phonemes),
      sharedCount: countSharedPhonemes(
        phonemes,
        entries[index - 1]?.phonemes ?? [],
      ),
    }));

/** Computes one row and returns its lowest cell. This is the hottest loop. */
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

/** A match can start at offset 0, and wherever `isBoundary` is true. */
const createTable = (heard, isBoundary) => {
  const scaleCosts = costs =>
    heard.map(phoneme => (costs[phoneme] ?? IMPOSSIBLE_COST) * COST_SCALE);
  const insertions = scaleCosts(INSERTION_COSTS);
  const firstRow = [0];
  insertions.forEach((insertion, offset) =>
    firstRow.push(
      isBoundary[offset + 1] ? offset + 1 : firstRow[offset] + insertion,
    ),
  );
  return {
    insertions,
    substitutions: getSubstitutionCosts().map(scaleCosts),
    rows: [firstRow],
    lowestCells: [0],
    filledDepth: 0,
  };
};

const getCellLimit = costLimit => (Math.floor(costLimit) + 1) * COST_SCALE;

/** Returns the last row for an entry, or null once no cell is under the limit. */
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
      DELETION_COSTS[phoneme] * COST_SCALE,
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
 * Finds the words of `soundIndex` anywhere in the phonemes `heard` (Sellers'
 * algorithm). A match starts and ends at offsets where `isBoundary` is true,
 * spans no undefined entry of `heard`, and costs at most `getCostLimit(entry)`.
 * Returns [{ word, weight, cost, start, end }].
 */
export const searchBySound = (heard, isBoundary, soundIndex, getCostLimit) => {
  const table = createTable(heard, isBoundary);
  const matches = [];
  soundIndex.forEach(entry => {
    const cellLimit = getCellLimit(getCostLimit(entry));
    const row = fillRows(table, entry, cellLimit);
    for (let end = heard.length; row && end > 0; end -= 1) {
      if (
        row[end] < cellLimit &&
        isBoundary[end] &&
        !endsWithInsertion(table, row, end)
      ) {
        const { word, weight } = entry;
        const start = row[end] % COST_SCALE;
        const cost = (row[end] - start) / COST_SCALE;
        matches.push({ word, weight, cost, start, end });
      }
    }
  });
  return matches;
};

/**
 * Returns those of `entries` ([{ phonemes, costLimit }]) that match the start
 * of `heard`, each with its `cost` and its `end` offset.
 */
export const matchOpening = (heard, entries) => {
  const table = createTable(heard, []);
  return entries.flatMap(entry => {
    const { phonemes, costLimit } = entry;
    const row = fillRows(
      table,
      { phonemes, sharedCount: 0 },
      getCellLimit(costLimit),
    );
    if (!row) {
      return [];
    }
    const cell = Math.min(...row);
    return { ...entry, cost: cell / COST_SCALE, end: row.indexOf(cell) };
  });
};
