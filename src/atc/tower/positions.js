import {
  ORIGIN,
  clampValue,
  getBearing,
  getDistance,
  getTurnAngle,
} from '../geometry';
import { spellCharacters } from '../radio/alphabet';
import { getDirection, matchesDistance } from '../radio/trafficPosition';
import { getPatternRunway, isOnGround } from './aircraft';
import { getDistanceToGo } from './sequence';

const TURN_TOLERANCE_DEGREES = 70;
const SHORT_FINAL_NM = 0.8;
const MAX_REPORTED_FINAL_NM = 6;

export const getFinalMiles = aircraft =>
  clampValue(Math.round(getDistanceToGo(aircraft)), 1, MAX_REPORTED_FINAL_NM);

export const isOnShortFinal = aircraft =>
  aircraft.leg === 'final' && getDistanceToGo(aircraft) < SHORT_FINAL_NM;

/** Returns the value of the `position` slot for an airborne aircraft. */
export const getPosition = aircraft => {
  const leg = aircraft.entryLeg ?? aircraft.leg;
  switch (leg) {
    case 'final':
      return isOnShortFinal(aircraft)
        ? 'short final'
        : `${spellCharacters(getFinalMiles(aircraft))} mile final`;
    case 'downwind':
    case 'base':
      return `${getPatternRunway(aircraft).patternSide} ${leg}`;
    default:
      return leg === 'crosswind' ? leg : 'upwind';
  }
};

/** Returns the slots with which a controller points an arrival out to others. */
export const getTrafficSlots = aircraft => ({
  type: aircraft.type,
  position: getPosition(aircraft),
});

// The index of each word is its distance in miles.
const FINAL_DISTANCE_WORDS = [
  'short',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
];

const PREVIOUS_LEGS = {
  base: { leg: 'downwind', headings: [90] },
  final: { leg: 'base', headings: [0, 180] },
};

// A call begun before a turn names the leg that the aircraft is leaving.
const isTurningFrom = (aircraft, leg) =>
  PREVIOUS_LEGS[aircraft.leg]?.leg === leg &&
  PREVIOUS_LEGS[aircraft.leg].headings.some(
    heading =>
      Math.abs(getTurnAngle(aircraft.heading, heading)) <
      TURN_TOLERANCE_DEGREES,
  );

/** True if a `position` slot value describes the aircraft, to within a mile. */
export const matchesPosition = (aircraft, position = getPosition(aircraft)) => {
  const words = position.split(' ');
  const leg = words.at(-1);
  const side = words.find(word => word === 'left' || word === 'right');
  const miles = FINAL_DISTANCE_WORDS.indexOf(words[0]);
  return (
    (getPosition(aircraft).endsWith(leg) || isTurningFrom(aircraft, leg)) &&
    (!side || side === getPatternRunway(aircraft).patternSide) &&
    (miles < 0 || matchesDistance(miles, getFinalMiles(aircraft)))
  );
};

/** True once the aircraft is at the position that it was told to report. */
export const isAtRequestedPosition = aircraft => {
  const { entryLeg, requestedReport, x } = aircraft;
  if (!requestedReport || entryLeg || isOnGround(aircraft)) {
    return false;
  }
  return (
    getPosition(aircraft).includes(requestedReport.replace('midfield ', '')) &&
    (!requestedReport.startsWith('midfield') || x >= ORIGIN.x)
  );
};

/** Returns the slots with which an airborne pilot reports a position. */
export const getPositionSlots = aircraft => ({
  position: getPosition(aircraft),
  distance:
    aircraft.leg === 'final'
      ? getFinalMiles(aircraft)
      : Math.round(getDistance(ORIGIN, aircraft)),
  compassPoint: getDirection(getBearing(ORIGIN, aircraft)).replace(
    / ?bound/,
    '',
  ),
});
