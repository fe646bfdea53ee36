import { ORIGIN, getDistance } from '../../geometry';
import { AIRCRAFT_TYPES } from '../../radio/aircraftTypes';
import {
  getPatternRunway,
  isOnRunway,
  isClosedTrafficRefused,
  needsClosedTraffic,
} from '../aircraft';
import { BASE_X, RUNWAYS, RUNWAY_END_X } from '../airport';
import { getTrafficSlots } from '../positions';
import { LANDING_SEPARATION_NM } from '../separation';
import {
  FINAL_LENGTH_NM,
  estimateArrival,
  findSequenceIndex,
  getCommittedArrivals,
  getDistanceToGo,
  getEarliestBaseX,
  planSequence,
} from '../sequence';
import { PRIORITIES, createAdvice } from './advice';
import { hasLinedUpAircraft } from './runwayOccupancy';

// With a smaller gap, the mile is lost while the leader slows on the runway.
const MIN_LANDING_GAP_SECONDS = 55;
const SEPARATION_MARGIN_NM = 0.08;
const OCCUPIED_RUNWAY_SECONDS = 20;
const SEQUENCING_START_X = -0.3;

// JO 7110.65 3-9-3: about half a mile beyond the runway end.
const HANDOFF_DISTANCE_NM = Math.abs(RUNWAY_END_X) + 0.5;

const ENTRY_PHRASES = {
  downwind: 'enter_downwind',
  base: 'enter_base',
  final: 'make_straight_in',
};

const adviseGoAround = (shift, aircraft) => {
  const own = estimateArrival(aircraft);
  const isTooClose = getCommittedArrivals(shift.aircraft, aircraft.runway).some(
    other =>
      other.distanceNm < own.distanceNm &&
      (own.seconds - other.seconds < MIN_LANDING_GAP_SECONDS ||
        own.distanceNm - other.distanceNm <
          LANDING_SEPARATION_NM + SEPARATION_MARGIN_NM),
  );
  if (isTooClose) {
    return createAdvice(PRIORITIES.safety, 'Too close to the one ahead', {
      go_around: {},
    });
  }
  const isOccupied =
    own.seconds < OCCUPIED_RUNWAY_SECONDS &&
    shift.aircraft.some(other => isOnRunway(other, aircraft.runway));
  return isOccupied
    ? createAdvice(PRIORITIES.safety, 'The runway is not clear', {
        go_around: { reason: 'traffic on the runway' },
      })
    : null;
};

const adviseClearance = (shift, aircraft) => {
  const { runway, intent, state } = aircraft;
  const closedTraffic = {
    closed_traffic_approved: { side: RUNWAYS[runway].patternSide },
  };
  if (needsClosedTraffic(aircraft)) {
    return createAdvice(
      PRIORITIES.reply,
      'It wants to stay in the pattern',
      closedTraffic,
    );
  }
  const isDue =
    aircraft.pendingCall || getDistanceToGo(aircraft) <= FINAL_LENGTH_NM;
  if (aircraft.clearance || !isDue) {
    return null;
  }
  // JO 7110.65 3-9-4: no landing clearance while an aircraft is lined up.
  if (hasLinedUpAircraft(shift, runway)) {
    return (
      aircraft.pendingCall &&
      createAdvice(PRIORITIES.reply, 'A departure is on its runway', {
        continue_traffic_holding: { runway },
      })
    );
  }
  const priority =
    state === 'final' ? PRIORITIES.landing : PRIORITIES.clearance;
  return intent === 'touch_and_go'
    ? createAdvice(priority, 'It wants a touch-and-go', {
        ...(!isClosedTrafficRefused(aircraft) && closedTraffic),
        cleared_touch_and_go: { runway },
      })
    : createAdvice(priority, 'It needs a landing clearance', {
        cleared_to_land: { runway },
      });
};

const adviseDownwind = (shift, aircraft) => {
  const sequence = planSequence(shift.aircraft, aircraft.runway);
  const index = findSequenceIndex(sequence, aircraft);
  const { leader } = sequence[index];
  if (aircraft.isExtended) {
    return !leader && getEarliestBaseX(aircraft) > BASE_X
      ? createAdvice(PRIORITIES.sequence, 'There is room on final now', {
          turn_base: {},
        })
      : null;
  }
  if (
    !leader ||
    aircraft.leaderCallsign ||
    (aircraft.x < SEQUENCING_START_X && !aircraft.pendingCall)
  ) {
    return null;
  }
  return createAdvice(
    PRIORITIES.sequence,
    `It would be too close to the ${AIRCRAFT_TYPES[leader.type].name}`,
    shift.isFullTower
      ? {
          follow_traffic: {
            sequence: String(index + 1),
            ...getTrafficSlots(leader),
          },
        }
      : { extend_downwind: {} },
  );
};

const adviseReply = aircraft => {
  if (!aircraft.pendingCall) {
    return null;
  }
  const side = getPatternRunway(aircraft).patternSide;
  if (aircraft.state === 'inbound_vfr') {
    return createAdvice(
      PRIORITIES.clearance,
      'Tell it how to join the pattern',
      {
        [ENTRY_PHRASES[aircraft.entryLeg]]: { side, runway: aircraft.runway },
      },
    );
  }
  const position = {
    inbound_ils: 'three mile final',
    pattern_downwind: `${side} base`,
  }[aircraft.state];
  return createAdvice(PRIORITIES.reply, 'It can keep coming', {
    continue: {},
    ...(position && { report_position: { position } }),
  });
};

export const getAirborneAdvice = (shift, aircraft) => {
  switch (aircraft.state) {
    case 'final':
    case 'cleared_land':
      return (
        adviseGoAround(shift, aircraft) ?? adviseClearance(shift, aircraft)
      );
    case 'base':
      return shift.isFullTower
        ? adviseClearance(shift, aircraft)
        : adviseReply(aircraft);
    case 'pattern_downwind':
      return adviseDownwind(shift, aircraft) ?? adviseReply(aircraft);
    case 'inbound_ils':
    case 'inbound_vfr':
      return adviseReply(aircraft);
    case 'departing':
      return getDistance(ORIGIN, aircraft) > HANDOFF_DISTANCE_NM
        ? createAdvice(
            PRIORITIES.handoff,
            'It is half a mile past the runway',
            {
              contact_departure: {},
            },
          )
        : null;
    default:
      return null;
  }
};
