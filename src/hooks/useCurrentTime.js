import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns the time of this render; a return to the foreground re-renders. */
export const useCurrentTime = () => {
  const { appState, clock } = useServices();
  const [, setIsActive] = useState(true);
  useEffect(() => appState.subscribe(setIsActive), [appState]);
  return clock.getNow();
};
