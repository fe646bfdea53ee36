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
  stepUntilState,
  transmitText,
} from '../shiftHelpers';

const HOLDING = { ...CESSNA, state: 'holding_short', runway: '27R' };

test('an uncleared pilot reports, asks once and goes around', () => {
  const shift = stepUntilState(
    createArrivals({ ...CESSNA, state: 'final' }),
    CESSNA,
    'go_around',
  );
  expect(getLogLines(shift, 'pilot')).toEqual([
    'Niner Tower, Cessna 472CP, two mile final runway 27L, full stop',
    'Niner Tower, Cessna 472CP, short final runway 27L, are we cleared to land?',
    'Tower, Cessna 472CP, going around, no landing clearance',
  ]);
});

test('an ignored pilot calls again, which the debrief records', () => {
  const shift = stepSeconds(createArrivals(HOLDING), 60);
  expect(getLogLines(shift, 'pilot')).toHaveLength(2);
  expect(shift.events).toMatchObject([
    {
      kind: 'late_clearance',
      shouldSay: expect.stringContaining('cross runway 27L at Bravo'),
    },
  ]);
});

test('"stand by" postpones the second call', () => {
  const shift = instructAircraft(
    stepSeconds(createArrivals(HOLDING), 5),
    CESSNA,
    'stand by',
  );
  expect(stepSeconds(shift, 80).log).toBe(shift.log);
});

test('"say again" gets the last call again', () => {
  const shift = instructAircraft(
    stepSeconds(createArrivals(HOLDING), 5),
    CESSNA,
    'say again',
  );
  const [first, second] = getLogLines(shift, 'pilot');
  expect(second).toBe(first);
});

test('a pilot reports a requested position', () => {
  const start = createArrivals({ ...CESSNA, state: 'inbound_ils' });
  const shift = stepSeconds(
    instructAircraft(start, CESSNA, 'report four mile final'),
    70,
  );
  expect(getLogLines(shift, 'pilot')).toEqual([
    'Wilco, Cessna 472CP',
    'Tower, Cessna 472CP, four mile final runway 27L',
  ]);
});

test('a pilot reports a second requested position in one circuit', () => {
  const start = createArrivals({ ...CESSNA, state: 'cleared_land', x: 3.9 });
  const reported = stepSeconds(
    instructAircraft(start, CESSNA, 'report two mile final'),
    60,
  );
  const shift = stepSeconds(
    instructAircraft(reported, CESSNA, 'report one mile final'),
    60,
  );
  expect(getLogLines(shift, 'pilot').at(-1)).toContain('one mile final');
});

test('a pilot reports midfield at midfield', () => {
  const start = createArrivals({
    ...CESSNA,
    state: 'pattern_downwind',
    x: -1.2,
  });
  const reported = stepUntil(
    instructAircraft(start, CESSNA, 'report midfield downwind'),
    shift => !getAircraft(shift, CESSNA).requestedReport,
  );
  expect(getAircraft(reported, CESSNA).x).toBeCloseTo(0, 1);
});

test('the debrief advises a go-around, not a clearance, over an occupied runway', () => {
  const start = createFullTower(
    { ...CESSNA, state: 'final' },
    { ...CIRRUS, ...DEPARTURE, state: 'line_up' },
  );
  const { events } = stepUntilState(start, CESSNA, 'go_around');
  expect(
    events.filter(({ callsign }) => callsign === CESSNA.callsign),
  ).toMatchObject([
    { shouldSay: expect.stringContaining('go around, traffic on the runway') },
  ]);
});

test('a pilot abbreviates the callsign only after the controller has', () => {
  const first = instructAircraft(
    createArrivals({ ...CESSNA, state: 'final' }),
    CESSNA,
    'continue',
  );
  const { shift } = transmitText(first, 'Cessna two Charlie Papa, go around');
  expect(getLogLines(shift, 'pilot')).toEqual([
    'Continuing, Cessna 472CP',
    'Going around, Cessna 2CP',
  ]);
});

test('a pilot never abbreviates a callsign that is like another', () => {
  const start = createArrivals(
    { ...CESSNA, state: 'final' },
    { callsign: 'N359CP', type: 'M20', state: 'landed' },
  );
  const { shift } = transmitText(start, 'Cessna two Charlie Papa, go around');
  expect(getLogLines(shift, 'pilot')).toEqual(['Going around, Cessna 472CP']);
});

test('each pilot keeps one voice', () => {
  const { log } = stepSeconds(
    createArrivals(HOLDING, { ...CIRRUS, state: 'landed' }),
    70,
  );
  expect(log.map(entry => [entry.callsign, entry.voiceIndex])).toEqual([
    ['N472CP', 0],
    ['N81KD', 1],
    ['N472CP', 0],
    ['N81KD', 1],
  ]);
});
