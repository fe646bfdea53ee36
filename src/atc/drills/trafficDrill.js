import { normalizeDegrees } from '../geometry';
import { AIRCRAFT_TYPE_CODES } from '../radio/aircraftTypes';
import { generateCallsign } from '../radio/callsigns';
import { formatCall, formatCallParts } from '../radio/formatCall';
import { formatSlot } from '../radio/slotFormats';
import {
  CLOCK_POSITIONS,
  DEGREES_PER_HOUR,
  getClockPosition,
  getDirection,
} from '../radio/trafficPosition';
import { collectElementScores } from './elementScores';
import { gradeTrafficCall } from './grading/gradeTrafficCall';
import {
  createTarget,
  moveTarget,
  TRACK_DURATION_SECONDS,
} from './trafficTarget';
import { getWeaknessWeight } from './weights';

const MAX_BEARING_OFFSET_DEGREES = 6;

/** Returns the slot values of the advisory for `item`, in spoken order. */
export const getAdvisorySlots = ({ ownHeading, target }) => ({
  clock: getClockPosition(target.bearing, ownHeading),
  distance: Math.round(target.distanceNm),
  direction: getDirection(target.heading),
  type: target.type,
  altitude: target.altitudeFt,
});

const pickClockPosition = ({ random, elementStats, previousItem }) => {
  const previousClock = previousItem && getAdvisorySlots(previousItem).clock;
  return random.pickWeightedItem(
    CLOCK_POSITIONS.filter(clock => clock !== previousClock),
    clock => getWeaknessWeight(elementStats[`clock:${clock}`]),
  );
};

const createItem = context => {
  const { random, options } = context;
  const ownType = random.pickItem(AIRCRAFT_TYPE_CODES);
  const ownHeading = random.drawInteger(1, 36) * 10;
  const relativeBearing =
    pickClockPosition(context) * DEGREES_PER_HOUR +
    random.drawInteger(-MAX_BEARING_OFFSET_DEGREES, MAX_BEARING_OFFSET_DEGREES);
  return {
    callForm: options.callForm,
    aircraft: { callsign: generateCallsign(random), type: ownType },
    ownHeading,
    target: createTarget(random, {
      type: random.pickItem(
        AIRCRAFT_TYPE_CODES.filter(type => type !== ownType),
      ),
      bearing: normalizeDegrees(ownHeading + relativeBearing),
    }),
  };
};

const getPrompt = item => {
  const { type, clock } = getAdvisorySlots(item);
  return `${type} at ${formatSlot('clock', clock).written}`;
};

const getModelAnswer = item => {
  const slots = getAdvisorySlots(item);
  const call = {
    seat: 'controller',
    aircraft: item.aircraft,
    instructions: [{ phrase: 'traffic_advisory', slots }],
  };
  return { ...formatCall(call), parts: formatCallParts(call) };
};

const gradeAnswer = (item, transcript, strictness) => {
  const { clock, direction, type, altitude } = getAdvisorySlots(item);
  const expected = {
    clock,
    // Rounded, so that floating-point error cannot decide a borderline answer.
    distanceNm: Number(item.target.distanceNm.toFixed(1)),
    direction,
    type,
    altitudeFt: altitude,
    aircraft: item.aircraft,
    callForm: item.callForm,
  };
  return gradeTrafficCall(expected, transcript, strictness);
};

const getElementScores = (item, grade) => {
  const scores = collectElementScores(grade);
  const { clock } = getAdvisorySlots(item);
  return { ...scores, [`clock:${clock}`]: Boolean(scores.clock) };
};

/** An item is { callForm, aircraft, ownHeading, target }. */
export const trafficDrill = {
  createItem,
  getItemCount: options => options.length,
  getPrompt,
  getModelAnswer,
  gradeAnswer,
  getElementScores,
  motion: {
    durationSeconds: TRACK_DURATION_SECONDS,
    moveItem: (item, elapsedSeconds) => ({
      ...item,
      target: moveTarget(item.target, elapsedSeconds),
    }),
  },
};
