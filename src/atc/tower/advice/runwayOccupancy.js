import { isOnGround, isOnRunway } from '../aircraft';
import { INNER_RUNWAY } from '../airport';
import { getTrafficSlots } from '../positions';
import { isAboutToOverfly, isBlockingRunway } from '../separation';
import { planSequence } from '../sequence';

// JO 7110.65 3-9-4
const LINE_UP_TRAFFIC_DISTANCE_NM = 6;

/** True for an aircraft that is on the inner runway or cleared onto it. */
const isUsingInnerRunway = aircraft =>
  isOnRunway(aircraft, INNER_RUNWAY) ||
  aircraft.isCrossingCleared ||
  aircraft.state === 'line_up' ||
  aircraft.state === 'cleared_takeoff';

/**
 * Describes the inner runway for an `aircraft` that needs it: its other
 * `occupants`, whether a departure is still within 3,000 ft, the `arrivals` in
 * landing order, and the time until the first of them.
 */
export const getRunwayOccupancy = (shift, aircraft) => {
  const others = shift.aircraft.filter(
    other => other.callsign !== aircraft.callsign,
  );
  const sequence = planSequence(others, INNER_RUNWAY);
  return {
    occupants: others.filter(
      other =>
        isUsingInnerRunway(other) ||
        isAboutToOverfly(other, INNER_RUNWAY, aircraft.x),
    ),
    isDepartureClose: others.some(
      other =>
        !isOnGround(other) && isBlockingRunway(other, INNER_RUNWAY, aircraft.x),
    ),
    arrivals: sequence.map(estimate => estimate.aircraft),
    arrivalSeconds: sequence[0]?.seconds ?? Infinity,
  };
};

export const hasLinedUpAircraft = (shift, runway) =>
  shift.aircraft.some(
    other => other.state === 'line_up' && other.runway === runway,
  );

/** Returns the slots that name the arrival that "line up and wait" must mention. */
export const getLineUpTrafficSlots = shift => {
  const arrival = planSequence(shift.aircraft, INNER_RUNWAY).find(
    ({ distanceNm }) =>
      distanceNm > 0 && distanceNm <= LINE_UP_TRAFFIC_DISTANCE_NM,
  );
  return arrival ? getTrafficSlots(arrival.aircraft) : null;
};
