import { ABBREVIATED_LENGTH } from '../radio/callsigns';

/** True if the abbreviations of two callsigns differ in at most one character. */
export const areCallsignsSimilar = (first, second) =>
  [...first.slice(-ABBREVIATED_LENGTH)].filter(
    (character, index) =>
      character !== second.slice(-ABBREVIATED_LENGTH)[index],
  ).length <= 1;

export const hasSimilarCallsign = (shift, { callsign }) =>
  shift.aircraft.some(
    other =>
      other.callsign !== callsign &&
      areCallsignsSimilar(callsign, other.callsign),
  );
