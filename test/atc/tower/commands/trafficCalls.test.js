import {
  CESSNA,
  CIRRUS,
  createFullTower,
  getAircraft,
  getLogLines,
  stepSeconds,
  stepUntilState,
  transmitText,
  transmitTo,
} from '../shiftHelpers';

test.each([
  ["twelve o'clock, two miles, westbound, Cirrus", 'Traffic in sight', true],
  [
    "one o'clock, two and a half miles, westbound, Cirrus",
    'Traffic in sight',
    true,
  ],
  ["three o'clock, two miles, westbound, Cirrus", 'Negative contact', false],
  [
    "twelve o'clock, less than one mile, westbound, Cirrus",
    'Negative contact',
    false,
  ],
  ["twelve o'clock, two miles, eastbound, Cirrus", 'Negative contact', false],
  ["twelve o'clock, two miles, westbound, Mooney", 'Negative contact', false],
  [
    "twelve o'clock, two miles, westbound, Cirrus, niner thousand",
    'Negative contact',
    false,
  ],
  [
    'Cirrus on one mile final, landing runway two seven left',
    'Traffic in sight',
    true,
  ],
  [
    'Cirrus on five mile final, landing runway two seven left',
    'Negative contact',
    false,
  ],
  [
    'Cirrus on one mile final, landing runway two seven right',
    'Negative contact',
    false,
  ],
])('the advisory "%s" gets "%s"', (words, expectedReply, isCorrect) => {
  const start = createFullTower(
    { ...CESSNA, state: 'final', x: 3.5 },
    { ...CIRRUS, state: 'final', x: 1.5 },
  );
  const { shift, outcome } = transmitTo(start, CESSNA, `traffic, ${words}`);
  expect(getLogLines(shift, 'pilot')).toEqual([
    `${expectedReply}, Cessna 472CP`,
  ]);
  expect(outcome.attempt.correct).toBe(isCorrect);
});

test.each([
  ['left base', true],
  ['two mile final', true],
  ['right base', false],
  ['five mile final', false],
])(
  'following an aircraft that is turning final "on %s" is %s',
  (position, isCorrect) => {
    const start = createFullTower(
      { ...CESSNA, state: 'pattern_downwind' },
      { ...CIRRUS, state: 'base' },
    );
    const { outcome } = transmitTo(
      stepUntilState(start, CIRRUS, 'final'),
      CESSNA,
      `number two, follow the Cirrus on ${position}`,
    );
    expect(outcome.attempt.correct).toBe(isCorrect);
  },
);

test('a traffic alert turns the aircraft as advised', () => {
  const start = createFullTower(
    { ...CESSNA, state: 'final', x: 3.5 },
    { ...CIRRUS, state: 'final', x: 2.3 },
  );
  const { shift } = transmitText(
    start,
    "traffic alert, Cessna two Charlie Papa, twelve o'clock, one mile, advise you turn left immediately",
  );
  expect(getAircraft(stepSeconds(shift, 15), CESSNA).heading).toBeCloseTo(180);
});
