import { alphabetDrill } from '../../../src/atc/drills/alphabetDrill';
import { generateItems, gradeText } from './drillHelpers';

const ITEM_COUNT = 2600;

const letters = generateItems(alphabetDrill, {
  count: ITEM_COUNT,
  elementStats: { 'letter:Q': { attempts: 5, correct: 0 } },
}).map(item => item.letter);

test('draws all 26 letters', () => {
  expect(new Set(letters).size).toBe(26);
});

test('draws a weak letter more than twice as often as the average', () => {
  const weakCount = letters.filter(letter => letter === 'Q').length;
  expect(weakCount).toBeGreaterThan((2 * ITEM_COUNT) / 26);
});

test('never draws a letter twice in succession', () => {
  expect(letters.join('')).not.toMatch(/(.)\1/);
});

test('scores a wrong word against the displayed letter', () => {
  const item = { letter: 'Q' };
  const grade = gradeText(alphabetDrill, item, 'Kilo');
  expect(alphabetDrill.getElementScores(item, grade)).toEqual({
    'letter:Q': false,
  });
});
