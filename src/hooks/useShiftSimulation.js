import { useCallback, useEffect, useRef, useState } from 'react';
import { STEP_SECONDS, applyTransmission, stepShift } from '../atc/tower/shift';
import { useServices } from '../context/ServicesContext';

/** Steps a shift in real time, with the screen awake, while `isRunning`. */
export const useShiftSimulation = ({ createInitialShift, isRunning }) => {
  const { keepAwake, timer } = useServices();
  const [shift, setShift] = useState(createInitialShift);
  // A step or a transmission can arrive before the previous one has rendered.
  const latestShift = useRef(shift);

  const updateShift = useCallback(nextShift => {
    latestShift.current = nextShift;
    setShift(nextShift);
  }, []);

  const isStepping = isRunning && !shift.isComplete;
  useEffect(() => {
    if (isStepping) {
      keepAwake.activate();
      const stopInterval = timer.startInterval(
        () => updateShift(stepShift(latestShift.current)),
        STEP_SECONDS * 1000,
      );
      return () => {
        stopInterval();
        keepAwake.deactivate();
      };
    }
  }, [isStepping, keepAwake, timer, updateShift]);

  const sendTransmission = useCallback(
    transmission => {
      const result = applyTransmission(latestShift.current, transmission);
      updateShift(result.shift);
      return result.outcome;
    },
    [updateShift],
  );

  return { shift, sendTransmission };
};
