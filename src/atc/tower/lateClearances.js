import { PHRASES } from '../radio/phrases';
import { PRIORITIES } from './advice/advice';
import { getAdvice } from './advice/suggestedCall';
import { isClearancePhrase } from './commands/instructions';
import { recordEvent } from './debrief';
import { formatControllerCall } from './formatting';

// `leadSeconds` is how much earlier the call was needed. With `needsClearance`,
// a reply such as "continue" would not have prevented the event.
const LATE_CLEARANCES = {
  repeated_call: { title: 'had to call again', leadSeconds: 40 },
  short_final: {
    title: 'reached short final with no clearance',
    leadSeconds: 15,
    needsClearance: true,
  },
  go_around: {
    title: 'went around with no clearance',
    leadSeconds: 40,
    needsClearance: true,
  },
  no_handoff: { title: 'left your airspace with no handoff', leadSeconds: 30 },
};

/**
 * Records the event `id` of LATE_CLEARANCES with the call that was needed.
 * Returns `shift` unchanged if no safe call would have prevented the event.
 */
export const recordLateClearance = (shift, aircraft, id) => {
  const { title, leadSeconds, needsClearance } = LATE_CLEARANCES[id];
  const advice = getAdvice(shift, aircraft);
  if (!advice || (needsClearance && advice.priority === PRIORITIES.reply)) {
    return shift;
  }
  const { instructions } = advice;
  const principal =
    instructions.find(({ phrase }) => isClearancePhrase(phrase)) ??
    instructions[0];
  const event = {
    kind: 'late_clearance',
    callsign: aircraft.callsign,
    title: `${aircraft.callsign} ${title}`,
    shouldSay: formatControllerCall(shift, aircraft, instructions).written,
    reference: PHRASES[principal.phrase].reference,
  };
  return recordEvent(shift, event, shift.elapsedSeconds - leadSeconds);
};
