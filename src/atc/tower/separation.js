import {
  FEET_PER_NM,
  getBearing,
  getDistance,
  getTurnAngle,
} from '../geometry';
import { getClockPosition } from '../radio/trafficPosition';
import { getPatternRunway, isOnGround, isOnRunway } from './aircraft';
import { INNER_RUNWAY, RUNWAYS, RUNWAY_HEADING, THRESHOLD_X } from './airport';
import { HOLD_SHORT } from './commands/instructions';

export const LANDING_SEPARATION_NM = 1;

// JO 7110.65 3-9-6 and 3-10-3, between Category I aircraft.
const SAME_RUNWAY_SEPARATION_NM = 3000 / FEET_PER_NM;

const NEAR_MISS = { distanceNm: 0.2, altitudeFt: 200 };
const PROXIMITY = { distanceNm: 1, altitudeFt: 500 };
const BASE_TO_FINAL_DEGREES = 50;
const ROLL_START_SPEED_KT = 25;
const MAX_OVERFLIGHT_ALTITUDE_FT = 400;

const areAirborneWithin = (first, second, { distanceNm, altitudeFt }) =>
  !isOnGround(first) &&
  !isOnGround(second) &&
  Math.abs(first.altitudeFt - second.altitudeFt) < altitudeFt &&
  getDistance(first, second) < distanceNm;

/** True for a pair that shows red without a conflict being raised. */
export const areInProximity = (first, second) =>
  first.runway === second.runway && areAirborneWithin(first, second, PROXIMITY);

const isRollingOut = ({ leg, state }) =>
  leg === 'rollout' && state !== 'taxi_out';

const isLanding = aircraft =>
  aircraft.leg === 'final' || isRollingOut(aircraft);

const areLandingTooClose = (first, second) =>
  first.runway === second.runway &&
  isLanding(first) &&
  isLanding(second) &&
  getDistance(first, second) < LANDING_SEPARATION_NM;

const isTurningFinal = ({ heading }) =>
  Math.abs(getTurnAngle(heading, RUNWAY_HEADING)) > BASE_TO_FINAL_DEGREES;

const isOverThreshold = ({ leg, x }) => leg === 'final' && x <= THRESHOLD_X;

const isTakingOff = ({ leg }) => leg === 'takeoff' || leg === 'ground_roll';

const isStartingRoll = ({ leg, state, speedKt }) =>
  leg === 'takeoff' &&
  state === 'cleared_takeoff' &&
  speedKt < ROLL_START_SPEED_KT;

const isClimbingOut = ({ leg, state }) =>
  leg === 'departure' || state === 'pattern_upwind';

/** True if `other` is on `runway`, or airborne from it within 3,000 ft of `x`. */
export const isBlockingRunway = (other, runway, x) =>
  isOnRunway(other, runway) ||
  (other.runway === runway &&
    isClimbingOut(other) &&
    getDistance(other, { x, y: RUNWAYS[runway].y }) <
      SAME_RUNWAY_SEPARATION_NM);

/** True if `other` is climbing out low over `runway` and has yet to pass `x`. */
export const isAboutToOverfly = (other, runway, x) =>
  other.runway === runway &&
  isClimbingOut(other) &&
  other.altitudeFt < MAX_OVERFLIGHT_ALTITUDE_FT &&
  other.x > x;

const GO_AROUND = { phrase: 'go_around', slots: {} };

const getSpacingRemedy = aircraft =>
  aircraft.obeyedPhrases.includes('enter_base')
    ? {
        phrase: 'enter_downwind',
        slots: {
          side: getPatternRunway(aircraft).patternSide,
          runway: aircraft.runway,
        },
      }
    : { phrase: 'extend_downwind', slots: {} };

const getTakeoffRemedy = ({ obeyedPhrases }) =>
  obeyedPhrases.includes('line_up_and_wait')
    ? { phrase: 'hold_position', slots: {} }
    : HOLD_SHORT;

const getNearMissRemedy = (aircraft, other) => {
  const clock = getClockPosition(getBearing(aircraft, other), aircraft.heading);
  const side = clock < 6 ? 'left' : 'right';
  return { phrase: 'traffic_alert', slots: { clock, distance: 1, side } };
};

/**
 * The rules that raise a conflict. `isViolated(aircraft, other)` is tested for
 * each ordered pair. `getRemedy` returns the instruction that `aircraft` needed,
 * at least `leadSeconds` earlier.
 */
export const SEPARATION_RULES = [
  {
    isViolated: (aircraft, other) =>
      areLandingTooClose(aircraft, other) && isTurningFinal(aircraft),
    describe: (aircraft, other) =>
      `${aircraft.callsign} turned final within a mile of ${other.callsign}`,
    getRemedy: getSpacingRemedy,
    leadSeconds: 75,
    reference: 'JO 7110.65 3-8-1',
  },
  {
    isViolated: (aircraft, other) =>
      areLandingTooClose(aircraft, other) &&
      aircraft.x >= other.x &&
      !isTurningFinal(other),
    describe: (aircraft, other) =>
      `${aircraft.callsign} came within a mile of ${other.callsign}`,
    getRemedy: () => GO_AROUND,
    leadSeconds: 60,
    reference: 'JO 7110.65 3-10-3',
  },
  {
    isViolated: (aircraft, other) =>
      aircraft.leg === 'crossing' &&
      isOnRunway(aircraft, other.runway) &&
      (isOverThreshold(other) ||
        other.leg === 'rollout' ||
        (isTakingOff(other) && other.x > aircraft.x) ||
        isAboutToOverfly(other, INNER_RUNWAY, aircraft.x)),
    describe: (aircraft, other) =>
      `${aircraft.callsign} crossed while ${other.callsign} was using the runway`,
    getRemedy: () => HOLD_SHORT,
    leadSeconds: 25,
    reference: 'JO 7110.65 3-7-2',
  },
  {
    isViolated: (aircraft, other) =>
      isOverThreshold(aircraft) &&
      other.leg !== 'crossing' &&
      other.x < aircraft.x &&
      isBlockingRunway(other, aircraft.runway, THRESHOLD_X),
    describe: (aircraft, other) =>
      `${aircraft.callsign} reached the runway before ${other.callsign} was clear`,
    getRemedy: () => GO_AROUND,
    leadSeconds: 50,
    reference: 'JO 7110.65 3-10-3',
  },
  {
    isViolated: (aircraft, other) =>
      isStartingRoll(aircraft) &&
      other.x < aircraft.x &&
      isBlockingRunway(other, aircraft.runway, aircraft.x),
    describe: (aircraft, other) =>
      `${aircraft.callsign} began its takeoff before ${other.callsign} was clear`,
    getRemedy: getTakeoffRemedy,
    leadSeconds: 20,
    reference: 'JO 7110.65 3-9-6',
  },
  {
    isViolated: (aircraft, other) =>
      areAirborneWithin(aircraft, other, NEAR_MISS),
    describe: (aircraft, other) =>
      `${aircraft.callsign} nearly collided with ${other.callsign}`,
    getRemedy: getNearMissRemedy,
    leadSeconds: 60,
    reference: 'JO 7110.65 2-1-6',
  },
];
