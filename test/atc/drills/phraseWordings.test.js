import { createFlightItems } from '../../../src/atc/drills/flights';
import { phraseDrill } from '../../../src/atc/drills/phraseDrill';
import { createPhraseItem } from '../../../src/atc/drills/phraseItem';
import { SITUATIONS } from '../../../src/atc/drills/situations';
import { createScene } from '../../../src/atc/drills/situations/scene';
import { formatCallsign } from '../../../src/atc/radio/callsigns';
import { gradeText } from './drillHelpers';

// Selects the first item, the lower bound and false, so each situation is fixed.
const fakeRandom = {
  pickItem: items => items[0],
  drawInteger: min => min,
  drawBoolean: () => false,
};

const gradeSituation = (seat, phrase, text) => {
  const scene = createScene(fakeRandom, {
    aircraft: { callsign: 'N472CP', type: 'C172' },
    runway: '27R',
  });
  const situation = SITUATIONS[phrase](scene);
  const item = createPhraseItem({ phrase, scene, situation, seat });
  return gradeText(phraseDrill, item, text);
};

const PASSED = { correct: true, feedback: null };

test.each([
  ['cross_runway', 'cross runway 27 left at taxiway Alpha without delay'],
  ['hold_short', 'hold short of runway 27 right, traffic one mile final'],
  ['hold_short', 'hold short runway 27 right, landing traffic'],
  ['read_back_hold_instructions', 'read back hold short instructions'],
  [
    'taxi_to_runway',
    'runway 27R, taxi via taxiways Echo and Alpha, hold short of runway 27L',
  ],
  ['exit_runway', 'if able turn left on Bravo, hold short of runway 27L'],
  ['cleared_for_takeoff', 'wind 230 at 4, runway 27R, cleared for takeoff'],
  ['contact_ground', 'contact ground point seven'],
  ['enter_downwind', 'enter a right downwind runway 27 right'],
  ['make_straight_in', 'straight-in approved, runway 27 right'],
  ['follow_traffic', 'number 2, follow the Piper on a 2 mile final'],
  [
    'parallel_traffic',
    'traffic, Piper on left base, landing the parallel runway',
  ],
  ['extend_downwind', 'extend downwind, tower will call your base'],
  ['turn_base', 'turn base leg now'],
  ['turn_base', 'turn right base'],
  ['turn_base', 'runway 27 right, base approved'],
  ['cleared_for_the_option', 'runway 27 right, option approved'],
  ['cleared_low_approach', 'runway 27 right, cleared for the low approach'],
  [
    'cancel_takeoff_clearance',
    'hold position, cancel takeoff clearance, vehicle on the runway',
  ],
  ['unable_option', 'unable option, make a full stop'],
  ['go_around', 'go around'],
  ['go_around', 'go around, make right traffic'],
  [
    'closed_traffic_approved',
    'right closed traffic approved, report midfield downwind',
  ],
  ['request_approved', 'approved as requested'],
  ['squawk_vfr', 'squawk one two zero zero'],
  ['caution_wake_turbulence', 'caution wake turbulence, departing Gulfstream'],
  ['taxi_to_parking', 'taxi via Bravo, Echo to parking'],
  ['contact_ground', 'contact Niner Ground one two one point seven'],
  ['contact_departure', 'contact Niner Departure'],
  ['altimeter', 'Niner altimeter two niner six five'],
  [
    'read_back_hold_instructions',
    'read back hold instructions, hold short of runway 27 left',
  ],
  [
    'squawk_vfr',
    'radar service terminated, squawk VFR, frequency change approved',
  ],
  ['frequency_change_approved', 'squawk VFR, frequency change approved'],
  ['go_around', 'go around, I say again, go around'],
])('%s accepts the controller\'s "%s"', (phrase, text) => {
  expect(
    gradeSituation('controller', phrase, `Cessna 472 Charlie Papa, ${text}`),
  ).toMatchObject(PASSED);
});

test.each([
  ['request_taxi', 'Ground', 'on the ramp with Alpha, ready to taxi'],
  [
    'request_taxi',
    '9 ground',
    'student pilot, at the ramp, request taxi, I have information Alpha',
  ],
  [
    'request_taxi',
    'Niner Ground',
    'parked at the ramp, would like to taxi, information Alpha',
  ],
  [
    'request_taxi',
    'Ground',
    'at the ramp with Alpha, ready to taxi, VFR westbound',
  ],
  ['request_departure', 'Tower', 'runway 27 right, ready for departure, VFR'],
  ['request_departure', 'Tower', 'runway 27R, holding short, ready to go'],
  ['request_departure', 'Tower', 'ready for takeoff runway 27 right'],
  [
    'request_departure',
    'Niner Tower',
    'holding short 27R at Alpha, ready to go',
  ],
  [
    'request_closed_traffic',
    'Niner Tower',
    'runway 27 right, ready for departure, staying in the pattern, with Alpha',
  ],
  [
    'request_landing',
    'Niner Tower',
    '10 miles to the northwest at 2,500 with Alpha, inbound full stop',
  ],
  [
    'request_landing',
    'Niner Tower',
    '10 northwest of the airport, request landing, information Alpha received',
  ],
  [
    'request_landing',
    'Niner Tower',
    'ten miles northwest, would like to land, with Alpha',
  ],
  ['located_midfield', 'Niner Tower', 'midfield downwind'],
  [
    'request_touch_and_go',
    'Tower',
    'right downwind 27 right for a touch and go',
  ],
  ['request_parking', 'Niner Ground', 'on taxiway Bravo, taxi to parking'],
])('%s accepts the pilot\'s "%s, callsign, %s"', (phrase, facility, text) => {
  expect(
    gradeSituation(
      'pilot',
      phrase,
      `${facility}, Cessna 472 Charlie Papa, ${text}`,
    ),
  ).toMatchObject(PASSED);
});

test.each([
  ['contact_ground', 'over to ground'],
  ['hold_short', '27 right, holding short'],
  ['turn_heading', 'right to 290'],
  ['taxi_to_runway', 'runway 27 right, hold short of runway 27 left'],
  [
    'taxi_to_runway',
    'taxi to runway 27R via Echo Alpha, hold short runway 27L',
  ],
  ['change_runway', 'change to runway 27L, runway 27L cleared to land'],
  ['report_position', 'will report midfield downwind'],
  ['continue', 'continue, report one mile final'],
  ['continue', 'continuing'],
  ['follow_traffic', 'traffic in sight'],
  ['follow_traffic', 'number 2, following the Piper, traffic in sight'],
  ['cancel_takeoff_clearance', 'cancelling takeoff clearance'],
  ['fly_runway_heading', 'fly runway heading'],
  ['turn_base', 'turning right base'],
  ['stand_by', 'roger'],
  ['remain_outside', 'remain outside Delta airspace and standby'],
  ['caution_wake_turbulence', 'caution wake turbulence'],
  ['unable_request', 'unable right turn, roger'],
  ['follow_traffic', 'number 2, Piper in sight'],
  ['cancel_takeoff_clearance', 'holding position, takeoff clearance cancelled'],
  ['closed_traffic_approved', 'right traffic'],
])('%s accepts the readback "%s"', (phrase, text) => {
  expect(
    gradeSituation('pilot', phrase, `${text}, Cessna 2 Charlie Papa`),
  ).toMatchObject(PASSED);
});

test.each([
  [
    'Who you call',
    'Niner Tower, Cessna 472CP, at the ramp, ready to taxi, with Alpha',
  ],
  ['Who you are', 'Niner Ground, at the ramp, ready to taxi, with Alpha'],
  ['Where you are', 'Niner Ground, Cessna 472CP, ready to taxi, with Alpha'],
  ['What you want', 'Niner Ground, Cessna 472CP, at the ramp, with Alpha'],
  [
    'ATIS letter',
    'Niner Ground, Cessna 472CP, at the ramp, ready to taxi, with Bravo',
  ],
])('a first call fails on "%s" alone', (label, text) => {
  const { elements } = gradeSituation('pilot', 'request_taxi', text);
  expect(elements.filter(element => !element.correct)).toMatchObject([
    { label },
  ]);
});

test.each([
  ['controller', 'Cessna 472CP, make right traffic'],
  ['pilot', 'Roger, Cessna 472CP'],
])('a pattern entry from the %s fails without its runway', (seat, text) => {
  expect(
    gradeSituation(seat, 'make_right_traffic', text).elements,
  ).toContainEqual(expect.objectContaining({ key: 'runway', correct: false }));
});

test("an arrival's entry readback may shorten the point to report", () => {
  const item = createFlightItems('arrival', 1)[1];
  const { spoken } = formatCallsign(item.call.aircraft, 'full');
  const text = `right downwind 27 right, report midfield, ${spoken}`;
  expect(gradeText(phraseDrill, item, text)).toMatchObject(PASSED);
});

test('a wrong route fails when it precedes the destination', () => {
  const text = 'Cessna 472CP, taxi via Delta, Echo to parking';
  expect(gradeSituation('controller', 'taxi_to_parking', text).correct).toBe(
    false,
  );
});

test('"traffic in sight" fails when the pilot sees no traffic', () => {
  const text = 'Traffic in sight, Cessna 2 Charlie Papa';
  expect(gradeSituation('pilot', 'traffic_advisory', text).correct).toBe(false);
});

test.each([
  ['pilot', 'repeat_requested'],
  ['controller', 'graded'],
])('"say again" from the %s has the status %s', (seat, expectedStatus) => {
  const text = 'Cessna 2 Charlie Papa, say again';
  expect(gradeSituation(seat, 'go_around', text).status).toBe(expectedStatus);
});
