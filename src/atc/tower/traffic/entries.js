import { getDistance } from '../../geometry';
import { AIRCRAFT_TYPE_CODES } from '../../radio/aircraftTypes';
import { isOnGround } from '../aircraft';
import { BASE_X, INNER_RUNWAY } from '../airport';
import { areSpaced, estimateArrival, isStraightIn } from '../sequence';
import { spawnAircraft } from './spawn';

const ILS_ENTRIES = [
  { state: 'inbound_ils', x: 6.9 },
  { state: 'inbound_ils', x: 5.5 },
];

const ARRIVALS_ENTRIES = [
  ...ILS_ENTRIES,
  { state: 'pattern_downwind', x: -1.7, offsetY: 1.8 },
  { state: 'pattern_downwind', x: -0.4, offsetY: 1.8 },
];

const FULL_TOWER_ENTRIES = [
  ...ILS_ENTRIES,
  { state: 'inbound_vfr', entryLeg: 'downwind' },
  { state: 'inbound_vfr', entryLeg: 'base', x: 5 },
  { state: 'inbound_vfr', entryLeg: 'final', x: 7.1, offsetY: 1.4 },
];

const MIN_ENTRY_DISTANCE_NM = 1.3;
const MIN_TAXI_DISTANCE_NM = 0.07;

// Beyond this x, a downwind aircraft is under 45 seconds from its base turn.
const LATE_DOWNWIND_X = 0.5;

const canBeDelayed = ({ leg, entryLeg, x }) =>
  ['upwind', 'crosswind', 'downwind'].includes(entryLeg ?? leg) &&
  x < LATE_DOWNWIND_X;

// Only a pattern aircraft and a straight-in can be spaced by a later base turn.
const canBeSequenced = (first, second) =>
  (isStraightIn(first) && canBeDelayed(second)) ||
  (isStraightIn(second) && canBeDelayed(first));

const assessArrival = (aircraft, traffic) => {
  const estimate = estimateArrival(aircraft);
  const others = traffic.filter(
    other => other.runway === aircraft.runway && !isOnGround(other),
  );
  const unspaced = others.filter(
    other =>
      other.leg !== 'departure' && !areSpaced(estimate, estimateArrival(other)),
  );
  // An extended downwind crosses the base entry, and needs the next gap on final.
  const isDownwindExtended = others.some(
    other => other.leg === 'downwind' && other.x > BASE_X,
  );
  const isSafe =
    others.every(
      other => getDistance(aircraft, other) > MIN_ENTRY_DISTANCE_NM,
    ) &&
    unspaced.every(other => canBeSequenced(aircraft, other)) &&
    (canBeDelayed(aircraft) || !isDownwindExtended);
  return { aircraft, isSafe, needsSequencing: unspaced.length > 0 };
};

/**
 * Returns an arrival to one of `runways` that can be kept separated, preferring
 * one that needs sequencing, or null if there is none.
 */
export const selectArrival = (shift, fields, runways, random) => {
  const entries = shift.isFullTower ? FULL_TOWER_ENTRIES : ARRIVALS_ENTRIES;
  const candidates = runways
    .flatMap(runway => entries.map(entry => ({ ...fields, ...entry, runway })))
    .flatMap(entry => AIRCRAFT_TYPE_CODES.map(type => ({ ...entry, type })))
    .map(entry => assessArrival(spawnAircraft(entry), shift.aircraft))
    .filter(candidate => candidate.isSafe);
  const preferred = candidates.filter(candidate => candidate.needsSequencing);
  const pool = preferred.length > 0 ? preferred : candidates;
  return pool.length > 0 ? random.pickItem(pool).aircraft : null;
};

/** Returns a departure, or null while its starting point is occupied. */
export const selectDeparture = (shift, fields, random) => {
  const aircraft = spawnAircraft({
    ...fields,
    type: random.pickItem(AIRCRAFT_TYPE_CODES),
    state: 'taxi_out',
    runway: INNER_RUNWAY,
  });
  const isOccupied = shift.aircraft.some(
    other =>
      isOnGround(other) && getDistance(aircraft, other) < MIN_TAXI_DISTANCE_NM,
  );
  return isOccupied ? null : aircraft;
};
