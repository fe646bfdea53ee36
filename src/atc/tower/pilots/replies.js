import { findAircraft, updateAircraft } from '../aircraft';
import {
  canFormatInstruction,
  formatPilotCall,
  formatReadback,
} from '../formatting';
import { findLastLogEntry, logHint, logPilotCall } from '../log';
import { drawReadback } from './readbackErrors';

// How long a pilot who has been answered waits before calling again.
const REMINDER_SECONDS = 90;

const PARTIAL_REFUSAL = '. Unable the rest';

const repeatLastCall = (shift, aircraft) =>
  logPilotCall(
    shift,
    aircraft,
    findLastLogEntry(shift, 'pilot', aircraft.callsign) ??
      formatPilotCall(shift, aircraft, '{callsign} did not call'),
  );

const logReadback = (shift, aircraft, { accepted, failure }) => {
  const instructions = accepted
    .map(({ completed, readbackPhrase = completed.phrase }) => ({
      ...completed,
      phrase: readbackPhrase,
    }))
    .filter(instruction => canFormatInstruction('pilot', instruction));
  const answered = updateAircraft(shift, aircraft.callsign, {
    pendingCall: null,
    nextCallSeconds: shift.elapsedSeconds + REMINDER_SECONDS,
  });
  const drawn = drawReadback(answered, aircraft, instructions);
  const { written, spoken } =
    drawn.readback.length > 0
      ? formatReadback(shift, aircraft, drawn.readback)
      : formatPilotCall(shift, aircraft, 'roger, {callsign}');
  const suffix = failure ? PARTIAL_REFUSAL : '';
  return logPilotCall(drawn.shift, aircraft, {
    written: written + suffix,
    spoken: spoken + suffix,
  });
};

const logReply = (shift, aircraft, exchange) => {
  const { accepted, call, failure } = exchange;
  if (call.isAcknowledgment) {
    return shift;
  }
  if (accepted.length === 0) {
    const { template, slots } = failure?.question ?? {
      template: failure ? 'unable, {callsign}' : 'say again for {callsign}',
    };
    return logPilotCall(
      shift,
      aircraft,
      formatPilotCall(shift, aircraft, template, slots),
    );
  }
  return accepted.every(({ completed }) => completed.phrase === 'say_again')
    ? repeatLastCall(shift, aircraft)
    : logReadback(shift, aircraft, exchange);
};

/** Logs the pilot's reply to an `exchange`, and the hints of its commands. */
export const replyToController = (shift, exchange) => {
  const { callsign } = exchange.aircraft;
  return [...exchange.accepted, exchange.failure]
    .filter(result => result?.hint)
    .reduce(
      (result, { hint }) => logHint(result, callsign, hint),
      logReply(shift, findAircraft(shift, callsign), exchange),
    );
};
