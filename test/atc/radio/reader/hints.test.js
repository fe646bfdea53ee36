import { getVocabularyHints } from '../../../../src/atc/radio/reader/hints';

const AIRCRAFT = ['N472CP', 'N57WB', 'N2085', 'N953MA', 'N12AB', 'N12AP'].map(
  callsign => ({ callsign, type: 'C172' }),
);

test('the alphabet hints are all 26 code words', () => {
  expect(getVocabularyHints('alphabet')).toHaveLength(26);
});

test.each([
  ['callsign', 'Bonanza'],
  ['traffic', 'northwest bound'],
  ['phrase', 'line up and wait'],
  ['tower', 'runway two seven left'],
  ['tower', 'contact ground'],
])('the %s hints include "%s"', (mode, hint) => {
  expect(getVocabularyHints(mode)).toContain(hint);
});

test('a full frequency keeps its callsigns and the phrases within 100 hints', () => {
  const hints = getVocabularyHints('tower', AIRCRAFT);
  expect(hints).toEqual(
    expect.arrayContaining(['Cessna two Alfa Papa', 'go around']),
  );
  expect(hints.length).toBeLessThanOrEqual(100);
});
