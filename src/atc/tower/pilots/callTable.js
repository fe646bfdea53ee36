import { ORIGIN, getDistance } from '../../geometry';
import { isOnRunway, needsClosedTraffic } from '../aircraft';
import { isAtRequestedPosition, isOnShortFinal } from '../positions';

const BASE_REQUEST_X = 4.5;
const FREQUENCY_CHANGE_DISTANCE_NM = 1.3;

const isOnFinal = ({ state }) => state === 'final';

/**
 * The calls that pilots start, most urgent first. A call is made once in a
 * circuit, when `isDue`; a first call is repeated until it is answered. Flags:
 *
 *   isRequest     repeated while it stays due
 *   isReminder    waits as a repeat does, even the first time
 *   isSolicited   made each time that it becomes due
 *   isUrgent      does not wait for a free frequency
 *   statesIntent  appends the kind of landing
 */
export const PILOT_CALLS = [
  {
    id: 'short_final',
    isDue: aircraft => isOnFinal(aircraft) && isOnShortFinal(aircraft),
    template: 'short final runway {runway}, are we cleared to land?',
    isUrgent: true,
  },
  {
    id: 'final',
    isDue: aircraft => isOnFinal(aircraft) && !isOnShortFinal(aircraft),
    template: '{position} runway {runway}',
    statesIntent: true,
  },
  {
    id: 'base',
    isDue: ({ state, clearance }) => state === 'base' && !clearance,
    template: '{position} runway {runway}',
    statesIntent: true,
  },
  {
    id: 'closed_traffic',
    isDue: needsClosedTraffic,
    template: 'request closed traffic, otherwise departing straight out',
  },
  {
    id: 'extended',
    isDue: ({ isExtended, x }) => isExtended && x > BASE_REQUEST_X,
    template: 'still on the extended downwind, request base',
    isRequest: true,
  },
  {
    id: 'downwind',
    isDue: ({ state, isExtended, leaderCallsign, clearance }) =>
      state === 'pattern_downwind' &&
      !isExtended &&
      !leaderCallsign &&
      !clearance,
    template: '{position} runway {runway}',
    statesIntent: true,
  },
  {
    id: 'ils',
    isDue: ({ state, isContacted }) => state === 'inbound_ils' && !isContacted,
    template: '{distance} out on the practice ILS runway {runway}',
    statesIntent: true,
  },
  {
    id: 'inbound',
    isDue: ({ state, isContacted }) => state === 'inbound_vfr' && !isContacted,
    template: '{distance} {compassPoint}, inbound',
    statesIntent: true,
  },
  {
    id: 'requested_report',
    isDue: isAtRequestedPosition,
    template: '{position} runway {runway}',
    isSolicited: true,
  },
  {
    id: 'in_position',
    isDue: ({ state, speedKt }) => state === 'line_up' && speedKt === 0,
    template: 'holding in position runway {runway}',
    isRequest: true,
    isReminder: true,
  },
  {
    id: 'holding_position',
    isDue: ({ isHoldingPosition }) => isHoldingPosition,
    template: 'still holding position',
    isRequest: true,
    isReminder: true,
  },
  {
    id: 'ready',
    isDue: ({ state, intent }) =>
      state === 'holding_short' && intent === 'departure',
    template: 'holding short of runway {runway}, ready for departure',
    isRequest: true,
  },
  {
    id: 'holding_short',
    isDue: ({ state, intent }) =>
      state === 'holding_short' && intent !== 'departure',
    template: 'holding short of runway {runway} at {taxiway}',
    isRequest: true,
  },
  {
    id: 'clear_of_runway',
    isDue: aircraft =>
      aircraft.state === 'landed' && !isOnRunway(aircraft, aircraft.runway),
    template: 'clear of runway {runway} at {taxiway}, for parking',
    isRequest: true,
  },
  {
    id: 'taxiing',
    isDue: ({ state, leg }) => state === 'taxi' && leg === 'to_ramp',
    template: 'taxiing to parking, request ground',
    isRequest: true,
    isReminder: true,
  },
  {
    id: 'departing',
    isDue: aircraft =>
      aircraft.state === 'departing' &&
      getDistance(ORIGIN, aircraft) > FREQUENCY_CHANGE_DISTANCE_NM,
    template: 'request frequency change',
    isRequest: true,
  },
];
