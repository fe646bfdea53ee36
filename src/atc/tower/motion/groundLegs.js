import { isOnGround, needsCrossing } from '../aircraft';
import {
  DEPARTURE_TAXIWAY,
  INNER_RUNWAY,
  RAMP,
  RUNWAYS,
  TAXIWAYS,
  getHoldLine,
} from '../airport';
import { PERFORMANCE } from '../performance';

export const EXITS = ['B', 'C', 'D'];

// Leaves room for a second aircraft to stop clear of the runway.
const EXIT_STOP_OFFSET_NM = 0.1;
const LINE_UP_DISTANCE_NM = 0.015;

/** Returns the exit with the fewest aircraft on it, preferring the usual one. */
export const selectExit = ({ type, runway }, traffic) => {
  const firstIndex = EXITS.indexOf(PERFORMANCE[type].firstExit);
  const countAircraft = taxiway =>
    traffic.filter(
      other =>
        isOnGround(other) &&
        other.taxiway === taxiway &&
        other.leg !== 'to_ramp' &&
        needsCrossing(other) === (runway !== INNER_RUNWAY),
    ).length;
  return [...EXITS.slice(firstIndex), ...EXITS.slice(0, firstIndex)].reduce(
    (best, exit) => (countAircraft(exit) < countAircraft(best) ? exit : best),
  );
};

const getIntersection = ({ taxiway, runway }, offsetX = 0, offsetY = 0) => ({
  x: TAXIWAYS[taxiway].x + offsetX,
  y: RUNWAYS[runway].y + offsetY,
});

/**
 * The taxi legs, each a straight line to `getTarget`. `getChanges` returns the
 * aircraft's changes at the target, or false where it must stop there; it then
 * enters `stoppedState`, if the leg has one.
 */
export const GROUND_LEGS = {
  rollout: {
    getTarget: getIntersection,
    getChanges: () => ({ leg: 'exit' }),
  },
  exit: {
    getTarget: aircraft => getIntersection(aircraft, 0, -EXIT_STOP_OFFSET_NM),
    getChanges: aircraft =>
      aircraft.state !== 'landed' && {
        leg: needsCrossing(aircraft) ? 'to_crossing' : 'to_parallel',
      },
  },
  to_crossing: {
    getTarget: ({ taxiway }) => getHoldLine(INNER_RUNWAY, taxiway, 1),
    getChanges: ({ isCrossingCleared }) =>
      isCrossingCleared && { leg: 'crossing', state: 'crossing' },
    stoppedState: 'holding_short',
  },
  crossing: {
    getTarget: ({ taxiway }) => getHoldLine(INNER_RUNWAY, taxiway, -1),
    getChanges: ({ isHandoffPending }) => ({
      leg: 'to_parallel',
      state: isHandoffPending ? 'handed_ground' : 'taxi',
      isCrossingCleared: false,
    }),
  },
  to_parallel: {
    getTarget: ({ taxiway }) => TAXIWAYS[taxiway].to,
    getChanges: ({ state }) =>
      state === 'taxi_out'
        ? { leg: 'outbound', taxiway: DEPARTURE_TAXIWAY }
        : { leg: 'to_ramp' },
  },
  to_ramp: { getTarget: () => RAMP, getChanges: () => false },
  outbound: {
    getTarget: ({ taxiway }) => TAXIWAYS[taxiway].to,
    getChanges: () => ({ leg: 'to_runway' }),
  },
  to_runway: {
    getTarget: ({ runway, taxiway }) => getHoldLine(runway, taxiway, -1),
    getChanges: ({ state }) =>
      (state === 'line_up' || state === 'cleared_takeoff') && {
        leg: 'runway_entry',
      },
    stoppedState: 'holding_short',
  },
  runway_entry: {
    getTarget: getIntersection,
    getChanges: () => ({ leg: 'line_up' }),
  },
  line_up: {
    getTarget: aircraft => getIntersection(aircraft, -LINE_UP_DISTANCE_NM),
    getChanges: ({ state }) =>
      state === 'cleared_takeoff' && { leg: 'takeoff' },
  },
};
