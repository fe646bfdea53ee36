import {
  getBearing,
  getDistance,
  movePoint,
  normalizeDegrees,
  ORIGIN,
} from '../geometry';
import { DIRECTIONS } from '../radio/slots';
import { DEGREES_PER_OCTANT } from '../radio/trafficPosition';

// A target is { type, altitudeFt, heading, bearing, distanceNm }. `bearing` and
// `distanceNm` are measured from the trainee's aircraft.

export const SCOPE_RANGE_NM = 6;
export const TRACK_DURATION_SECONDS = 90;

const TRACK_LENGTH_NM = 2;
const TRACK_SAMPLE_FRACTIONS = [0.25, 0.5, 0.75, 1];
const START_DISTANCES_NM = [2, 3, 4, 5];
const MIN_DISTANCE_NM = 1.6;
const MAX_DISTANCE_NM = 5.4;
// An octant border is 22.5 degrees from the octant's center.
const MAX_HEADING_OFFSET_DEGREES = 8;
const ALTITUDES_FT = [1200, 1500, 1800, 2000, 2300, 2500, 3000, 3500, 4500];

const moveAlongTrack = (target, trackFraction) => {
  const point = movePoint(
    movePoint(ORIGIN, target.bearing, target.distanceNm),
    target.heading,
    trackFraction * TRACK_LENGTH_NM,
  );
  return {
    ...target,
    bearing: getBearing(ORIGIN, point),
    distanceNm: getDistance(ORIGIN, point),
  };
};

const isTrackInRange = target =>
  TRACK_SAMPLE_FRACTIONS.every(trackFraction => {
    const { distanceNm } = moveAlongTrack(target, trackFraction);
    return distanceNm >= MIN_DISTANCE_NM && distanceNm <= MAX_DISTANCE_NM;
  });

/** Creates a target whose whole track is clear of the scope's center and edge. */
export const createTarget = (random, { type, bearing }) => {
  const heading = normalizeDegrees(
    random.drawInteger(0, DIRECTIONS.length - 1) * DEGREES_PER_OCTANT +
      random.drawInteger(
        -MAX_HEADING_OFFSET_DEGREES,
        MAX_HEADING_OFFSET_DEGREES,
      ),
  );
  const altitudeFt = random.pickItem(ALTITUDES_FT);
  const candidates = START_DISTANCES_NM.map(distanceNm => ({
    type,
    altitudeFt,
    heading,
    bearing,
    distanceNm,
  }));
  return random.pickItem(candidates.filter(isTrackInRange));
};

/**
 * Returns `target` after `elapsedSeconds`. It decelerates to the end of its
 * track, so it neither jumps nor leaves the scope.
 */
export const moveTarget = (target, elapsedSeconds) => {
  const remainingTimeFraction = Math.max(
    0,
    1 - elapsedSeconds / TRACK_DURATION_SECONDS,
  );
  return moveAlongTrack(target, 1 - remainingTimeFraction ** 2);
};
