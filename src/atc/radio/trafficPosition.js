import { normalizeDegrees } from '../geometry';
import { DIRECTIONS } from './slots';

export const CLOCK_POSITIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const DEGREES_PER_HOUR = 30;
export const DEGREES_PER_OCTANT = 45;

/** Returns the clock position, 1 to 12, of `bearing` relative to `ownHeading`. */
export const getClockPosition = (bearing, ownHeading) =>
  Math.round(normalizeDegrees(bearing - ownHeading) / DEGREES_PER_HOUR) || 12;

/** Returns the DIRECTIONS value of the octant that contains `heading`. */
export const getDirection = heading => {
  const octant = Math.round(normalizeDegrees(heading) / DEGREES_PER_OCTANT);
  return DIRECTIONS[octant % DIRECTIONS.length];
};
