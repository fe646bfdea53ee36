import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useMicrophone } from '../context/MicrophoneContext';
import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import { useVerdictPublisher } from './usePendingVerdict';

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
 *
 * A transcript is handled in two steps, so that nothing delays its verdict.
 * `onTranscript(transcript)` returns the verdict, which only the caller of
 * usePendingVerdict renders. `onVerdictPainted(verdict)` then stores it and
 * updates the rest of the screen. While the final transcript is awaited,
 * `onReadAhead(transcript)` receives the partial one, to fill the reader's cache.
 */
export const usePushToTalk = ({ enabled = true, resetKey, ...options }) => {
  const { appState, haptics, pilotVoice, speech } = useServices();
  const { preferences } = usePreferences();
  const { status: microphoneStatus, reportCaptureError } = useMicrophone();
  const [state, setState] = useState({ status: 'idle', partialText: '' });
  const [notice, setNotice] = useState(null);
  const { verdictSource, publishVerdict } = useVerdictPublisher();
  const isEnabled = enabled && microphoneStatus === 'ready';

  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { ...options, isEnabled, preferences };
  });

  const { press, release, cancel } = useMemo(() => {
    let machineState;

    const handleTranscript = transcript => {
      const { onTranscript, onVerdictPainted } = latest.current;
      publishVerdict(
        () => onTranscript(transcript),
        verdict => {
          setState(machineState);
          onVerdictPainted?.(verdict);
        },
      );
    };

    const handleCaptureError = error => {
      setState(machineState);
      setNotice(NOTICES[error] ?? null);
      reportCaptureError(error);
    };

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
      onChange: nextState => {
        machineState = nextState;
        // 'idle' is rendered together with the result that follows it.
        if (nextState.status !== 'idle') {
          setState(nextState);
        }
      },
      onReadAhead: text =>
        latest.current.onReadAhead?.({ text, alternatives: [] }),
      onResult: ({ success, data, error }) =>
        success ? handleTranscript(data) : handleCaptureError(error),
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
  }, [haptics, pilotVoice, publishVerdict, reportCaptureError, speech]);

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
    () => ({ ...state, notice, isEnabled, press, release, verdictSource }),
    [state, notice, isEnabled, press, release, verdictSource],
  );
};
