import { getAdvice } from './advice/suggestedCall';
import { executeInstructions } from './commands';
import { findTaxiwayHold } from './commands/instructions';
import { describeAircraft } from './display';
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
    execution.failure ?? findTaxiwayHold(call.instructions, heard);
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

const splitWords = text => text.toLowerCase().match(/[a-z]+|\d/g) ?? [];

const containsAllWords = (text, heard) => {
  const words = new Set(splitWords(text));
  return splitWords(heard).every(word => words.has(word));
};

/**
 * Returns a correct call in its short written form, unless that form would omit
 * a word of `heard`. Any other call is returned as heard.
 */
export const formatLoggedCall = ({ shift, aircraft, call, heard, reply }) => {
  const { addressee, instructions, wordingErrors } = call;
  const isCorrect =
    reply === 'readback' &&
    addressee.status === 'matched' &&
    wordingErrors.length === 0 &&
    instructions.length > 0 &&
    instructions.every(instruction =>
      canFormatInstruction('controller', instruction),
    );
  if (!isCorrect) {
    return heard;
  }
  const namesFacility = !aircraft.isContacted && /tower/i.test(heard);
  const isCorrection = /negative/i.test(heard);
  const said = instructions.map(instruction => ({
    ...instruction,
    isCorrection,
  }));
  const { written, spoken } = formatControllerCall(shift, aircraft, said, {
    callsignForm: addressee.isAbbreviated ? 'abbreviated' : 'full',
    facility: namesFacility ? 'Tower' : undefined,
  });
  return containsAllWords(`${written} ${spoken}`, heard) ? written : heard;
};

const isRepeat = ({ aircraft, changes, phrases, reply }) =>
  reply === 'readback' &&
  Object.keys(changes).every(field => changes[field] === aircraft[field]) &&
  phrases.every(phrase => aircraft.obeyedPhrases.includes(phrase));

const scorePhrases = ({ accepted, failure }) =>
  Object.fromEntries(
    [...accepted, failure]
      .filter(Boolean)
      .map(({ instruction, reply, isInaccurate }) => [
        `phrase:${instruction.phrase}`,
        reply === 'readback' && !isInaccurate,
      ]),
  );

/** Returns the graded attempt, or null if the call only repeats what is obeyed. */
export const createAttempt = exchange => {
  const { accepted, aircraft, call, heard, modelCall, reply } = exchange;
  const elementScores = {
    callsign: call.addressee.status === 'matched',
    instruction:
      reply === 'readback' &&
      !accepted.some(({ isInaccurate }) => isInaccurate),
  };
  if (elementScores.instruction && isRepeat(exchange)) {
    return null;
  }
  return {
    prompt: `${aircraft.callsign}: ${describeAircraft(aircraft)}`,
    expected: modelCall ?? 'No call needed',
    heard,
    elementScores: { ...elementScores, ...scorePhrases(exchange) },
    correct: elementScores.callsign && elementScores.instruction,
  };
};
