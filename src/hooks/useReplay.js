import { useCallback, useEffect, useMemo, useState } from 'react';
import { clampValue } from '../atc/geometry';
import { getShiftAt } from '../atc/tower/replay';
import { useServices } from '../context/ServicesContext';

const FRAME_SECONDS = 1;
// Four times real time.
const FRAME_INTERVAL_MS = 250;

/** A position in a recorded shift, which can be moved or played forward. */
export const useReplay = (recording, initialSeconds) => {
  const { appState, timer } = useServices();
  const [position, setPosition] = useState(initialSeconds);
  const [isPlayRequested, setIsPlayRequested] = useState(false);
  const atSeconds = clampValue(position, 0, recording.endSeconds);
  const isAtEnd = atSeconds === recording.endSeconds;
  const isPlaying = isPlayRequested && !isAtEnd;

  useEffect(() => {
    if (isPlaying) {
      return timer.startInterval(
        () => setPosition(seconds => seconds + FRAME_SECONDS),
        FRAME_INTERVAL_MS,
      );
    }
  }, [isPlaying, timer]);

  useEffect(
    () => appState.subscribe(() => setIsPlayRequested(false)),
    [appState],
  );

  const seekTo = useCallback(seconds => {
    setIsPlayRequested(false);
    setPosition(seconds);
  }, []);

  const togglePlayback = () => {
    setPosition(isAtEnd ? 0 : atSeconds);
    setIsPlayRequested(!isPlaying);
  };

  const shift = useMemo(
    () => getShiftAt(recording, atSeconds),
    [recording, atSeconds],
  );

  return { shift, atSeconds, isPlaying, seekTo, togglePlayback };
};
