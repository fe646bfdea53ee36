import { getWeakestElements } from '../../../src/atc/progress/weakestElements';

const getWeakest = stats =>
  getWeakestElements({ elementStats: { traffic: stats } }, 'traffic');

const createStat = (correct, attempts) => ({ correct, attempts });

test.each([
  ['letter:Q', 'Quebec'],
  ['digit:9', 'Number 9'],
  ['clock:2', '2 o’clock'],
  ['phrase:cleared_to_land', 'Cleared to land'],
  ['direction', 'Direction'],
  ['callsign', 'Callsign'],
])('%s is labeled %s', (key, label) => {
  expect(getWeakest({ [key]: createStat(1, 2) })).toEqual([
    { key, label, accuracy: 0.5 },
  ]);
});

test('a repeated mistake ranks before a single one', () => {
  const elements = getWeakest({
    clock: createStat(0, 1),
    direction: createStat(2, 10),
  });

  expect(elements.map(({ key }) => key)).toEqual(['direction', 'clock']);
});

test('an element at 90% is not weak', () => {
  expect(getWeakest({ clock: createStat(9, 10) })).toEqual([]);
});

test('a stored key with no label is omitted', () => {
  expect(getWeakest({ 'phrase:removed': createStat(0, 5) })).toEqual([]);
});
