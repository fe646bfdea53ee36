import {
  CESSNA,
  createArrivals,
  getAircraft,
  getLogLines,
  instructAircraft,
  stepSeconds,
  stepUntilState,
  transmitTo,
} from '../shiftHelpers';

const createWithState = (state, runway = '27R') =>
  createArrivals({ ...CESSNA, state, runway });

test.each([
  ['final', 'runway two seven right, cleared to land', 'cleared_land'],
  ['final', 'go around', 'go_around'],
  ['cleared_land', 'go around, make right traffic', 'go_around'],
  ['landed', 'taxi to parking', 'taxi'],
  ['landed', 'taxi via Bravo', 'taxi'],
  ['holding_short', 'cross runway two seven left', 'crossing'],
  ['holding_short', 'taxi to parking, cross runway two seven left', 'crossing'],
  ['taxi', 'contact ground', 'handed_ground'],
])('in %s, "%s" gives %s', (state, words, expectedState) => {
  expect(
    transmitTo(createWithState(state), CESSNA, words).outcome,
  ).toMatchObject({
    reply: 'readback',
    moved: { callsign: CESSNA.callsign, state: expectedState },
  });
});

test.each([
  ['holding_short', 'hold short of runway two seven left', 'readback'],
  ['final', 'continue', 'readback'],
  ['landed', 'stand by', 'readback'],
  ['base', 'runway two seven right, cleared to land', 'unable'],
  ['inbound_ils', 'go around', 'unable'],
  ['final', 'extend downwind', 'unable'],
  ['pattern_downwind', 'make left three-sixty', 'unable'],
  ['landed', 'cross runway two seven left', 'unable'],
  ['landed', 'contact ground', 'unable'],
  ['holding_short', 'contact ground', 'unable'],
  ['final', 'runway two seven left, cleared to land', 'query'],
  ['holding_short', 'cross runway two seven right, contact ground', 'query'],
])('in %s, "%s" moves nothing and gets: %s', (state, words, reply) => {
  expect(
    transmitTo(createWithState(state), CESSNA, words).outcome,
  ).toMatchObject({ reply, moved: null });
});

test('the hint says when the FAA allows a refused command', () => {
  const shift = instructAircraft(
    createWithState('base'),
    CESSNA,
    'runway two seven right, cleared to land',
  );
  expect(getLogLines(shift, 'hint')).toEqual([
    expect.stringContaining('The FAA allows'),
  ]);
});

test('the hint does not claim that the FAA allows an impossible command', () => {
  const shift = instructAircraft(
    createWithState('landed', '27L'),
    CESSNA,
    'cross runway two seven left',
  );
  expect(getLogLines(shift, 'hint')).toEqual(['It has no runway to cross.']);
});

test('a pilot obeys the valid part of a call and refuses the rest', () => {
  const shift = instructAircraft(
    createWithState('landed'),
    CESSNA,
    'taxi to parking, contact ground',
  );
  expect(getLogLines(shift, 'pilot')).toEqual([
    'Taxi to parking via Bravo, Cessna 472CP. Unable the rest',
  ]);
});

test('an aircraft from 27R holds short of 27L without being told', () => {
  const shift = instructAircraft(
    createWithState('landed'),
    CESSNA,
    'taxi to parking',
  );
  expect(getAircraft(stepSeconds(shift, 300), CESSNA)).toMatchObject({
    state: 'holding_short',
    y: -0.075,
  });
});

test('a crossing aircraft is taxiing again once across', () => {
  const shift = instructAircraft(
    createWithState('holding_short'),
    CESSNA,
    'cross runway two seven left',
  );
  expect(getAircraft(stepUntilState(shift, CESSNA, 'taxi'), CESSNA).y).toBe(
    -0.175,
  );
});

test('"contact ground" with a crossing takes effect once across', () => {
  const crossing = instructAircraft(
    createWithState('holding_short'),
    CESSNA,
    'cross runway two seven left, contact ground',
  );
  expect(stepSeconds(crossing, 15).handled).toBe(0);
  expect(stepSeconds(crossing, 30).handled).toBe(1);
});

test('a handed-off aircraft scores 10 points and is removed', () => {
  const shift = instructAircraft(
    createWithState('taxi'),
    CESSNA,
    'contact ground',
  );
  expect(stepSeconds(shift, 10)).toMatchObject({ score: 10, aircraft: [] });
});

test('"hold position" stops a taxiing aircraft', () => {
  const taxiing = stepSeconds(createWithState('taxi'), 10);
  const held = stepSeconds(
    instructAircraft(taxiing, CESSNA, 'hold position'),
    6,
  );
  expect(getAircraft(held, CESSNA).speedKt).toBe(0);
});

test('a pilot takes a later exit when told during the rollout', () => {
  const landed = stepUntilState(
    createWithState('cleared_land'),
    CESSNA,
    'landed',
  );
  const shift = stepSeconds(
    instructAircraft(landed, CESSNA, 'turn left at Delta'),
    120,
  );
  expect(getAircraft(shift, CESSNA).x).toBe(-0.4);
});

test('an extended downwind lasts until "turn base"', () => {
  const extended = stepSeconds(
    instructAircraft(
      createWithState('pattern_downwind'),
      CESSNA,
      'extend downwind',
    ),
    150,
  );
  expect(getAircraft(extended, CESSNA).state).toBe('pattern_downwind');
  const turned = stepSeconds(
    instructAircraft(extended, CESSNA, 'turn base'),
    1,
  );
  expect(getAircraft(turned, CESSNA).state).toBe('base');
});
