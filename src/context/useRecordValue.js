import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from './ServicesContext';

/** Subscribes to a getter of the records service; null until records load. */
export const useRecordValue = getValue => {
  const { records } = useServices();

  useEffect(() => {
    if (!records.isReady()) {
      records.loadRecords();
    }
  }, [records]);

  return useSyncExternalStore(records.subscribe, () =>
    records.isReady() ? getValue() : null,
  );
};
