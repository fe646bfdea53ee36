import {
  classifyCase,
  listCaseFiles,
  loadCases,
  scoreCases,
} from '../../../../dev/hearing/speechCases';

test.each(listCaseFiles('rules').flatMap(loadCases))(
  '$id: $mode, "$heard"',
  speechCase => {
    expect(classifyCase(speechCase)).toMatchObject({
      rightFailed: false,
      wrongPassed: false,
      misdirected: false,
    });
  },
);

// The counts that the reader has reached. Lower one when the reader improves.
describe.each([
  {
    name: 'practice-whisper-small-hinted',
    rightFailed: 8,
    wrongPassed: 1,
    lostCalls: 0,
    absentAnswered: 0,
  },
  {
    name: 'practice-whisper-base',
    rightFailed: 32,
    wrongPassed: 1,
    lostCalls: 1,
    absentAnswered: 0,
  },
  {
    name: 'practice-pocketsphinx',
    rightFailed: 86,
    wrongPassed: 1,
    lostCalls: 1,
    absentAnswered: 0,
  },
])('$name', limits => {
  let counts;

  beforeAll(() => {
    counts = scoreCases(loadCases(limits.name));
  });

  test('fails few right answers', () => {
    expect(counts.rightFailed).toBeLessThanOrEqual(limits.rightFailed);
  });

  test('passes few wrong answers', () => {
    expect(counts.wrongPassed).toBeLessThanOrEqual(limits.wrongPassed);
  });

  test('finds the addressed aircraft', () => {
    expect(counts.rightCalls - counts.aircraftFound).toBeLessThanOrEqual(
      limits.lostCalls,
    );
  });

  test('rarely answers for an absent aircraft', () => {
    expect(counts.absentAnswered).toBeLessThanOrEqual(limits.absentAnswered);
  });

  test('misdirects no call', () => {
    expect(counts).toMatchObject({ misdirected: 0, otherAircraftFound: 0 });
  });
});
