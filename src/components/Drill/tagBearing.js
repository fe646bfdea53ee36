import { SCOPE_RANGE_NM } from '../../atc/drills/trafficTarget';
import { clampValue, getDistance, movePoint, ORIGIN } from '../../atc/geometry';

// Degrees from the target's heading, in order of preference. None covers the arrow.
const CANDIDATE_ANGLES = [90, -90, 135, -135, 180, 55, -55];
const OWN_SYMBOL_RADIUS_NM = 0.6;

/**
 * Returns the bearing from `target` to the center of its data tag, which is
 * `offsetNm` away. A tag of `radiusNm` there covers neither the trainee's
 * aircraft nor the labels around the scope.
 */
export const getTagBearing = (target, { offsetNm, radiusNm }) => {
  const targetPoint = movePoint(ORIGIN, target.bearing, target.distanceNm);
  const minDistanceNm = OWN_SYMBOL_RADIUS_NM + radiusNm;
  const maxDistanceNm = SCOPE_RANGE_NM - radiusNm;
  const bearings = CANDIDATE_ANGLES.map(angle => target.heading + angle);
  const overlapsNm = bearings.map(bearing => {
    const distanceNm = getDistance(
      ORIGIN,
      movePoint(targetPoint, bearing, offsetNm),
    );
    return Math.abs(
      distanceNm - clampValue(distanceNm, minDistanceNm, maxDistanceNm),
    );
  });
  return bearings[overlapsNm.indexOf(Math.min(...overlapsNm))];
};
