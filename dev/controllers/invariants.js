import { getDistance, getTurnAngle } from '../../src/atc/geometry';
import {
  findAircraft,
  isOnGround,
  isOnRunway,
} from '../../src/atc/tower/aircraft';
import { RUNWAY_IDS, isInsideMap } from '../../src/atc/tower/airport';
import { getTravelDistance } from '../../src/atc/tower/performance';
import { STEP_SECONDS, createShift } from '../../src/atc/tower/shift';
import { createRandomController } from './random';
import { runShift } from './runShift';
import { CONTROLLERS } from '.';

// Just above the highest speed, descent rate and steering rate of any aircraft.
const MAX_STEP_NM = getTravelDistance(106, STEP_SECONDS);
const MAX_STEP_FT = 25 * STEP_SECONDS;
const MAX_STEP_DEGREES = 46 * STEP_SECONDS;

const RECOVERY_MINUTES = 25;

const hasJumped = (before, after) =>
  !(
    getDistance(before, after) <= MAX_STEP_NM &&
    Math.abs(before.altitudeFt - after.altitudeFt) <= MAX_STEP_FT &&
    Math.abs(getTurnAngle(before.heading, after.heading)) <= MAX_STEP_DEGREES
  );

// A call that names the tower is a question or a report, not a readback.
const CLEARANCE_PATTERN = /^(?!.*tower).*(cleared|cross runway|line up)/i;
const WITHDRAWAL_PATTERN = /going around|hold short|^holding position/i;

// Judged by the pilot's own words, not by the simulator's clearance flags.
const hasReadBackClearance = (shift, callsign, runway) => {
  const readback = shift.log.findLast(
    entry =>
      entry.speaker === 'pilot' &&
      entry.callsign === callsign &&
      (CLEARANCE_PATTERN.test(entry.written) ||
        WITHDRAWAL_PATTERN.test(entry.written)),
  )?.written;
  return CLEARANCE_PATTERN.test(readback) && readback.includes(runway);
};

const hasEnteredUncleared = (before, after, shift) =>
  RUNWAY_IDS.some(
    runway =>
      isOnRunway(after, runway) &&
      !isOnRunway(before, runway) &&
      !(isOnGround(before) && before.readbackError?.isActedOn) &&
      !hasReadBackClearance(shift, after.callsign, runway),
  );

const STEP_CHECKS = {
  jumped: hasJumped,
  'left the map': (before, after) => !isInsideMap(after),
  'entered a runway uncleared': hasEnteredUncleared,
};

const findStepViolations = (previous, next) =>
  next.aircraft.flatMap(after => {
    const before = findAircraft(previous, after.callsign) ?? after;
    return Object.keys(STEP_CHECKS)
      .filter(name => STEP_CHECKS[name](before, after, next))
      .map(name => `${after.callsign} ${name} at ${next.elapsedSeconds} s`);
  });

/**
 * Runs `minutes` of random commands and returns a message for each broken
 * invariant. An aircraft is stuck if the expert then cannot hand it off.
 */
export const findInvariantViolations = ({ seed, scenarioId, minutes }) => {
  const violations = [];
  const onStep = (previous, next) =>
    violations.push(...findStepViolations(previous, next));
  const randomized = runShift(
    createShift({ seed, scenarioId, minutes: minutes + RECOVERY_MINUTES }),
    createRandomController(seed),
    { untilSeconds: minutes * 60, onStep },
  );
  const recovered = runShift(
    { ...randomized, nextEntry: null },
    CONTROLLERS.expert,
    { onStep },
  );
  return [
    ...violations,
    ...recovered.aircraft.map(
      ({ callsign, state }) => `${callsign} is stuck in ${state}`,
    ),
  ];
};
