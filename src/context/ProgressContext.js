import { createContext, useContext, useEffect } from 'react';
import { useServices } from './ServicesContext';
import { useRecordValue } from './useRecordValue';

const ProgressContext = createContext(null);

export const ProgressProvider = ({ children }) => {
  const { appState, records } = useServices();
  const progress = useRecordValue(records.getProgress);

  // Retries a failed read or write when the app leaves or enters the foreground.
  useEffect(() => appState.subscribe(records.syncRecords), [appState, records]);

  return (
    progress && <ProgressContext value={progress}>{children}</ProgressContext>
  );
};

/** Updates when a session ends. During one, call the getProgress() action. */
export const useProgress = () => useContext(ProgressContext);

/** Returns the session and reset actions, without subscribing to progress. */
export const useProgressActions = () => useServices().records;
