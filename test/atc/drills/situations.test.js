import {
  getBearing,
  getDistance,
  getTurnAngle,
  ORIGIN,
} from '../../../src/atc/geometry';
import {
  formatCall,
  getCallFragments,
} from '../../../src/atc/radio/formatCall';
import {
  getClockPosition,
  getDirection,
} from '../../../src/atc/radio/trafficPosition';
import { RUNWAYS, TAXIWAYS } from '../../../src/atc/tower/airport';
import { createAllItems } from './phraseItems';

const ITEMS = Array.from({ length: 12 }, (_, seed) =>
  createAllItems(seed),
).flat();
const CONTROLLER_ITEMS = ITEMS.filter(({ call }) => call.seat === 'controller');

const getPromptText = ({ context, cue, task }) =>
  [context, cue?.written, task].join(' ');

/** Returns { slots, map, call } for each instruction of one of `phrases`. */
const findCases = (...phrases) => {
  const cases = ITEMS.flatMap(({ call, map }) =>
    call.instructions
      .filter(({ phrase }) => phrases.includes(phrase))
      .map(({ slots }) => ({ slots, map, call })),
  );
  expect(cases.length).toBeGreaterThan(0);
  return cases;
};

test('no prompt or answer has a missing value', () => {
  const texts = ITEMS.map(
    item =>
      `${getPromptText(item)} ${item.cue?.spoken ?? ''} ${
        formatCall(item.call).written
      }`,
  );
  expect(texts.filter(text => /undefined|NaN|[{}]/.test(text))).toEqual([]);
});

test('a spoken cue has no digit for the voice to read as a group', () => {
  expect(ITEMS.filter(({ cue }) => /\d/.test(cue?.spoken))).toEqual([]);
});

test("a controller's prompt states each value that the answer repeats", () => {
  const repeatedSlots = [
    'runway',
    'frequency',
    'heading',
    'code',
    'type',
    'position',
    'side',
    'destination',
    'request',
    'portion',
    'jet',
    'distance',
  ];
  const missingValues = CONTROLLER_ITEMS.flatMap(item =>
    getCallFragments(item.call).filter(
      ({ slot, written }) =>
        repeatedSlots.includes(slot) && !getPromptText(item).includes(written),
    ),
  );
  expect(missingValues).toEqual([]);
});

test("a controller's task has no two consecutive words of the wording", () => {
  const leakedPairs = CONTROLLER_ITEMS.flatMap(({ call, task }) => {
    const words = getCallFragments(call).map(({ slot, written }) =>
      slot ? '#' : written,
    );
    return words
      .slice(1)
      .map((word, index) => `${words[index]} ${word}`.toLowerCase())
      .filter(pair => task.toLowerCase().includes(pair));
  });
  expect(leakedPairs).toEqual([]);
});

test('27L has left traffic and 27R has right traffic', () => {
  const entries = findCases('enter_base', 'enter_downwind').map(
    ({ slots }) => `${slots.runway} ${slots.side}`,
  );
  expect(new Set(entries)).toEqual(new Set(['27L left', '27R right']));
});

test('only the taxi route to 27R holds short of 27L', () => {
  const routes = findCases('taxi_to_runway')
    .filter(({ call }) => call.seat === 'controller')
    .map(({ call }) => formatCall(call).written.split('Niner Ground, ')[1]);
  expect(new Set(routes)).toEqual(
    new Set([
      'runway 27L, taxi via Echo, Alfa',
      'runway 27R, taxi via Echo, Alfa, hold short of runway 27L',
    ]),
  );
});

test('an aircraft told to cross is on that taxiway, facing the runway', () => {
  for (const { slots, map } of findCases('cross_runway')) {
    const crossing = {
      x: TAXIWAYS[slots.taxiway].x,
      y: RUNWAYS[slots.runway].y,
    };
    expect(getBearing(map.aircraft, crossing)).toBe(map.aircraft.heading);
  }
});

test('an assigned heading is reached by the shorter turn', () => {
  for (const { slots, map } of findCases('turn_heading')) {
    const angle = getTurnAngle(map.aircraft.heading, Number(slots.heading));
    expect(angle > 0 ? 'right' : 'left').toBe(slots.side);
  }
});

test('the map shows traffic at the called clock position and distance', () => {
  for (const { slots, map } of findCases('traffic_advisory', 'traffic_alert')) {
    const { aircraft, traffic } = map;
    expect(
      getClockPosition(getBearing(aircraft, traffic), aircraft.heading),
    ).toBe(slots.clock);
    expect(getDistance(aircraft, traffic)).toBeCloseTo(slots.distance);
  }
});

test('the map shows traffic flying in the called direction', () => {
  for (const { slots, map } of findCases('traffic_advisory')) {
    expect(getDirection(map.traffic.heading)).toBe(slots.direction);
  }
});

test('the map shows an inbound pilot at the reported position', () => {
  for (const { slots, map } of findCases('located_inbound')) {
    expect(getDistance(ORIGIN, map.aircraft)).toBeCloseTo(slots.distance);
    expect(getDirection(getBearing(ORIGIN, map.aircraft))).toBe(
      `${slots.compassPoint} bound`,
    );
  }
});

test('the map shows a two mile final two miles east of the threshold', () => {
  const { map } = ITEMS.find(
    item => item.map.description === 'on a two mile final for 27R',
  );
  const { threshold } = RUNWAYS['27R'];
  expect(map.aircraft).toMatchObject({
    x: threshold.x + 2,
    y: threshold.y,
    heading: 270,
  });
});

test('a transponder code is octal and not reserved', () => {
  for (const { slots } of findCases('squawk')) {
    expect(slots.code).toMatch(/^(?!12|7[567]|4000)[0-7]{4}$/);
  }
});
