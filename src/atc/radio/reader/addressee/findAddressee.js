import { selectCandidates } from './callsignCandidates';
import { scoreCallsign } from './callsignScore';
import { findAircraftBySound } from './callsignSound';
import { findGarbledOpening, hasCallsignFragment } from './opening';

const MIN_SCORE = 0.72;
const AMBIGUITY_MARGIN = 0.1;

const rankAircraft = (candidates, aircraftList) =>
  aircraftList
    .map(aircraft => ({
      callsign: aircraft.callsign,
      score: Math.max(
        ...candidates.map(heard => scoreCallsign(heard, aircraft)),
      ),
      isSpokenInFull: candidates.some(
        heard => `N${heard.characters}` === aircraft.callsign,
      ),
    }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        second.isSpokenInFull - first.isSpokenInFull,
    );

const isAmbiguous = (best, runnerUp) => {
  const isExact =
    best.score === 1 && (best.isSpokenInFull || runnerUp?.score < 1);
  return !isExact && runnerUp?.score >= best.score * (1 - AMBIGUITY_MARGIN);
};

/** Returns the aircraft that a garbled opening sounds like, or null. */
const findGarbledAddressee = (reading, aircraftList) => {
  // The opening of a revised transmission may be the part that was replaced.
  const tokens = reading.hasRevision ? null : findGarbledOpening(reading);
  return tokens && findAircraftBySound(tokens, aircraftList);
};

/**
 * Returns { status, callsign } for the one of `aircraftList` that `reading`
 * addresses. A 'matched' result also has `isAbbreviated`.
 */
export const findAddressee = (reading, aircraftList, strictness) => {
  const candidates = selectCandidates(reading.segments);
  const [best, runnerUp] = rankAircraft(candidates, aircraftList);
  if (best?.score >= MIN_SCORE) {
    const { callsign } = best;
    const isAbbreviated = candidates.every(
      ({ tokens }) => tokens.length < callsign.length - 1,
    );
    return isAmbiguous(best, runnerUp)
      ? { status: 'ambiguous', callsign: null }
      : { status: 'matched', callsign, isAbbreviated };
  }
  const aircraft =
    strictness === 'lenient' && findGarbledAddressee(reading, aircraftList);
  if (aircraft) {
    return {
      status: 'matched',
      callsign: aircraft.callsign,
      isAbbreviated: false,
    };
  }
  const isSpoken = candidates.length > 0 || hasCallsignFragment(reading);
  return { status: isSpoken ? 'unknown' : 'omitted', callsign: null };
};
