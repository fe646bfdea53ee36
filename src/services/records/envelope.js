import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { captureResult, createFailure, createSuccess } from '../result';
import { envelopeSchema } from './schemas';

const FORMAT_VERSION = 1;

// iOS replaces a value of this length or more atomically. It deletes one that
// becomes shorter before rewriting it, so a kill in between would lose it.
const MIN_VALUE_LENGTH = 1025;

export const createEnvelope = (data, lastEventId = null) => ({
  lastEventId,
  pageCount: 0,
  data,
});

export const writeEnvelope = (storage, key, envelope) =>
  storage.setItem(
    key,
    JSON.stringify({ version: FORMAT_VERSION, ...envelope }).padEnd(
      MIN_VALUE_LENGTH,
    ),
  );

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const sanitizeEnvelope = (value, { sanitize, defaultData }) => {
  const { success, output } = v.safeParse(envelopeSchema, value);
  if (!success) {
    return { envelope: createEnvelope(defaultData), wasRepaired: true };
  }
  const { lastEventId, pageCount } = output;
  const data = sanitize(output.data) ?? defaultData;
  return {
    envelope: { lastEventId, pageCount, data },
    wasRepaired: JSON.stringify(data) !== JSON.stringify(output.data),
  };
};

/**
 * Resolves a result with { envelope, wasRepaired }. An invalid value is copied to
 * a backup key and then replaced with its valid part. After a failure
 * ('read_failed', 'newer_version', 'write_failed') `key` must not be written.
 */
export const readEnvelope = async (storage, key, recordType) => {
  const read = await captureResult(() => storage.getItem(key), 'read_failed');
  if (!read.success) {
    return read;
  }
  if (read.data === null) {
    const envelope = createEnvelope(recordType.defaultData);
    return createSuccess({ envelope, wasRepaired: false });
  }
  const value = parseJson(read.data);
  if (value?.version > FORMAT_VERSION) {
    return createFailure('newer_version');
  }
  const sanitized = sanitizeEnvelope(value, recordType);
  return captureResult(async () => {
    if (sanitized.wasRepaired) {
      await storage.setItem(`${key}_invalid_${createUuid()}`, read.data);
      await writeEnvelope(storage, key, sanitized.envelope);
    }
    return sanitized;
  }, 'write_failed');
};
