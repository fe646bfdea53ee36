import { addDays } from 'date-fns/addDays';
import { listAchievements } from '../../../src/atc/progress/achievements';
import { LETTERS } from '../../../src/atc/radio/alphabet';
import {
  createAnswer,
  launchRecords,
  NOW,
  repeatResult,
  runSession,
  runShift,
} from '../../services/records/recordsFixture';

let records;
let clock;

beforeEach(async () => {
  ({ records, clock } = await launchRecords());
});

const getAchievement = id =>
  listAchievements(records.getProgress().achievements, clock.now).find(
    achievement => achievement.id === id,
  );

const isUnlocked = id => getAchievement(id).unlockedAt !== null;

describe('Alphabet 26', () => {
  const answerEveryLetter = (results, learnMode = false) => {
    const sessionId = records.startSession({ mode: 'alphabet', learnMode });
    for (const letter of Object.keys(LETTERS)) {
      results.forEach(result =>
        records.recordAttempt(sessionId, createAnswer(result, letter)),
      );
    }
  };

  test.each([
    [0, 5, true],
    [0, 4, false],
    [1, 9, true],
    [1, 8, false],
  ])(
    'after %i wrong and %i correct per letter is unlocked: %s',
    (wrongCount, correctCount, expected) => {
      answerEveryLetter([
        ...repeatResult(false, wrongCount),
        ...repeatResult(true, correctCount),
      ]);

      expect(isUnlocked('alphabet_26')).toBe(expected);
    },
  );

  test('does not count Learn attempts', () => {
    answerEveryLetter(repeatResult(true, 4), true);
    answerEveryLetter([true]);

    expect(getAchievement('alphabet_26').progress).toBe(0);
  });
});

describe('Run of 25', () => {
  test('counts a run across sessions and modes', () => {
    runSession(records, repeatResult(true, 20));
    runSession(records, repeatResult(true, 5), { mode: 'callsign' });

    expect(isUnlocked('run_of_25')).toBe(true);
  });

  test('counts the run of one mode despite a miss in another', () => {
    runSession(records, repeatResult(true, 20));
    runSession(records, [false], { mode: 'callsign' });
    runSession(records, repeatResult(true, 5));

    expect(isUnlocked('run_of_25')).toBe(true);
  });

  test('restarts after a wrong answer', () => {
    runSession(records, [...repeatResult(true, 24), false, true]);

    expect(getAchievement('run_of_25').progress).toBe(1);
  });

  test('stays unlocked after a wrong answer', () => {
    runSession(records, [...repeatResult(true, 25), false]);

    expect(isUnlocked('run_of_25')).toBe(true);
  });

  test('does not count Learn attempts', () => {
    runSession(records, repeatResult(true, 25), { learnMode: true });

    expect(getAchievement('run_of_25').progress).toBe(0);
  });

  test('is listed only in the summary of the session that unlocks it', () => {
    const results = repeatResult(true, 25);

    expect(runSession(records, results).unlockedAchievements).toEqual([
      'run_of_25',
    ]);
    expect(runSession(records, results).unlockedAchievements).toEqual([]);
  });
});

describe('7-day streak', () => {
  const runDailySessions = (dayCount, options) => {
    for (let day = 0; day < dayCount; day += 1) {
      clock.now = addDays(clock.now, 1);
      runSession(records, [true], options);
    }
  };

  test('unlocks on the seventh consecutive day of Practice', () => {
    runDailySessions(8);

    expect(getAchievement('seven_day_streak').unlockedAt).toBe(
      addDays(NOW, 7).toISOString(),
    );
  });

  test('does not count a day of Learn', () => {
    runDailySessions(1, { learnMode: true });
    runDailySessions(6);

    expect(getAchievement('seven_day_streak').progress).toBe(6);
  });

  test('shows no progress once a day has been missed', () => {
    runDailySessions(3);
    clock.now = addDays(clock.now, 2);

    expect(getAchievement('seven_day_streak').progress).toBe(0);
  });
});

test.each([
  ['ten minutes with no conflict', true, {}, {}],
  ['one second less', false, { durationSeconds: 599 }, {}],
  ['a conflict', false, { conflicts: 1 }, {}],
  ['a Learn shift', false, {}, { learnMode: true }],
  ['a resumed shift', false, {}, { countsForBest: false }],
])(
  'Safe shift after %s is unlocked: %s',
  (_, expected, shiftResult, options) => {
    runShift(records, shiftResult, options);

    expect(isUnlocked('safe_shift')).toBe(expected);
  },
);
