import { loadSampleHistory } from '../../dev/sampleHistory';
import { MODE_ORDER } from '../../src/atc/progress/sessions';
import {
  createStorageWithSession,
  readStateAfterLaunch,
} from '../services/records/recordsFixture';

let state;

beforeAll(async () => {
  const storage = await createStorageWithSession(10);
  await loadSampleHistory({ storage, attemptCount: 1000 });
  state = await readStateAfterLaunch(storage);
});

test('the sample replaces the stored attempts', () => {
  expect(state.attempts).toHaveLength(1000);
});

test('the sample keeps the settings', () => {
  expect(state.preferences.strictness).toBe('strict');
});

test('the sample opens with no storage error', () => {
  expect(state.storageError).toBeNull();
});

test.each(MODE_ORDER)('the sample has a best in %s', mode => {
  expect(state.progress.personalBests[mode].bestAccuracy).toBeGreaterThan(0.5);
});
