import { getDistance } from '../geometry';
import { getPatternRunway } from './aircraft';
import { BASE_X, CROSSWIND_X, RUNWAYS, THRESHOLD_X } from './airport';
import {
  PERFORMANCE,
  SECONDS_PER_HOUR,
  TURN_DEGREES_PER_SECOND,
  getTurnRadius,
} from './performance';

/** Inside this distance an arrival is on final, at its final speed. */
export const FINAL_LENGTH_NM = 3.5;

// Both gaps are needed to keep 1 NM until the leader has left the runway.
const SEQUENCE_GAP_NM = 1.4;
const SEQUENCE_GAP_SECONDS = 80;

// A 90-degree turn is this much shorter than the corner that it cuts.
const CORNER_NM = 0.1;

const ENTRY_FIXES = {
  downwind: { x: -0.9, offsetY: 2.3 },
  base: { x: BASE_X + 0.3, offsetY: 2.3 },
  final: { x: 5, offsetY: 0.8 },
};

/** Returns the point at which an inbound aircraft joins its `entryLeg`. */
export const getEntryFix = aircraft => {
  const { x, offsetY } = ENTRY_FIXES[aircraft.entryLeg];
  return { x, y: offsetY * getPatternRunway(aircraft).sideSign };
};

/** Returns the x of the base leg, if no further delay is applied. */
export const getEarliestBaseX = aircraft =>
  aircraft.leg === 'downwind'
    ? Math.max(aircraft.baseX, aircraft.x + getTurnRadius(aircraft))
    : aircraft.baseX;

/** Returns the flying distance to the threshold of an airborne aircraft. */
export const getDistanceToGo = aircraft => {
  const { x, y, leg } = aircraft;
  if (leg === 'final') {
    return x - THRESHOLD_X;
  }
  if (leg === 'entry') {
    const fix = getEntryFix(aircraft);
    return (
      getDistance(aircraft, fix) +
      getDistanceToGo({ ...aircraft, ...fix, leg: aircraft.entryLeg })
    );
  }
  const runwayY = RUNWAYS[aircraft.runway].y;
  const baseX = getEarliestBaseX(aircraft);
  const finalNm = baseX - THRESHOLD_X - CORNER_NM;
  if (leg === 'base') {
    return Math.abs(y - runwayY) + finalNm;
  }
  const { downwindY } = getPatternRunway(aircraft);
  const fromBaseTurnNm = Math.abs(downwindY - runwayY) - CORNER_NM + finalNm;
  if (leg === 'downwind') {
    return Math.hypot(baseX - x, y - downwindY) + fromBaseTurnNm;
  }
  const toDownwindNm = Math.abs(x - CROSSWIND_X) + Math.abs(y - downwindY);
  return toDownwindNm + (baseX - CROSSWIND_X) + fromBaseTurnNm;
};

export const isStraightIn = ({ leg, entryLeg }) =>
  (entryLeg ?? leg) === 'final';

/** Returns { aircraft, distanceNm, seconds } to the threshold, undelayed. */
export const estimateArrival = aircraft => {
  const { downwindKt, baseKt, finalKt } = PERFORMANCE[aircraft.type];
  const distanceNm = getDistanceToGo(aircraft);
  const alignedNm = isStraightIn(aircraft)
    ? distanceNm
    : getEarliestBaseX(aircraft) - THRESHOLD_X;
  const { y, downwindY } = RUNWAYS[aircraft.runway];
  const descentNm = Math.min(distanceNm, alignedNm + Math.abs(downwindY - y));
  const finalNm = Math.min(alignedNm, FINAL_LENGTH_NM);
  const hours =
    finalNm / finalKt +
    (descentNm - finalNm) / baseKt +
    (distanceNm - descentNm) / downwindKt;
  const orbitSeconds =
    Math.abs(aircraft.orbitDegrees) / TURN_DEGREES_PER_SECOND;
  return {
    aircraft,
    distanceNm,
    seconds: hours * SECONDS_PER_HOUR + orbitSeconds,
  };
};

const isSpacedBehind = (follower, leader) =>
  follower.distanceNm - leader.distanceNm >= SEQUENCE_GAP_NM &&
  follower.seconds - leader.seconds >= SEQUENCE_GAP_SECONDS;

/** True if two results of estimateArrival can land in either order. */
export const areSpaced = (first, second) =>
  isSpacedBehind(first, second) || isSpacedBehind(second, first);

/** True for an arrival that has no downwind left to extend. */
export const isCommitted = ({ leg, entryLeg }) =>
  ['base', 'final'].includes(entryLeg ?? leg);

const compareSeconds = (first, second) => first.seconds - second.seconds;

/** Returns the estimates of the committed arrivals to `runway`, next first. */
export const getCommittedArrivals = (traffic, runway) =>
  traffic
    .filter(aircraft => aircraft.runway === runway && isCommitted(aircraft))
    .map(estimateArrival)
    .sort(compareSeconds);

const estimateSequencedArrival = (aircraft, sequence) =>
  sequence.reduce((estimate, other) => {
    const mustFollow =
      other.aircraft.leg === 'downwind' ||
      other.aircraft.callsign === aircraft.leaderCallsign;
    const isSpaced = mustFollow
      ? isSpacedBehind(estimate, other)
      : areSpaced(estimate, other);
    if (isSpaced) {
      return estimate;
    }
    return {
      aircraft,
      leader: other.aircraft,
      distanceNm: Math.max(
        estimate.distanceNm,
        other.distanceNm + SEQUENCE_GAP_NM,
      ),
      seconds: Math.max(estimate.seconds, other.seconds + SEQUENCE_GAP_SECONDS),
    };
  }, estimateArrival(aircraft));

/**
 * Returns the landing order of `runway` as estimates. Each downwind aircraft
 * takes the first gap that fits; its `leader` is set if it needs a delay.
 */
export const planSequence = (traffic, runway) =>
  traffic
    .filter(other => other.runway === runway && other.leg === 'downwind')
    .sort((first, second) => second.x - first.x)
    .reduce(
      (sequence, aircraft) =>
        [...sequence, estimateSequencedArrival(aircraft, sequence)].sort(
          compareSeconds,
        ),
      getCommittedArrivals(traffic, runway),
    );

/** Returns the index of an aircraft in a result of planSequence, or -1. */
export const findSequenceIndex = (sequence, { callsign }) =>
  sequence.findIndex(({ aircraft }) => aircraft.callsign === callsign);

/** Returns the aircraft for which a downwind `aircraft` must delay its base. */
export const findLeader = (traffic, aircraft) => {
  const sequence = planSequence(traffic, aircraft.runway);
  return sequence[findSequenceIndex(sequence, aircraft)]?.leader;
};
