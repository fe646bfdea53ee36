import {
  CESSNA,
  CIRRUS,
  createFullTower,
  getLogLines,
  transmitTo,
} from '../shiftHelpers';

/** The Cessna is on the downwind, behind a Cirrus on two mile final. */
const transmitToNumberTwo = words =>
  transmitTo(
    createFullTower(
      { ...CESSNA, state: 'pattern_downwind' },
      { ...CIRRUS, state: 'final' },
    ),
    CESSNA,
    words,
  );

test.each([
  'number three',
  'number three, runway two seven left, cleared to land',
  'number three, follow the Cirrus on two mile final',
])('"%s" gets a hint with the actual number', words => {
  expect(getLogLines(transmitToNumberTwo(words).shift, 'hint')).toEqual([
    'N472CP is number 2 for 27L, not number 3.',
  ]);
});

test.each([
  'number two',
  'number two, follow the Cirrus on two mile final',
  'follow the Cirrus on two mile final',
  'number one, change to runway two seven right',
  'number three, extend downwind',
])('"%s" gets no hint', words => {
  expect(getLogLines(transmitToNumberTwo(words).shift, 'hint')).toEqual([]);
});

test('a wrong number has no penalty', () => {
  expect(transmitToNumberTwo('number three')).toMatchObject({
    shift: { events: [] },
    outcome: { attempt: { correct: true } },
  });
});

test.each(['follow', 'following'])(
  '"%s" names the aircraft to stay behind',
  verb => {
    const { shift } = transmitToNumberTwo(
      `number two, ${verb} a Cirrus on two mile final`,
    );
    expect(shift.aircraft[0].leaderCallsign).toBe(CIRRUS.callsign);
  },
);
