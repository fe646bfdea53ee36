import fc from 'fast-check';
import { RECORD_TYPES } from '../../../src/services/records/recordTypes';
import { createFakeStorage } from '../../fakes/fakeStorage';
import {
  createStorageWithSession,
  launchRecords,
  readStoredList,
  repeatResult,
  runSession,
} from './recordsFixture';

const ALL_KEYS = [
  ...Object.values(RECORD_TYPES).map(({ key }) => key),
  '@journal',
];

/** Replaces the stored text of `key` with corruptText(text), then launches. */
const launchCorrupted = async (key, corruptText, answerCount = 10) => {
  const storage = await createStorageWithSession(answerCount);
  await storage.setItem(key, corruptText(storage.getEntries()[key]));
  return launchRecords(storage);
};

const listBackups = (storage, key) =>
  Object.entries(storage.getEntries())
    .filter(([otherKey]) => otherKey.startsWith(`${key}_invalid_`))
    .map(([, value]) => value);

describe.each([
  ['truncated JSON', '{"version":1,"data":[{"id'],
  ['an empty string', ''],
  ['no version', '{"data":{}}'],
  ['a wrong shape', '{"version":1,"data":7}'],
])('a value with %s', (_, text) => {
  test.each(ALL_KEYS)('in %s is backed up once', async key => {
    const { storage } = await launchCorrupted(key, () => text);
    await launchRecords(storage);

    expect(listBackups(storage, key)).toEqual([text]);
  });

  test('does not affect other records', async () => {
    const { records } = await launchCorrupted('@letter_stats', () => text);

    expect(records.getProgress().personalBests.alphabet.bestRun).toBe(10);
  });

  test('does not stop its record from being saved', async () => {
    const { records, storage } = await launchCorrupted(
      '@letter_stats',
      () => text,
    );
    runSession(records, [true]);
    await records.syncRecords();

    const relaunched = await launchRecords(storage);
    expect(relaunched.records.getProgress().letterStats.Q.attempts).toBe(1);
  });
});

test('an invalid attempt does not remove the others in its list', async () => {
  const { storage } = await launchCorrupted('@attempts', text =>
    text.replace('"heard":"Quebec"', '"heard":7'),
  );

  expect(readStoredList(storage, '@attempts')).toHaveLength(9);
});

test('an invalid setting does not reset the other settings', async () => {
  const { records } = await launchCorrupted('@settings', text =>
    text.replace('"strict"', '"severe"'),
  );

  expect(records.getPreferences()).toMatchObject({
    strictness: 'lenient',
    onboarded: true,
  });
});

test('the pages of a list with a corrupt head are not overwritten', async () => {
  const { records, storage } = await launchCorrupted(
    '@attempts',
    () => '{',
    115,
  );
  runSession(records, repeatResult(false, 70));
  await records.syncRecords();

  const results = readStoredList(storage, '@attempts').map(
    attempt => attempt.correct,
  );
  expect(results).toEqual([
    ...repeatResult(true, 100),
    ...repeatResult(false, 70),
  ]);
});

test('an invalid value stays under its key while the backup cannot be written', async () => {
  const storage = createFakeStorage({ entries: { '@attempts': '{' } });
  storage.faults.isDiskFull = true;
  await launchRecords(storage);

  expect(storage.getEntries()).toEqual({ '@attempts': '{' });
});

test('a repair is reported until it is dismissed', async () => {
  const { records } = await launchCorrupted('@runs', () => '{');
  expect(records.getStorageError()).toBe('data_repaired');

  records.dismissRepairNotice();
  expect(records.getStorageError()).toBeNull();
});

test('a session is saved whatever JSON a record holds', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ALL_KEYS),
      fc.jsonValue(),
      async (key, data) => {
        const entries = { [key]: JSON.stringify({ version: 1, data }) };
        const { records } = await launchRecords(createFakeStorage({ entries }));
        runSession(records, [true]);

        expect((await records.syncRecords()).success).toBe(true);
      },
    ),
  ));

test('a journal with an invalid event counts nothing twice', async () => {
  const { records, storage } = await launchRecords();
  jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('Killed'));
  runSession(records, [true]);
  await records.syncRecords();
  const journalText = storage.getEntries()['@journal'];
  await storage.setItem(
    '@journal',
    journalText.replace('session_completed', ''),
  );

  const relaunched = await launchRecords(storage);
  expect(relaunched.records.getProgress().letterStats.Q.attempts).toBe(1);
});
