import { normalizeDegrees } from '../../geometry';
import { createAircraft } from '../aircraft';
import {
  BASE_X,
  DEPARTURE_TAXIWAY,
  PARALLEL_TAXIWAY,
  RUNWAYS,
} from '../airport';
import { getProfileAltitude, getProfileSpeed } from '../motion/flight';
import { FLIGHT_LEGS } from '../motion/flightLegs';
import { GROUND_LEGS, selectExit } from '../motion/groundLegs';

// `offsetY` is the distance from the centerline, on the side of the pattern.
const AIRBORNE_DEFAULTS = {
  inbound_ils: { leg: 'final', x: 6, offsetY: 0 },
  inbound_vfr: { leg: 'entry', entryLeg: 'downwind', x: -2.4, offsetY: 2.6 },
  pattern_downwind: { leg: 'downwind', x: 0, offsetY: 1.2 },
  base: { leg: 'base', x: BASE_X, offsetY: 0.8 },
  final: { leg: 'final', x: 2.5, offsetY: 0 },
  cleared_land: { leg: 'final', x: 1.2, offsetY: 0, clearance: 'full_stop' },
  go_around: { leg: 'upwind', x: -0.5, offsetY: 0 },
};

const ARRIVAL_GROUND_LEGS = {
  landed: 'exit',
  holding_short: 'to_crossing',
  crossing: 'to_crossing',
  taxi: 'to_parallel',
  handed_ground: 'to_parallel',
};

// Where ground control hands a departure over, east of all arrival routes.
const DEPARTURE_START = { x: 0.33, y: PARALLEL_TAXIWAY.y, heading: 90 };

const spawnAirborne = fields => {
  const { offsetY, ...resolvedFields } = {
    ...AIRBORNE_DEFAULTS[fields.state],
    ...fields,
  };
  const { y, sideSign } = RUNWAYS[fields.runway];
  const aircraft = createAircraft({
    ...resolvedFields,
    y: y + sideSign * offsetY,
  });
  return {
    ...aircraft,
    heading: normalizeDegrees(FLIGHT_LEGS[aircraft.leg].getHeading(aircraft)),
    altitudeFt: getProfileAltitude(aircraft),
    speedKt: getProfileSpeed(aircraft),
  };
};

const spawnAtLegEnd = fields => {
  const { x, y } = GROUND_LEGS[fields.leg].getTarget(fields);
  return createAircraft({ ...fields, x, y });
};

const spawnDeparture = fields => {
  const departure = { taxiway: DEPARTURE_TAXIWAY, ...fields };
  return fields.state === 'taxi_out'
    ? createAircraft({ ...departure, ...DEPARTURE_START, leg: 'outbound' })
    : spawnAtLegEnd({ ...departure, leg: 'to_runway', heading: 0 });
};

/**
 * Creates an aircraft from { callsign, type, state, runway }, at a plausible
 * position for its state. Further fields override the defaults.
 */
export const spawnAircraft = (fields, traffic) => {
  const { state, intent } = fields;
  if (state in AIRBORNE_DEFAULTS) {
    return spawnAirborne(fields);
  }
  if (intent === 'departure') {
    return spawnDeparture(fields);
  }
  return spawnAtLegEnd({
    leg: ARRIVAL_GROUND_LEGS[state],
    heading: 180,
    taxiway: selectExit(fields, traffic),
    isCrossingCleared: state === 'crossing',
    ...fields,
  });
};
