import {
  clampValue,
  getBearing,
  getDistance,
  getTurnAngle,
} from '../../geometry';
import { CIRCUIT_DEFAULTS, getPatternRunway } from '../aircraft';
import { CROSSWIND_X, RUNWAYS, RUNWAY_HEADING, THRESHOLD_X } from '../airport';
import { getTurnRadius } from '../performance';
import {
  FINAL_LENGTH_NM,
  findLeader,
  getEarliestBaseX,
  getEntryFix,
} from '../sequence';
import { selectExit } from './groundLegs';

export const TOUCHDOWN_DISTANCE_NM = 0.1;

// A low approach climbs past the threshold, where separation is checked.
const LOW_APPROACH_DISTANCE_NM = 0.03;

// A pilot turns base here whatever the instruction, to stay on the map.
const DOWNWIND_LIMIT_X = 6.5;
const DECISION_DISTANCE_NM = 0.25;
const MIN_TURN_ALTITUDE_FT = 400;
const HEADING_TOLERANCE_DEGREES = 1;
const FIX_RADIUS_NM = 0.3;
const LOOKAHEAD_NM = 0.2;
const MAX_INTERCEPT_DEGREES = 45;

/** Returns the heading that joins `course`, which lies `offsetNm` to the right. */
const getInterceptHeading = (course, offsetNm) =>
  course +
  clampValue(
    (Math.atan(offsetNm / LOOKAHEAD_NM) * 180) / Math.PI,
    -MAX_INTERCEPT_DEGREES,
    MAX_INTERCEPT_DEGREES,
  );

const trackCenterline = ({ y, runway }) =>
  getInterceptHeading(RUNWAY_HEADING, RUNWAYS[runway].y - y);

const trackMeridian = ({ x }, targetX, isNorthbound) =>
  isNorthbound
    ? getInterceptHeading(0, targetX - x)
    : getInterceptHeading(180, x - targetX);

const getDepartureHeading = aircraft => {
  const { altitudeFt, assignedHeading, heading, turnSign } = aircraft;
  if (altitudeFt < MIN_TURN_ALTITUDE_FT) {
    return RUNWAY_HEADING;
  }
  const isLongerTurn =
    getTurnAngle(heading, assignedHeading) * turnSign <
    -HEADING_TOLERANCE_DEGREES;
  return isLongerTurn ? heading + turnSign * 90 : assignedHeading;
};

const getFinalState = ({ clearance }) => (clearance ? 'cleared_land' : 'final');

export const GO_AROUND_CHANGES = {
  ...CIRCUIT_DEFAULTS,
  leg: 'upwind',
  state: 'go_around',
};

export const getBaseTurnChanges = aircraft => ({
  leg: 'base',
  state: 'base',
  baseX: getEarliestBaseX(aircraft),
  isExtended: false,
});

/** Returns the changes at lift-off, or at the bottom of a low approach. */
export const getClimbOutChanges = ({ isClosedTraffic }) => ({
  ...CIRCUIT_DEFAULTS,
  ...(isClosedTraffic
    ? { leg: 'upwind', state: 'pattern_upwind', intent: 'full_stop' }
    : { leg: 'departure', state: 'departing', intent: 'departure' }),
});

const isBaseTurnDue = (aircraft, traffic) => {
  if (aircraft.x >= DOWNWIND_LIMIT_X) {
    return true;
  }
  return (
    !aircraft.isExtended &&
    aircraft.x + getTurnRadius(aircraft) >= aircraft.baseX &&
    !(aircraft.leaderCallsign && findLeader(traffic, aircraft))
  );
};

const getTouchdownChanges = (aircraft, traffic) =>
  aircraft.clearance === 'full_stop'
    ? {
        leg: 'rollout',
        state: 'landed',
        intent: 'full_stop',
        taxiway: selectExit(aircraft, traffic),
      }
    : { leg: 'ground_roll', state: 'touch_and_go' };

const getFinalChanges = (aircraft, traffic) => {
  const distanceNm = aircraft.x - THRESHOLD_X;
  if (aircraft.state === 'inbound_ils') {
    return distanceNm <= FINAL_LENGTH_NM && { state: getFinalState(aircraft) };
  }
  if (!aircraft.clearance) {
    return distanceNm <= DECISION_DISTANCE_NM && GO_AROUND_CHANGES;
  }
  if (aircraft.clearance === 'low_approach') {
    return (
      distanceNm <= -LOW_APPROACH_DISTANCE_NM && getClimbOutChanges(aircraft)
    );
  }
  return (
    distanceNm <= -TOUCHDOWN_DISTANCE_NM && {
      altitudeFt: 0,
      ...getTouchdownChanges(aircraft, traffic),
    }
  );
};

const getEntryChanges = aircraft => ({
  leg: aircraft.entryLeg,
  entryLeg: null,
  state:
    { downwind: 'pattern_downwind', base: 'base' }[aircraft.entryLeg] ??
    getFinalState(aircraft),
});

/**
 * The airborne legs. `getHeading` is the heading to steer; `getChanges` returns
 * the aircraft's changes once the leg is complete, and false until then.
 */
export const FLIGHT_LEGS = {
  entry: {
    getHeading: aircraft => getBearing(aircraft, getEntryFix(aircraft)),
    getChanges: aircraft =>
      getDistance(aircraft, getEntryFix(aircraft)) < FIX_RADIUS_NM &&
      getEntryChanges(aircraft),
  },
  upwind: {
    getHeading: trackCenterline,
    getChanges: aircraft =>
      aircraft.x - getTurnRadius(aircraft) <= CROSSWIND_X && {
        leg: 'crosswind',
      },
  },
  crosswind: {
    getHeading: aircraft =>
      trackMeridian(aircraft, CROSSWIND_X, RUNWAYS[aircraft.runway].y > 0),
    getChanges: aircraft =>
      Math.abs(RUNWAYS[aircraft.runway].downwindY - aircraft.y) <=
        getTurnRadius(aircraft) && {
        leg: 'downwind',
        state: 'pattern_downwind',
      },
  },
  downwind: {
    getHeading: aircraft =>
      getInterceptHeading(
        RUNWAY_HEADING - 180,
        aircraft.y - getPatternRunway(aircraft).downwindY,
      ),
    getChanges: (aircraft, traffic) =>
      isBaseTurnDue(aircraft, traffic) && getBaseTurnChanges(aircraft),
  },
  base: {
    getHeading: aircraft =>
      trackMeridian(
        aircraft,
        aircraft.baseX,
        aircraft.y < RUNWAYS[aircraft.runway].y,
      ),
    getChanges: aircraft =>
      Math.abs(RUNWAYS[aircraft.runway].y - aircraft.y) <=
        getTurnRadius(aircraft) && {
        leg: 'final',
        state: getFinalState(aircraft),
      },
  },
  final: { getHeading: trackCenterline, getChanges: getFinalChanges },
  departure: { getHeading: getDepartureHeading, getChanges: () => false },
};
