import { getBearing, movePoint, ORIGIN } from '../../geometry';
import { spellCharacters } from '../../radio/alphabet';
import { SLOTS } from '../../radio/slots';
import { DEGREES_PER_OCTANT } from '../../radio/trafficPosition';
import {
  getHoldLine,
  INNER_RUNWAY,
  PARALLEL_TAXIWAY,
  RAMP,
  RUNWAY_END_X,
  RUNWAY_HEADING,
  RUNWAYS,
  TAXIWAYS,
  THRESHOLD_X,
} from '../../tower/airport';

// A location is { isOnGround, x, y, heading, description }, plus the slot
// values that a position report uses. `description` follows "You are".

export const FULL_LENGTH_TAXIWAY = 'A';

const HEADINGS = { north: 0, east: 90, south: 180 };
// Distance from an aircraft's center to the point where it stops or turns.
const NOSE_OFFSET_NM = 0.035;
const ROLLOUT_REMAINING_NM = 0.13;

const locateOnGround = (point, heading, description) => ({
  isOnGround: true,
  ...point,
  heading,
  description,
});

const locateInAir = (point, heading, description) => ({
  ...locateOnGround(point, heading, description),
  isOnGround: false,
});

// The offset keeps the aircraft's symbol off the ramp's label.
export const locateAtRamp = () =>
  locateOnGround(
    { ...RAMP, x: RAMP.x + NOSE_OFFSET_NM },
    HEADINGS.east,
    'parked at the ramp',
  );

export const locateTaxiingOut = () =>
  locateOnGround(
    { x: 0, y: PARALLEL_TAXIWAY.y },
    HEADINGS.east,
    `taxiing east on taxiway ${PARALLEL_TAXIWAY.id}`,
  );

const locateAtHoldLine = (runway, taxiway, sideSign, heading, description) => {
  const line = getHoldLine(runway, taxiway, sideSign);
  return locateOnGround(
    { ...line, y: line.y + sideSign * NOSE_OFFSET_NM },
    heading,
    `on taxiway ${taxiway}, ${description}`,
  );
};

export const locateBeforeRunway = (runway, taxiway = FULL_LENGTH_TAXIWAY) =>
  locateAtHoldLine(
    runway,
    taxiway,
    -1,
    HEADINGS.north,
    `at the line before ${runway}`,
  );

export const locateBetweenRunways = taxiway =>
  locateAtHoldLine(
    INNER_RUNWAY,
    taxiway,
    1,
    HEADINGS.south,
    'waiting between the runways',
  );

export const locateClearOfRunways = taxiway =>
  locateAtHoldLine(
    INNER_RUNWAY,
    taxiway,
    -1,
    HEADINGS.south,
    `just off ${INNER_RUNWAY}`,
  );

export const locateLinedUp = runway =>
  locateOnGround(
    { x: THRESHOLD_X - 2 * NOSE_OFFSET_NM, y: RUNWAYS[runway].y },
    RUNWAY_HEADING,
    `on ${runway}, about to take off`,
  );

export const locateRollingOut = (runway, nextTaxiway) =>
  locateOnGround(
    { x: TAXIWAYS[nextTaxiway].x + ROLLOUT_REMAINING_NM, y: RUNWAYS[runway].y },
    RUNWAY_HEADING,
    `slowing down after landing on ${runway}`,
  );

export const locateClimbingOut = (runway, distanceNm) =>
  locateInAir(
    { x: RUNWAY_END_X - distanceNm, y: RUNWAYS[runway].y },
    RUNWAY_HEADING,
    `climbing to the west after takeoff from ${runway}`,
  );

const locateInPattern = (runway, position, point, heading) =>
  locateInAir(
    { ...point, runway, position },
    heading,
    `on ${position.includes('mile') ? 'a ' : ''}${position} for ${runway}`,
  );

/** A `distanceNm` under one is short final. */
export const locateOnFinal = (runway, distanceNm) =>
  locateInPattern(
    runway,
    distanceNm < 1
      ? 'short final'
      : `${spellCharacters(distanceNm)} mile final`,
    { x: THRESHOLD_X + distanceNm, y: RUNWAYS[runway].y },
    RUNWAY_HEADING,
  );

/** An `x` of zero is midfield. */
export const locateOnDownwind = (runway, x = 0) => {
  const { patternSide, downwindY } = RUNWAYS[runway];
  return locateInPattern(
    runway,
    `${x === 0 ? 'midfield ' : ''}${patternSide} downwind`,
    { x, y: downwindY },
    HEADINGS.east,
  );
};

/** Returns the middle of `leg`, which is 'crosswind' or 'base'. */
export const locateOnLeg = (runway, leg) => {
  const { patternSide, legs } = RUNWAYS[runway];
  const { from, to } = legs[leg];
  return locateInPattern(
    runway,
    `${patternSide} ${leg}`,
    { x: from.x, y: (from.y + to.y) / 2 },
    getBearing(from, to),
  );
};

export const locateInbound = (compassPoint, distance) => {
  const bearing =
    SLOTS.compassPoint.values.indexOf(compassPoint) * DEGREES_PER_OCTANT;
  const point = movePoint(ORIGIN, bearing, distance);
  return locateInAir(
    { ...point, compassPoint, distance },
    getBearing(point, ORIGIN),
    `${distance} miles ${compassPoint} of the airport`,
  );
};
