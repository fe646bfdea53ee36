import { createRecordsService } from '../../../src/services/records/recordsService';
import { createFakeStorage } from '../../fakes/fakeStorage';

export const NOW = new Date(2027, 0, 8, 12);

export const LIFETIME_ENTITLEMENT = {
  active: true,
  productId: 'niner_lifetime',
  expiresAt: null,
};

/** Loads a records service. Tests change the time by assigning `clock.now`. */
export const launchRecords = async (storage = createFakeStorage()) => {
  const clock = { now: NOW, getNow: () => clock.now };
  const records = createRecordsService({ storage, clock });
  await records.loadRecords();
  return { records, storage, clock };
};

export const createAnswer = (correct, letter = 'Q') => ({
  prompt: letter,
  expected: 'Quebec',
  heard: correct ? 'Quebec' : 'Queen',
  elementScores: { [`letter:${letter}`]: correct },
  correct,
});

/** Starts a session and records one answer for each boolean in `results`. */
export const recordAnswers = (records, results, options = {}) => {
  const sessionId = records.startSession({ mode: 'alphabet', ...options });
  results.forEach(result =>
    records.recordAttempt(sessionId, createAnswer(result)),
  );
  return sessionId;
};

/** Records and completes a session, and returns its summary. */
export const runSession = (records, results, options = {}) =>
  records.completeSession(recordAnswers(records, results, options), options);

export const runShift = (records, result, options = {}) =>
  runSession(records, [true], {
    mode: 'tower',
    scenarioId: 'arrivals',
    shiftResult: {
      score: 30,
      handled: 3,
      conflicts: 0,
      goArounds: 0,
      durationSeconds: 600,
      ...result,
    },
    ...options,
  });

export const repeatResult = (result, count) => Array(count).fill(result);

/** Returns the items of a paged list's numbered keys and head, oldest first. */
export const readStoredList = (storage, key) => {
  const entries = storage.getEntries();
  const values = [];
  while (entries[`${key}_${values.length}`]) {
    values.push(entries[`${key}_${values.length}`]);
  }
  return [...values, entries[key]].flatMap(value =>
    value ? JSON.parse(value).data : [],
  );
};

/** Returns storage that holds one completed session of `answerCount` answers. */
export const createStorageWithSession = async (answerCount, platform) => {
  const { records, storage } = await launchRecords(
    createFakeStorage({ platform }),
  );
  records.updatePreferences({ onboarded: true, strictness: 'strict' });
  runSession(records, repeatResult(true, answerCount));
  await records.syncRecords();
  return storage;
};

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

/** Relaunches and returns all the data, with generated ids masked. */
export const readStateAfterLaunch = async storage => {
  const { records } = await launchRecords(storage);
  const state = {
    preferences: records.getPreferences(),
    entitlement: records.getEntitlement(),
    progress: records.getProgress(),
    storageError: records.getStorageError(),
    sessions: readStoredList(storage, '@sessions'),
    attempts: readStoredList(storage, '@attempts'),
  };
  return JSON.parse(JSON.stringify(state).replace(UUID_PATTERN, 'id'));
};
