import { GAP_COSTS, getSubstitutionCosts, sumGapCosts } from './phonemes';
import { listPronunciations } from './pronounce';

// A cell packs a cost and the start offset of its match into one integer, so
// that one comparison selects both. The offset is always less than this.
const COST_SCALE = 1024;
const IMPOSSIBLE_COST = 1000;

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
      listPronunciations(word).map(phonemes => ({
        word,
        phonemes,
        sortKey: String.fromCharCode(...phonemes),
      })),
    )
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ word, phonemes }, index, entries) => ({
      word,
      phonemes,
      weight: sumGapCosts(phonemes),
      sharedCount: countSharedPhonemes(
        phonemes,
        entries[index - 1]?.phonemes ?? [],
      ),
    }));

/** Computes one row of the edit-distance table. This is the reader's hot loop. */
const fillRow = (row, previousRow, substitutions, insertions, deletion) => {
  const length = insertions.length;
  let diagonal = previousRow[0];
  let cell = diagonal + deletion;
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
    row[offset] = cell;
  }
};

/**
 * Finds the words of `soundIndex` anywhere in the phonemes `heard`, by weighted
 * edit distance (Sellers' algorithm). A match starts and ends at offsets where
 * `isBoundary` is true, and costs at most `getCostLimit(entry)`. Returns
 * [{ word, weight, cost, start, end }]; `weight` is the cost of losing the word.
 * No match spans an undefined entry of `heard`.
 */
export const searchBySound = (heard, isBoundary, soundIndex, getCostLimit) => {
  const insertions = heard.map(
    phoneme => (GAP_COSTS[phoneme] ?? IMPOSSIBLE_COST) * COST_SCALE,
  );
  const substitutions = getSubstitutionCosts().map(costs =>
    heard.map(phoneme => (costs[phoneme] ?? IMPOSSIBLE_COST) * COST_SCALE),
  );
  const rows = [
    isBoundary.map((canStart, at) =>
      canStart ? at : IMPOSSIBLE_COST * COST_SCALE,
    ),
  ];
  const matches = [];
  soundIndex.forEach(entry => {
    const { word, weight, phonemes } = entry;
    for (let depth = entry.sharedCount; depth < phonemes.length; depth += 1) {
      rows[depth + 1] ??= rows[0].slice();
      fillRow(
        rows[depth + 1],
        rows[depth],
        substitutions[phonemes[depth]],
        insertions,
        GAP_COSTS[phonemes[depth]] * COST_SCALE,
      );
    }
    const lastRow = rows[phonemes.length];
    const cellLimit = (Math.floor(getCostLimit(entry)) + 1) * COST_SCALE;
    for (let end = heard.length; end > 0; end -= 1) {
      if (lastRow[end] < cellLimit && isBoundary[end]) {
        const start = lastRow[end] % COST_SCALE;
        const cost = (lastRow[end] - start) / COST_SCALE;
        matches.push({ word, weight, cost, start, end });
      }
    }
  });
  return matches;
};
