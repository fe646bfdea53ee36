import { useCallback, useEffect, useId, useMemo } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { createFailure } from '../services/result';

/** Speaks if the pilot voice setting is on. stop() affects this caller only. */
export const usePilotVoice = () => {
  const { pilotVoice } = useServices();
  const isEnabled = usePreferences().preferences.pilotVoice;
  const owner = useId();

  const speak = useCallback(
    async (spoken, options) =>
      isEnabled
        ? pilotVoice.speak(spoken, { ...options, owner })
        : createFailure('voice_disabled'),
    [isEnabled, owner, pilotVoice],
  );

  const stop = useCallback(() => pilotVoice.stop(owner), [owner, pilotVoice]);

  useEffect(() => stop, [isEnabled, stop]);

  return useMemo(() => ({ isEnabled, speak, stop }), [isEnabled, speak, stop]);
};
