import { createSections } from '../../../src/atc/phrasebook/sections';
import { TOPICS } from '../../../src/atc/radio/phrases';

const SECTIONS = createSections();
const ENTRIES = SECTIONS.flatMap(({ entries }) => entries);

const getExamples = title =>
  ENTRIES.find(entry => entry.title === title).examples.map(
    ({ written }) => written,
  );

test.each(Object.keys(TOPICS))(
  'the %s section has every row of its topic',
  id => {
    const rows = Object.values(TOPICS[id].phrases).map(
      ({ title, usage, reference }) => ({
        title,
        usage,
        reference,
      }),
    );
    expect(SECTIONS.find(section => section.id === id).entries).toMatchObject(
      rows,
    );
  },
);

test('entry titles are unique', () => {
  expect(new Set(ENTRIES.map(({ title }) => title)).size).toBe(ENTRIES.length);
});

test('a compound phrase shows the whole call and its readback', () => {
  expect(getExamples('Not in sight')).toEqual([
    'Cessna 2CP, not in sight, runway 27R, cleared to land',
    'Cleared to land runway 27R, Cessna 2CP',
  ]);
});

test('a call that the pilot starts has no controller example', () => {
  expect(getExamples('Ready for departure')).toEqual([
    'Niner Tower, Cessna 472CP, holding short of runway 27R, ready for departure',
  ]);
});
