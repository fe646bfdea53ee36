import { getSuggestedCall } from '../../../../src/atc/tower/advice/suggestedCall';
import { getDistanceToGo } from '../../../../src/atc/tower/sequence';
import {
  CESSNA,
  CIRRUS,
  DEPARTURE,
  createArrivals,
  createFullTower,
  getAircraft,
  getLogLines,
  instructAircraft,
  stepSeconds,
  stepUntil,
  transmitTo,
} from '../shiftHelpers';

const FINAL = { state: 'final' };
const CLEARED = { state: 'cleared_land' };
const UNCLEARED = { ...FINAL, clearance: null };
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
  ['make left traffic', DEPARTURE, { isClosedTraffic: true }],
  ['make left closed traffic', DEPARTURE, { isClosedTraffic: true }],
  ['unable touch-and-go, make full stop', PRACTICE, { intent: 'full_stop' }],
  ['cancel landing clearance', CLEARED, UNCLEARED],
  ['cancel landing clearance, continue', CLEARED, UNCLEARED],
  ['landing clearance cancelled', CLEARED, UNCLEARED],
  ['cancel landing clearance, go around', CLEARED, { state: 'go_around' }],
  ['cleared to land, cancel landing clearance', FINAL, UNCLEARED],
  ['number two', FINAL, UNCLEARED],
  ['number two, runway 27L, cleared to land', FINAL, CLEARED],
  ['number one, two seven left, cleared to land', FINAL, CLEARED],
  ['traffic no factor', FINAL, UNCLEARED],
  [
    'fly heading two four zero',
    DEPARTURE,
    { assignedHeading: 240, turnSign: 0 },
  ],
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
  ['fly heading four zero zero', 'query', DEPARTURE],
  ['negative, runway two seven left', 'say again', FINAL],
  ['hold short of Echo', 'unable', { state: 'landed', runway: '27R' }],
  ['runway two seven left, cleared to find', 'say again', FINAL],
  ['cleared to dance', 'say again', FINAL],
  ['hard to land', 'say again', FINAL],
  ['go away', 'say again', FINAL],
  ['talk around', 'say again', FINAL],
  ['contact control', 'say again', { state: 'taxi' }],
  ['contact approach', 'say again', { state: 'taxi' }],
  ['contact tower', 'say again', { state: 'taxi' }],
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

describe('a hold short of a taxiway', () => {
  const LANDED = { state: 'landed', runway: '27R' };

  test.each([
    ['taxi to parking via Bravo, hold short of Echo', LANDED],
    ['taxi to parking via Bravo, hold short of Ecko', LANDED],
    [
      'cross runway two seven left, hold short of taxiway Echo',
      { ...LANDED, state: 'holding_short' },
    ],
  ])('is refused aloud in "%s"', (words, fields) => {
    expect(getLogLines(transmitToCessna(fields, words).shift, 'pilot')).toEqual(
      [expect.stringContaining('Unable the rest')],
    );
  });

  test('is not refused once it is corrected to the runway', () => {
    const words =
      'hold short of Echo, correction, hold short of runway two seven left';
    expect(transmitToCessna(LANDED, words).outcome.reply).toBe('readback');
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

test('a pilot whose landing clearance is cancelled goes around', () => {
  const { shift } = transmitToCessna(CLEARED, 'cancel landing clearance');
  const getState = next => getAircraft(next, CESSNA).state;
  expect(getState(stepUntil(shift, next => getState(next) !== 'final'))).toBe(
    'go_around',
  );
});

test.each([
  'number two, follow the traffic on final',
  'traffic Cirrus on four mile final',
])('"%s" finds the Cirrus four miles out', words => {
  const shift = createFullTower(
    { ...CESSNA, state: 'pattern_downwind' },
    { ...CIRRUS, state: 'inbound_ils' },
  );
  const fourMilesOut = stepUntil(
    shift,
    next => getDistanceToGo(getAircraft(next, CIRRUS)) <= 4,
  );
  expect(
    getLogLines(instructAircraft(fourMilesOut, CESSNA, words), 'pilot').at(-1),
  ).toMatch(/traffic in sight/i);
});

describe('"unable closed traffic"', () => {
  const refuseClosedTraffic = () =>
    transmitToCessna(PRACTICE, 'unable closed traffic').shift;

  test('withdraws an approval', () => {
    const { shift } = transmitToCessna(PRACTICE, 'closed traffic approved');
    const refused = instructAircraft(shift, CESSNA, 'unable closed traffic');
    expect(getAircraft(refused, CESSNA).isClosedTraffic).toBe(false);
  });

  test('stops the pilot from requesting it', () => {
    const cleared = instructAircraft(
      refuseClosedTraffic(),
      CESSNA,
      'runway two seven right, cleared touch-and-go',
    );
    expect(getLogLines(stepSeconds(cleared, 50), 'pilot').join()).not.toMatch(
      /request closed traffic/,
    );
  });

  test('is not contradicted by the suggested call', () => {
    expect(getSuggestedCall(refuseClosedTraffic()).written).toBe(
      'Cessna 2CP, runway 27R, cleared touch-and-go',
    );
  });
});
