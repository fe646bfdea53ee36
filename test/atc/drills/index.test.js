import fc from 'fast-check';
import { DRILLS } from '../../../src/atc/drills';
import { generateItems } from './drillHelpers';

test.each([
  ['alphabet', {}],
  ['callsign', {}],
  ['traffic', { callForm: 'short' }],
  ['traffic', { callForm: 'full' }],
])('%s items with options %j survive JSON serialization', (mode, options) => {
  fc.assert(
    fc.property(fc.integer(), seed => {
      const [item] = generateItems(DRILLS[mode], { count: 1, seed, options });
      expect(JSON.parse(JSON.stringify(item))).toStrictEqual(item);
    }),
  );
});
