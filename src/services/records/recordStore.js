import { captureResult, createSuccess } from '../result';
import { createJournal } from './journal';
import { createRecord } from './record';
import { RECORD_TYPES } from './recordTypes';

/**
 * Every change is an event. A save writes the events to the journal, then each
 * changed record with the id of its last event, and then deletes the journal. An
 * interrupted save is completed at the next launch, with no event applied twice.
 */
export const createRecordStore = ({ storage, onLoad, onChange }) => {
  const journal = createJournal(storage);
  const recordsByName = Object.fromEntries(
    Object.entries(RECORD_TYPES).map(([name, recordType]) => [
      name,
      createRecord(storage, recordType),
    ]),
  );
  const records = Object.values(recordsByName);
  let events = [];
  let isJournalLoaded = false;
  let syncError = null;
  let hasRepairNotice = false;
  let lastSync = Promise.resolve();
  let isSyncQueued = false;

  const loadJournal = async () => {
    const result = await journal.readEvents();
    if (result.success) {
      isJournalLoaded = true;
      events = [...result.data.events, ...events];
      records.forEach(record => record.revertToStored());
    }
    return result;
  };

  const loadUnreadValues = () =>
    Promise.all([
      ...(isJournalLoaded ? [] : [loadJournal()]),
      ...records
        .filter(record => !record.isLoaded())
        .map(record => record.loadEnvelope()),
    ]);

  const saveEvents = async () => {
    const batch = [...events];
    const envelopes = records.map(record => record.applyEvents(batch));
    await journal.writeEvents(batch);
    for (const [index, record] of records.entries()) {
      await record.saveEnvelope(envelopes[index], batch);
    }
    // A record that failed to load still needs these events.
    if (records.every(record => record.isLoaded())) {
      await journal.deleteEvents();
      events = events.slice(batch.length);
    }
  };

  const runSync = async () => {
    isSyncQueued = false;
    const loadResults = await loadUnreadValues();
    const hasLoaded = loadResults.some(({ success }) => success);
    if (hasLoaded) {
      hasRepairNotice ||= loadResults.some(({ data }) => data?.wasRepaired);
      onLoad();
    }
    const saveResult =
      isJournalLoaded && events.length > 0
        ? await captureResult(saveEvents, 'write_failed')
        : createSuccess();
    const result =
      [saveResult, ...loadResults].find(({ success }) => !success) ??
      createSuccess();
    const hasChanged = hasLoaded || result.error !== syncError;
    syncError = result.error;
    if (hasChanged) {
      onChange();
    }
    return result;
  };

  /** Loads what is unread and saves what is unsaved. Calls run one at a time. */
  const syncRecords = () => {
    if (!isSyncQueued) {
      isSyncQueued = true;
      lastSync = lastSync.then(runSync);
    }
    return lastSync;
  };

  return {
    syncRecords,
    appendEvent: event => {
      events.push(event);
      syncRecords();
    },
    getData: name => recordsByName[name].applyEvents(events).data,
    getStorageError: () =>
      syncError ?? (hasRepairNotice ? 'data_repaired' : null),
    dismissRepairNotice: () => {
      hasRepairNotice = false;
      onChange();
    },
  };
};
