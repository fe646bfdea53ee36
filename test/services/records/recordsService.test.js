import fc from 'fast-check';
import { RECORD_TYPES } from '../../../src/services/records/recordTypes';
import {
  createAnswer,
  createStorageWithSession,
  launchRecords,
  LIFETIME_ENTITLEMENT,
  NOW,
  readStateAfterLaunch,
  readStoredList,
  recordAnswers,
  repeatResult,
  runSession,
} from './recordsFixture';

test('an attempt is stored with its session, text and time', async () => {
  const { records, storage } = await launchRecords();
  const sessionId = recordAnswers(records, [true]);
  await records.syncRecords();

  expect(readStoredList(storage, '@attempts')).toEqual([
    {
      ...createAnswer(true),
      id: expect.any(String),
      sessionId,
      at: NOW.toISOString(),
    },
  ]);
});

test('a replaced attempt is stored once', async () => {
  const { records, storage } = await launchRecords();
  const sessionId = recordAnswers(records, [false]);
  await records.syncRecords();
  records.replaceLastAttempt(sessionId, createAnswer(true));
  await records.syncRecords();

  expect(readStoredList(storage, '@attempts')).toMatchObject([
    { correct: true },
  ]);
});

test('the text of an attempt is truncated to 500 characters', async () => {
  const { records, storage } = await launchRecords();
  const answer = { ...createAnswer(false), heard: 'uh '.repeat(1e5) };
  records.recordAttempt(recordAnswers(records, []), answer);
  await records.syncRecords();

  expect(readStoredList(storage, '@attempts')[0].heard).toHaveLength(500);
});

test('the session of a killed process is abandoned at the next launch', async () => {
  const { records, storage } = await launchRecords();
  recordAnswers(records, [true, false]);
  await records.syncRecords();

  expect((await readStateAfterLaunch(storage)).sessions).toMatchObject([
    { status: 'abandoned', itemCount: 2, correct: 1 },
  ]);
});

test('a completed session ignores later commands', async () => {
  const { records, storage } = await launchRecords();
  const { session } = runSession(records, [true]);
  records.recordAttempt(session.id, createAnswer(true));
  records.abandonSession(session.id);
  records.completeSession(session.id);
  await records.syncRecords();

  expect(readStoredList(storage, '@sessions')).toEqual([session]);
  expect(records.getProgress().recentSessions.alphabet).toEqual([session]);
});

test('a reset deletes every key except the settings and the purchase', async () => {
  const storage = await createStorageWithSession(120);
  await storage.setItem('@runs', 'corrupt');
  const { records } = await launchRecords(storage);
  records.saveEntitlement(LIFETIME_ENTITLEMENT);
  await records.resetProgress();

  expect((await storage.getAllKeys()).sort()).toEqual([
    '@entitlement',
    '@settings',
  ]);
});

test('a reset restores the progress of a fresh install', async () => {
  const { records } = await launchRecords(await createStorageWithSession(30));
  await records.resetProgress();

  expect(records.getProgress()).toEqual(
    (await launchRecords()).records.getProgress(),
  );
});

test('a full disk is reported', async () => {
  const { records, storage } = await launchRecords();
  storage.faults.isDiskFull = true;
  runSession(records, [true]);
  await records.syncRecords();

  expect(records.getStorageError()).toBe('write_failed');
});

test('the first save after a full disk includes the unsaved changes', async () => {
  const { records, storage } = await launchRecords();
  storage.faults.isDiskFull = true;
  runSession(records, [true]);
  await records.syncRecords();
  storage.faults.isDiskFull = false;
  runSession(records, [false]);
  await records.syncRecords();

  expect(records.getStorageError()).toBeNull();
  expect(readStoredList(storage, '@attempts')).toHaveLength(2);
});

const faultStep = fc.record({
  answerCount: fc.integer({ min: 1, max: 70 }),
  unreadableKeys: fc.subarray([
    ...Object.values(RECORD_TYPES).map(({ key }) => key),
    '@journal',
    '@attempts_0',
  ]),
  remainingWriteCount: fc.nat(30),
  microtaskCount: fc.nat(150),
});

test('every answer counts once under any overlap of faults, answers and saves', () =>
  fc.assert(
    fc.asyncProperty(fc.array(faultStep, { minLength: 1 }), async steps => {
      const storage = await createStorageWithSession(10);
      storage.faults.unreadableKeys = new Set(steps[0].unreadableKeys);
      const { records } = await launchRecords(storage);
      for (const step of steps) {
        storage.faults.unreadableKeys = new Set(step.unreadableKeys);
        storage.faults.remainingWriteCount = step.remainingWriteCount;
        runSession(records, repeatResult(true, step.answerCount));
        for (let count = 0; count < step.microtaskCount; count += 1) {
          await Promise.resolve();
        }
      }
      storage.faults.unreadableKeys.clear();
      storage.faults.remainingWriteCount = Infinity;
      await records.syncRecords();

      const expectedCount = steps.reduce(
        (sum, step) => sum + step.answerCount,
        10,
      );
      const { attempts, sessions, progress } = await readStateAfterLaunch(
        storage,
      );
      expect(attempts).toHaveLength(expectedCount);
      expect(sessions).toHaveLength(steps.length + 1);
      expect(progress.letterStats.Q.attempts).toBe(expectedCount);
    }),
    { numRuns: 40 },
  ));
