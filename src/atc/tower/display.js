import { capitalizeFirst, formatCount } from '../../utils/format';
import { isOnGround, isOnRunway } from './aircraft';
import { INNER_RUNWAY } from './airport';
import { getFinalMiles, getPosition } from './positions';
import { areInProximity } from './separation';

/** Returns 'conflict', 'ground', 'controlled' or 'traffic'. */
export const getDisplayStatus = (shift, aircraft) => {
  const isTooClose = shift.aircraft.some(
    other =>
      other.callsign !== aircraft.callsign && areInProximity(aircraft, other),
  );
  if (aircraft.conflict || isTooClose) {
    return 'conflict';
  }
  if (isOnGround(aircraft)) {
    return 'ground';
  }
  return aircraft.isContacted ? 'controlled' : 'traffic';
};

const CLEARANCE_LABELS = {
  full_stop: 'Cleared to land',
  touch_and_go: 'Cleared touch-and-go',
  stop_and_go: 'Cleared stop-and-go',
  low_approach: 'Cleared low approach',
};

const describePatternLeg = aircraft => {
  if (aircraft.isExtended) {
    return 'Downwind · extended';
  }
  if (aircraft.leaderCallsign && !aircraft.clearance) {
    return `Following ${aircraft.leaderCallsign}`;
  }
  const position = capitalizeFirst(getPosition(aircraft));
  return aircraft.clearance ? `${position} · cleared` : position;
};

const STATE_DESCRIPTIONS = {
  inbound_ils: aircraft =>
    `ILS, ${formatCount(getFinalMiles(aircraft), 'mile')}${
      aircraft.clearance ? ' · cleared' : ''
    }`,
  inbound_vfr: aircraft =>
    aircraft.entryLeg === 'final'
      ? 'Joining straight-in'
      : `Joining ${getPosition(aircraft)}`,
  pattern_upwind: describePatternLeg,
  pattern_downwind: describePatternLeg,
  base: describePatternLeg,
  final: () => 'Final · needs clearance',
  cleared_land: ({ clearance }) => CLEARANCE_LABELS[clearance],
  go_around: () => 'Going around',
  touch_and_go: () => 'On the runway · rolling',
  landed: aircraft =>
    isOnRunway(aircraft, aircraft.runway)
      ? 'Landed · rolling out'
      : `Landed · waiting at ${aircraft.taxiway}`,
  taxi: () => 'Taxiing',
  holding_short: ({ intent, taxiway }) =>
    intent === 'departure'
      ? 'Ready for departure'
      : `Holding short ${INNER_RUNWAY} at ${taxiway}`,
  crossing: ({ taxiway }) => `Crossing ${INNER_RUNWAY} at ${taxiway}`,
  handed_ground: () => 'Handed to ground',
  taxi_out: () => 'Taxiing out',
  line_up: () => 'Line up and wait',
  cleared_takeoff: () => 'Cleared for takeoff',
  departing: () => 'Departing',
  handed_departure: () => 'Handed off',
};

/** Returns the status line of the aircraft's strip. */
export const describeAircraft = aircraft => {
  if (aircraft.orbitDegrees !== 0) {
    return `Circling ${aircraft.orbitDegrees > 0 ? 'right' : 'left'}`;
  }
  return aircraft.isHoldingPosition
    ? 'Holding position'
    : STATE_DESCRIPTIONS[aircraft.state](aircraft);
};
