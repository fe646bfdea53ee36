import { createAircraftClause } from '../../radio/reader/grammar/callsignClauses';
import { extendGrammar, getGrammar } from '../../radio/reader/grammar/grammars';
import { createValueClause } from '../../radio/reader/grammar/templatePatterns';
import { memoizeLast } from '../../radio/reader/memoize';
import { matchesClock, matchesDistance } from '../../radio/trafficPosition';
import { checkCallsign } from './checkCallsign';
import { applyWordingErrors, checkSlot } from './checks';
import { gradeTranscript } from './gradeTranscript';

const createTolerances = ({ clock, distanceNm }) => ({
  clock: hour => matchesClock(hour, clock),
  distance: miles => matchesDistance(miles, distanceNm),
});

const getReadOptions = memoizeLast((addressees, slots, strictness) => ({
  grammar: extendGrammar(getGrammar('traffic'), [
    ...addressees.map(createAircraftClause),
    ...Object.entries(slots).map(([name, value]) =>
      createValueClause(name, value),
    ),
  ]),
  strictness,
  knownCallsigns: addressees.map(({ callsign }) => callsign),
}));

/**
 * Grades an advisory. `expected` is { clock, distanceNm, direction, type,
 * callForm }; the 'full' form also needs `altitudeFt` and the addressed
 * `aircraft`.
 */
export const gradeTrafficCall = (expected, transcript, strictness) => {
  const { clock, distanceNm, direction, type, altitudeFt, callForm } = expected;
  const addressees = callForm === 'full' ? [expected.aircraft] : [];
  const slots = {
    clock,
    distance: Math.max(1, Math.round(distanceNm)),
    direction,
    type,
    ...(callForm === 'full' && { altitude: altitudeFt }),
  };
  const tolerances = createTolerances(expected);
  return gradeTranscript(
    transcript,
    getReadOptions(addressees, slots, strictness),
    reading =>
      applyWordingErrors(reading, [
        ...addressees.map(aircraft => checkCallsign(reading, aircraft)),
        ...Object.entries(slots).map(([name, value]) =>
          checkSlot(reading, reading.segments, name, value, tolerances[name]),
        ),
      ]),
  );
};
