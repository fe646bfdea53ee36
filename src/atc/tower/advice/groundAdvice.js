import { isOnRunway, needsCrossing } from '../aircraft';
import { FREQUENCIES, INNER_RUNWAY } from '../airport';
import { getParkingRoute } from '../commands/ground';
import { getTrafficSlots } from '../positions';
import { isCommitted } from '../sequence';
import { PRIORITIES, createAdvice } from './advice';
import { getLineUpTrafficSlots, getRunwayOccupancy } from './runwayOccupancy';

// The time that each use of the runway takes, plus time to say it.
const CROSSING_GAP_SECONDS = 55;
const TAKEOFF_GAP_SECONDS = 75;
const LINED_UP_TAKEOFF_GAP_SECONDS = 50;

const RUNWAY_SLOTS = { runway: INNER_RUNWAY };
const CONTACT_GROUND = { contact_ground: { frequency: FREQUENCIES.ground } };

const adviseHold = (aircraft, { occupants, arrivals: [nextArrival] }) => {
  if (!aircraft.pendingCall || aircraft.state !== 'holding_short') {
    return null;
  }
  const traffic =
    occupants.length === 0 && nextArrival && getTrafficSlots(nextArrival);
  return createAdvice(PRIORITIES.reply, `${INNER_RUNWAY} is not free yet`, {
    hold_short: { ...RUNWAY_SLOTS, ...traffic },
  });
};

const adviseCrossing = (shift, aircraft) => {
  const occupancy = getRunwayOccupancy(shift, aircraft);
  const isFree =
    occupancy.occupants.length === 0 &&
    occupancy.arrivalSeconds > CROSSING_GAP_SECONDS;
  if (!isFree && aircraft.state !== 'crossing') {
    return adviseHold(aircraft, occupancy);
  }
  return createAdvice(
    PRIORITIES.runway,
    `There is time to cross ${INNER_RUNWAY}`,
    {
      cross_runway: { ...RUNWAY_SLOTS, taxiway: aircraft.taxiway },
      ...CONTACT_GROUND,
    },
  );
};

const adviseDeparture = (shift, aircraft) => {
  const occupancy = getRunwayOccupancy(shift, aircraft);
  const isLinedUp = aircraft.state === 'line_up';
  // A departure that is queued behind this one does not block it.
  const occupants = occupancy.occupants.filter(
    other =>
      !(
        isLinedUp &&
        other.intent === 'departure' &&
        other.x >= aircraft.x &&
        other.y <= aircraft.y
      ),
  );
  const gapSeconds =
    aircraft.leg === 'line_up'
      ? LINED_UP_TAKEOFF_GAP_SECONDS
      : TAKEOFF_GAP_SECONDS;
  const isFree =
    occupants.length === 0 &&
    !occupancy.isDepartureClose &&
    occupancy.arrivalSeconds > gapSeconds;
  // The line-up lesson is failed by a takeoff clearance from the hold line.
  const isLineUpLesson = shift.lesson?.remaining[0].state === 'line_up';
  if (isFree && !isLineUpLesson) {
    return createAdvice(
      PRIORITIES.runway,
      'The runway is free for a departure',
      {
        cleared_for_takeoff: RUNWAY_SLOTS,
      },
    );
  }
  const canLineUp =
    !isLinedUp &&
    occupants.every(({ leg }) =>
      ['rollout', 'exit', 'takeoff'].includes(leg),
    ) &&
    !occupancy.arrivals.some(
      arrival => isCommitted(arrival) || arrival.clearance,
    );
  return canLineUp
    ? createAdvice(PRIORITIES.runway, 'It can wait on the runway', {
        line_up_and_wait: { ...RUNWAY_SLOTS, ...getLineUpTrafficSlots(shift) },
      })
    : adviseHold(aircraft, occupancy);
};

const adviseTaxi = aircraft => {
  const taxi = {
    taxi_to_parking: {
      destination: 'parking',
      route: getParkingRoute(aircraft),
    },
  };
  return needsCrossing(aircraft)
    ? createAdvice(
        PRIORITIES.handoff,
        `Its way to the ramp crosses ${INNER_RUNWAY}`,
        { ...taxi, hold_short: RUNWAY_SLOTS },
      )
    : createAdvice(PRIORITIES.handoff, 'It is clear of the runway', {
        ...taxi,
        ...CONTACT_GROUND,
      });
};

export const getGroundAdvice = (shift, aircraft) => {
  const { state, intent, isHoldingPosition } = aircraft;
  if (intent === 'departure') {
    if (state === 'taxi_out' && isHoldingPosition) {
      return createAdvice(PRIORITIES.handoff, 'It can move up to the runway', {
        hold_short: RUNWAY_SLOTS,
      });
    }
    return state === 'holding_short' || state === 'line_up'
      ? adviseDeparture(shift, aircraft)
      : null;
  }
  if (
    state === 'holding_short' ||
    (state === 'crossing' && isHoldingPosition)
  ) {
    return adviseCrossing(shift, aircraft);
  }
  if (
    isHoldingPosition ||
    (state === 'landed' && !isOnRunway(aircraft, aircraft.runway))
  ) {
    return adviseTaxi(aircraft);
  }
  return state === 'taxi' && !needsCrossing(aircraft)
    ? createAdvice(
        PRIORITIES.handoff,
        'It has no runway left to cross',
        CONTACT_GROUND,
      )
    : null;
};
