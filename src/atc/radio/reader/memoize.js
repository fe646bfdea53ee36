import isDeepEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';

/** Caches `compute` by its one argument. The cache is unbounded. */
export const memoize = compute => {
  const results = new Map();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key);
  };
};

/** Caches the last result of `compute`, whose arguments are plain JSON. */
export const memoizeLast = compute => memoizeOne(compute, isDeepEqual);
