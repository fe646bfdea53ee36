import { findAddressee } from './addressee/findAddressee';
import { createAircraftClause } from './grammar/callsignClauses';
import { TAXIWAY_HOLD_TEMPLATE } from './grammar/fixedTexts';
import { extendGrammar, getGrammar } from './grammar/grammars';
import { assembleInstructions } from './instructions';
import { memoizeLast } from './memoize';
import { MAX_ALTERNATIVES, readTextCached } from './readText';
import { containsClearWords, isNearMiss, listSteps } from './segments';
import { decodeSlot } from './slotValues';
import { findWordingErrors } from './wordingErrors';

const isAcknowledgment = ({ segments, noiseTokens, hasNegation }) =>
  segments.some(({ clause }) => clause.kind === 'acknowledgment') &&
  segments.every(
    ({ clause, steps }) => clause.kind !== 'phrase' && !steps.every(isNearMiss),
  ) &&
  noiseTokens.length === 0 &&
  !hasNegation;

/** Returns the runway of "negative, runway two seven right", or null. */
const findCorrectedRunway = ({ segments, hasNegation }) => {
  const segment = segments.find(
    (_, index) => segments[index - 1]?.steps[0].word === 'negative',
  );
  return segment && !hasNegation ? decodeSlot(segment, 'runway') ?? null : null;
};

/** Tells whether the last hold short of a reading names a taxiway. */
const hasTaxiwayHold = ({ segments }) => {
  const lastHold = segments.findLast(
    ({ clause }) =>
      clause.id === TAXIWAY_HOLD_TEMPLATE || clause.phrase === 'hold_short',
  );
  return Boolean(lastHold && decodeSlot(lastHold, 'taxiway'));
};

const interpretReading = (reading, aircraft, strictness) => ({
  status: reading.status,
  addressee: findAddressee(reading, aircraft, strictness),
  instructions: assembleInstructions(reading),
  isAcknowledgment: isAcknowledgment(reading),
  hasTaxiwayHold: hasTaxiwayHold(reading),
  correctedRunway: findCorrectedRunway(reading),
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

const isUnderstood = ({ addressee, instructions }) =>
  /matched|omitted/.test(addressee.status) && instructions.length > 0;

const isGarbled = ({ segments, noiseTokens, hasNegation }) =>
  !hasNegation &&
  (noiseTokens.some(token => !token.isRadioWord) ||
    listSteps(segments).some(isNearMiss));

/** Tells whether `alternative` keeps the clear words of `reading` in order. */
const isRepairOf = (alternative, reading) =>
  containsClearWords(
    listSteps(alternative.segments).map(({ word }) => word),
    listSteps(reading.segments),
  );

const getReadOptions = memoizeLast((roster, strictness) => ({
  grammar: extendGrammar(getGrammar('tower'), roster.map(createAircraftClause)),
  strictness,
  knownCallsigns: roster.map(({ callsign }) => callsign),
}));

/**
 * Reads a controller's transmission to one of `aircraft` ([{ callsign, type
 * }]). Returns { status, addressee, instructions, isAcknowledgment,
 * hasTaxiwayHold, correctedRunway, wordingErrors }. The recognizer's
 * alternatives can repair a garbled word, and nothing else.
 */
export const readTowerCall = (transcript, { aircraft, strictness }) => {
  const roster = aircraft.map(({ callsign, type }) => ({ callsign, type }));
  const options = getReadOptions(roster, strictness);
  const reading = readTextCached(transcript.text, options);
  const call = interpretReading(reading, aircraft, strictness);
  if (isUnderstood(call) || !isGarbled(reading)) {
    return call;
  }
  for (const text of transcript.alternatives.slice(0, MAX_ALTERNATIVES)) {
    const alternative = readTextCached(text, options);
    const alternativeCall = interpretReading(alternative, aircraft, strictness);
    if (
      alternativeCall.addressee.status === 'matched' &&
      isUnderstood(alternativeCall) &&
      isRepairOf(alternative, reading)
    ) {
      return alternativeCall;
    }
  }
  return call;
};
