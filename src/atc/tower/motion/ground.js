import {
  getBearing,
  getDistance,
  getTurnAngle,
  movePoint,
  normalizeDegrees,
} from '../../geometry';
import {
  MIN_AIRBORNE_ALTITUDE_FT,
  isInDepartureQueue,
  isOnGround,
} from '../aircraft';
import { RUNWAY_HEADING } from '../airport';
import {
  LIFTOFF_SPEED_KT,
  SECONDS_PER_HOUR,
  STEP_SECONDS,
  TAXI_SPEED_KT,
  approachValue,
  getTravelDistance,
} from '../performance';
import { getClimbOutChanges } from './flightLegs';
import { GROUND_LEGS } from './groundLegs';

const ACCELERATION_KT_PER_SECOND = 3;
const BRAKING_KT_PER_SECOND = 4;
const COASTING_KT_PER_SECOND = 1.5;
const MIN_COASTING_SPEED_KT = 45;
const TOUCH_AND_GO_SPEED_KT = 45;
const STEERING_DEGREES_PER_SECOND = 45;
const QUEUE_GAP_NM = 0.04;
const DEPARTURE_QUEUE_GAP_NM = 0.07;
const QUEUE_BEARING_DEGREES = 30;

/** Returns the highest speed that can slow to `endSpeedKt` in `distanceNm`. */
export const getBrakingSpeed = (distanceNm, endSpeedKt) =>
  Math.sqrt(
    endSpeedKt ** 2 +
      2 * BRAKING_KT_PER_SECOND * SECONDS_PER_HOUR * Math.max(distanceNm, 0),
  );

// Departures have the whole parallel taxiway to queue on; an exit is short.
const getQueueGap = leader =>
  isInDepartureQueue(leader) ? DEPARTURE_QUEUE_GAP_NM : QUEUE_GAP_NM;

const getClearDistance = (aircraft, bearing, traffic) => {
  let distanceNm = Infinity;
  for (const other of traffic) {
    if (
      other !== aircraft &&
      isOnGround(other) &&
      other.leg !== 'rollout' &&
      getDistance(aircraft, other) > 0 &&
      Math.abs(getTurnAngle(bearing, getBearing(aircraft, other))) <
        QUEUE_BEARING_DEGREES
    ) {
      distanceNm = Math.min(
        distanceNm,
        getDistance(aircraft, other) - getQueueGap(other),
      );
    }
  }
  return distanceNm;
};

const getUnbrakedSpeed = (aircraft, bearing, traffic) => {
  const { speedKt } = aircraft;
  if (aircraft.leg === 'rollout' && speedKt > TAXI_SPEED_KT) {
    const targetKt = Math.min(speedKt, MIN_COASTING_SPEED_KT);
    return approachValue(speedKt, targetKt, COASTING_KT_PER_SECOND);
  }
  if (aircraft.isHoldingPosition) {
    return approachValue(speedKt, 0, BRAKING_KT_PER_SECOND);
  }
  return Math.min(
    approachValue(speedKt, TAXI_SPEED_KT, ACCELERATION_KT_PER_SECOND),
    getBrakingSpeed(getClearDistance(aircraft, bearing, traffic), 0),
  );
};

const steerToward = ({ heading }, bearing) =>
  normalizeDegrees(
    heading +
      approachValue(
        0,
        getTurnAngle(heading, bearing),
        STEERING_DEGREES_PER_SECOND,
      ),
  );

const taxiAircraft = (aircraft, traffic) => {
  const leg = GROUND_LEGS[aircraft.leg];
  const target = leg.getTarget(aircraft);
  const changes = leg.getChanges(aircraft);
  const distanceNm = getDistance(aircraft, target);
  if (distanceNm === 0) {
    const state = leg.stoppedState ?? aircraft.state;
    const isWaiting = !changes && state === aircraft.state;
    return isWaiting ? aircraft : { ...aircraft, ...(changes || { state }) };
  }
  const bearing = getBearing(aircraft, target);
  const heading = steerToward(aircraft, bearing);
  const speedKt = Math.min(
    getUnbrakedSpeed(aircraft, bearing, traffic),
    getBrakingSpeed(distanceNm, changes ? TAXI_SPEED_KT : 0),
  );
  const stepNm = getTravelDistance(speedKt, STEP_SECONDS);
  if (stepNm < distanceNm) {
    const { x, y } = movePoint(aircraft, bearing, stepNm);
    return { ...aircraft, x, y, heading, speedKt };
  }
  const arrived = { ...aircraft, x: target.x, y: target.y, heading, speedKt };
  return { ...arrived, ...(changes || { speedKt: 0 }) };
};

const rollOnRunway = (aircraft, targetKt, ktPerSecond) => {
  const speedKt = approachValue(aircraft.speedKt, targetKt, ktPerSecond);
  return {
    ...aircraft,
    x: aircraft.x - getTravelDistance(speedKt, STEP_SECONDS),
    heading: steerToward(aircraft, RUNWAY_HEADING),
    speedKt,
  };
};

const rollAfterTouchdown = aircraft => {
  const targetKt =
    aircraft.clearance === 'stop_and_go' ? 0 : TOUCH_AND_GO_SPEED_KT;
  const moved = rollOnRunway(aircraft, targetKt, BRAKING_KT_PER_SECOND);
  return moved.speedKt === targetKt ? { ...moved, leg: 'takeoff' } : moved;
};

const rollForTakeoff = aircraft => {
  const moved = rollOnRunway(
    aircraft,
    LIFTOFF_SPEED_KT,
    ACCELERATION_KT_PER_SECOND,
  );
  return moved.speedKt === LIFTOFF_SPEED_KT
    ? {
        ...moved,
        ...getClimbOutChanges(moved),
        altitudeFt: MIN_AIRBORNE_ALTITUDE_FT,
      }
    : moved;
};

/** Advances an aircraft on the ground by one step. */
export const moveOnGround = (aircraft, traffic) => {
  switch (aircraft.leg) {
    case 'ground_roll':
      return rollAfterTouchdown(aircraft);
    case 'takeoff':
      return rollForTakeoff(aircraft);
    default:
      return taxiAircraft(aircraft, traffic);
  }
};
