import {
  getBearing,
  getDistance,
  getTurnAngle,
  movePoint,
  normalizeDegrees,
} from '../../geometry';
import { MIN_AIRBORNE_ALTITUDE_FT, isOnGround } from '../aircraft';
import { PATTERN_ALTITUDE_FT } from '../airport';
import {
  PERFORMANCE,
  STEP_SECONDS,
  TURN_DEGREES_PER_SECOND,
  approachValue,
  getTravelDistance,
} from '../performance';
import { FINAL_LENGTH_NM, getDistanceToGo } from '../sequence';
import { FLIGHT_LEGS, TOUCHDOWN_DISTANCE_NM } from './flightLegs';

const ACCELERATION_KT_PER_SECOND = 1.5;
const CLIMB_FEET_PER_SECOND = 13;
const DESCENT_FEET_PER_SECOND = 20;
const GLIDE_PATH_FEET_PER_NM = 318;
const LEG_ALTITUDES_FT = { entry: 1500, departure: 2500 };

const TRAIL_DISTANCE_NM = 1.5;
const TRAIL_SLOWDOWN_KT = 5;
const TRAIL_BEARING_DEGREES = 70;
const TRAIL_HEADING_DEGREES = 100;

const isDescending = ({ leg }) => leg === 'base' || leg === 'final';

export const getProfileAltitude = aircraft =>
  isDescending(aircraft)
    ? (getDistanceToGo(aircraft) + TOUCHDOWN_DISTANCE_NM) *
      GLIDE_PATH_FEET_PER_NM
    : LEG_ALTITUDES_FT[aircraft.leg] ?? PATTERN_ALTITUDE_FT;

export const getProfileSpeed = aircraft => {
  const { downwindKt, baseKt, finalKt } = PERFORMANCE[aircraft.type];
  if (aircraft.leg === 'final') {
    return getDistanceToGo(aircraft) > FINAL_LENGTH_NM ? baseKt : finalKt;
  }
  return aircraft.leg === 'downwind' || aircraft.leg === 'entry'
    ? downwindKt
    : baseKt;
};

const isTrailing = (aircraft, other) =>
  other !== aircraft &&
  other.runway === aircraft.runway &&
  !isOnGround(other) &&
  getDistance(aircraft, other) < TRAIL_DISTANCE_NM &&
  Math.abs(getTurnAngle(aircraft.heading, other.heading)) <
    TRAIL_HEADING_DEGREES &&
  Math.abs(getTurnAngle(aircraft.heading, getBearing(aircraft, other))) <
    TRAIL_BEARING_DEGREES;

const getTargetSpeed = (aircraft, traffic) => {
  let speedKt = getProfileSpeed(aircraft);
  for (const other of traffic) {
    if (isTrailing(aircraft, other)) {
      speedKt = Math.min(speedKt, other.speedKt - TRAIL_SLOWDOWN_KT);
    }
  }
  const minSpeedKt = PERFORMANCE[aircraft.type].finalKt - TRAIL_SLOWDOWN_KT;
  return Math.max(speedKt, minSpeedKt);
};

const getNextAltitude = aircraft => {
  const { altitudeFt } = aircraft;
  const targetFt = Math.max(
    getProfileAltitude(aircraft),
    MIN_AIRBORNE_ALTITUDE_FT,
  );
  if (targetFt < altitudeFt) {
    return approachValue(altitudeFt, targetFt, DESCENT_FEET_PER_SECOND);
  }
  // Below the glide path, an arrival flies level until it intercepts it.
  return isDescending(aircraft)
    ? altitudeFt
    : approachValue(altitudeFt, targetFt, CLIMB_FEET_PER_SECOND);
};

/** Advances an airborne aircraft by one step. */
export const flyAircraft = (aircraft, traffic) => {
  const leg = FLIGHT_LEGS[aircraft.leg];
  const isOrbiting = aircraft.orbitDegrees !== 0;
  const remainingTurn = isOrbiting
    ? aircraft.orbitDegrees
    : getTurnAngle(aircraft.heading, leg.getHeading(aircraft));
  const turn = approachValue(0, remainingTurn, TURN_DEGREES_PER_SECOND);
  const heading = normalizeDegrees(aircraft.heading + turn);
  const speedKt = approachValue(
    aircraft.speedKt,
    getTargetSpeed(aircraft, traffic),
    ACCELERATION_KT_PER_SECOND,
  );
  const stepNm = getTravelDistance(speedKt, STEP_SECONDS);
  const { x, y } = movePoint(aircraft, heading, stepNm);
  const moved = {
    ...aircraft,
    x,
    y,
    heading,
    speedKt,
    altitudeFt: getNextAltitude(aircraft),
    orbitDegrees: isOrbiting ? remainingTurn - turn : 0,
  };
  const changes = !isOrbiting && leg.getChanges(moved, traffic);
  return changes ? { ...moved, ...changes } : moved;
};
