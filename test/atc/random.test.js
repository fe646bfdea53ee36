import { createRandom, restoreRandom } from '../../src/atc/random';

const drawSequence = random =>
  Array.from({ length: 5 }, () => random.drawFloat());

test('equal seeds produce equal sequences', () => {
  expect(drawSequence(createRandom(9))).toEqual(drawSequence(createRandom(9)));
});

test('the first values of consecutive seeds cover every decile', () => {
  const deciles = Array.from({ length: 100 }, (_, seed) =>
    Math.floor(createRandom(seed).drawFloat() * 10),
  );
  expect(new Set(deciles).size).toBe(10);
});

test('a restored source continues the sequence', () => {
  const random = createRandom(9);
  random.drawFloat();
  const restored = restoreRandom(random.getState());
  expect(drawSequence(restored)).toEqual(drawSequence(random));
});

test('pickWeightedItem picks in proportion to weight', () => {
  const random = createRandom(9);
  const picks = Array.from({ length: 4000 }, () =>
    random.pickWeightedItem([1, 3], weight => weight),
  );
  const heavyShare = picks.filter(pick => pick === 3).length / picks.length;
  expect(heavyShare).toBeCloseTo(0.75, 1);
});
