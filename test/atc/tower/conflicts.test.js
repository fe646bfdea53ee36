import { getDisplayStatus } from '../../../src/atc/tower/display';
import {
  CESSNA,
  CIRRUS,
  DEPARTURE,
  LINE_UP,
  TAKEOFF,
  createArrivals,
  createFullTower,
  getAircraft,
  instructAircraft,
  stepSeconds,
  stepUntil,
  stepUntilState,
} from './shiftHelpers';

const getConflictTitles = (shift, seconds) =>
  stepSeconds(shift, seconds)
    .events.filter(event => event.kind === 'conflict')
    .map(event => event.title);

const createLanding = (aircraft, x, runway = '27L') => ({
  ...aircraft,
  state: 'cleared_land',
  x,
  runway,
});

describe('the mile between arrivals', () => {
  const createClosePair = runway =>
    createArrivals(
      createLanding(CESSNA, 2),
      createLanding(CIRRUS, 2.9, runway),
    );

  test('costs 10 points once for the whole encounter', () => {
    expect(stepSeconds(createClosePair('27L'), 200).score).toBe(-10);
  });

  test('does not apply across the parallels', () => {
    expect(getConflictTitles(createClosePair('27R'), 200)).toEqual([]);
  });

  test('applies while the leader rolls out', () => {
    const start = createArrivals(
      createLanding(CESSNA, 0.45),
      createLanding(CIRRUS, 1.55),
    );
    const raised = stepUntil(start, shift => shift.score < 0);
    expect(getAircraft(raised, CESSNA).state).toBe('landed');
  });

  test('is blamed on the downwind that was not extended', () => {
    const start = createArrivals(createLanding(CIRRUS, 3), {
      ...CESSNA,
      state: 'base',
    });
    expect(stepUntil(start, shift => shift.score < 0).events).toMatchObject([
      {
        callsign: CESSNA.callsign,
        shouldSay: expect.stringContaining('extend downwind'),
      },
    ]);
  });
});

test('two aircraft within 0.2 NM and 200 ft conflict on any leg', () => {
  const shift = createArrivals(
    { ...CESSNA, state: 'pattern_downwind', x: 0 },
    { ...CIRRUS, state: 'pattern_downwind', x: 0.15 },
  );
  expect(getConflictTitles(shift, 1)).toEqual([
    'N472CP nearly collided with N81KD',
  ]);
});

test.each([
  [0.8, ['N472CP crossed while N81KD was using the runway']],
  [1.3, []],
])(
  'a crossing ahead of an arrival at x = %f raises %j',
  (x, expectedTitles) => {
    const start = createArrivals(createLanding(CIRRUS, x), {
      ...CESSNA,
      state: 'holding_short',
      runway: '27R',
    });
    const shift = instructAircraft(
      start,
      CESSNA,
      'cross runway two seven left',
    );
    expect(getConflictTitles(shift, 120)).toEqual(expectedTitles);
  },
);

describe('same-runway separation', () => {
  test.each([
    [TAKEOFF, 0.42, ['N472CP began its takeoff before N81KD was clear']],
    [TAKEOFF, 1.3, ['N81KD reached the runway before N472CP was clear']],
    [TAKEOFF, 1.7, []],
    [LINE_UP, 0.42, []],
    [LINE_UP, 2, ['N81KD reached the runway before N472CP was clear']],
  ])('"%s" with an arrival at x = %f raises %j', (words, x, expectedTitles) => {
    const start = createFullTower(
      { ...CESSNA, ...DEPARTURE },
      createLanding(CIRRUS, x),
    );
    expect(
      getConflictTitles(instructAircraft(start, CESSNA, words), 120),
    ).toEqual(expectedTitles);
  });

  test.each([
    [0.2, ['N81KD began its takeoff before N472CP was clear']],
    [-0.05, []],
  ])(
    'a takeoff behind a departure at x = %f raises %j',
    (x, expectedTitles) => {
      const queued = stepSeconds(
        createFullTower(
          { ...CESSNA, ...DEPARTURE },
          { ...CIRRUS, ...DEPARTURE, state: 'taxi_out' },
        ),
        60,
      );
      const linedUp = instructAircraft(
        instructAircraft(queued, CESSNA, TAKEOFF),
        CIRRUS,
        LINE_UP,
      );
      const airborne = stepUntil(
        linedUp,
        shift => getAircraft(shift, CESSNA).x < x,
      );
      expect(
        getConflictTitles(instructAircraft(airborne, CIRRUS, TAKEOFF), 60),
      ).toEqual(expectedTitles);
    },
  );

  test('a low approach over an aircraft in position is a conflict', () => {
    const start = createFullTower(
      { ...CESSNA, ...DEPARTURE },
      { ...createLanding(CIRRUS, 2), clearance: 'low_approach' },
    );
    expect(
      getConflictTitles(instructAircraft(start, CESSNA, LINE_UP), 100),
    ).toHaveLength(1);
  });

  test('a crossing under a departure that has just lifted off is a conflict', () => {
    const start = createFullTower(
      { ...CESSNA, ...DEPARTURE },
      { ...CIRRUS, state: 'holding_short', runway: '27R' },
    );
    const airborne = stepUntilState(
      instructAircraft(start, CESSNA, TAKEOFF),
      CESSNA,
      'departing',
    );
    expect(
      getConflictTitles(
        instructAircraft(airborne, CIRRUS, 'cross runway two seven left'),
        30,
      ),
    ).toEqual(['N81KD crossed while N472CP was using the runway']);
  });

  test('the remedy for an early takeoff from position is "hold position"', () => {
    const start = createFullTower(
      { ...CESSNA, ...DEPARTURE },
      createLanding(CIRRUS, 0.42),
    );
    const linedUp = stepSeconds(instructAircraft(start, CESSNA, LINE_UP), 15);
    const { events } = stepSeconds(
      instructAircraft(linedUp, CESSNA, TAKEOFF),
      10,
    );
    expect(events).toMatchObject([{ shouldSay: 'Cessna 2CP, hold position' }]);
  });
});

describe('getDisplayStatus', () => {
  const getCessnaStatus = shift =>
    getDisplayStatus(shift, getAircraft(shift, CESSNA));

  test('changes from traffic to controlled to ground', () => {
    const start = createArrivals({ ...CESSNA, state: 'final' });
    const cleared = instructAircraft(start, CESSNA, 'cleared to land');
    const landed = stepUntilState(cleared, CESSNA, 'landed');
    expect([start, cleared, landed].map(getCessnaStatus)).toEqual([
      'traffic',
      'controlled',
      'ground',
    ]);
  });

  test('warns within 1 NM and 500 ft at no cost', () => {
    const shift = stepSeconds(
      createArrivals(
        { ...CESSNA, state: 'pattern_downwind', x: -0.7 },
        { ...CIRRUS, state: 'pattern_downwind', x: 0 },
      ),
      2,
    );
    expect([getCessnaStatus(shift), shift.score]).toEqual(['conflict', 0]);
  });

  test('clears once a conflict is over', () => {
    const start = createArrivals(
      createLanding(CESSNA, 1),
      createLanding(CIRRUS, 1.9),
    );
    expect(
      [40, 200].map(seconds => getCessnaStatus(stepSeconds(start, seconds))),
    ).toEqual(['conflict', 'ground']);
  });
});
