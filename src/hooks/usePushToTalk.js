import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useMicrophone } from '../context/MicrophoneContext';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';

export const NOTHING_HEARD_NOTICE = "Didn't catch that";

// MicrophoneBanner explains the error codes that are absent here.
const NOTICES = {
  no_speech: NOTHING_HEARD_NOTICE,
  too_short: 'Keep holding while you speak',
  interrupted: 'The microphone was interrupted. Try again.',
  recognizer_busy: 'The microphone is busy. Try again.',
  recognition_failed: 'Speech recognition failed. Try again.',
};

/**
 * Connects the push-to-talk state machine to a screen. A capture is cancelled
 * when `resetKey` changes, `enabled` becomes false, the app leaves the
 * foreground or the component unmounts.
 */
export const usePushToTalk = ({ enabled = true, resetKey, ...options }) => {
  const { appState, haptics, pilotVoice, speech } = useServices();
  const { preferences } = usePreferences();
  const { status: microphoneStatus, reportCaptureError } = useMicrophone();
  const [state, setState] = useState({ status: 'idle', partialText: '' });
  const [notice, setNotice] = useState(null);
  const isEnabled = enabled && microphoneStatus === 'ready';

  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { ...options, isEnabled, preferences };
  });

  const { press, release, cancel } = useMemo(() => {
    const machine = speech.createPushToTalk({
      onPress: () => {
        // iOS suppresses haptics once the microphone is open.
        if (latest.current.preferences.haptics) {
          haptics.triggerImpact();
        }
        pilotVoice.pause();
        setNotice(null);
        latest.current.onPress?.();
      },
      onChange: setState,
      onResult: ({ success, data, error }) => {
        if (success) {
          latest.current.onTranscript(data);
        } else {
          setNotice(NOTICES[error] ?? null);
          reportCaptureError(error);
        }
      },
      onClose: pilotVoice.resume,
    });
    return {
      ...machine,
      press: () => {
        const { hints, singleWord } = latest.current;
        if (latest.current.isEnabled) {
          machine.press({ hints, singleWord });
        }
      },
    };
  }, [haptics, pilotVoice, reportCaptureError, speech]);

  // A layout effect runs in the commit, before another speech event can arrive.
  useLayoutEffect(() => {
    setNotice(null);
    return cancel;
  }, [cancel, isEnabled, resetKey]);

  useEffect(
    () => appState.subscribe(isActive => !isActive && cancel()),
    [appState, cancel],
  );

  return useMemo(
    () => ({ ...state, notice, isEnabled, press, release }),
    [state, notice, isEnabled, press, release],
  );
};
