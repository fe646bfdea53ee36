import { getBearing, getDistance, getTurnAngle } from '../../geometry';
import {
  DEGREES_PER_HOUR,
  getClockPosition,
  getDirection,
} from '../../radio/trafficPosition';
import { isOnGround } from '../aircraft';
import { getPosition } from '../positions';
import { acceptCommand, reportNegativeContact } from './results';

const DISTANCE_TOLERANCE_NM = 1;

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
    position = '',
  } = slots;
  return (
    Math.abs(
      getTurnAngle(clock * DEGREES_PER_HOUR, actualClock * DEGREES_PER_HOUR),
    ) <= DEGREES_PER_HOUR &&
    Math.abs(distance - actualDistance) <= DISTANCE_TOLERANCE_NM &&
    direction === actualDirection &&
    type === other.type &&
    getPosition(other).endsWith(position.split(' ').at(-1))
  );
};

// A pilot finds the traffic only if it is where the controller says it is.
const TRAFFIC_CALL = {
  execute: (aircraft, slots, shift) =>
    shift.aircraft.some(
      other =>
        other.callsign !== aircraft.callsign &&
        !isOnGround(other) &&
        matchesAdvisory(aircraft, other, slots),
    )
      ? acceptCommand({}, { readbackPhrase: 'traffic_in_sight' })
      : reportNegativeContact('No aircraft matches that traffic call.'),
};

// These rows have no `states`: any aircraft on frequency accepts them.
export const GENERAL_COMMANDS = {
  traffic_advisory: TRAFFIC_CALL,
  parallel_traffic: TRAFFIC_CALL,
  traffic_alert: TRAFFIC_CALL,
  say_again: {},
  stand_by: {},
};

/** Information that a pilot acknowledges and that changes nothing. */
export const ACKNOWLEDGED_PHRASES = [
  'wind',
  'altimeter',
  'not_in_sight',
  'squawk',
  'squawk_vfr',
  'caution_wake_turbulence',
  'request_approved',
  'unable_request',
];
