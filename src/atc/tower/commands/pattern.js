import { getPatternRunway } from '../aircraft';
import { BASE_X, RUNWAYS, RUNWAY_IDS, SHORT_APPROACH_BASE_X } from '../airport';
import { makeCircle } from './circle';
import {
  acceptCommand,
  matchesRunway,
  queryAssignedRunway,
  queryCommand,
  queryUnknownRunway,
} from './results';
import {
  APPROACH_STATES,
  ARRIVAL_STATES,
  CLOSED_TRAFFIC_STATES,
  FINAL_STATES,
  PRE_TAKEOFF_STATES,
} from './states';

const PROMPT_TURN_DISTANCE_NM = 0.5;

const queryPatternSide = ({ id, patternSide }) =>
  queryCommand(
    'confirm {side} traffic for {callsign}',
    { side: patternSide },
    `The pattern on the ${id} side of the field has ${patternSide} turns.`,
  );

const enterPattern = (aircraft, slots, entryLeg) => {
  const pattern = getPatternRunway(aircraft);
  const { side = pattern.patternSide } = slots;
  const runway = matchesRunway(slots.runway, aircraft.runway)
    ? aircraft.runway
    : slots.runway;
  if (!RUNWAY_IDS.includes(runway)) {
    return queryUnknownRunway();
  }
  if (side !== pattern.patternSide) {
    return queryPatternSide(pattern);
  }
  if (runway !== aircraft.runway && FINAL_STATES.includes(aircraft.state)) {
    return queryAssignedRunway(aircraft);
  }
  const runwayChanges =
    runway === aircraft.runway
      ? {}
      : { runway, clearance: null, readbackError: null };
  return acceptCommand(
    { ...runwayChanges, entryLeg: aircraft.entryLeg && entryLeg },
    { slots: { side, runway } },
  );
};

const defineEntry = (entryLeg, statesOnLeg) => ({
  fullTowerStates: ['inbound_vfr', ...statesOnLeg],
  hint: 'A pattern entry is for an aircraft that has not joined yet.',
  execute: (aircraft, slots) => enterPattern(aircraft, slots, entryLeg),
});

const getBaseLegChanges = baseX => ({
  isExtended: false,
  leaderCallsign: null,
  baseX,
});

const turnBase = (aircraft, slots, { isFullTower }) => {
  const pattern = getPatternRunway(aircraft);
  const { side = pattern.patternSide } = slots;
  if (side !== pattern.patternSide) {
    return queryPatternSide(pattern);
  }
  if (!matchesRunway(slots.runway, aircraft.runway)) {
    return queryAssignedRunway(aircraft);
  }
  if (aircraft.state === 'base') {
    return acceptCommand();
  }
  const baseX = isFullTower ? SHORT_APPROACH_BASE_X : BASE_X;
  return acceptCommand(
    getBaseLegChanges(baseX),
    baseX - aircraft.x > PROMPT_TURN_DISTANCE_NM
      ? { hint: 'The pilot will turn once far enough past the threshold.' }
      : {},
  );
};

const approveClosedTraffic = (aircraft, slots) => {
  const runway = RUNWAYS[aircraft.runway];
  const { side = runway.patternSide } = slots;
  if (side !== runway.patternSide) {
    return queryPatternSide(runway);
  }
  return matchesRunway(slots.runway, runway.id)
    ? acceptCommand({ isClosedTraffic: true }, { slots: { runway: runway.id } })
    : queryAssignedRunway(aircraft);
};

const definePatternSide = side => ({
  states: ['go_around'],
  fullTowerStates: CLOSED_TRAFFIC_STATES,
  hint: 'That is for an aircraft that will fly the pattern.',
  execute: (aircraft, { runway }) =>
    aircraft.state === 'inbound_vfr'
      ? enterPattern(aircraft, { runway, side }, 'downwind')
      : approveClosedTraffic(aircraft, { runway, side }),
});

export const PATTERN_COMMANDS = {
  extend_downwind: {
    states: ['pattern_downwind'],
    hint: 'Only an aircraft on the downwind can extend it.',
    execute: () => acceptCommand({ isExtended: true }),
  },
  turn_base: {
    states: ['pattern_downwind', 'base'],
    hint: 'Only an aircraft on the downwind can turn base.',
    execute: turnBase,
  },
  enter_downwind: defineEntry('downwind', ['pattern_downwind']),
  enter_base: defineEntry('base', ['base']),
  make_straight_in: defineEntry('final', ['inbound_ils', ...FINAL_STATES]),
  make_right_traffic: definePatternSide('right'),
  make_left_traffic: definePatternSide('left'),
  make_short_approach: {
    fullTowerStates: ['pattern_downwind'],
    hint: 'A short approach starts from the downwind.',
    execute: () => acceptCommand(getBaseLegChanges(SHORT_APPROACH_BASE_X)),
  },
  make_circle: {
    fullTowerStates: APPROACH_STATES,
    hint: 'Only an aircraft on its way in to land can circle.',
    execute: makeCircle,
  },
  closed_traffic_approved: {
    fullTowerStates: CLOSED_TRAFFIC_STATES,
    hint: 'Approve closed traffic before a takeoff or a touch-and-go.',
    execute: approveClosedTraffic,
  },
  unable_closed_traffic: {
    fullTowerStates: [
      ...APPROACH_STATES,
      ...PRE_TAKEOFF_STATES,
      'touch_and_go',
      'departing',
    ],
    hint: 'Refuse closed traffic before a takeoff or a touch-and-go.',
    execute: () => acceptCommand({ isClosedTraffic: false }),
  },
  report_position: {
    states: ARRIVAL_STATES,
    hint: 'Only an aircraft on its way in to land can report that.',
    execute: (aircraft, { position = null }) =>
      acceptCommand({ requestedReport: position }),
  },
};
