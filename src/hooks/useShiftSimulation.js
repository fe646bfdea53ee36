import { useMemo, useRef, useState } from 'react';
import { applyTransmission, stepShift } from '../atc/tower/shift';

/**
 * The state of a shift. advanceShift and sendTransmission change it at once, and
 * `shift` includes their changes after the next call of renderShift.
 */
export const useShiftSimulation = createInitialShift => {
  const [shift, setShift] = useState(createInitialShift);
  const latestShift = useRef(shift);

  const actions = useMemo(
    () => ({
      advanceShift: () => {
        latestShift.current = stepShift(latestShift.current);
      },
      sendTransmission: transmission => {
        const result = applyTransmission(latestShift.current, transmission);
        latestShift.current = result.shift;
        return { log: result.shift.log, attempt: result.outcome.attempt };
      },
      renderShift: () => setShift(latestShift.current),
    }),
    [],
  );

  return { shift, ...actions };
};
