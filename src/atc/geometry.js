// Points are { x, y } in nautical miles, with x east and y north.
// Headings and bearings are degrees clockwise from north.

export const FEET_PER_NM = 6076;
export const ORIGIN = { x: 0, y: 0 };

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the equivalent angle in [0, 360). */
export const normalizeDegrees = degrees => ((degrees % 360) + 360) % 360;

/** Returns the shorter turn in [-180, 180); a right turn is positive. */
export const getTurnAngle = (fromHeading, toHeading) =>
  normalizeDegrees(toHeading - fromHeading + 180) - 180;

export const getDistance = (from, to) =>
  Math.hypot(to.x - from.x, to.y - from.y);

export const getBearing = (from, to) =>
  normalizeDegrees(
    Math.atan2(to.x - from.x, to.y - from.y) / RADIANS_PER_DEGREE,
  );

export const movePoint = (point, heading, distance) => ({
  x: point.x + Math.sin(heading * RADIANS_PER_DEGREE) * distance,
  y: point.y + Math.cos(heading * RADIANS_PER_DEGREE) * distance,
});

export const clampValue = (value, min, max) =>
  Math.min(max, Math.max(min, value));
