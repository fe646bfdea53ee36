import { getAdvice } from './advice/suggestedCall';
import { executeInstructions } from './commands';
import { TAXIWAY_HOLD_REFUSAL } from './commands/instructions';
import { canFormatInstruction, formatControllerCall } from './formatting';

const formatModelCall = (shift, aircraft, accepted) => {
  const obeyed = accepted
    .filter(({ isInaccurate }) => !isInaccurate)
    .map(({ completed }) => completed)
    .filter(instruction => canFormatInstruction('controller', instruction));
  const instructions =
    obeyed.length > 0 ? obeyed : getAdvice(shift, aircraft)?.instructions;
  return instructions
    ? formatControllerCall(shift, aircraft, instructions).written
    : null;
};

/** After a wrong readback, "negative" and a runway alone restate the clearance. */
const getInstructions = (
  { clearance, readbackError },
  { instructions, correctedRunway },
) =>
  instructions.length === 0 &&
  correctedRunway &&
  clearance &&
  readbackError?.kind === 'wrong_runway'
    ? readbackError.correction.map(instruction => ({
        ...instruction,
        slots: { runway: correctedRunway },
      }))
    : instructions;

/**
 * Gathers all that is known about one transmission to one aircraft: the `shift`
 * and `aircraft` before it, the `heard` text, the `call` read from it, the
 * result of executeInstructions, the kind of `reply`, and the `modelCall`.
 */
export const createExchange = (shift, aircraft, call, heard) => {
  const execution = executeInstructions(
    shift,
    aircraft,
    getInstructions(aircraft, call),
  );
  const { accepted } = execution;
  const failure =
    execution.failure ?? (call.hasTaxiwayHold ? TAXIWAY_HOLD_REFUSAL : null);
  const isUnderstood = accepted.length > 0 || call.isAcknowledgment;
  return {
    ...execution,
    failure,
    shift,
    aircraft,
    call,
    heard,
    phrases: accepted.map(({ instruction }) => instruction.phrase),
    reply: failure?.reply ?? (isUnderstood ? 'readback' : 'say again'),
    modelCall: formatModelCall(shift, aircraft, accepted),
  };
};
