/** A value that components can subscribe to with useSyncExternalStore. */
export const createValueStore = initialValue => {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue: nextValue => {
      value = nextValue;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
