import {
  launchRecords,
  recordAnswers,
  repeatResult,
  runSession,
} from '../../services/records/recordsFixture';

const TEN_CORRECT = repeatResult(true, 10);

let records;

beforeEach(async () => {
  ({ records } = await launchRecords());
});

test('a completed Practice session of ten items sets both bests', () => {
  expect(runSession(records, TEN_CORRECT).newBests).toEqual([
    'accuracy',
    'run',
  ]);
});

test('equaling a best is not a new best', () => {
  runSession(records, TEN_CORRECT);

  expect(runSession(records, TEN_CORRECT).newBests).toEqual([]);
});

test('accuracy and run improve independently', () => {
  runSession(records, TEN_CORRECT);
  runSession(records, [...repeatResult(true, 12), false]);

  expect(records.getProgress().personalBests.alphabet).toMatchObject({
    bestAccuracy: 1,
    bestRun: 12,
  });
});

test.each([
  ['nine items', repeatResult(true, 9), {}],
  ['Learn', TEN_CORRECT, { learnMode: true }],
  ['retried misses', TEN_CORRECT, { countsForBest: false }],
])('a session of %s sets no best', (_, results, options) => {
  runSession(records, results, options);

  expect(records.getProgress().personalBests).toEqual({});
});

test('an abandoned session sets no best', () => {
  records.abandonSession(recordAnswers(records, TEN_CORRECT));

  expect(records.getProgress().personalBests).toEqual({});
});
