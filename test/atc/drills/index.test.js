import fc from 'fast-check';
import { DRILLS } from '../../../src/atc/drills';
import { generateItems, gradeText } from './drillHelpers';

describe.each([
  ['alphabet', {}],
  ['callsign', {}],
  ['traffic', { callForm: 'short' }],
  ['traffic', { callForm: 'full' }],
])('the %s drill with options %j', (mode, options) => {
  const drill = DRILLS[mode];
  const itemArbitrary = fc
    .integer()
    .map(seed => generateItems(drill, { count: 1, seed, options })[0]);

  test('passes every model answer in strict grading, with no tip', () => {
    fc.assert(
      fc.property(itemArbitrary, item => {
        const text = drill.getModelAnswer(item).spoken;
        expect(gradeText(drill, item, text, 'strict')).toMatchObject({
          correct: true,
          tips: [],
        });
      }),
      { numRuns: 300 },
    );
  });

  test('creates items that survive JSON serialization', () => {
    fc.assert(
      fc.property(itemArbitrary, item => {
        expect(JSON.parse(JSON.stringify(item))).toStrictEqual(item);
      }),
    );
  });
});
