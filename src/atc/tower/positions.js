import { ORIGIN, clampValue, getBearing, getDistance } from '../geometry';
import { spellCharacters } from '../radio/alphabet';
import { getDirection } from '../radio/trafficPosition';
import { getPatternRunway } from './aircraft';
import { getDistanceToGo } from './sequence';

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
