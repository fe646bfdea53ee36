import {
  BASE_X,
  HOLD_LINE_OFFSET_NM,
  INNER_RUNWAY,
  RUNWAYS,
  RUNWAY_HEADING,
} from './airport';

/** The fields that are reset at the start of each circuit of the pattern. */
export const CIRCUIT_DEFAULTS = {
  // 'full_stop', 'touch_and_go', 'stop_and_go' or 'low_approach'
  clearance: null,
  baseX: BASE_X,
  isExtended: false,
  leaderCallsign: null,
  // The remaining turn of a three-sixty; a right turn is positive.
  orbitDegrees: 0,
  requestedReport: null,
  reportedCallIds: [],
  obeyedPhrases: [],
  readbackError: null,
};

/**
 * `state` is the aircraft's standing with the controller, and decides which
 * commands it accepts. `leg` is the part of its route that it is moving along.
 */
export const createAircraft = fields => ({
  heading: RUNWAY_HEADING,
  altitudeFt: 0,
  speedKt: 0,
  conflict: false,
  // 'full_stop', 'touch_and_go' or 'departure'
  intent: 'full_stop',
  ...CIRCUIT_DEFAULTS,
  entryLeg: null,
  isClosedTraffic: false,
  assignedHeading: RUNWAY_HEADING,
  // The direction of the turn to assignedHeading; 0 is the shorter one.
  turnSign: 0,
  taxiway: null,
  isCrossingCleared: false,
  isHoldingPosition: false,
  isHandoffPending: false,
  handoffSeconds: null,
  voiceIndex: 0,
  isContacted: false,
  isAbbreviated: false,
  // The call that awaits an answer: { id, callCount }.
  pendingCall: null,
  nextCallSeconds: 0,
  ...fields,
});

export const isOnGround = aircraft => aircraft.altitudeFt === 0;

// An altitude of zero means on the ground, which only touchdown may set.
export const MIN_AIRBORNE_ALTITUDE_FT = 1;

export const isInDepartureQueue = ({ leg }) =>
  leg === 'outbound' || leg === 'to_runway';

export const isHandedOff = ({ state }) =>
  state === 'handed_ground' || state === 'handed_departure';

// An aircraft that is stopped exactly on a hold line is clear of the runway.
const RUNWAY_HALF_WIDTH_NM = HOLD_LINE_OFFSET_NM - 0.001;

export const isOnRunway = (aircraft, runway) =>
  isOnGround(aircraft) &&
  Math.abs(aircraft.y - RUNWAYS[runway].y) < RUNWAY_HALF_WIDTH_NM;

/** True while the inner runway lies between a landed aircraft and the ramp. */
export const needsCrossing = aircraft =>
  isOnGround(aircraft) &&
  aircraft.y - RUNWAYS[INNER_RUNWAY].y >= RUNWAY_HALF_WIDTH_NM;

export const isClosedTrafficRefused = ({ obeyedPhrases }) =>
  obeyedPhrases.includes('unable_closed_traffic');

/** True if a pilot who will climb out again has no answer on closed traffic. */
export const needsClosedTraffic = aircraft =>
  aircraft.state === 'cleared_land' &&
  aircraft.clearance !== 'full_stop' &&
  !aircraft.isClosedTraffic &&
  !isClosedTrafficRefused(aircraft);

/** Returns the runway on whose side of the field the aircraft is flying. */
export const getPatternRunway = ({ y }) => RUNWAYS[y > 0 ? '27R' : '27L'];

export const findAircraft = (shift, callsign) =>
  shift.aircraft.find(aircraft => aircraft.callsign === callsign);

export const updateAircraft = (shift, callsign, changes) => ({
  ...shift,
  aircraft: shift.aircraft.map(aircraft =>
    aircraft.callsign === callsign ? { ...aircraft, ...changes } : aircraft,
  ),
});
