import { createRandom } from '../random';
import {
  FREQUENCIES,
  getParallelRunway,
  INNER_RUNWAY,
  PARALLEL_TAXIWAY,
  RUNWAYS,
  TAXIWAYS,
} from '../tower/airport';
import { createPhraseItem } from './phraseItem';
import { SITUATIONS } from './situations';
import {
  FULL_LENGTH_TAXIWAY,
  locateBeforeRunway,
  locateBetweenRunways,
  locateLinedUp,
  locateOnDownwind,
  locateOnFinal,
  locateOnLeg,
  locateRollingOut,
} from './situations/locations';
import { EXTENDED_DOWNWIND_X } from './situations/pattern';
import { createScene } from './situations/scene';

// A step is a phrase id plus the fields that replace those of the phrase's
// situation. `via` lists the turning points since the previous step.

const getIntersection = (runway, taxiway) => ({
  x: TAXIWAYS[taxiway].x,
  y: RUNWAYS[runway].y,
});

const createDepartureSteps = ({ runway, wind, trafficType: type }) => [
  { phrase: 'request_taxi' },
  { phrase: 'taxi_to_runway' },
  { phrase: 'request_departure', via: [PARALLEL_TAXIWAY.from] },
  {
    phrase: 'hold_short',
    instructions: { hold_short: { runway, type, position: 'short final' } },
  },
  {
    phrase: 'line_up_and_wait',
    location: locateBeforeRunway(runway),
    traffic: locateRollingOut(runway, 'C'),
    isFirstContact: false,
    instructions: { line_up_and_wait: { runway } },
  },
  {
    phrase: 'cleared_for_takeoff',
    via: [getIntersection(runway, FULL_LENGTH_TAXIWAY)],
    location: locateLinedUp(runway),
    isFirstContact: false,
    instructions: {
      fly_runway_heading: {},
      cleared_for_takeoff: { runway, wind },
    },
  },
  { phrase: 'traffic_advisory' },
  { phrase: 'frequency_change_approved', pilotNote: 'The traffic has passed.' },
];

const createArrivalSteps = ({ runway, side, exitTaxiway: taxiway }) => [
  { phrase: 'request_landing' },
  {
    phrase: 'enter_downwind',
    instructions: {
      enter_downwind: { side, runway },
      report_position: { position: 'midfield downwind' },
    },
    reply: { enter_downwind: { side, runway } },
  },
  {
    phrase: 'located_midfield',
    via: [locateOnDownwind(runway, -1)],
    // The controller has not abbreviated the callsign yet.
    callsignForm: 'full',
  },
  { phrase: 'follow_traffic' },
  {
    phrase: 'cleared_to_land',
    via: [RUNWAYS[runway].legs.base.from, RUNWAYS[runway].legs.base.to],
    location: locateOnFinal(runway, 1),
  },
  { phrase: 'exit_runway' },
  {
    phrase: 'cross_runway',
    via: [getIntersection(runway, taxiway)],
    location: locateBetweenRunways(taxiway),
    instructions: {
      cross_runway: { runway: INNER_RUNWAY, taxiway },
      contact_ground: { frequency: FREQUENCIES.ground },
    },
  },
  { phrase: 'request_parking' },
  { phrase: 'taxi_to_parking' },
];

const createPatternSteps = ({ runway, side }) => [
  { phrase: 'request_closed_traffic' },
  {
    phrase: 'cleared_for_takeoff',
    location: locateBeforeRunway(runway),
    instructions: {
      closed_traffic_approved: { side },
      cleared_for_takeoff: { runway },
    },
  },
  {
    phrase: 'report_position',
    via: [
      getIntersection(runway, FULL_LENGTH_TAXIWAY),
      RUNWAYS[runway].legs.crosswind.from,
    ],
    location: locateOnLeg(runway, 'crosswind'),
    instructions: { report_position: { position: 'midfield downwind' } },
  },
  { phrase: 'request_touch_and_go', via: [RUNWAYS[runway].legs.downwind.from] },
  { phrase: 'extend_downwind' },
  { phrase: 'turn_base' },
  {
    phrase: 'cleared_touch_and_go',
    via: [{ x: EXTENDED_DOWNWIND_X, y: RUNWAYS[runway].y }],
    location: locateOnFinal(runway, 1),
  },
];

// The arrival uses the far runway so that it includes a runway crossing.
const FLIGHTS = {
  departure: { runway: INNER_RUNWAY, createSteps: createDepartureSteps },
  arrival: {
    runway: getParallelRunway(INNER_RUNWAY),
    createSteps: createArrivalSteps,
  },
  pattern: { createSteps: createPatternSteps },
};

/**
 * Returns the drill items of a whole flight. Each has `flight`: the
 * { seed, stepIndex } from which the next item is derived.
 */
export const createFlightItems = (flightId, seed) => {
  const { runway, createSteps } = FLIGHTS[flightId];
  const scene = createScene(createRandom(seed), { runway });
  const situations = createSteps(scene).map(step => ({
    ...SITUATIONS[step.phrase](scene),
    ...step,
  }));
  return situations.map(({ phrase, via = [], ...situation }, stepIndex) => {
    const track =
      stepIndex === 0 ? [] : [situations[stepIndex - 1].location, ...via];
    return {
      ...createPhraseItem({
        phrase,
        scene,
        situation: { ...situation, track },
        seat: 'pilot',
      }),
      flight: { seed, stepIndex },
    };
  });
};
