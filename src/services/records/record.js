import { createEnvelope, readEnvelope, writeEnvelope } from './envelope';
import { writeFullPages } from './pages';

// An id that is not in `events` belongs to an earlier journal, so all are newer.
const getEventsAfter = (events, eventId) =>
  events.slice(events.findLastIndex(event => event.id === eventId) + 1);

/** Holds the stored and the current envelope of one RECORD_TYPES row. */
export const createRecord = (storage, recordType) => {
  const { key, defaultData, reducers, isPaged, survivesReset } = recordType;
  let stored = null;
  let current = createEnvelope(defaultData);

  const isResetEvent = event =>
    event.type === 'progress_reset' && !survivesReset;

  const applyEvent = (envelope, event) => {
    if (isResetEvent(event)) {
      return createEnvelope(defaultData, event.id);
    }
    const data = reducers[event.type]?.(envelope.data, event) ?? envelope.data;
    return { ...envelope, lastEventId: event.id, data };
  };

  /** Applies each of `events` that is not yet applied; returns the envelope. */
  const applyEvents = events => {
    const newEvents = getEventsAfter(events, current.lastEventId);
    current = newEvents.reduce(applyEvent, current);
    return current;
  };

  const revertToStored = () => {
    current = stored ?? createEnvelope(defaultData);
  };

  const loadEnvelope = async () => {
    const result = await readEnvelope(storage, key, recordType);
    if (result.success) {
      stored = result.data.envelope;
      revertToStored();
    }
    return result;
  };

  /** Deletes the record's key, pages and backups. */
  const deleteKeys = async () => {
    const allKeys = await storage.getAllKeys();
    const derivedKeys = allKeys.filter(other => other.startsWith(`${key}_`));
    await storage.multiRemove([...derivedKeys, key]);
    stored = createEnvelope(defaultData);
  };

  /** `envelope` is the result of applying `events`, which are in the journal. */
  const saveEnvelope = async (envelope, events) => {
    if (getEventsAfter(events, stored?.lastEventId).some(isResetEvent)) {
      await deleteKeys();
    }
    if (stored === null || envelope.data === stored.data) {
      return;
    }
    const head = isPaged
      ? await writeFullPages(storage, key, envelope)
      : envelope;
    await writeEnvelope(storage, key, head);
    stored = head;
    if (isPaged) {
      // Releases the items that moved to pages.
      revertToStored();
    }
  };

  return {
    isLoaded: () => stored !== null,
    applyEvents,
    revertToStored,
    loadEnvelope,
    saveEnvelope,
  };
};
