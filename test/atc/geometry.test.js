import { getBearing, getTurnAngle, movePoint } from '../../src/atc/geometry';

const ORIGIN = { x: 0, y: 0 };

test.each([
  [350, 10, 20],
  [10, 350, -20],
])('the turn from %i to %i is %i degrees', (from, to, expected) => {
  expect(getTurnAngle(from, to)).toBe(expected);
});

test('a point to the west has bearing 270', () => {
  expect(getBearing(ORIGIN, { x: -2, y: 0 })).toBe(270);
});

test('moving on heading 090 increases x', () => {
  expect(movePoint(ORIGIN, 90, 2).x).toBeCloseTo(2);
});
