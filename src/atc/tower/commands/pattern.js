import { movePoint } from '../../geometry';
import { getPatternRunway } from '../aircraft';
import { BASE_X, RUNWAYS, RUNWAY_IDS, isInsideMap } from '../airport';
import { getBaseTurnChanges } from '../motion/flightLegs';
import { getTurnRadius } from '../performance';
import { getPosition } from '../positions';
import { planSequence } from '../sequence';
import {
  acceptCommand,
  matchesRunway,
  queryCommand,
  queryUnknownRunway,
  refuseCommand,
  reportNegativeContact,
} from './results';
import {
  APPROACH_STATES,
  ARRIVAL_STATES,
  PRE_TAKEOFF_STATES,
  UPWIND_STATES,
} from './states';

const SHORT_APPROACH_BASE_X = 1.2;
const PROMPT_TURN_DISTANCE_NM = 0.5;
const MIN_ORBIT_ALTITUDE_FT = 500;
const ORBIT_MARGIN_NM = 0.35;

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

const turnBase = (aircraft, earliestX) => {
  const isEarly = earliestX - aircraft.x > PROMPT_TURN_DISTANCE_NM;
  return acceptCommand(
    { isExtended: false, leaderCallsign: null, baseX: earliestX },
    isEarly
      ? { hint: 'The pilot will turn once far enough past the threshold.' }
      : {},
  );
};

const followTraffic = (aircraft, slots, shift) => {
  const sequence = planSequence(shift.aircraft, aircraft.runway).map(
    estimate => estimate.aircraft,
  );
  const ownIndex = sequence.findIndex(
    other => other.callsign === aircraft.callsign,
  );
  const others = sequence.filter((other, index) => index !== ownIndex);
  // A downwind aircraft can wait for anyone who is not behind it on the downwind.
  const candidates = others.filter(
    (other, index) =>
      other.type === (slots.type ?? other.type) &&
      (ownIndex < 0 ||
        index < ownIndex ||
        (aircraft.leg === 'downwind' && other.leg !== 'downwind')),
  );
  const leader =
    candidates.findLast(other => getPosition(other).includes(slots.position)) ??
    candidates.at(-1);
  if (!leader) {
    return reportNegativeContact(
      `No such aircraft is ahead of it for ${aircraft.runway}.`,
    );
  }
  return acceptCommand(
    { leaderCallsign: leader.callsign, isExtended: false },
    {
      slots: {
        sequence: slots.sequence ?? String(others.indexOf(leader) + 2),
        type: leader.type,
        position: slots.position ?? getPosition(leader),
      },
    },
  );
};

const makeCircle = (aircraft, slots) => {
  const insideTurn = getPatternRunway(aircraft).patternSide;
  const outsideTurn = insideTurn === 'left' ? 'right' : 'left';
  const { side = outsideTurn, turn = 'three-sixty' } = slots;
  const sign = side === 'right' ? 1 : -1;
  const center = movePoint(
    aircraft,
    aircraft.heading + sign * 90,
    getTurnRadius(aircraft),
  );
  const details = { slots: { side, turn } };
  if (aircraft.orbitDegrees !== 0) {
    return refuseCommand('Let the pilot finish this turn first.');
  }
  if (aircraft.altitudeFt < MIN_ORBIT_ALTITUDE_FT) {
    return refuseCommand('It is too low to circle.');
  }
  if (!isInsideMap(center, ORBIT_MARGIN_NM)) {
    return refuseCommand('That turn would leave your airspace.');
  }
  if (turn === 'three-sixty') {
    return acceptCommand({ orbitDegrees: sign * 360 }, details);
  }
  if (
    aircraft.leg !== 'downwind' ||
    side !== outsideTurn ||
    aircraft.x < SHORT_APPROACH_BASE_X
  ) {
    return refuseCommand(
      'A two seventy turns away from the runway, late on the downwind.',
    );
  }
  return acceptCommand(
    {
      ...getBaseTurnChanges(aircraft),
      baseX: aircraft.x,
      orbitDegrees: sign * 270,
    },
    details,
  );
};

export const PATTERN_COMMANDS = {
  extend_downwind: {
    states: ['pattern_downwind'],
    hint: 'Only an aircraft on the downwind can extend it.',
    execute: () => acceptCommand({ isExtended: true }),
  },
  turn_base: {
    states: ['pattern_downwind', 'base'],
    hint: 'Only an aircraft on the downwind can turn base.',
    execute: (aircraft, slots, { isFullTower }) =>
      aircraft.state === 'base'
        ? acceptCommand()
        : turnBase(aircraft, isFullTower ? SHORT_APPROACH_BASE_X : BASE_X),
  },
  enter_downwind: defineEntry('downwind', ['pattern_downwind']),
  enter_base: defineEntry('base', ['base']),
  make_straight_in: defineEntry('final', ['inbound_ils']),
  make_right_traffic: {
    ...defineEntry('downwind', ['pattern_downwind', ...UPWIND_STATES]),
    states: ['go_around'],
    execute: (aircraft, slots) =>
      enterPattern(aircraft, { ...slots, side: 'right' }, 'downwind'),
  },
  follow_traffic: {
    fullTowerStates: APPROACH_STATES,
    hint: 'Only an aircraft on its way in to land can follow another.',
    execute: followTraffic,
  },
  make_short_approach: {
    fullTowerStates: ['pattern_downwind'],
    hint: 'A short approach starts from the downwind.',
    execute: () =>
      acceptCommand({
        isExtended: false,
        leaderCallsign: null,
        baseX: SHORT_APPROACH_BASE_X,
      }),
  },
  make_circle: {
    fullTowerStates: APPROACH_STATES,
    hint: 'Only an aircraft on its way in to land can circle.',
    execute: makeCircle,
  },
  closed_traffic_approved: {
    fullTowerStates: [...ARRIVAL_STATES, 'touch_and_go', ...PRE_TAKEOFF_STATES],
    hint: 'Approve closed traffic before a takeoff or a touch-and-go.',
    execute: ({ runway }, { side = RUNWAYS[runway].patternSide }) =>
      side === RUNWAYS[runway].patternSide
        ? acceptCommand({ isClosedTraffic: true })
        : queryPatternSide(RUNWAYS[runway]),
  },
  report_position: {
    states: ARRIVAL_STATES,
    hint: 'Only an aircraft on its way in to land can report that.',
    execute: (aircraft, { position }) =>
      acceptCommand({
        requestedReport: position?.replace('midfield ', '') ?? null,
      }),
  },
};
