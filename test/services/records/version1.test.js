import { createFakeStorage } from '../../fakes/fakeStorage';
import entries from '../../fixtures/storage/version1.json';
import {
  launchRecords,
  readStateAfterLaunch,
  readStoredList,
  repeatResult,
  runSession,
} from './recordsFixture';

// version1.json is the storage of a 1.0 app that was killed while it saved an
// evaluation shift. Every release must open it, so it is never regenerated.

let state;

beforeAll(async () => {
  state = await readStateAfterLaunch(createFakeStorage({ entries }));
});

test('every value is valid', () => {
  expect(state.storageError).toBeNull();
});

test('the settings open', () => {
  expect(state.preferences).toMatchObject({
    haptics: false,
    pilotVoice: true,
    strictness: 'strict',
    onboarded: true,
  });
});

test('the purchase opens', () => {
  expect(state.entitlement).toMatchObject({
    active: true,
    productId: 'niner_monthly',
    expiresAt: '2027-02-08T12:00:00.000Z',
  });
});

test('every session opens', () => {
  expect(
    state.sessions.map(
      ({ mode, status, correct, itemCount }) =>
        `${mode} ${status} ${correct}/${itemCount}`,
    ),
  ).toEqual([
    'alphabet completed 27/30',
    'callsign completed 9/10',
    'traffic completed 8/10',
    'phrase completed 7/10',
    'tower completed 1/1',
    'tower completed 1/1',
    'alphabet abandoned 0/1',
    'tower completed 1/1',
  ]);
});

test('every attempt opens', () => {
  expect(state.attempts).toHaveLength(64);
});

test('the letter statistics open', () => {
  expect(state.progress.letterStats).toMatchObject(
    JSON.parse(entries['@letter_stats']).data,
  );
});

test('bests, runs, the streak, lessons and achievements open', () => {
  expect(state.progress).toMatchObject({
    personalBests: {
      alphabet: { bestAccuracy: 0.9, bestRun: 25 },
      callsign: { bestAccuracy: 0.9, bestRun: 5 },
      traffic: { bestAccuracy: 0.8, bestRun: 6 },
      phrase: { bestAccuracy: 0.7, bestRun: 3 },
    },
    currentRuns: { alphabet: 1, callsign: 5, traffic: 2, phrase: 3, tower: 3 },
    elementStats: { tower: { callsign: { attempts: 3, correct: 3 } } },
    dailyStreak: { current: 5, longest: 5, lastPracticeDate: '2027-01-08' },
    recentSessions: { tower: [{}, {}, { shift: { evaluationTotal: 41 } }] },
    passedLessons: ['first_landing'],
    achievements: {
      run_of_25: { unlockedAt: '2027-01-04T12:04:12.000Z' },
      seven_day_streak: { unlockedAt: null, progress: 5 },
      safe_shift: { unlockedAt: null, progress: 4 },
    },
  });
});

test('new attempts are appended to the stored ones', async () => {
  const { records, storage } = await launchRecords(
    createFakeStorage({ entries }),
  );
  runSession(records, repeatResult(true, 100));
  await records.syncRecords();

  expect(readStoredList(storage, '@attempts')).toHaveLength(164);
});
