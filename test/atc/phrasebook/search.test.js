import {
  createSearchIndex,
  searchEntries,
} from '../../../src/atc/phrasebook/search';
import { createSections } from '../../../src/atc/phrasebook/sections';

const ENTRIES = createSections().flatMap(({ entries }) => entries);
const INDEX = createSearchIndex(ENTRIES);

const findTitles = query =>
  searchEntries(INDEX, query).map(({ title }) => title);

test('every entry is the first result for its own title', () => {
  const titles = ENTRIES.map(({ title }) => title);
  expect(titles.map(title => findTitles(title)[0])).toEqual(titles);
});

test.each([
  ['  HOLD-SHORT! ', 'Hold short'],
  ['hold sh', 'Hold short'],
  ['hodl shrot', 'Hold short'],
  ['lineup', 'Line up and wait'],
  ['line up & wait', 'Line up and wait'],
  ['cleared for take off', 'Cleared for takeoff'],
  ['clear to land', 'Cleared to land'],
  ['cleard to land', 'Cleared to land'],
  ['standby', 'Stand by'],
  ['turbulance', 'Caution wake turbulence'],
  ['sqwak', 'Squawk a code'],
  ['make a 360', 'Make a three-sixty'],
  ['3-9-11', 'Cancel takeoff clearance'],
  ['q', 'Quebec'],
  ['Québec', 'Quebec'],
  ['alpha', 'Alfa'],
  ['xray', 'X-ray'],
  ['9', 'Niner'],
  ['fife', 'Five'],
])('the first result for "%s" is %s', (query, expectedTitle) => {
  expect(findTitles(query)[0]).toBe(expectedTitle);
});

test('a word of the usage text finds the entry', () => {
  expect(findTitles('transponder')).toContain('Squawk a code');
});

test.each(['helicopter', '???', '✈️', '__proto__', 'constructor'])(
  '"%s" finds nothing',
  query => {
    expect(findTitles(query)).toEqual([]);
  },
);
