import fc from 'fast-check';
import {
  createTarget,
  moveTarget,
  SCOPE_RANGE_NM,
} from '../../../src/atc/drills/trafficTarget';
import {
  getBearing,
  getDistance,
  getTurnAngle,
  movePoint,
  ORIGIN,
} from '../../../src/atc/geometry';
import { getDirection } from '../../../src/atc/radio/trafficPosition';
import { createRandom } from '../../../src/atc/random';

const targetArbitrary = fc
  .tuple(fc.integer(), fc.nat(359))
  .map(([seed, bearing]) =>
    createTarget(createRandom(seed), { type: 'PA28', bearing }),
  );
const secondsArbitrary = fc.oneof(fc.nat(120), fc.nat(86400));

const assertForAllTargets = assertion =>
  fc.assert(fc.property(targetArbitrary, secondsArbitrary, assertion), {
    numRuns: 500,
  });

const getPointAfter = (target, seconds) => {
  const { bearing, distanceNm } = moveTarget(target, seconds);
  return movePoint(ORIGIN, bearing, distanceNm);
};

test('a target stays clear of the center and the rim at any time', () => {
  assertForAllTargets((target, seconds) => {
    const { distanceNm } = moveTarget(target, seconds);
    expect(distanceNm).toBeGreaterThan(1.5);
    expect(distanceNm).toBeLessThan(SCOPE_RANGE_NM - 0.5);
  });
});

test('a heading is at least 14 degrees from an octant border', () => {
  assertForAllTargets(({ heading }) => {
    expect(getDirection(heading - 14)).toBe(getDirection(heading + 14));
  });
});

test('a target moves along its heading', () => {
  assertForAllTargets((target, seconds) => {
    const track = getBearing(
      getPointAfter(target, 0),
      getPointAfter(target, seconds + 1),
    );
    expect(getTurnAngle(track, target.heading)).toBeCloseTo(0);
  });
});

test('a target moves less than 0.05 NM in any second', () => {
  assertForAllTargets((target, seconds) => {
    const stepNm = getDistance(
      getPointAfter(target, seconds),
      getPointAfter(target, seconds + 1),
    );
    expect(stepNm).toBeLessThan(0.05);
  });
});
