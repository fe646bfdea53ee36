import {
  CESSNA,
  CIRRUS,
  DEPARTURE,
  LANDING,
  LINE_UP,
  createFullTower,
  instructAircraft,
  stepSeconds,
} from './shiftHelpers';

const createPair = arrival =>
  createFullTower({ ...CESSNA, ...DEPARTURE }, { ...CIRRUS, ...arrival });

test.each([
  [
    'contact ground one two one point niner',
    { state: 'taxi' },
    'contact ground 121.7',
  ],
  [
    'cross runway two seven left at Delta',
    { state: 'holding_short', runway: '27R' },
    'cross runway 27L at Bravo',
  ],
  [
    'runway two seven left, wind zero niner zero at three five, cleared to land',
    { state: 'final' },
    'wind 270 at 12',
  ],
  [
    'taxi to parking via Bravo',
    { state: 'landed', runway: '27R' },
    'taxi to parking via Bravo, hold short of runway 27L',
  ],
])('"%s" is corrected in the debrief', (words, fields, expectedCall) => {
  const shift = instructAircraft(
    createFullTower({ ...CESSNA, ...fields }),
    CESSNA,
    words,
  );
  expect(shift.events).toMatchObject([
    { kind: 'wording', shouldSay: expect.stringContaining(expectedCall) },
  ]);
});

describe('"line up and wait"', () => {
  test.each([
    ['under a landing clearance', 'cleared_land', 'hold short'],
    [
      'without the closest arrival',
      'final',
      'line up and wait, traffic Cirrus on three mile final',
    ],
  ])('%s is an error', (name, state, expectedCall) => {
    expect(
      instructAircraft(createPair({ state, x: 3.5 }), CESSNA, LINE_UP).events,
    ).toMatchObject([
      {
        reference: 'JO 7110.65 3-9-4',
        shouldSay: expect.stringContaining(expectedCall),
      },
    ]);
  });

  test('with the closest arrival is no error', () => {
    const words = `${LINE_UP}, traffic a Cirrus, three mile final`;
    expect(
      instructAircraft(createPair({ state: 'final', x: 3.5 }), CESSNA, words)
        .events,
    ).toEqual([]);
  });

  test('behind an arrival that has passed the threshold is no error', () => {
    const start = createPair({ state: 'cleared_land', x: 0.42 });
    expect(instructAircraft(start, CESSNA, LINE_UP).events).toEqual([]);
  });

  test('makes a later landing clearance an error', () => {
    const linedUp = instructAircraft(
      createPair({ state: 'final' }),
      CESSNA,
      LINE_UP,
    );
    expect(
      instructAircraft(linedUp, CIRRUS, LANDING).events.at(-1).shouldSay,
    ).toContain('continue, traffic holding in position');
  });

  test('is not inferred from a cancelled takeoff clearance', () => {
    const cleared = instructAircraft(
      createPair({ state: 'cleared_land', x: 3.5 }),
      CESSNA,
      'runway two seven left, cleared for takeoff',
    );
    expect(
      instructAircraft(
        stepSeconds(cleared, 5),
        CESSNA,
        'cancel takeoff clearance',
      ).events,
    ).toEqual([]);
  });
});
