import { captureResult, createSuccess } from '../result';
import { readEnvelope, writeEnvelope } from './envelope';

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

/** Resolves a result with the concatenated items of the lists under `keys`. */
export const readPages = async (storage, keys, recordType) => {
  const items = [];
  for (const key of keys) {
    const result = await readEnvelope(storage, key, recordType);
    if (!result.success) {
      return result;
    }
    items.push(...result.data.envelope.data);
  }
  return createSuccess(items);
};

/** Resolves a result with every stored item of a paged list, oldest first. */
export const readPagedList = async (storage, recordType) => {
  const allKeys = await captureResult(
    () => storage.getAllKeys(),
    'read_failed',
  );
  if (!allKeys.success) {
    return allKeys;
  }
  const pageKeyPattern = new RegExp(`^${recordType.key}_(\\d+)$`);
  const getPageIndex = key => Number(key.match(pageKeyPattern)[1]);
  const pageKeys = allKeys.data
    .filter(key => pageKeyPattern.test(key))
    .sort((first, second) => getPageIndex(first) - getPageIndex(second));
  return readPages(storage, [...pageKeys, recordType.key], recordType);
};
