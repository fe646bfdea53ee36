import { createAircraftClause } from '../../radio/reader/grammar/callsignClauses';
import { extendGrammar, getGrammar } from '../../radio/reader/grammar/grammars';
import { createValueClause } from '../../radio/reader/grammar/templatePatterns';
import { matchesClock, matchesDistance } from '../../radio/trafficPosition';
import { checkCallsign } from './checkCallsign';
import { applyWordingErrors, checkSlot } from './checks';
import { gradeTranscript } from './gradeTranscript';

const createTolerances = ({ clock, distanceNm }) => ({
  clock: hour => matchesClock(hour, clock),
  distance: miles => matchesDistance(miles, distanceNm),
});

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
  const grammar = extendGrammar(getGrammar('traffic'), [
    ...addressees.map(createAircraftClause),
    ...Object.entries(slots).map(([name, value]) =>
      createValueClause(name, value),
    ),
  ]);
  const knownCallsigns = addressees.map(({ callsign }) => callsign);
  const tolerances = createTolerances(expected);
  return gradeTranscript(
    transcript,
    { grammar, strictness, knownCallsigns },
    reading =>
      applyWordingErrors(reading, [
        ...addressees.map(aircraft => checkCallsign(reading, aircraft)),
        ...Object.entries(slots).map(([name, value]) =>
          checkSlot(reading, reading.segments, name, value, tolerances[name]),
        ),
      ]),
  );
};
