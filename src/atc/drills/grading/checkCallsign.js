import { ABBREVIATED_LENGTH, formatCallsign } from '../../radio/callsigns';
import {
  isCallsign,
  isNearMiss,
  isReliable,
} from '../../radio/reader/segments';
import { decodeCallsign } from '../../radio/reader/slotValues';
import { couldBeMisheard, createCheck } from './checks';

const isAccepted = ({ prefix, characters, steps }, { callsign, type }) =>
  (prefix === 'N' || prefix === type) &&
  isReliable(steps.slice(1)) &&
  !steps.some(step => step.isDoubtful) &&
  [callsign.slice(1), callsign.slice(-ABBREVIATED_LENGTH)].includes(characters);

/** Tells a second callsign from a false start or a stray number. */
const isClearGuess = ({ prefix, characters, steps }) =>
  prefix && characters.length >= ABBREVIATED_LENGTH && !steps.some(isNearMiss);

/**
 * Checks the callsign of a whole call. The full callsign, the type with the
 * full number, and either prefix with the last three characters all pass; the
 * check has `isAbbreviated` for the last.
 */
export const checkCallsign = (reading, aircraft, form = 'abbreviated') => {
  const heard = reading.segments
    .filter(isCallsign)
    .map(segment => ({
      ...decodeCallsign(segment),
      steps: segment.steps.filter(step => step.slotName),
    }))
    .sort((first, second) => second.steps.length - first.steps.length);
  const accepted = heard.find(callsign => isAccepted(callsign, aircraft));
  const wrong = accepted
    ? heard.find(
        callsign =>
          isClearGuess(callsign) &&
          !isAccepted(callsign, aircraft) &&
          !aircraft.callsign.startsWith(callsign.characters, 1),
      )
    : heard[0];
  const steps = (wrong ?? accepted)?.steps ?? [];
  const check = createCheck(reading, {
    key: 'callsign',
    label: 'Callsign',
    expected: formatCallsign(aircraft, form).spoken,
    steps,
    correct: Boolean(accepted) && !wrong,
  });
  return {
    ...check,
    isGarbled:
      !check.correct &&
      couldBeMisheard(
        reading,
        steps,
        `November ${formatCallsign(aircraft, 'full').spoken}`,
      ),
    isAbbreviated:
      check.correct && `N${accepted.characters}` !== aircraft.callsign,
  };
};
