import { createFakeStorage } from '../../fakes/fakeStorage';
import {
  launchRecords,
  recordAnswers,
  repeatResult,
  runSession,
} from './recordsFixture';

const createHistoryEntries = async sessionCount => {
  const { records, storage } = await launchRecords();
  for (let index = 0; index < sessionCount; index += 1) {
    runSession(records, repeatResult(true, 20));
    if (index % 5 === 4) {
      await records.syncRecords();
    }
  }
  return storage.getEntries();
};

/** Reads the head and its `pageCount` pages through the Android size limit. */
const readItemIds = async (entries, key) => {
  const storage = createFakeStorage({ platform: 'android', entries });
  const readValue = async valueKey =>
    JSON.parse(await storage.getItem(valueKey));
  const head = await readValue(key);
  const pages = await Promise.all(
    Array.from({ length: head.pageCount }, (_, index) =>
      readValue(`${key}_${index}`),
    ),
  );
  return [...pages, head].flatMap(page => page.data.map(item => item.id));
};

/** Measures the storage traffic of a launch followed by one answer. */
const measureTraffic = async entries => {
  const storage = createFakeStorage({ entries });
  const spies = ['getItem', 'setItem', 'getAllKeys'].map(method =>
    jest.spyOn(storage, method),
  );
  const { records } = await launchRecords(storage);
  recordAnswers(records, [true]);
  await records.syncRecords();
  const calls = spies.flatMap(spy => spy.mock.calls);
  const results = await Promise.all(
    spies.flatMap(spy => spy.mock.results.map(({ value }) => value)),
  );
  return {
    callCount: calls.length,
    byteCount: JSON.stringify([calls, results]).length,
  };
};

let longEntries;

beforeAll(async () => {
  longEntries = await createHistoryEntries(5000);
});

test.each([
  [100000, '@attempts'],
  [5000, '@sessions'],
])('all %i items of %s read back once', async (expectedCount, key) => {
  const ids = await readItemIds(longEntries, key);

  expect(ids.length).toBe(expectedCount);
  expect(new Set(ids).size).toBe(expectedCount);
});

test('no value exceeds 500 kB', () => {
  const byteCounts = Object.values(longEntries).map(value =>
    Buffer.byteLength(value),
  );

  expect(Math.max(...byteCounts)).toBeLessThan(500000);
});

test('a launch and an answer transfer as much with 100,000 attempts as with 1,000', async () => {
  const shortTraffic = await measureTraffic(await createHistoryEntries(50));
  const longTraffic = await measureTraffic(longEntries);

  expect(longTraffic.callCount).toBe(shortTraffic.callCount);
  expect(longTraffic.byteCount / shortTraffic.byteCount).toBeCloseTo(1, 2);
});
