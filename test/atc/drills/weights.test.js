import { getWeaknessWeight } from '../../../src/atc/drills/weights';

const getWeightForCorrectCount = correct =>
  getWeaknessWeight({ attempts: 10, correct });

test('the weight rises as accuracy falls', () => {
  expect(getWeightForCorrectCount(9)).toBeGreaterThan(
    getWeightForCorrectCount(10),
  );
  expect(getWeightForCorrectCount(0)).toBeGreaterThan(
    getWeightForCorrectCount(9),
  );
});

test('a mastered element can still be drawn', () => {
  expect(getWeightForCorrectCount(10)).toBeGreaterThan(0);
});

test.each([undefined, { attempts: 0, correct: 0 }])(
  'the unattempted stat %j ranks between mastered and weak',
  stat => {
    expect(getWeaknessWeight(stat)).toBeGreaterThan(
      getWeightForCorrectCount(10),
    );
    expect(getWeaknessWeight(stat)).toBeLessThan(getWeightForCorrectCount(5));
  },
);
