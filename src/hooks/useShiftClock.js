import { useEffect, useEffectEvent } from 'react';
import { STEP_SECONDS } from '../atc/tower/shift';
import { useServices } from '../context/ServicesContext';

/** While `isRunning`, keeps the screen awake and calls `onStep` in real time. */
export const useShiftClock = ({ isRunning, onStep }) => {
  const { keepAwake, timer } = useServices();
  const handleStep = useEffectEvent(onStep);

  useEffect(() => {
    if (isRunning) {
      keepAwake.activate();
      const stopInterval = timer.startInterval(
        () => handleStep(),
        STEP_SECONDS * 1000,
      );
      return () => {
        stopInterval();
        keepAwake.deactivate();
      };
    }
  }, [isRunning, keepAwake, timer]);
};
