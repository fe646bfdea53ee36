import { spellCharacters } from '../../radio/alphabet';
import { isOnRunway, needsCrossing } from '../aircraft';
import {
  FREQUENCIES,
  INNER_RUNWAY,
  PARALLEL_TAXIWAY,
  RAMP,
  TAXIWAYS,
} from '../airport';
import { getBrakingSpeed } from '../motion/ground';
import { EXITS } from '../motion/groundLegs';
import { TAXI_SPEED_KT } from '../performance';
import {
  acceptCommand,
  matchesRunway,
  queryRunway,
  refuseCommand,
} from './results';
import { TAXIING_STATES } from './states';

// JO 7110.65 3-7-2: a route ends at the hold line of a runway not yet cleared.
export const getParkingRoute = aircraft =>
  TAXIWAYS[aircraft.taxiway].to === RAMP ||
  (needsCrossing(aircraft) && !aircraft.isCrossingCleared)
    ? [aircraft.taxiway]
    : [aircraft.taxiway, PARALLEL_TAXIWAY.id];

/** Returns an error if `spokenTaxiway` is not the aircraft's taxiway. */
export const getTaxiwayError = (
  { callsign, taxiway },
  spokenTaxiway = taxiway,
) =>
  spokenTaxiway === taxiway
    ? null
    : {
        message: `${callsign} is using ${spellCharacters(taxiway)}.`,
        reference: 'JO 7110.65 3-7-2',
      };

/** Returns the details of a handoff, whose readback has the true frequency. */
export const getHandoffDetails = (facility, spokenFrequency) => {
  const frequency = FREQUENCIES[facility];
  const isWrong = spokenFrequency && spokenFrequency !== frequency;
  const error = {
    message: `The ${facility} frequency is ${frequency}.`,
    reference: 'JO 7110.65 2-1-17',
  };
  return { slots: { frequency }, error: isWrong ? error : null };
};

// Withdraws any clearance onto the runway that has not been used yet.
const getHoldChanges = ({ intent, leg, state }) => {
  if (intent === 'departure') {
    return {
      leg: leg === 'runway_entry' ? 'to_runway' : leg,
      state: state === 'holding_short' ? state : 'taxi_out',
      readbackError: null,
    };
  }
  return {
    leg: leg === 'crossing' ? 'to_crossing' : leg,
    state: state === 'crossing' ? 'holding_short' : state,
    isCrossingCleared: false,
    isHandoffPending: false,
    readbackError: null,
  };
};

const holdShort = (aircraft, slots, { isFullTower }) => {
  if (aircraft.intent !== 'departure' && aircraft.runway === INNER_RUNWAY) {
    return refuseCommand('It has no runway to cross on the way to the ramp.');
  }
  if (isOnRunway(aircraft, INNER_RUNWAY)) {
    return refuseCommand('It is already past the hold line.');
  }
  if (aircraft.intent !== 'departure' && !needsCrossing(aircraft)) {
    return refuseCommand('It has already crossed.');
  }
  if (!matchesRunway(slots.runway, INNER_RUNWAY)) {
    return queryRunway(
      INNER_RUNWAY,
      `The runway ahead of it is ${INNER_RUNWAY}.`,
    );
  }
  // JO 7110.65 3-10-9: this alone takes a landed aircraft up to the hold line.
  const state =
    isFullTower && aircraft.state === 'landed' ? 'taxi' : aircraft.state;
  return acceptCommand(
    { ...getHoldChanges({ ...aircraft, state }), isHoldingPosition: false },
    { slots: { runway: INNER_RUNWAY } },
  );
};

const HOLD_SHORT_COMMAND = {
  states: TAXIING_STATES,
  hint: 'Only a taxiing aircraft can hold short.',
  execute: holdShort,
};

const crossRunway = (aircraft, slots) => {
  const { state, taxiway } = aircraft;
  if (state !== 'crossing' && !needsCrossing(aircraft)) {
    return refuseCommand('It has no runway to cross.');
  }
  if (!matchesRunway(slots.runway, INNER_RUNWAY)) {
    return queryRunway(INNER_RUNWAY, `The runway to cross is ${INNER_RUNWAY}.`);
  }
  return acceptCommand(
    {
      state: state === 'landed' || state === 'taxi' ? 'taxi' : 'crossing',
      isCrossingCleared: true,
      isHoldingPosition: false,
      readbackError: null,
    },
    {
      slots: { runway: INNER_RUNWAY, taxiway },
      error: getTaxiwayError(aircraft, slots.taxiway),
    },
  );
};

const contactGround = (aircraft, { frequency }) => {
  const details = getHandoffDetails('ground', frequency);
  if (aircraft.intent === 'departure') {
    return refuseCommand('It is a departure, waiting for the runway.');
  }
  if (aircraft.isCrossingCleared) {
    return acceptCommand({ isHandoffPending: true }, details);
  }
  return needsCrossing(aircraft)
    ? refuseCommand(
        `Keep it on your frequency until it may cross ${INNER_RUNWAY}.`,
      )
    : acceptCommand(
        { state: 'handed_ground', isHoldingPosition: false },
        details,
      );
};

const canReachExit = ({ leg, x, speedKt }, taxiway) =>
  leg === 'rollout' &&
  EXITS.includes(taxiway) &&
  x > TAXIWAYS[taxiway].x &&
  speedKt <= getBrakingSpeed(x - TAXIWAYS[taxiway].x, TAXI_SPEED_KT);

const taxiToParking = (aircraft, { destination = 'parking', route = [] }) => {
  const exit = route.find(id => id !== PARALLEL_TAXIWAY.id);
  const taxiway = canReachExit(aircraft, exit) ? exit : aircraft.taxiway;
  const state = aircraft.state === 'landed' ? 'taxi' : aircraft.state;
  const routed = { ...aircraft, taxiway };
  return acceptCommand(
    { state, taxiway, isHoldingPosition: false },
    {
      slots: { destination, route: getParkingRoute(routed) },
      // Not an error: the controller cannot tell which exits are in reach.
      hint: getTaxiwayError(routed, exit)?.message,
    },
  );
};

export const GROUND_COMMANDS = {
  taxi_to_parking: {
    states: ['landed', 'taxi', 'crossing'],
    hint: 'Give taxi instructions once it has landed.',
    stateHints: {
      holding_short: `It is holding short of ${INNER_RUNWAY}, and needs your word to enter it.`,
    },
    execute: taxiToParking,
  },
  cross_runway: {
    states: ['holding_short', 'crossing'],
    fullTowerStates: ['landed', 'taxi'],
    hint: 'Only an aircraft holding short can cross.',
    arrivalsHint: `Here, an aircraft crosses only once it is holding short of ${INNER_RUNWAY}. The FAA allows it sooner.`,
    execute: crossRunway,
  },
  contact_ground: {
    states: ['taxi', 'holding_short', 'crossing', 'handed_ground'],
    fullTowerStates: ['landed'],
    hint: 'Hand it to ground once it has landed and is taxiing in.',
    arrivalsHint:
      'Here, say “taxi to parking” first. The FAA allows the handoff without it.',
    execute: contactGround,
  },
  hold_short: HOLD_SHORT_COMMAND,
  read_back_hold_instructions: HOLD_SHORT_COMMAND,
  hold_position: {
    states: TAXIING_STATES,
    hint: 'Only a taxiing aircraft can hold position.',
    execute: aircraft => {
      if (aircraft.leg === 'rollout' || aircraft.leg === 'takeoff') {
        return refuseCommand('It is rolling too fast to hold position.');
      }
      const state =
        aircraft.state === 'cleared_takeoff' ? 'line_up' : aircraft.state;
      return acceptCommand({
        ...(isOnRunway(aircraft, INNER_RUNWAY)
          ? { state }
          : getHoldChanges(aircraft)),
        isHoldingPosition: state !== 'holding_short',
      });
    },
  },
  exit_runway: {
    states: ['landed', 'taxi'],
    hint: 'Name the exit once it has landed.',
    execute: (aircraft, { side = 'left', taxiway = aircraft.taxiway }) => {
      if (side !== 'left') {
        return refuseCommand('The exits are on the left, toward the ramp.');
      }
      return taxiway === aircraft.taxiway || canReachExit(aircraft, taxiway)
        ? acceptCommand({ taxiway }, { slots: { side, taxiway } })
        : refuseCommand(getTaxiwayError(aircraft, taxiway).message);
    },
  },
};
