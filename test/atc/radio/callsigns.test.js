import fc from 'fast-check';
import {
  formatCallsign,
  generateCallsign,
} from '../../../src/atc/radio/callsigns';
import { createRandom } from '../../../src/atc/random';

test('every generated callsign is a valid N-number', () => {
  fc.assert(
    fc.property(fc.integer(), seed => {
      expect(generateCallsign(createRandom(seed))).toMatch(
        /^N(?=.{3,5}$)[1-9]\d*[A-HJ-NP-Z]{0,2}$/,
      );
    }),
  );
});

test.each([
  ['registration', 'November four seven niner Charlie Papa'],
  ['full', 'Cessna four seven niner Charlie Papa'],
  ['abbreviated', 'Cessna niner Charlie Papa'],
])('the %s form is spoken as "%s"', (form, expected) => {
  const aircraft = { callsign: 'N479CP', type: 'C172' };
  expect(formatCallsign(aircraft, form).spoken).toBe(expected);
});
