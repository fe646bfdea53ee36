import { captureResult, createSuccess } from '../result';
import { readEnvelope, writeEnvelope } from './envelope';
import { getPageKey, PAGE_SIZE } from './pages';
import { createListSanitizer } from './sanitizers';
import { eventSchema } from './schemas';

const JOURNAL_KEY = '@journal';
const JOURNAL_TYPE = {
  defaultData: [],
  sanitize: createListSanitizer(eventSchema),
};

/**
 * The write-ahead log of events that some record has not stored yet. It grows
 * past one page only while a record cannot be read or written.
 */
export const createJournal = storage => {
  let pageCount = 0;

  const listPageKeys = () =>
    Array.from({ length: pageCount }, (_, index) =>
      getPageKey(JOURNAL_KEY, index),
    );

  const readPage = key => readEnvelope(storage, key, JOURNAL_TYPE);

  /** `events` must start with the events that are already in the journal. */
  const writeEvents = async events => {
    let data = events.slice(pageCount * PAGE_SIZE);
    while (data.length > PAGE_SIZE) {
      await writeEnvelope(storage, getPageKey(JOURNAL_KEY, pageCount), {
        data: data.slice(0, PAGE_SIZE),
      });
      data = data.slice(PAGE_SIZE);
      pageCount += 1;
    }
    await writeEnvelope(storage, JOURNAL_KEY, { pageCount, data });
  };

  const deleteEvents = async () => {
    const pageKeys = listPageKeys();
    // Without the head no page is read, so its removal is the atomic step.
    await storage.removeItem(JOURNAL_KEY);
    pageCount = 0;
    for (const pageKey of pageKeys) {
      await storage.removeItem(pageKey);
    }
  };

  /** Resolves a result with { events, wasRepaired }. */
  const readEvents = async () => {
    const head = await readPage(JOURNAL_KEY);
    if (!head.success) {
      return head;
    }
    pageCount = head.data.envelope.pageCount;
    const pages = [...(await Promise.all(listPageKeys().map(readPage))), head];
    const failure = pages.find(({ success }) => !success);
    if (failure) {
      return failure;
    }
    if (pages.some(({ data }) => data.wasRepaired)) {
      // A record whose last event is missing would apply the others twice.
      return captureResult(async () => {
        await deleteEvents();
        return { events: [], wasRepaired: true };
      }, 'write_failed');
    }
    const events = pages.flatMap(({ data }) => data.envelope.data);
    return createSuccess({ events, wasRepaired: false });
  };

  return { readEvents, writeEvents, deleteEvents };
};
