import { RECORD_TYPES } from '../../../src/services/records/recordTypes';
import {
  createStorageWithSession,
  launchRecords,
  readStateAfterLaunch,
  readStoredList,
  recordAnswers,
  repeatResult,
  runSession,
} from './recordsFixture';

const RECORD_KEYS = Object.values(RECORD_TYPES).map(({ key }) => key);
const NEWER_VALUE = JSON.stringify({ version: 2, letters: ['Q'] });

/** Launches with `unreadableKeys`, then changes a setting and runs a session. */
const runWithUnreadableKeys = async (unreadableKeys, answerCount = 12) => {
  const storage = await createStorageWithSession(10);
  const initialEntries = storage.getEntries();
  storage.faults.unreadableKeys = new Set(unreadableKeys);
  const { records } = await launchRecords(storage);
  records.updatePreferences({ haptics: false });
  runSession(records, repeatResult(true, answerCount));
  await records.syncRecords();
  storage.faults.unreadableKeys.clear();
  return { records, storage, initialEntries };
};

const readExpectedState = async answerCount =>
  readStateAfterLaunch((await runWithUnreadableKeys([], answerCount)).storage);

test('an unreadable record shows its default beside the readable ones', async () => {
  const storage = await createStorageWithSession(10);
  storage.faults.unreadableKeys.add('@letter_stats');
  const { records } = await launchRecords(storage);

  expect(records.getProgress().letterStats).toEqual({});
  expect(records.getProgress().dailyStreak.current).toBe(1);
  expect(records.getStorageError()).toBe('read_failed');
});

test('a read that fails once is retried before the launch completes', async () => {
  const storage = await createStorageWithSession(10);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  const { records } = await launchRecords(storage);

  expect(records.getStorageError()).toBeNull();
});

test.each([...RECORD_KEYS, '@journal'])(
  'unreadable %s is not overwritten',
  async key => {
    const { storage, initialEntries } = await runWithUnreadableKeys([key]);

    expect(storage.getEntries()[key]).toBe(initialEntries[key]);
  },
);

test.each([...RECORD_KEYS, '@journal'])(
  'changes are merged once when %s becomes readable in the same launch',
  async key => {
    const { records, storage } = await runWithUnreadableKeys([key]);
    await records.syncRecords();

    expect(records.getProgress().letterStats.Q.attempts).toBe(22);
    expect(await readStateAfterLaunch(storage)).toEqual(
      await readExpectedState(),
    );
  },
);

test.each(RECORD_KEYS)(
  'changes are merged once when %s becomes readable in a later launch',
  async key => {
    const { storage } = await runWithUnreadableKeys([key]);

    expect(await readStateAfterLaunch(storage)).toEqual(
      await readExpectedState(),
    );
  },
);

test('a long backlog for unreadable records stays under 500 kB a value', async () => {
  const { storage } = await runWithUnreadableKeys(RECORD_KEYS, 1200);
  const lengths = Object.values(storage.getEntries()).map(
    value => value.length,
  );

  expect(Math.max(...lengths)).toBeLessThan(500000);
  expect((await readStateAfterLaunch(storage)).attempts).toHaveLength(1210);
});

test('a killed session is abandoned once its list becomes readable', async () => {
  const { records: killedRecords, storage } = await launchRecords();
  recordAnswers(killedRecords, [true]);
  await killedRecords.syncRecords();
  storage.faults.unreadableKeys.add('@sessions');
  const { records } = await launchRecords(storage);
  // Enough later sessions to move the killed one to a page.
  repeatResult(true, 70).forEach(result => runSession(records, [result]));

  storage.faults.unreadableKeys.clear();
  await records.syncRecords();

  expect(readStoredList(storage, '@sessions')[0].status).toBe('abandoned');
});

describe.each([
  ['newer_version', NEWER_VALUE],
  ['read_failed', 'x'.repeat(3e6)],
])('a value that always gives %s', (expectedError, value) => {
  const launchWithValue = async () => {
    const storage = await createStorageWithSession(10, 'android');
    await storage.setItem('@letter_stats', value);
    return launchRecords(storage);
  };

  test('is reported', async () => {
    const { records } = await launchWithValue();

    expect(records.getStorageError()).toBe(expectedError);
  });

  test('is kept while other records are saved', async () => {
    const { records, storage } = await launchWithValue();
    runSession(records, [true]);
    await records.syncRecords();

    expect(storage.getEntries()['@letter_stats']).toBe(value);
    expect(readStoredList(storage, '@sessions')).toHaveLength(2);
  });

  test('is deleted by a reset', async () => {
    const { records, storage } = await launchWithValue();

    expect((await records.resetProgress()).success).toBe(true);
    expect(Object.keys(storage.getEntries())).toEqual(['@settings']);
  });
});
