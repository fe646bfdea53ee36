import { createContext, useContext } from 'react';
import { useServices } from './ServicesContext';
import { useRecordValue } from './useRecordValue';

const ProgressContext = createContext(null);

export const ProgressProvider = ({ children }) => {
  const progress = useRecordValue(useServices().records.getProgress);
  return (
    progress && <ProgressContext value={progress}>{children}</ProgressContext>
  );
};

/** Updates when a session ends. During one, call the getProgress() action. */
export const useProgress = () => useContext(ProgressContext);

/** Returns the session and reset actions, without subscribing to progress. */
export const useProgressActions = () => useServices().records;
