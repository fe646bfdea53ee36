import {
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { STEP_SECONDS, applyTransmission, stepShift } from '../atc/tower/shift';
import { useServices } from '../context/ServicesContext';

/**
 * Steps a shift in real time, with the screen awake, while `isRunning`. `shift`
 * includes a transmission after the next step or the next call of renderShift.
 */
export const useShiftSimulation = ({ createInitialShift, isRunning }) => {
  const { keepAwake, timer } = useServices();
  const [shift, setShift] = useState(createInitialShift);
  // A step or a transmission can arrive before the previous one has rendered.
  const latestShift = useRef(shift);

  const renderShift = useCallback(() => setShift(latestShift.current), []);

  const isStepping = isRunning && !shift.isComplete;
  useEffect(() => {
    if (isStepping) {
      keepAwake.activate();
      const stopInterval = timer.startInterval(() => {
        latestShift.current = stepShift(latestShift.current);
        // A transition is rendered in slices, so frames and speech can interrupt it.
        startTransition(renderShift);
      }, STEP_SECONDS * 1000);
      return () => {
        stopInterval();
        keepAwake.deactivate();
      };
    }
  }, [isStepping, keepAwake, timer, renderShift]);

  const sendTransmission = useCallback(transmission => {
    const result = applyTransmission(latestShift.current, transmission);
    latestShift.current = result.shift;
    return { log: result.shift.log, attempt: result.outcome.attempt };
  }, []);

  return { shift, sendTransmission, renderShift };
};
