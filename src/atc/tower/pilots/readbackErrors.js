import { restoreRandom } from '../../random';
import { isOnRunway, updateAircraft } from '../aircraft';
import { INNER_RUNWAY, getParallelRunway } from '../airport';
import { isClearancePhrase } from '../commands/instructions';
import { raiseConflict } from '../conflicts';
import { recordEvent } from '../debrief';
import { formatControllerCall } from '../formatting';
import { findLastLogEntry } from '../log';
import { getScenario } from '../scenarios';
import { getDistanceToGo, isCommitted } from '../sequence';

const READBACK_REFERENCE = 'JO 7110.65 2-4-3';

const MIN_ERROR_INTERVAL_SECONDS = 150;

// The time from a wrong readback until the pilot acts on it.
const CORRECTION_WINDOW_SECONDS = 20;

// Leaves room to change runway after the correction window.
const MIN_WRONG_RUNWAY_DISTANCE_NM = 1.4;

// Each error has the wrong `readback` and the controller's `correction`. It is
// null if `instructions` give no occasion for it.
const createWrongRunwayError = (aircraft, instructions) => {
  const clearance = instructions.find(({ phrase }) =>
    isClearancePhrase(phrase),
  );
  if (
    !clearance ||
    !isCommitted(aircraft) ||
    getDistanceToGo(aircraft) < MIN_WRONG_RUNWAY_DISTANCE_NM
  ) {
    return null;
  }
  const runway = getParallelRunway(aircraft.runway);
  return {
    kind: 'wrong_runway',
    title: 'read back the wrong runway',
    correction: [
      { ...clearance, slots: { runway: aircraft.runway }, isCorrection: true },
    ],
    readback: instructions.map(({ phrase, slots }) => ({
      phrase,
      slots: { ...slots, runway },
    })),
  };
};

const createOmittedHoldError = (aircraft, instructions) => {
  const readback = instructions.filter(({ phrase }) => phrase !== 'hold_short');
  if (readback.length === instructions.length) {
    return null;
  }
  return {
    kind: 'omitted_hold',
    title: 'did not read back “hold short”',
    correction: [{ phrase: 'read_back_hold_instructions', slots: {} }],
    readback,
  };
};

/**
 * Returns { shift, readback }, where `readback` is `instructions` or, at the
 * scenario's error rate, a wrong version.
 */
export const drawReadback = (shift, aircraft, instructions) => {
  const error =
    shift.elapsedSeconds >= shift.nextReadbackErrorSeconds &&
    (createWrongRunwayError(aircraft, instructions) ??
      createOmittedHoldError(aircraft, instructions));
  if (!error) {
    return { shift, readback: instructions };
  }
  const random = restoreRandom(shift.randomState);
  const isWrong = random.drawBoolean(getScenario(shift).readbackErrorRate);
  const drawn = { ...shift, randomState: random.getState() };
  if (!isWrong) {
    return { shift: drawn, readback: instructions };
  }
  const { readback, ...errorFields } = error;
  const readbackError = {
    ...errorFields,
    assignedRunway: aircraft.runway,
    said: findLastLogEntry(shift, 'controller', aircraft.callsign).written,
    atSeconds: shift.elapsedSeconds,
    isActedOn: false,
  };
  return {
    shift: {
      ...updateAircraft(drawn, aircraft.callsign, { readbackError }),
      nextReadbackErrorSeconds:
        shift.elapsedSeconds + MIN_ERROR_INTERVAL_SECONDS,
    },
    readback,
  };
};

const getErrorChanges = ({ readbackError, runway, intent }) => {
  if (readbackError.kind === 'wrong_runway') {
    return { runway: getParallelRunway(runway) };
  }
  return intent === 'departure'
    ? { state: 'line_up' }
    : { isCrossingCleared: true };
};

const describeError = (shift, aircraft, title) => ({
  callsign: aircraft.callsign,
  title: `${aircraft.callsign} ${title}`,
  said: aircraft.readbackError.said,
  shouldSay: formatControllerCall(
    shift,
    aircraft,
    aircraft.readbackError.correction,
  ).written,
  reference: READBACK_REFERENCE,
});

const actOnError = (shift, aircraft) => {
  const { callsign, readbackError } = aircraft;
  const { kind, title, atSeconds, isActedOn } = readbackError;
  const runway = kind === 'wrong_runway' ? aircraft.runway : INNER_RUNWAY;
  if (isActedOn && isOnRunway(aircraft, runway)) {
    return raiseConflict(
      updateAircraft(shift, callsign, { readbackError: null }),
      [callsign],
      describeError(shift, aircraft, `was on ${runway} with no clearance`),
      atSeconds,
    );
  }
  if (
    isActedOn ||
    shift.elapsedSeconds < atSeconds + CORRECTION_WINDOW_SECONDS
  ) {
    return shift;
  }
  return recordEvent(
    updateAircraft(shift, callsign, {
      ...getErrorChanges(aircraft),
      readbackError: { ...readbackError, isActedOn: true },
    }),
    {
      kind: 'missed_readback',
      ...describeError(shift, aircraft, title),
    },
    atSeconds,
  );
};

/** Makes each pilot whose wrong readback stands do what was read back. */
export const actOnReadbackErrors = shift =>
  shift.aircraft
    .filter(aircraft => aircraft.readbackError)
    .reduce(actOnError, shift);
