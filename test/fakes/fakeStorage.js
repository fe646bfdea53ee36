const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;
const IOS_MAX_INLINE_LENGTH = 1024;

/**
 * An in-memory AsyncStorage 2.2 with the failure modes of `platform`.
 *
 * Android: a batch is atomic; a value over 2 MB is written but cannot be read.
 * iOS: a batch is one write per key; a value that shrinks to the inline limit is
 * deleted and then written.
 *
 * Tests set `faults`: `unreadableKeys`, `isDiskFull`, and `remainingWriteCount`,
 * after which the process counts as killed and no write takes effect.
 */
export const createFakeStorage = ({ platform = 'ios', entries = {} } = {}) => {
  const values = new Map(Object.entries(entries));
  const faults = {
    unreadableKeys: new Set(),
    isDiskFull: false,
    remainingWriteCount: Infinity,
  };

  const writeAtomically = mutateValues => {
    if (faults.remainingWriteCount === 0) {
      throw new Error('The process was killed');
    }
    faults.remainingWriteCount -= 1;
    mutateValues();
  };

  const getItem = async key => {
    const value = values.get(key) ?? null;
    const isTooLarge =
      platform === 'android' &&
      Buffer.byteLength(value ?? '') > ANDROID_MAX_READ_BYTES;
    if (isTooLarge || faults.unreadableKeys.has(key)) {
      throw new Error(`Failed to read key ${key}`);
    }
    return value;
  };

  const setItem = async (key, value) => {
    if (faults.isDiskFull) {
      throw new Error('Database or disk is full');
    }
    const becomesInline =
      values.get(key)?.length > IOS_MAX_INLINE_LENGTH &&
      value.length <= IOS_MAX_INLINE_LENGTH;
    if (platform === 'ios' && becomesInline) {
      writeAtomically(() => values.delete(key));
    }
    writeAtomically(() => values.set(key, value));
  };

  const multiRemove = async keys => {
    const batches = platform === 'android' ? [keys] : keys.map(key => [key]);
    for (const batch of batches) {
      writeAtomically(() => batch.forEach(key => values.delete(key)));
    }
  };

  return {
    getItem,
    setItem,
    multiRemove,
    removeItem: key => multiRemove([key]),
    getAllKeys: async () => [...values.keys()],
    getEntries: () => Object.fromEntries(values),
    faults,
  };
};
