import { createFakeStorage } from '../../fakes/fakeStorage';
import {
  createAnswer,
  createStorageWithSession,
  launchRecords,
  LIFETIME_ENTITLEMENT,
  readStateAfterLaunch,
  recordAnswers,
  repeatResult,
  runSession,
} from './recordsFixture';

const MAX_WRITE_COUNT = 50;

const OPERATIONS = {
  'an answer that fills a page': (records, sessionId) =>
    records.recordAttempt(sessionId, createAnswer(true)),
  'a replaced answer': (records, sessionId) =>
    records.replaceLastAttempt(sessionId, createAnswer(true)),
  'a finish': (records, sessionId) => records.completeSession(sessionId),
  'a purchase': records => records.saveEntitlement(LIFETIME_ENTITLEMENT),
  'a reset': records => records.resetProgress(),
  'a reset and a new session': records => {
    records.resetProgress();
    runSession(records, [true]);
  },
};

/** Returns the entries left by a process that is killed after `writeCount` writes. */
const runUntilKilled = async (platform, operation, writeCount) => {
  const storage = await createStorageWithSession(98, platform);
  const { records } = await launchRecords(storage);
  const sessionId = recordAnswers(records, [...repeatResult(true, 10), false]);
  await records.syncRecords();
  storage.faults.remainingWriteCount = writeCount;
  operation(records, sessionId);
  const { success } = await records.syncRecords();
  return { entries: storage.getEntries(), isSaveComplete: success };
};

/** Returns the entries after 0, 1, 2... writes, up to the complete save. */
const listIntermediateEntries = async (platform, operation) => {
  const runs = [];
  while (!runs.at(-1)?.isSaveComplete) {
    expect(runs.length).toBeLessThan(MAX_WRITE_COUNT);
    runs.push(await runUntilKilled(platform, operation, runs.length));
  }
  return runs.map(run => run.entries);
};

describe.each(['android', 'ios'])('on %s', platform => {
  const readState = entries =>
    readStateAfterLaunch(createFakeStorage({ platform, entries }));

  test.each(Object.keys(OPERATIONS))(
    '%s is complete at the next launch when killed after any write',
    async name => {
      const [initialEntries, ...laterEntries] = await listIntermediateEntries(
        platform,
        OPERATIONS[name],
      );
      const expectedState = await readState(laterEntries.at(-1));

      expect(await readState(initialEntries)).not.toEqual(expectedState);
      for (const entries of laterEntries) {
        expect(await readState(entries)).toEqual(expectedState);
      }
    },
  );

  test('a journal of several pages is applied entirely or not at all', async () => {
    const intermediateEntries = await listIntermediateEntries(
      platform,
      records => runSession(records, repeatResult(true, 110)),
    );
    const states = await Promise.all(intermediateEntries.map(readState));

    expect(new Set(states.map(state => JSON.stringify(state))).size).toBe(2);
  });

  test('a recovery that is itself killed counts nothing twice', async () => {
    const operation = OPERATIONS['an answer that fills a page'];
    const { entries } = await runUntilKilled(platform, operation, 1);
    const storage = createFakeStorage({ platform, entries });

    for (const writeCount of [1, 2, 3, 2, 2, 2, 2, 2]) {
      storage.faults.remainingWriteCount = writeCount;
      await launchRecords(storage);
    }

    expect(await readState(storage.getEntries())).toEqual(
      await readState(entries),
    );
  });
});

test('on ios, a record that shrinks survives a kill after any write', async () => {
  for (let writeCount = 0; writeCount < 12; writeCount += 1) {
    const { records, storage } = await launchRecords(
      createFakeStorage({ platform: 'ios' }),
    );
    const sessionId = recordAnswers(records, [true, true]);
    records.recordAttempt(sessionId, {
      ...createAnswer(false),
      heard: 'uh '.repeat(150),
    });
    await records.syncRecords();
    storage.faults.remainingWriteCount = writeCount;
    records.replaceLastAttempt(sessionId, createAnswer(true));
    await records.syncRecords();
    storage.faults.remainingWriteCount = Infinity;

    expect((await readStateAfterLaunch(storage)).attempts).toHaveLength(3);
  }
});
