import { describeAircraft } from './display';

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
