import { createRandom } from '../../../src/atc/random';

/** Returns `count` consecutive items of `drill`, as one session draws them. */
export const generateItems = (
  drill,
  { count, seed = 1, options = {}, elementStats = {} },
) => {
  const random = createRandom(seed);
  const items = [];
  while (items.length < count) {
    const previousItem = items.at(-1);
    items.push(
      drill.createItem({ random, options, elementStats, previousItem }),
    );
  }
  return items;
};

export const gradeText = (drill, item, text, strictness = 'lenient') =>
  drill.gradeAnswer(item, { text, alternatives: [] }, strictness);
