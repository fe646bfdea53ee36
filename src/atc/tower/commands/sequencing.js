import { getPosition, matchesPosition } from '../positions';
import { findSequenceIndex, planSequence } from '../sequence';
import { acceptCommand, reportNegativeContact } from './results';
import { APPROACH_STATES } from './states';

// Not an error: the order can change while the controller is speaking.
const getSequenceHint = ({ callsign, runway }, actual, spoken = actual) =>
  spoken === actual
    ? null
    : `${callsign} is number ${actual} for ${runway}, not number ${spoken}.`;

const acceptSequenceNumber = (aircraft, slots, shift) => {
  // `aircraft` has the changes of the rest of the call. One on an extended
  // downwind has no number until the controller turns it.
  const traffic = shift.aircraft
    .map(other => (other.callsign === aircraft.callsign ? aircraft : other))
    .filter(({ isExtended }) => !isExtended);
  const sequence = planSequence(traffic, aircraft.runway);
  const index = findSequenceIndex(sequence, aircraft);
  if (index < 0) {
    return acceptCommand();
  }
  const hint = getSequenceHint(aircraft, String(index + 1), slots.sequence);
  return acceptCommand({}, { hint });
};

const followTraffic = (aircraft, slots, shift) => {
  const sequence = planSequence(shift.aircraft, aircraft.runway);
  const ownIndex = findSequenceIndex(sequence, aircraft);
  const others = sequence
    .filter((estimate, index) => index !== ownIndex)
    .map(estimate => estimate.aircraft);
  // A downwind aircraft can wait for anyone who is not behind it on the downwind.
  const leader = others.findLast(
    (other, index) =>
      other.type === (slots.type ?? other.type) &&
      matchesPosition(other, slots.position) &&
      (ownIndex < 0 ||
        index < ownIndex ||
        (aircraft.leg === 'downwind' && other.leg !== 'downwind')),
  );
  if (!leader) {
    return reportNegativeContact(
      `No such aircraft is ahead of it for ${aircraft.runway}.`,
    );
  }
  const sequenceNumber = String(others.indexOf(leader) + 2);
  return acceptCommand(
    { leaderCallsign: leader.callsign, isExtended: false },
    {
      slots: {
        sequence: slots.sequence ?? sequenceNumber,
        type: leader.type,
        position: slots.position ?? getPosition(leader),
      },
      hint: getSequenceHint(aircraft, sequenceNumber, slots.sequence),
    },
  );
};

export const SEQUENCING_COMMANDS = {
  landing_sequence: { execute: acceptSequenceNumber },
  follow_traffic: {
    states: APPROACH_STATES,
    hint: 'Only an aircraft on its way in to land can follow another.',
    execute: followTraffic,
  },
};
