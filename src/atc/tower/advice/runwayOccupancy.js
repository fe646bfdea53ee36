import { isOnGround, isOnRunway } from '../aircraft';
import { INNER_RUNWAY } from '../airport';
import { isBlockingRunway } from '../separation';
import { planSequence } from '../sequence';

/** True for an aircraft that is on the inner runway or cleared onto it. */
const isUsingInnerRunway = aircraft =>
  isOnRunway(aircraft, INNER_RUNWAY) ||
  aircraft.isCrossingCleared ||
  aircraft.state === 'line_up' ||
  aircraft.state === 'cleared_takeoff';

/**
 * Describes the inner runway for an `aircraft` that needs it: the other `occupants`,
 * whether a departure is still within 3,000 ft, the `arrivals` in landing order,
 * and the time until the first of them.
 */
export const getRunwayOccupancy = (shift, aircraft) => {
  const others = shift.aircraft.filter(
    other => other.callsign !== aircraft.callsign,
  );
  const sequence = planSequence(others, INNER_RUNWAY);
  return {
    occupants: others.filter(isUsingInnerRunway),
    isDepartureClose: others.some(
      other =>
        !isOnGround(other) && isBlockingRunway(other, INNER_RUNWAY, aircraft.x),
    ),
    arrivals: sequence.map(estimate => estimate.aircraft),
    arrivalSeconds: sequence[0]?.seconds ?? Infinity,
  };
};
