import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { createValueStore } from '../utils/valueStore';

// A frame callback runs before its frame is painted, and a task from it after.
const runAfterPaint = callback =>
  requestAnimationFrame(() => setTimeout(callback, 0));

/**
 * `publishVerdict(computeVerdict, onPainted)` renders only the component that
 * passes `verdictSource` to usePendingVerdict, and calls `onPainted(verdict)`
 * after that frame.
 */
export const useVerdictPublisher = () => {
  const [store] = useState(() => createValueStore(null));
  const [paintedVerdict, setPaintedVerdict] = useState(null);

  const publishVerdict = useCallback(
    (computeVerdict, onPainted) => {
      // Requested first, so that a frame due during the computation is not skipped.
      runAfterPaint(() => {
        setPaintedVerdict(verdict);
        onPainted(verdict);
      });
      const verdict = computeVerdict();
      store.setValue(verdict);
    },
    [store],
  );

  const verdictSource = useMemo(
    () => ({ store, paintedVerdict }),
    [store, paintedVerdict],
  );

  return { verdictSource, publishVerdict };
};

/** Returns the verdict that the rest of the screen has not rendered, or null. */
export const usePendingVerdict = ({ store, paintedVerdict }) => {
  const verdict = useSyncExternalStore(store.subscribe, store.getValue);
  return verdict === paintedVerdict ? null : verdict;
};
