import { INNER_RUNWAY } from '../airport';
import { queryCommand, refuseCommand } from './results';

const RUNWAY_ENTRY_PHRASES = [
  'cross_runway',
  'line_up_and_wait',
  'cleared_for_takeoff',
];

export const HOLD_SHORT = {
  phrase: 'hold_short',
  slots: { runway: INNER_RUNWAY },
};

const URGENT_RANK = -3;

// Some instructions depend on others in the same call, in whatever order said.
const EXECUTION_RANKS = {
  go_around: URGENT_RANK,
  cancel_takeoff_clearance: URGENT_RANK,
  exit_runway: -2,
  change_runway: -1,
  cross_runway: -1,
  contact_ground: 1,
  landing_sequence: 1,
};

const getRank = ({ phrase }) => EXECUTION_RANKS[phrase] ?? 0;

export const isClearancePhrase = phrase => phrase.startsWith('cleared_');

export const isUrgent = instruction => getRank(instruction) === URGENT_RANK;

// Such as "traffic will depart prior to your arrival", which needs no answer.
const isTrafficRemark = ({ phrase, slots }) =>
  phrase === 'traffic_advisory' &&
  Object.values(slots).every(value => value === undefined);

/** Maps a phrase that has a special meaning in the tower to its command. */
const resolveSynonym = ({ intent }, { phrase, slots }) => {
  if (phrase === 'taxi_to_runway' && !slots.runway) {
    return { phrase: 'taxi_to_parking', slots: { route: slots.route } };
  }
  if (phrase === 'request_approved' && slots.request === 'short approach') {
    return { phrase: 'make_short_approach', slots: {} };
  }
  if (
    phrase === 'request_approved' &&
    !slots.request &&
    intent === 'touch_and_go'
  ) {
    return { phrase: 'closed_traffic_approved', slots: {} };
  }
  return { phrase, slots };
};

/** Returns the instructions that `aircraft` must act on, in execution order. */
export const normalizeInstructions = (aircraft, instructions) =>
  instructions
    .filter(instruction => !isTrafficRemark(instruction))
    .map(instruction => resolveSynonym(aircraft, instruction))
    .sort((first, second) => getRank(first) - getRank(second));

/** Returns a query if `instructions` both forbid and allow entering the runway. */
export const findContradiction = instructions => {
  const entry = instructions.find(({ phrase }) =>
    RUNWAY_ENTRY_PHRASES.includes(phrase),
  );
  if (!entry || !instructions.some(({ phrase }) => phrase === 'hold_short')) {
    return null;
  }
  const query = queryCommand(
    'confirm hold short of runway {runway} for {callsign}',
    { runway: INNER_RUNWAY },
    'That call both holds it short and sends it onto the runway.',
  );
  return { ...query, instruction: entry };
};

// No command holds short of a taxiway, and a pilot must not ignore it in silence.
export const TAXIWAY_HOLD_REFUSAL = {
  ...refuseCommand(
    'Here, pilots hold short of runways only, though the FAA allows a taxiway. Say “hold position” to stop one.',
  ),
  instruction: HOLD_SHORT,
};
