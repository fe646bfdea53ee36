import * as v from 'valibot';

// A sanitizer returns the valid part of a stored value, or undefined if no part
// is valid. Collections are sanitized per entry, so valid entries survive.

const isPlainObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const createValueSanitizer = schema => value =>
  v.is(schema, value) ? value : undefined;

export const createListSanitizer = itemSchema => list =>
  Array.isArray(list) ? list.filter(item => v.is(itemSchema, item)) : undefined;

export const createMapSanitizer = sanitizeEntry => map => {
  if (!isPlainObject(map)) {
    return undefined;
  }
  return Object.fromEntries(
    Object.entries(map)
      .map(([key, entry]) => [key, sanitizeEntry(entry)])
      .filter(([, entry]) => entry !== undefined),
  );
};

/** Replaces each invalid field of an object with its value in `defaults`. */
export const createFieldSanitizer = (objectSchema, defaults) => object => {
  if (!isPlainObject(object)) {
    return undefined;
  }
  const replacements = Object.entries(defaults).filter(
    ([field]) => !v.is(objectSchema.entries[field], object[field]),
  );
  return { ...object, ...Object.fromEntries(replacements) };
};
