import fc from 'fast-check';
import {
  createTarget,
  moveTarget,
  SCOPE_RANGE_NM,
  TRACK_DURATION_SECONDS,
} from '../../../src/atc/drills/trafficTarget';
import { getDistance, movePoint, ORIGIN } from '../../../src/atc/geometry';
import { createRandom } from '../../../src/atc/random';
import { getTagBearing } from '../../../src/components/Drill/tagBearing';

// The tag's size on the smallest scope that numbers the hours.
const TAG = { offsetNm: 1.85, radiusNm: 1.35 };

test('a data tag covers neither the center nor the labels outside the rim', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.nat(359),
      fc.nat(TRACK_DURATION_SECONDS),
      (seed, bearing, seconds) => {
        const target = moveTarget(
          createTarget(createRandom(seed), { type: 'PA28', bearing }),
          seconds,
        );
        const tagCenter = movePoint(
          movePoint(ORIGIN, target.bearing, target.distanceNm),
          getTagBearing(target, TAG),
          TAG.offsetNm,
        );
        const distanceNm = getDistance(ORIGIN, tagCenter);
        expect(distanceNm).toBeGreaterThan(TAG.radiusNm);
        expect(distanceNm).toBeLessThanOrEqual(SCOPE_RANGE_NM - TAG.radiusNm);
      },
    ),
    { numRuns: 500 },
  );
});
