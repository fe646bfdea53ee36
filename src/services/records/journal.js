import { createSuccess } from '../result';
import { readEnvelope, writeEnvelope } from './envelope';
import { getPageKey, PAGE_SIZE, readPages } from './pages';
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

  const readEvents = async () => {
    const head = await readEnvelope(storage, JOURNAL_KEY, JOURNAL_TYPE);
    if (!head.success) {
      return head;
    }
    pageCount = head.data.envelope.pageCount;
    const pages = await readPages(storage, listPageKeys(), JOURNAL_TYPE);
    return pages.success
      ? createSuccess([...pages.data, ...head.data.envelope.data])
      : pages;
  };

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

  return { readEvents, writeEvents, deleteEvents };
};
