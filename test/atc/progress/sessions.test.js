import {
  createAnswer,
  launchRecords,
  NOW,
  recordAnswers,
  repeatResult,
  runSession,
  runShift,
} from '../../services/records/recordsFixture';

let records;

beforeEach(async () => {
  ({ records } = await launchRecords());
});

test('a summary has the accuracy and the longest run', () => {
  expect(runSession(records, [true, true, false, true])).toMatchObject({
    accuracy: 0.75,
    session: { itemCount: 4, correct: 3, bestRun: 2, status: 'completed' },
  });
});

test('the run of a mode continues across its sessions only', () => {
  runSession(records, [false, true]);
  runSession(records, [false], { mode: 'callsign' });
  runSession(records, [true, true]);

  expect(records.getProgress().currentRuns).toEqual({
    alphabet: 3,
    callsign: 0,
  });
});

test('a Learn attempt does not change the run of its mode', () => {
  runSession(records, [true]);
  runSession(records, [false, true, true], { learnMode: true });

  expect(records.getProgress().currentRuns.alphabet).toBe(1);
});

test('a Learn attempt counts in the letter statistics', () => {
  runSession(records, [true, false], { learnMode: true });

  expect(records.getProgress().letterStats).toEqual({
    Q: { letter: 'Q', attempts: 2, correct: 1, lastAt: NOW.toISOString() },
  });
});

test('a letter in a callsign does not count in the letter statistics', () => {
  runSession(records, [true], { mode: 'callsign' });

  expect(records.getProgress().letterStats).toEqual({});
});

test('a completed Learn session counts for the daily streak', () => {
  runSession(records, [], { learnMode: true });

  expect(records.getProgress().dailyStreak.current).toBe(1);
});

test('an abandoned session does not count for the daily streak', () => {
  records.abandonSession(recordAnswers(records, [true]));

  expect(records.getProgress().dailyStreak.current).toBe(0);
});

test('each mode keeps its last 30 completed sessions', () => {
  runSession(records, [true], { mode: 'callsign' });
  const sessions = repeatResult(true, 31).map(
    result => runSession(records, [result]).session,
  );

  const { recentSessions } = records.getProgress();
  expect(recentSessions.alphabet).toEqual(sessions.slice(1));
  expect(recentSessions.callsign).toHaveLength(1);
});

test('only passed lessons are listed, once each', () => {
  runShift(records, { lesson: { passed: true } }, { scenarioId: 'go_around' });
  runShift(records, { lesson: { passed: true } }, { scenarioId: 'go_around' });
  runShift(records, { lesson: { passed: false } }, { scenarioId: 'crossing' });

  expect(records.getProgress().passedLessons).toEqual(['go_around']);
});

describe('a misheard answer that is replaced', () => {
  const runRetriedSession = () => {
    const sessionId = recordAnswers(records, [true, true, false]);
    records.replaceLastAttempt(sessionId, createAnswer(true));
    return records.completeSession(sessionId);
  };

  test('does not count in its session', () => {
    expect(runRetriedSession().session).toMatchObject({
      itemCount: 3,
      correct: 3,
      bestRun: 3,
    });
  });

  test('does not end the run of its mode', () => {
    runRetriedSession();

    expect(records.getProgress().currentRuns.alphabet).toBe(3);
  });

  test('does not count in the statistics', () => {
    runRetriedSession();

    expect(records.getProgress()).toMatchObject({
      letterStats: { Q: { attempts: 3, correct: 3 } },
      elementStats: { alphabet: { 'letter:Q': { attempts: 3, correct: 3 } } },
    });
  });
});
