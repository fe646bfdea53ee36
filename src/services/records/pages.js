import { writeEnvelope } from './envelope';

export const PAGE_SIZE = 50;

// The newest items can still change, so they stay under the list's own key.
const MIN_HEAD_SIZE = 10;

export const getPageKey = (key, pageIndex) => `${key}_${pageIndex}`;

/** Writes the full pages of a list's envelope and returns the remaining head. */
export const writeFullPages = async (storage, key, envelope) => {
  let { data, pageCount } = envelope;
  while (data.length >= PAGE_SIZE + MIN_HEAD_SIZE) {
    const pageKey = getPageKey(key, pageCount);
    const existingText = await storage.getItem(pageKey);
    // An existing page is either this one, from an interrupted save, or an older
    // one that must be skipped because a corrupt head lost its pageCount.
    if (existingText === null || existingText.includes(data[0].id)) {
      await writeEnvelope(storage, pageKey, { data: data.slice(0, PAGE_SIZE) });
      data = data.slice(PAGE_SIZE);
    }
    pageCount += 1;
  }
  return { ...envelope, pageCount, data };
};
