import { getTurnAngle, normalizeDegrees } from '../geometry';
import { DIRECTIONS } from './slots';

export const CLOCK_POSITIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
export const DEGREES_PER_HOUR = 30;
export const DEGREES_PER_OCTANT = 45;

const CLOCK_TOLERANCE_HOURS = 1;
const DISTANCE_TOLERANCE_NM = 1;

/** Returns the clock position, 1 to 12, of `bearing` relative to `ownHeading`. */
export const getClockPosition = (bearing, ownHeading) =>
  Math.round(normalizeDegrees(bearing - ownHeading) / DEGREES_PER_HOUR) || 12;

/** Returns the DIRECTIONS value of the octant that contains `heading`. */
export const getDirection = heading => {
  const octant = Math.round(normalizeDegrees(heading) / DEGREES_PER_OCTANT);
  return DIRECTIONS[octant % DIRECTIONS.length];
};

export const matchesClock = (spokenHour, actualHour) =>
  Math.abs(
    getTurnAngle(spokenHour * DEGREES_PER_HOUR, actualHour * DEGREES_PER_HOUR),
  ) <=
  CLOCK_TOLERANCE_HOURS * DEGREES_PER_HOUR;

export const matchesDistance = (spokenNm, actualNm) =>
  Math.abs(spokenNm - actualNm) <= DISTANCE_TOLERANCE_NM;
