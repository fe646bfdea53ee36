import {
  CESSNA,
  CIRRUS,
  DEPARTURE,
  createArrivals,
  createFullTower,
  getAircraft,
  getLogLines,
  instructAircraft,
  transmitTo,
} from '../shiftHelpers';

const FINAL = { state: 'final' };
const PRACTICE = { ...FINAL, intent: 'touch_and_go', runway: '27R' };

const transmitToCessna = (fields, words) =>
  transmitTo(createFullTower({ ...CESSNA, ...fields }), CESSNA, words);

describe.each([
  [
    'runway two seven left, cleared to land, traffic will depart prior to your arrival',
    FINAL,
    { state: 'cleared_land' },
  ],
  ['make straight-in, runway two seven left', FINAL, FINAL],
  ['go around, fly runway heading', FINAL, { state: 'go_around' }],
  ['go around', { state: 'base' }, { state: 'go_around' }],
  [
    'runway two seven right, cleared touch-and-go, make right traffic',
    PRACTICE,
    { isClosedTraffic: true },
  ],
  ['approved as requested', PRACTICE, { isClosedTraffic: true }],
  [
    'turn left at Bravo, hold short of runway two seven left',
    { state: 'landed', runway: '27R' },
    { state: 'taxi' },
  ],
])('"%s"', (words, fields, expectedFields) => {
  test('is a correct attempt', () => {
    expect(transmitToCessna(fields, words).outcome.attempt.correct).toBe(true);
  });

  test('is obeyed', () => {
    expect(
      getAircraft(transmitToCessna(fields, words).shift, CESSNA),
    ).toMatchObject(expectedFields);
  });
});

test.each([
  ['runway two, cleared to land', 'query', FINAL],
  ['turn left heading two seven', 'query', DEPARTURE],
  ['turn right base', 'query', { state: 'pattern_downwind' }],
  [
    'hold short of runway two seven left, runway two seven left, cleared for takeoff',
    'query',
    DEPARTURE,
  ],
  ['runway two seven right, taxi via Bravo', 'unable', { state: 'landed' }],
  ['traffic', 'say again', FINAL],
])('"%s" gets the reply "%s"', (words, expectedReply, fields) => {
  expect(transmitToCessna(fields, words).outcome).toMatchObject({
    reply: expectedReply,
    moved: null,
  });
});

test('a go-around is obeyed although the rest of the call is wrong', () => {
  expect(
    transmitToCessna(FINAL, 'go around, make right traffic').outcome,
  ).toMatchObject({
    reply: 'unable',
    moved: { state: 'go_around' },
  });
});

test('Arrivals accepts a landing clearance with its sequence', () => {
  const start = createArrivals(
    { ...CESSNA, ...FINAL, x: 3.9 },
    { ...CIRRUS, ...FINAL },
  );
  const words =
    'runway two seven left, cleared to land, number two following a Cirrus two mile final';
  expect(transmitTo(start, CESSNA, words).outcome.attempt.correct).toBe(true);
});

test('"continue" to a cleared aircraft warns that the clearance stands', () => {
  const shift = instructAircraft(
    createArrivals({ ...CESSNA, state: 'cleared_land' }),
    CESSNA,
    'continue',
  );
  expect(getLogLines(shift, 'hint')).toEqual([
    expect.stringContaining('still has its clearance'),
  ]);
});
