import { getSuggestedCall } from '../../../../src/atc/tower/advice/suggestedCall';
import {
  CESSNA,
  CIRRUS,
  DEPARTURE,
  TAKEOFF,
  createFullTower,
  getAircraft,
  getLogLines,
  instructAircraft,
  stepSeconds,
  stepUntil,
  stepUntilState,
  transmitTo,
} from '../shiftHelpers';

const instructCessna = (fields, words) =>
  instructAircraft(createFullTower({ ...CESSNA, ...fields }), CESSNA, words);

const getCessnaAfter = (shift, seconds) =>
  getAircraft(stepSeconds(shift, seconds), CESSNA);

describe('a departure', () => {
  test('waits on the centerline after "line up and wait"', () => {
    const shift = instructCessna(
      DEPARTURE,
      'runway two seven left, line up and wait',
    );
    expect(getCessnaAfter(shift, 60)).toMatchObject({
      state: 'line_up',
      y: -0.125,
      heading: 270,
      speedKt: 0,
    });
  });

  test.each(['contact departure', 'frequency change approved'])(
    'is handled by "%s" once airborne',
    words => {
      const airborne = stepUntilState(
        instructCessna(DEPARTURE, TAKEOFF),
        CESSNA,
        'departing',
      );
      expect(instructAircraft(airborne, CESSNA, words).handled).toBe(1);
    },
  );

  test('scores nothing if it leaves with no handoff', () => {
    expect(stepSeconds(instructCessna(DEPARTURE, TAKEOFF), 300)).toMatchObject({
      aircraft: [],
      score: 0,
    });
  });

  test('turns to an assigned heading', () => {
    const shift = instructCessna(
      DEPARTURE,
      `turn left heading one eight zero, ${TAKEOFF}`,
    );
    expect(getCessnaAfter(shift, 100).heading).toBe(180);
  });

  test('turns in the assigned direction, even the longer way', () => {
    const turning = stepUntil(
      instructCessna(
        DEPARTURE,
        `turn right heading one eight zero, ${TAKEOFF}`,
      ),
      shift => getAircraft(shift, CESSNA).altitudeFt > 500,
    );
    expect(getAircraft(turning, CESSNA).heading).toBeGreaterThan(300);
  });

  test('has its handoff suggested half a mile beyond the runway end', () => {
    const suggested = stepUntil(
      instructCessna(DEPARTURE, TAKEOFF),
      getSuggestedCall,
    );
    expect(getAircraft(suggested, CESSNA).x).toBeCloseTo(-1, 1);
  });

  test('stops and taxis back when its clearance is cancelled on the roll', () => {
    const rolling = stepUntil(
      instructCessna(DEPARTURE, TAKEOFF),
      shift => getAircraft(shift, CESSNA).speedKt > 40,
    );
    const cancelled = instructAircraft(
      rolling,
      CESSNA,
      'cancel takeoff clearance',
    );
    expect(getCessnaAfter(cancelled, 180)).toMatchObject({
      state: 'holding_short',
      taxiway: 'A',
    });
  });

  test('refuses a cancellation near lift-off speed', () => {
    const rolling = stepUntil(
      instructCessna(DEPARTURE, TAKEOFF),
      shift => getAircraft(shift, CESSNA).speedKt > 55,
    );
    expect(
      transmitTo(rolling, CESSNA, 'cancel takeoff clearance').outcome.reply,
    ).toBe('unable');
  });

  test('queues on the parallel taxiway behind another', () => {
    const shift = createFullTower(
      { ...CIRRUS, ...DEPARTURE },
      { ...CESSNA, ...DEPARTURE, state: 'taxi_out' },
    );
    expect(getCessnaAfter(shift, 90).y).toBeCloseTo(-0.245);
  });

  test('cannot pass the departure ahead of it', () => {
    const shift = createFullTower(
      { ...CESSNA, ...DEPARTURE },
      { ...CIRRUS, ...DEPARTURE, state: 'taxi_out' },
    );
    expect(transmitTo(shift, CIRRUS, TAKEOFF).outcome.reply).toBe('unable');
  });
});

describe('pattern work', () => {
  const DOWNWIND = { state: 'pattern_downwind' };

  test.each([
    ['enter left downwind', 'pattern_downwind'],
    ['enter left base', 'base'],
    ['make straight-in', 'final'],
  ])('"%s" joins the pattern in %s', (words, expectedState) => {
    const inbound = instructCessna(
      { state: 'inbound_vfr' },
      `${words}, runway two seven left`,
    );
    const joined = stepUntil(
      inbound,
      shift => getAircraft(shift, CESSNA).state !== 'inbound_vfr',
    );
    expect(getAircraft(joined, CESSNA).state).toBe(expectedState);
  });

  test('a landing clearance given on the downwind holds', () => {
    const shift = instructCessna(
      DOWNWIND,
      'runway two seven left, cleared to land',
    );
    expect(getCessnaAfter(shift, 300).state).toBe('landed');
  });

  test('a three-sixty delays the base turn by a minute', () => {
    const getBaseSeconds = words =>
      stepUntilState(instructCessna(DOWNWIND, words), CESSNA, 'base')
        .elapsedSeconds;
    expect(
      getBaseSeconds('make right three-sixty') - getBaseSeconds('continue'),
    ).toBeCloseTo(60, 0);
  });

  test('a two seventy away from the runway ends on base', () => {
    const shift = instructCessna(
      { ...DOWNWIND, x: 1.7 },
      'make right two seventy',
    );
    expect(getCessnaAfter(shift, 45)).toMatchObject({
      state: 'base',
      heading: 0,
    });
  });

  test.each(['make short approach', 'short approach approved'])(
    '"%s" turns final within a mile',
    words => {
      const final = stepUntilState(
        instructCessna(DOWNWIND, words),
        CESSNA,
        'final',
      );
      expect(getAircraft(final, CESSNA).x).toBeLessThan(1.5);
    },
  );

  test('"number two, follow" spaces the aircraft with no further call', () => {
    const start = createFullTower(
      { ...CESSNA, ...DOWNWIND },
      { ...CIRRUS, state: 'inbound_ils', x: 5.3 },
    );
    const following = instructAircraft(
      start,
      CESSNA,
      'number two, follow the Cirrus on five mile final',
    );
    const final = stepUntilState(following, CESSNA, 'final');
    expect(
      getAircraft(final, CESSNA).x - getAircraft(final, CIRRUS).x,
    ).toBeGreaterThan(1);
  });

  test('"change to runway" lands the aircraft on the parallel', () => {
    const shift = instructCessna(
      { state: 'base' },
      'change to runway two seven right, runway two seven right, cleared to land',
    );
    expect(
      getAircraft(stepUntilState(shift, CESSNA, 'landed'), CESSNA).y,
    ).toBeCloseTo(0.125);
  });

  test('a runway change cancels the landing clearance', () => {
    const shift = instructCessna(
      { state: 'cleared_land', x: 3 },
      'change to runway two seven right',
    );
    expect(getAircraft(shift, CESSNA).state).toBe('final');
  });
});

describe('the option', () => {
  const PRACTICE = { state: 'final', intent: 'touch_and_go' };

  test.each([
    ['runway two seven left, cleared to land', 'landed'],
    ['runway two seven left, cleared touch-and-go', 'departing'],
    [
      'left closed traffic approved, runway two seven left, cleared for the option',
      'pattern_upwind',
    ],
  ])('"%s" leads to %s', (words, expectedState) => {
    expect(getCessnaAfter(instructCessna(PRACTICE, words), 150).state).toBe(
      expectedState,
    );
  });

  test('a pilot cleared without closed traffic asks for it', () => {
    const cleared = instructCessna(
      PRACTICE,
      'runway two seven left, cleared touch-and-go',
    );
    expect(getLogLines(stepSeconds(cleared, 20), 'pilot').at(-1)).toContain(
      'request closed traffic',
    );
  });

  test('a stop-and-go stops on the runway', () => {
    const cleared = instructCessna(
      PRACTICE,
      'runway two seven left, cleared stop-and-go',
    );
    const stopped = stepUntil(
      cleared,
      shift => getAircraft(shift, CESSNA).speedKt === 0,
    );
    expect(getAircraft(stopped, CESSNA).y).toBeCloseTo(-0.125);
  });

  test('a low approach climbs away without touching down', () => {
    const cleared = instructCessna(
      PRACTICE,
      'runway two seven left, cleared low approach',
    );
    const next = stepUntil(
      cleared,
      shift => getAircraft(shift, CESSNA).state !== 'cleared_land',
    );
    expect(getAircraft(next, CESSNA).state).toBe('departing');
  });
});
