import { createRandom } from '../random';
import { findAircraft, isOnGround } from './aircraft';
import { RUNWAY_HEADING } from './airport';
import { detectConflicts } from './conflicts';
import { captureKeyframe } from './keyframes';
import { checkLessonFailure, createLessonProgress } from './lessonProgress';
import { flyAircraft } from './motion/flight';
import { moveOnGround } from './motion/ground';
import { STEP_SECONDS } from './performance';
import { announceGoAround, makePilotCalls } from './pilots/calls';
import { actOnReadbackErrors } from './pilots/readbackErrors';
import { DEFAULT_SCENARIO_ID, SCENARIOS } from './scenarios';
import { recordStateChange } from './stateChanges';
import { addOpeningTraffic, generateTraffic } from './traffic/generation';
import { removeDepartedAircraft } from './traffic/removal';

export { STEP_SECONDS };
export { applyTransmission } from './transmission';

const FIRST_CALL_SECONDS = 2;

/** Creates a shift: plain JSON, from which all later states follow. */
export const createShift = ({
  seed,
  scenarioId = DEFAULT_SCENARIO_ID,
  minutes = 10,
  strictness = 'lenient',
  openingTraffic = null,
}) => {
  const scenario = SCENARIOS[scenarioId];
  const random = createRandom(seed);
  const durationSeconds = (scenario.durationMinutes ?? minutes) * 60;
  const shift = {
    config: { seed, scenarioId, minutes, strictness, openingTraffic },
    isFullTower: scenario.isFullTower,
    wind: {
      direction: RUNWAY_HEADING + 10 * random.drawInteger(-3, 3),
      speed: random.drawInteger(4, 12),
    },
    randomState: random.getState(),
    elapsedSeconds: 0,
    durationSeconds,
    // Earlier than durationSeconds once a lesson has its verdict.
    endSeconds: durationSeconds,
    isComplete: false,
    score: 0,
    handled: 0,
    goArounds: 0,
    lesson: createLessonProgress(scenario),
    aircraft: [],
    entryCount: 0,
    nextEntry: null,
    encounters: [],
    frequencyFreeSeconds: FIRST_CALL_SECONDS,
    nextReadbackErrorSeconds: 0,
    log: [],
    events: [],
    transmissions: [],
    keyframes: [],
  };
  return captureKeyframe(
    addOpeningTraffic(shift, openingTraffic ?? scenario.openingTraffic),
  );
};

const moveTraffic = shift => {
  const traffic = shift.aircraft;
  const movedTraffic = traffic.map(aircraft =>
    isOnGround(aircraft)
      ? moveOnGround(aircraft, traffic)
      : flyAircraft(aircraft, traffic),
  );
  const elapsedSeconds = shift.elapsedSeconds + STEP_SECONDS;
  const isComplete = elapsedSeconds >= shift.endSeconds;
  return movedTraffic
    .filter((aircraft, index) => aircraft.state !== traffic[index].state)
    .reduce(
      (result, aircraft) =>
        recordStateChange(
          aircraft.state === 'go_around'
            ? announceGoAround(result, findAircraft(shift, aircraft.callsign))
            : result,
          aircraft,
        ),
      { ...shift, aircraft: movedTraffic, elapsedSeconds, isComplete },
    );
};

// These run in order, once in each whole second.
const PERIODIC_STAGES = [
  removeDepartedAircraft,
  generateTraffic,
  actOnReadbackErrors,
  detectConflicts,
  checkLessonFailure,
  makePilotCalls,
  captureKeyframe,
];

/** Advances the shift by STEP_SECONDS. A complete shift is returned as is. */
export const stepShift = shift => {
  if (shift.isComplete) {
    return shift;
  }
  const moved = moveTraffic(shift);
  return Number.isInteger(moved.elapsedSeconds)
    ? PERIODIC_STAGES.reduce((result, runStage) => runStage(result), moved)
    : moved;
};
