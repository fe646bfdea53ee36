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
