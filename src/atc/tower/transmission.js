import { readTowerCall } from '../radio/reader/readTowerCall';
import { findAircraft, isHandedOff, updateAircraft } from './aircraft';
import { createAttempt } from './attempt';
import {
  OMITTED_CALLSIGN_MESSAGE,
  recordControllerErrors,
} from './controllerErrors';
import { createExchange } from './exchange';
import { appendLogEntry, logHint, logPilotCall } from './log';
import { formatLoggedCall } from './loggedCall';
import { replyToController } from './pilots/replies';
import { recordStateChange } from './stateChanges';

const MAX_LOGGED_CHARACTERS = 300;

const UNIDENTIFIED_HINTS = {
  ambiguous: 'That fits two callsigns. Say it in full.',
  unknown: 'No aircraft on frequency has that callsign.',
  omitted: OMITTED_CALLSIGN_MESSAGE,
};

/** Returns the aircraft that answers a call with no callsign, if any. */
const findDefaultAddressee = (shift, selectedCallsign) => {
  const listening = shift.aircraft.filter(aircraft => !isHandedOff(aircraft));
  const findListener = callsign =>
    listening.find(aircraft => aircraft.callsign === callsign);
  const lastCall = shift.log.findLast(
    ({ speaker, callsign }) => speaker === 'pilot' && findListener(callsign),
  );
  return listening.length === 1
    ? listening[0]
    : findListener(selectedCallsign) ?? findListener(lastCall?.callsign);
};

const logControllerCall = (shift, callsign, written) =>
  appendLogEntry(shift, { speaker: 'controller', callsign, written });

const logRepeatRequest = (shift, heard, written) =>
  logPilotCall(logControllerCall(shift, null, heard), null, {
    written,
    spoken: written,
  });

const rejectUnreadable = (shift, call, heard) => ({
  shift:
    call.status === 'empty'
      ? logHint(shift, null, 'Didn’t catch that.')
      : logRepeatRequest(shift, heard, 'Say again'),
  outcome: { addressed: null, reply: 'say again', moved: null, attempt: null },
});

const rejectUnidentified = (shift, call, heard) => ({
  shift: logHint(
    logRepeatRequest(shift, heard, 'Say again callsign'),
    null,
    UNIDENTIFIED_HINTS[call.addressee.status],
  ),
  outcome: {
    addressed: null,
    reply: 'say again callsign',
    moved: null,
    attempt: {
      prompt: 'Tower',
      expected: 'The callsign of an aircraft on frequency',
      heard,
      elementScores: { callsign: false },
      correct: false,
    },
  },
});

const getAircraftChanges = ({ aircraft, call, changes, phrases }) => ({
  isContacted: true,
  // AIM 4-2-4: a pilot abbreviates only after the controller has.
  isAbbreviated:
    aircraft.isAbbreviated || Boolean(call.addressee.isAbbreviated),
  ...changes,
  obeyedPhrases: [
    ...new Set([
      ...(changes.obeyedPhrases ?? aircraft.obeyedPhrases),
      ...phrases,
    ]),
  ],
});

const completeExchange = exchange => {
  const { shift, aircraft, changes, reply } = exchange;
  const { callsign } = aircraft;
  const logged = logControllerCall(shift, callsign, formatLoggedCall(exchange));
  const obeyed = updateAircraft(logged, callsign, getAircraftChanges(exchange));
  const replied = recordControllerErrors(
    replyToController(obeyed, exchange),
    exchange,
  );
  const { state = aircraft.state } = changes;
  const moved = state === aircraft.state ? null : { callsign, state };
  return {
    shift: moved ? recordStateChange(replied, moved) : replied,
    outcome: {
      addressed: callsign,
      reply,
      moved,
      attempt: createAttempt(exchange),
    },
  };
};

/**
 * Applies one controller transmission and returns { shift, outcome }. The
 * outcome is { addressed, reply, moved, attempt }; `attempt` is null for a
 * transmission that is not graded.
 */
export const applyTransmission = (
  previous,
  { transcript, selectedCallsign = null },
) => {
  const transmission = {
    atSeconds: previous.elapsedSeconds,
    transcript,
    selectedCallsign,
  };
  const shift = {
    ...previous,
    transmissions: [...previous.transmissions, transmission],
  };
  const call = readTowerCall(transcript, {
    aircraft: shift.aircraft,
    strictness: shift.config.strictness,
  });
  const heard = transcript.text.slice(0, MAX_LOGGED_CHARACTERS);
  if (call.status !== 'read') {
    return rejectUnreadable(shift, call, heard);
  }
  const aircraft =
    call.addressee.status === 'omitted'
      ? findDefaultAddressee(shift, selectedCallsign)
      : findAircraft(shift, call.addressee.callsign);
  return aircraft
    ? completeExchange(createExchange(shift, aircraft, call, heard))
    : rejectUnidentified(shift, call, heard);
};
