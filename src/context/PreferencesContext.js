import { createContext, useContext, useMemo } from 'react';
import { useServices } from './ServicesContext';
import { useRecordValue } from './useRecordValue';

const PreferencesContext = createContext(null);

export const PreferencesProvider = ({ children }) => {
  const { getPreferences, updatePreferences } = useServices().records;
  const preferences = useRecordValue(getPreferences);
  const value = useMemo(
    () => ({ preferences, updatePreferences }),
    [preferences, updatePreferences],
  );
  return (
    preferences && (
      <PreferencesContext value={value}>{children}</PreferencesContext>
    )
  );
};

export const usePreferences = () => useContext(PreferencesContext);
