import { getDistance } from '../../geometry';
import { isOnRunway } from '../aircraft';
import { RUNWAYS, RUNWAY_HEADING } from '../airport';
import { EXITS } from '../motion/groundLegs';
import { TURN_SIGNS } from '../performance';
import { getHandoffDetails, getTaxiwayError } from './ground';
import {
  acceptCommand,
  matchesRunway,
  queryAssignedRunway,
  queryCommand,
  refuseCommand,
} from './results';
import { PRE_TAKEOFF_STATES, UPWIND_STATES } from './states';

const MAX_ABORT_SPEED_KT = 50;

const HEADING_HINT = 'Headings are for departures.';

const isValidHeading = (digits = '') =>
  digits.length === 3 && Number(digits) >= 1 && Number(digits) <= 360;

/** Returns a departure that waits between `aircraft` and the runway. */
const findDepartureAhead = (aircraft, traffic) => {
  const { threshold } = RUNWAYS[aircraft.runway];
  return traffic.find(
    other =>
      (other.state === 'holding_short' || other.state === 'taxi_out') &&
      other.intent === 'departure' &&
      !isOnRunway(other, other.runway) &&
      getDistance(other, threshold) < getDistance(aircraft, threshold),
  );
};

const defineRunwayEntry = state => ({
  fullTowerStates: PRE_TAKEOFF_STATES,
  hint: 'That is for a departure waiting at the runway.',
  execute: (aircraft, slots, shift) => {
    const { intent, leg, runway } = aircraft;
    if (intent !== 'departure') {
      return refuseCommand('It has landed, and is waiting to cross.');
    }
    if (!matchesRunway(slots.runway, runway)) {
      return queryAssignedRunway(aircraft);
    }
    if (['rollout', 'exit', 'to_parallel'].includes(leg)) {
      return refuseCommand('It has to taxi back to the runway first.');
    }
    if (leg === 'takeoff' && state === 'line_up') {
      return refuseCommand('It is rolling. Say “cancel takeoff clearance”.');
    }
    const ahead = findDepartureAhead(aircraft, shift.aircraft);
    if (ahead) {
      return refuseCommand(`${ahead.callsign} is ahead of it on the taxiway.`);
    }
    return acceptCommand(
      { state, isHoldingPosition: false, readbackError: null },
      {
        slots: { runway, taxiway: slots.taxiway && aircraft.taxiway },
        error: getTaxiwayError(aircraft, slots.taxiway),
      },
    );
  },
});

const cancelTakeoff = aircraft => {
  if (aircraft.leg !== 'takeoff') {
    const hasEntered = ['runway_entry', 'line_up'].includes(aircraft.leg);
    return acceptCommand({ state: hasEntered ? 'line_up' : 'taxi_out' });
  }
  return aircraft.speedKt > MAX_ABORT_SPEED_KT
    ? refuseCommand('It is too fast to stop safely.')
    : acceptCommand({
        state: 'taxi_out',
        leg: 'rollout',
        taxiway: EXITS[0],
        reportedCallIds: [],
      });
};

const HANDOFF_COMMAND = {
  fullTowerStates: ['departing', 'handed_departure'],
  hint: 'Hand a departure off once it is airborne.',
  execute: (aircraft, { frequency }) =>
    acceptCommand(
      { state: 'handed_departure' },
      getHandoffDetails('departure', frequency),
    ),
};

// With no `side`, the pilot turns the shorter way.
const HEADING_COMMAND = {
  fullTowerStates: [...PRE_TAKEOFF_STATES, 'departing'],
  hint: HEADING_HINT,
  execute: (aircraft, { side, heading }) =>
    isValidHeading(heading)
      ? acceptCommand({
          assignedHeading: Number(heading),
          turnSign: TURN_SIGNS[side] ?? 0,
        })
      : queryCommand(
          'say again the heading for {callsign}',
          {},
          'Give a heading from 001 to 360.',
        ),
};

export const DEPARTURE_COMMANDS = {
  cleared_for_takeoff: defineRunwayEntry('cleared_takeoff'),
  line_up_and_wait: defineRunwayEntry('line_up'),
  cancel_takeoff_clearance: {
    fullTowerStates: ['cleared_takeoff'],
    hint: 'It has no takeoff clearance to cancel.',
    stateHints: { departing: 'It is already airborne.' },
    execute: cancelTakeoff,
  },
  contact_departure: HANDOFF_COMMAND,
  frequency_change_approved: HANDOFF_COMMAND,
  fly_runway_heading: {
    fullTowerStates: [...PRE_TAKEOFF_STATES, 'departing', ...UPWIND_STATES],
    hint: HEADING_HINT,
    execute: ({ state }) =>
      UPWIND_STATES.includes(state)
        ? acceptCommand(
            {},
            { hint: 'This pilot will turn crosswind unprompted.' },
          )
        : acceptCommand({ assignedHeading: RUNWAY_HEADING, turnSign: 0 }),
  },
  fly_heading: HEADING_COMMAND,
  turn_heading: HEADING_COMMAND,
};
