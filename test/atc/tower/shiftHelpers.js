import { formatCallsign } from '../../../src/atc/radio/callsigns';
import { findAircraft } from '../../../src/atc/tower/aircraft';
import {
  applyTransmission,
  createShift,
  stepShift,
} from '../../../src/atc/tower/shift';

export const CESSNA = { callsign: 'N472CP', type: 'C172' };
export const CIRRUS = { callsign: 'N81KD', type: 'SR22' };
export const PIPER = { callsign: 'N935TL', type: 'PA28' };

export const DEPARTURE = { intent: 'departure', state: 'holding_short' };

export const LANDING = 'runway two seven left, cleared to land';
export const LINE_UP = 'runway two seven left, line up and wait';
export const TAKEOFF = 'runway two seven left, cleared for takeoff';

/** Creates a shift with only `traffic`, on 27L by default, and true readbacks. */
const createTestShift = (scenarioId, traffic) => ({
  ...createShift({
    seed: 1,
    scenarioId,
    minutes: 30,
    openingTraffic: traffic.map(aircraft => ({ runway: '27L', ...aircraft })),
  }),
  nextEntry: null,
  nextReadbackErrorSeconds: Infinity,
});

export const createArrivals = (...traffic) =>
  createTestShift('arrivals', traffic);

export const createFullTower = (...traffic) => createTestShift('busy', traffic);

export const transmitText = (shift, text, selectedCallsign) =>
  applyTransmission(shift, {
    transcript: { text, alternatives: [] },
    selectedCallsign,
  });

/** Says `words` after the aircraft's full callsign; returns { shift, outcome }. */
export const transmitTo = (shift, aircraft, words) =>
  transmitText(shift, `${formatCallsign(aircraft, 'full').spoken}, ${words}`);

export const instructAircraft = (shift, aircraft, words) =>
  transmitTo(shift, aircraft, words).shift;

export const getAircraft = (shift, { callsign }) =>
  findAircraft(shift, callsign);

export const stepUntil = (shift, isDone) => {
  let result = shift;
  while (!isDone(result)) {
    if (result.isComplete) {
      throw new Error(`The shift completed before ${isDone}`);
    }
    result = stepShift(result);
  }
  return result;
};

export const stepSeconds = (shift, seconds) =>
  stepUntil(
    shift,
    next => next.elapsedSeconds >= shift.elapsedSeconds + seconds,
  );

export const stepUntilState = (shift, aircraft, state) =>
  stepUntil(shift, next => getAircraft(next, aircraft).state === state);

export const getLogLines = (shift, speaker) =>
  shift.log
    .filter(entry => entry.speaker === speaker)
    .map(entry => entry.written);
