// A command's `execute` returns one of these results.

/**
 * The pilot obeys. `changes` are applied to the aircraft. In `details`, `slots`
 * complete the instruction, `readbackPhrase` replaces its readback, `hint` goes
 * to the log, `error` ({ message, reference }) goes to the log and the debrief,
 * and `isInaccurate` marks the attempt wrong.
 */
export const acceptCommand = (changes = {}, details = {}) => ({
  reply: 'readback',
  changes,
  ...details,
});

/** The pilot finds no such traffic; the rest of the transmission stands. */
export const reportNegativeContact = hint =>
  acceptCommand(
    {},
    { readbackPhrase: 'negative_contact', isInaccurate: true, hint },
  );

export const refuseCommand = hint => ({ reply: 'unable', hint });

/** The pilot asks `template`, and the whole transmission changes nothing. */
export const queryCommand = (template, slots, hint) => ({
  reply: 'query',
  question: { template, slots },
  hint,
});

/** True if `spokenRunway` is `runway`, lacks only its side, or was not said. */
export const matchesRunway = (spokenRunway, runway) =>
  [runway, runway.slice(0, -1), undefined].includes(spokenRunway);

export const queryRunway = (runway, hint) =>
  queryCommand('confirm runway {runway} for {callsign}', { runway }, hint);

export const queryAssignedRunway = ({ callsign, runway }) =>
  queryRunway(runway, `${callsign} is using runway ${runway}.`);

export const queryUnknownRunway = () =>
  queryCommand(
    'say again the runway for {callsign}',
    {},
    'The runways are 27L and 27R.',
  );
