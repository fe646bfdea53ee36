import { isHandedOff } from '../aircraft';
import { SCENARIOS } from '../scenarios';
import { DEPARTURE_COMMANDS } from './departure';
import { ACKNOWLEDGED_PHRASES, GENERAL_COMMANDS } from './general';
import { GROUND_COMMANDS } from './ground';
import { LANDING_COMMANDS } from './landing';
import { PATTERN_COMMANDS } from './pattern';
import { acceptCommand, refuseCommand } from './results';

/**
 * The commands, by phrase id. A row has:
 *
 *   states           the states that accept it in every scenario
 *   fullTowerStates  further states that accept it in Full tower
 *   hint             why any other state refuses it; `stateHints` overrides it
 *   arrivalsHint     why `fullTowerStates` refuse it outside Full tower
 *   execute          (aircraft, slots, shift) => a result of results.js
 */
const COMMANDS = {
  ...LANDING_COMMANDS,
  ...GROUND_COMMANDS,
  ...PATTERN_COMMANDS,
  ...DEPARTURE_COMMANDS,
  ...GENERAL_COMMANDS,
};

const FULL_TOWER_HINT =
  'The FAA allows that, but here it is part of Full tower.';

/** Returns the ids of the phrases that pilots obey in a scenario. */
export const getCommandIds = scenarioId =>
  Object.keys(COMMANDS).filter(
    id =>
      SCENARIOS[scenarioId].isFullTower ||
      COMMANDS[id].states ||
      !COMMANDS[id].fullTowerStates,
  );

const getRefusalHint = ({ stateHints, hint }, aircraft) =>
  isHandedOff(aircraft)
    ? `You have already handed ${aircraft.callsign} off.`
    : stateHints?.[aircraft.state] ?? hint;

const executeCommand = (command, aircraft, slots, shift) => {
  const { states, fullTowerStates, execute = () => acceptCommand() } = command;
  if (states?.includes(aircraft.state) || (!states && !fullTowerStates)) {
    return execute(aircraft, slots, shift);
  }
  if (!fullTowerStates?.includes(aircraft.state)) {
    return refuseCommand(getRefusalHint(command, aircraft));
  }
  const result = execute(aircraft, slots, shift);
  return shift.isFullTower || result.reply === 'unable'
    ? result
    : refuseCommand(command.arrivalsHint ?? FULL_TOWER_HINT);
};

const executeInstruction = (shift, aircraft, { phrase, slots }) => {
  if (phrase in COMMANDS) {
    return executeCommand(COMMANDS[phrase], aircraft, slots, shift);
  }
  return ACKNOWLEDGED_PHRASES.includes(phrase)
    ? acceptCommand()
    : refuseCommand('That instruction is not used at this tower.');
};

// Some instructions depend on others in the same call, in whatever order said.
const EXECUTION_RANKS = {
  exit_runway: -2,
  change_runway: -1,
  cross_runway: -1,
  contact_ground: 1,
};

const compareRanks = (first, second) =>
  (EXECUTION_RANKS[first.phrase] ?? 0) - (EXECUTION_RANKS[second.phrase] ?? 0);

/** Maps a phrase that has a special meaning in the tower to its command. */
const resolveSynonym = ({ phrase, slots }) => {
  if (phrase === 'taxi_to_runway') {
    return { phrase: 'taxi_to_parking', slots: { route: slots.route } };
  }
  return phrase === 'request_approved' && slots.request === 'short approach'
    ? { phrase: 'make_short_approach', slots: {} }
    : { phrase, slots };
};

/**
 * Executes `instructions` in order, each on the result of the one before.
 * Returns the combined `changes`, the first `failure`, and the `accepted`
 * results, each with its `instruction` as said and as `completed` by the pilot.
 * A query cancels the whole call.
 */
export const executeInstructions = (shift, aircraft, instructions) => {
  let changes = {};
  let failure = null;
  const accepted = [];
  for (const instruction of instructions
    .map(resolveSynonym)
    .sort(compareRanks)) {
    const result = {
      ...executeInstruction(shift, { ...aircraft, ...changes }, instruction),
      instruction,
    };
    if (result.reply === 'query') {
      return { changes: {}, accepted: [], failure: result };
    }
    if (result.reply === 'readback') {
      changes = { ...changes, ...result.changes };
      const slots = { ...instruction.slots, ...result.slots };
      accepted.push({
        ...result,
        completed: { ...instruction, slots },
      });
    } else {
      failure ??= result;
    }
  }
  return { changes, accepted, failure };
};
