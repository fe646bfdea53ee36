import { gradeCall } from '../../../../src/atc/drills/grading/gradeCall';
import { gradeCallsign } from '../../../../src/atc/drills/grading/gradeCallsign';
import { gradeLetter } from '../../../../src/atc/drills/grading/gradeLetter';
import { gradeTrafficCall } from '../../../../src/atc/drills/grading/gradeTrafficCall';

const CALLSIGN = 'Cessna two Charlie Papa';

const bindGrader = (grader, expected) => text =>
  grader(expected, { text, alternatives: [] }, 'lenient');

const bindCall = (seat, phrase, slots) =>
  bindGrader(gradeCall, {
    seat,
    aircraft: { callsign: 'N472CP', type: 'C172' },
    instructions: [{ phrase, slots }],
  });

const gradePapa = bindGrader(gradeLetter, { letter: 'P' });
const gradeRegistration = bindGrader(gradeCallsign, {
  type: null,
  characters: '479CP',
});
const gradeAdvisory = bindGrader(gradeTrafficCall, {
  clock: 2,
  distanceNm: 3,
  direction: 'westbound',
  type: 'PA28',
  callForm: 'short',
});
const gradeLineUp = bindCall('controller', 'line_up_and_wait', {
  runway: '27L',
});
const gradeCrossing = bindCall('controller', 'cross_runway', {
  runway: '27L',
  taxiway: 'B',
});
const gradeApproval = bindCall('controller', 'frequency_change_approved', {});
const gradeReadback = bindCall('pilot', 'hold_short', { runway: '27L' });
const gradeFirstCall = bindCall('pilot', 'call_facility', {
  facility: 'Tower',
});

const listWrongKeys = grade =>
  grade.elements.filter(element => !element.correct).map(({ key }) => key);

test.each([
  ['Peter', 'P is Papa', gradePapa],
  ['Papa Quebec', 'Give one answer', gradePapa],
  ['479 Charlie Papa', 'Start with “November”', gradeRegistration],
  ['November 49 Charlie Papa', 'You left out “seven”', gradeRegistration],
  ['November 4779 Charlie Papa', 'You added a character', gradeRegistration],
  [
    'November four seventy-nine Charlie Papa',
    '“seven niner”, not “seventy-nine”',
    gradeRegistration,
  ],
  ['traffic 2:00 3 miles westbound', 'You left out the type', gradeAdvisory],
  [
    `${CALLSIGN} runway 27 line up and wait`,
    'You left out the runway side',
    gradeLineUp,
  ],
  [
    `${CALLSIGN} runway 27L position and hold`,
    'is now “line up and wait”',
    gradeLineUp,
  ],
  [
    `${CALLSIGN} runway 27L cleared for takeoff`,
    'not “cleared for takeoff”',
    gradeLineUp,
  ],
  [
    'Cessna 2 Charlie Peter runway 27L line up and wait',
    'P is Papa',
    gradeLineUp,
  ],
  [`${CALLSIGN} runway 27L line up`, 'Check the instruction', gradeLineUp],
  [`${CALLSIGN} proceed as requested`, 'lets nobody onto', gradeCrossing],
  [`roger ${CALLSIGN}`, '“Roger” is not a readback', gradeReadback],
  [`${CALLSIGN} roger`, '“Roger” only means', gradeApproval],
])('the feedback for "%s" says: %s', (text, expected, gradeText) => {
  expect(gradeText(text).feedback).toContain(expected);
});

test.each([
  ['November four seven nine Charlie Papa', '“niner”', gradeRegistration],
  [`${CALLSIGN} cross runway 27L`, 'taxiway', gradeCrossing],
  [`${CALLSIGN} 27L line up and wait`, 'Say “runway”', gradeLineUp],
  [`Niner Tower, ${CALLSIGN}`, 'full callsign', gradeFirstCall],
])('"%s" passes with a tip about %s', (text, expected, gradeText) => {
  expect(gradeText(text)).toMatchObject({
    correct: true,
    tips: [expect.stringContaining(expected)],
  });
});

test.each([
  ['November 478 Charlie Papa', ['digit:9'], gradeRegistration],
  ['November 49 Charlie Papa', ['digit:7'], gradeRegistration],
  ['November 479', ['letter:C', 'letter:P'], gradeRegistration],
  [
    'traffic 4:00 3 miles eastbound Piper',
    ['clock', 'direction'],
    gradeAdvisory,
  ],
  ['runway 27R line up and wait', ['callsign', 'runway'], gradeLineUp],
])('"%s" fails only %j', (text, expected, gradeText) => {
  expect(listWrongKeys(gradeText(text))).toEqual(expected);
});

test.each([
  ['toothbrush', true, gradePapa],
  ['Peter', false, gradePapa],
  ['P', false, gradePapa],
  ['Quebec', false, gradePapa],
  ['November 479 toothbrush Papa', true, gradeRegistration],
  ['November 479 Harley proper', true, gradeRegistration],
  ['November 478 toothbrush Papa', false, gradeRegistration],
  ['November 49 Charlie Papa good day', false, gradeRegistration],
  [`${CALLSIGN} runway 27L hullabaloo`, true, gradeLineUp],
  [`${CALLSIGN} runway 27R hullabaloo`, false, gradeLineUp],
  [`${CALLSIGN} goes runway 27L`, true, gradeCrossing],
  [`${CALLSIGN} goes runway 27R`, false, gradeCrossing],
])('"%s" offers a retry: %s', (text, canRetry, gradeText) => {
  expect(gradeText(text)).toMatchObject({ correct: false, canRetry });
});

test.each([
  ['27L', true],
  ['27R', false],
])(
  'an allowed addition that names runway %s passes: %s',
  (runway, expected) => {
    const gradeText = bindGrader(gradeCall, {
      seat: 'controller',
      aircraft: { callsign: 'N472CP', type: 'C172' },
      instructions: [
        { phrase: 'read_back_hold_instructions', slots: { runway: '27L' } },
      ],
      allowedPhrases: ['hold_short'],
    });
    const text = `${CALLSIGN} hold short of runway ${runway}, read back hold instructions`;
    expect(gradeText(text).correct).toBe(expected);
  },
);

test('the wrong word is highlighted in the transcript', () => {
  expect(
    gradeRegistration('November 478, Charlie Papa.').heardSegments,
  ).toEqual([
    { text: 'November 47', correct: true },
    { text: '8', correct: false },
    { text: ', Charlie Papa.', correct: true },
  ]);
});

test.each([
  ['fillers alone', 'um, okay'],
  ['a withdrawn answer', 'Papa, disregard'],
  ['text over 2,000 characters', 'Papa '.repeat(401)],
])('%s is not graded', (_, text) => {
  expect(gradePapa(text)).toMatchObject({ status: 'empty', correct: false });
});
