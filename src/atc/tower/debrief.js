// "Try again from here" starts this long before the transmission at fault.
const RETRY_LEAD_SECONDS = 5;

/**
 * Appends a debrief event { kind, callsign, title, said, shouldSay, reference }.
 * `causeSeconds` is the last moment at which it could have been prevented.
 */
export const recordEvent = (
  shift,
  event,
  causeSeconds = shift.elapsedSeconds,
) => ({
  ...shift,
  events: [
    ...shift.events,
    {
      id: shift.events.length,
      atSeconds: shift.elapsedSeconds,
      retrySeconds: Math.max(0, causeSeconds - RETRY_LEAD_SECONDS),
      said: null,
      ...event,
    },
  ],
});

/** `kind` is 'conflict', 'missed_readback', 'late_clearance' or 'wording'. */
export const countEvents = (shift, kind) =>
  shift.events.filter(event => event.kind === kind).length;
