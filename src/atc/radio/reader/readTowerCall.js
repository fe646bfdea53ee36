import { findAddressee } from './addressee';
import { createAircraftClause } from './grammar/callsignClauses';
import { extendGrammar, getGrammar } from './grammar/grammars';
import { assembleInstructions } from './instructions';
import { readText } from './readText';
import { findWordingErrors } from './wordingErrors';

const isAcknowledgment = ({ segments, noiseTokens, hasNegation }) =>
  segments.some(({ clause }) => clause.kind === 'acknowledgment') &&
  segments.every(({ clause }) => clause.kind !== 'phrase') &&
  noiseTokens.length === 0 &&
  !hasNegation;

const interpretReading = (reading, aircraft) => ({
  status: reading.status,
  addressee: findAddressee(reading, aircraft),
  instructions: assembleInstructions(reading.segments),
  isAcknowledgment: isAcknowledgment(reading),
  wordingErrors: findWordingErrors(reading).map(
    ({ id, heard, correction, message, reference }) => ({
      id,
      heard,
      correction,
      message,
      reference,
    }),
  ),
});

/**
 * Reads a controller's transmission to one of `aircraft` ([{ callsign, type }]).
 * Returns { status, addressee, instructions, wordingErrors }.
 */
export const readTowerCall = (transcript, { aircraft, strictness }) => {
  const options = {
    grammar: extendGrammar(
      getGrammar('tower'),
      aircraft.map(createAircraftClause),
    ),
    strictness,
    knownCallsigns: aircraft.map(({ callsign }) => callsign),
  };
  return interpretReading(readText(transcript.text, options), aircraft);
};
