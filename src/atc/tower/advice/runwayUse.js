import { isOnGround, isOnRunway } from '../aircraft';
import { INNER_RUNWAY } from '../airport';
import { isBlockingRunway } from '../separation';
import { estimateArrival, getCommittedArrivals } from '../sequence';

/** True for an aircraft that is on the inner runway or cleared onto it. */
const isUsingInnerRunway = aircraft =>
  isOnRunway(aircraft, INNER_RUNWAY) ||
  aircraft.isCrossingCleared ||
  aircraft.state === 'line_up' ||
  aircraft.state === 'cleared_takeoff';

/**
 * Describes the inner runway for an `aircraft` that needs it: the other `users`,
 * whether a departure is still within 3,000 ft, and the next arrival.
 */
export const getRunwayUse = (shift, aircraft) => {
  const others = shift.aircraft.filter(
    other => other.callsign !== aircraft.callsign,
  );
  // A downwind aircraft counts too: a short approach takes about a minute.
  const [next] = [
    ...getCommittedArrivals(others, INNER_RUNWAY),
    ...others
      .filter(
        ({ leg, runway }) => leg === 'downwind' && runway === INNER_RUNWAY,
      )
      .map(estimateArrival),
  ].sort((first, second) => first.seconds - second.seconds);
  return {
    users: others.filter(isUsingInnerRunway),
    isDepartureClose: others.some(
      other =>
        !isOnGround(other) && isBlockingRunway(other, INNER_RUNWAY, aircraft.x),
    ),
    nextArrival: next?.aircraft,
    arrivalSeconds: next?.seconds ?? Infinity,
  };
};
