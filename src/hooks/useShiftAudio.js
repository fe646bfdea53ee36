import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePilotVoice } from './usePilotVoice';

const MAX_CALL_AGE_SECONDS = 10;

/**
 * Returns the index of the log entry to speak next, from `startIndex` on, or
 * -1. A call that is stale, or that the same pilot has followed with another,
 * is left as text, so the audio never describes an earlier radar picture.
 */
export const findNextCallIndex = ({ log, elapsedSeconds }, startIndex) => {
  const calls = log
    .slice(startIndex)
    .filter(
      ({ speaker, atSeconds }) =>
        speaker === 'pilot' &&
        elapsedSeconds - atSeconds <= MAX_CALL_AGE_SECONDS,
    );
  const nextCall = calls.find((call, index) =>
    calls.slice(index + 1).every(later => later.callsign !== call.callsign),
  );
  return log.indexOf(nextCall);
};

/**
 * Speaks the pilots' log entries one at a time, each in its pilot's voice. A
 * call that cannot be spoken goes to the screen reader instead. A call that is
 * cut off by `isEnabled` becoming false is not repeated.
 */
export const useShiftAudio = ({ shift, isEnabled }) => {
  const { speak, stop } = usePilotVoice();
  const nextIndex = useRef(0);
  const isSpeaking = useRef(false);

  useEffect(() => (isEnabled ? stop : undefined), [isEnabled, stop]);

  // Runs on every step, which also starts the call after a finished one.
  useEffect(() => {
    if (!isEnabled || isSpeaking.current) {
      return;
    }
    const index = findNextCallIndex(shift, nextIndex.current);
    if (index < 0) {
      return;
    }
    const { spoken, voiceIndex } = shift.log[index];
    nextIndex.current = index + 1;
    isSpeaking.current = true;
    speak(spoken, { voiceIndex }).then(({ success, error }) => {
      isSpeaking.current = false;
      if (!success && error !== 'cancelled') {
        AccessibilityInfo.announceForAccessibility(spoken);
      }
    });
  }, [shift, isEnabled, speak]);
};
