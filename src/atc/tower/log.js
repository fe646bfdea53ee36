export const appendLogEntry = (shift, entry) => ({
  ...shift,
  log: [
    ...shift.log,
    { id: shift.log.length, atSeconds: shift.elapsedSeconds, ...entry },
  ],
});

const SECONDS_PER_WORD = 0.3;
const REPLY_WINDOW_SECONDS = 4;

/**
 * Logs a pilot's transmission and keeps routine calls off the frequency until
 * the controller has had time to reply. `aircraft` is null if unidentified.
 */
export const logPilotCall = (shift, aircraft, { written, spoken }) => ({
  ...appendLogEntry(shift, {
    speaker: 'pilot',
    callsign: aircraft?.callsign ?? null,
    voiceIndex: aircraft?.voiceIndex ?? 0,
    written,
    spoken,
  }),
  frequencyFreeSeconds:
    shift.elapsedSeconds +
    spoken.split(' ').length * SECONDS_PER_WORD +
    REPLY_WINDOW_SECONDS,
});

export const logHint = (shift, callsign, written) =>
  appendLogEntry(shift, { speaker: 'hint', callsign, written });

export const findLastLogEntry = (shift, speaker, callsign) =>
  shift.log.findLast(
    entry => entry.speaker === speaker && entry.callsign === callsign,
  );
