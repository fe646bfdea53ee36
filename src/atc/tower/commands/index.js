import { isHandedOff } from '../aircraft';
import { SCENARIOS } from '../scenarios';
import { DEPARTURE_COMMANDS } from './departure';
import { ACKNOWLEDGED_PHRASES, GENERAL_COMMANDS } from './general';
import { GROUND_COMMANDS } from './ground';
import {
  findContradiction,
  isUrgent,
  normalizeInstructions,
} from './instructions';
import { LANDING_COMMANDS } from './landing';
import { PATTERN_COMMANDS } from './pattern';
import { acceptCommand, refuseCommand } from './results';
import { SEQUENCING_COMMANDS } from './sequencing';

/**
 * The commands, by phrase id. A row has:
 *
 *   states           the states that accept it in every scenario
 *   fullTowerStates  further states that accept it in Full tower
 *   hint             why any other state refuses it; `stateHints` overrides it
 *   arrivalsHint     why `fullTowerStates` refuse it outside Full tower
 *   execute          (aircraft, slots, shift) => a result of results.js
 *
 * A row with neither list of states is accepted in every state.
 */
const COMMANDS = {
  ...LANDING_COMMANDS,
  ...GROUND_COMMANDS,
  ...PATTERN_COMMANDS,
  ...SEQUENCING_COMMANDS,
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

const cancelCall = failure => ({ changes: {}, accepted: [], failure });

/**
 * Executes `instructions`, each on the result of the one before. Returns the
 * combined `changes`, the first `failure`, and the `accepted` results, each with
 * its `instruction` as said and as `completed` with the true values. A query
 * cancels the whole call, unless that has an urgent instruction.
 */
export const executeInstructions = (shift, aircraft, instructions) => {
  const contradiction = findContradiction(instructions);
  if (contradiction) {
    return cancelCall(contradiction);
  }
  let changes = {};
  let failure = null;
  const accepted = [];
  for (const instruction of normalizeInstructions(aircraft, instructions)) {
    const result = {
      ...executeInstruction(shift, { ...aircraft, ...changes }, instruction),
      instruction,
    };
    if (
      result.reply === 'query' &&
      !accepted.some(({ completed }) => isUrgent(completed))
    ) {
      return cancelCall(result);
    }
    if (result.reply === 'readback') {
      changes = { ...changes, ...result.changes };
      const slots = {
        ...instruction.slots,
        ...(instruction.slots.wind && { wind: shift.wind }),
        ...result.slots,
      };
      accepted.push({ ...result, completed: { ...instruction, slots } });
    } else {
      failure ??= { ...refuseCommand(result.hint), instruction };
    }
  }
  return { changes, accepted, failure };
};
