import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import {
  xoroshiro128plus,
  xoroshiro128plusFromState,
} from 'pure-rand/generator/xoroshiro128plus';

const wrapGenerator = generator => {
  const drawFloat = (min = 0, max = 1) =>
    min + uniformFloat64(generator) * (max - min);

  /** Both bounds are inclusive. */
  const drawInteger = (min, max) => uniformInt(generator, min, max);

  const pickWeightedItem = (items, getWeight) => {
    const weights = items.map(getWeight);
    const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
    let remainingWeight = drawFloat(0, totalWeight);
    for (let index = 0; index < items.length - 1; index += 1) {
      remainingWeight -= weights[index];
      if (remainingWeight < 0) {
        return items[index];
      }
    }
    return items[items.length - 1];
  };

  return {
    drawFloat,
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFloat() < probability,
    pickItem: items => items[drawInteger(0, items.length - 1)],
    pickWeightedItem,
    getState: () => generator.getState(),
  };
};

/** Creates a deterministic random source from a 32-bit integer seed. */
export const createRandom = seed => {
  const generator = xoroshiro128plus(seed);
  // Without the jump, consecutive seeds produce correlated first values.
  generator.jump();
  return wrapGenerator(generator);
};

/** Resumes a random source from the serializable value of getState(). */
export const restoreRandom = state =>
  wrapGenerator(xoroshiro128plusFromState(state));
