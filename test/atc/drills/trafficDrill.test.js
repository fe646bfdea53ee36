import fc from 'fast-check';
import {
  getAdvisorySlots,
  trafficDrill,
} from '../../../src/atc/drills/trafficDrill';
import { generateItems, gradeText } from './drillHelpers';

const ITEM_COUNT = 1200;
const ITEM = {
  callForm: 'short',
  aircraft: { callsign: 'N472CP', type: 'C172' },
  ownHeading: 40,
  target: {
    type: 'PA28',
    altitudeFt: 2500,
    heading: 270,
    bearing: 100,
    distanceNm: 3,
  },
};
const SHORT_CALL = "traffic two o'clock three miles westbound Piper";

const clocks = generateItems(trafficDrill, {
  count: ITEM_COUNT,
  elementStats: { 'clock:8': { attempts: 5, correct: 0 } },
}).map(item => getAdvisorySlots(item).clock);

const scoreText = (item, text) =>
  trafficDrill.getElementScores(item, gradeText(trafficDrill, item, text));

test('the model answer is the full FAA form', () => {
  expect(trafficDrill.getModelAnswer(ITEM).written).toBe(
    "Cessna 2CP, traffic, 2 o'clock, 3 miles, westbound, Piper, 2,500",
  );
});

test('the short form scores four elements and the clock position', () => {
  expect(scoreText(ITEM, SHORT_CALL.replace('west', 'east'))).toEqual({
    clock: true,
    distance: true,
    direction: false,
    type: true,
    'clock:2': true,
  });
});

test('the full form also requires callsign and altitude', () => {
  expect(scoreText({ ...ITEM, callForm: 'full' }, SHORT_CALL)).toMatchObject({
    callsign: false,
    altitude: false,
  });
});

test('draws a weak clock position more than twice as often as the average', () => {
  const weakCount = clocks.filter(clock => clock === 8).length;
  expect(weakCount).toBeGreaterThan((2 * ITEM_COUNT) / 12);
});

test('never draws a clock position twice in succession', () => {
  expect(clocks.filter((clock, index) => clock === clocks[index - 1])).toEqual(
    [],
  );
});

test('the distance tolerance applies to the unrounded distance', () => {
  const item = { ...ITEM, target: { ...ITEM.target, distanceNm: 4.4 } };
  expect(scoreText(item, SHORT_CALL).distance).toBe(false);
});

test('the model answer passes wherever the target has moved', () => {
  const options = { callForm: 'full' };
  fc.assert(
    fc.property(fc.integer(), fc.nat(120), (seed, seconds) => {
      const [initialItem] = generateItems(trafficDrill, {
        count: 1,
        seed,
        options,
      });
      const item = trafficDrill.motion.moveItem(initialItem, seconds);
      const { spoken } = trafficDrill.getModelAnswer(item);
      expect(gradeText(trafficDrill, item, spoken, 'strict').correct).toBe(
        true,
      );
    }),
  );
});
