import { getBearing, getDistance } from '../../geometry';
import {
  getClockPosition,
  getDirection,
  matchesClock,
  matchesDistance,
} from '../../radio/trafficPosition';
import { isOnGround } from '../aircraft';
import { matchesPosition } from '../positions';
import { makeCircle } from './circle';
import { acceptCommand, matchesRunway, reportNegativeContact } from './results';

const ALTITUDE_TOLERANCE_FT = 500;

const matchesAdvisory = (aircraft, other, slots) => {
  const actualClock = getClockPosition(
    getBearing(aircraft, other),
    aircraft.heading,
  );
  const actualDistance = getDistance(aircraft, other);
  const actualDirection = getDirection(other.heading);
  const {
    clock = actualClock,
    distance = actualDistance,
    direction = actualDirection,
    type = other.type,
    altitude = other.altitudeFt,
  } = slots;
  return (
    matchesClock(clock, actualClock) &&
    matchesDistance(distance, actualDistance) &&
    direction === actualDirection &&
    type === other.type &&
    Math.abs(altitude - other.altitudeFt) <= ALTITUDE_TOLERANCE_FT &&
    matchesRunway(slots.runway, other.runway) &&
    matchesPosition(other, slots.position)
  );
};

// A pilot finds the traffic only if it is where the controller says it is.
const answerTrafficCall = (aircraft, slots, shift) =>
  shift.aircraft.some(
    other =>
      other.callsign !== aircraft.callsign &&
      !isOnGround(other) &&
      matchesAdvisory(aircraft, other, slots),
  )
    ? acceptCommand({}, { readbackPhrase: 'traffic_in_sight' })
    : reportNegativeContact('No aircraft matches that traffic call.');

// The advised turn is flown as a three-sixty, which rejoins the same leg.
const answerTrafficAlert = (aircraft, slots, shift) => {
  const answer = answerTrafficCall(aircraft, slots, shift);
  if (answer.isInaccurate || !slots.side) {
    return answer;
  }
  const turn = makeCircle(aircraft, { side: slots.side });
  return turn.reply === 'readback' ? turn : { ...answer, hint: turn.hint };
};

export const GENERAL_COMMANDS = {
  traffic_advisory: { execute: answerTrafficCall },
  parallel_traffic: { execute: answerTrafficCall },
  traffic_alert: { execute: answerTrafficAlert },
  say_again: {},
  stand_by: {},
};

/** Information that a pilot acknowledges and that changes nothing. */
export const ACKNOWLEDGED_PHRASES = [
  'wind',
  'altimeter',
  'not_in_sight',
  'traffic_no_factor',
  'squawk',
  'squawk_vfr',
  'caution_wake_turbulence',
  'request_approved',
  'unable_request',
];
