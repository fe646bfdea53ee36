import { movePoint, normalizeDegrees } from '../../geometry';
import { SLOTS } from '../../radio/slots';
import { DEGREES_PER_HOUR, getDirection } from '../../radio/trafficPosition';
import {
  locateClimbingOut,
  locateInbound,
  locateOnDownwind,
  locateOnFinal,
  locateRollingOut,
} from './locations';
import { createInboundRequest } from './pattern';
import { describeWind } from './scene';

const CALM_PROBABILITY = 0.15;

// The pilot's call without the named portion.
const INCOMPLETE_REQUESTS = {
  position: '… miles …, inbound for landing',
  altitude: '{distance} {compassPoint}, level at … hundred',
  request: '{distance} {compassPoint}, we would like …',
};

/** Returns traffic at `clock` and `distance` that flies toward the track of `location`. */
const locateTraffic = (location, clock, distance) => {
  const crossingAngle = clock < 6 ? -90 : 90;
  return {
    ...movePoint(
      location,
      location.heading + clock * DEGREES_PER_HOUR,
      distance,
    ),
    heading: normalizeDegrees(
      location.heading + (clock === 12 ? 180 : crossingAngle),
    ),
  };
};

// Codes are octal. A first digit of 2 to 5 and a last of 1 to 7 avoid the VFR,
// emergency and other reserved codes.
const generateBeaconCode = random =>
  [
    random.drawInteger(2, 5),
    random.drawInteger(0, 7),
    random.drawInteger(0, 7),
    random.drawInteger(1, 7),
  ].join('');

const defineRequestResponse =
  (phrase, task) =>
  ({ random, runway, side }) => {
    const [request, location] = random.pickItem([
      [`${side} turn`, locateClimbingOut(runway, 0.6)],
      ['short approach', locateOnDownwind(runway)],
      ['long landing', locateOnFinal(runway, 2)],
    ]);
    return {
      location,
      request: `request ${request}`,
      task,
      pilotNote: `You have asked for a ${request}.`,
      instructions: { [phrase]: { request } },
    };
  };

export const GENERAL_SITUATIONS = {
  traffic_advisory: ({ random, runway, trafficType: type, trafficName }) => {
    const location = locateClimbingOut(runway, 1.5);
    const [clock, bearingText] = random.pickItem([
      [10, '60° to its left'],
      [11, '30° to its left'],
      [12, 'straight ahead'],
      [1, '30° to its right'],
      [2, '60° to its right'],
    ]);
    const distance = random.drawInteger(2, 3);
    const altitude = random.drawInteger(12, 19) * 100;
    const traffic = locateTraffic(location, clock, distance);
    const direction = getDirection(traffic.heading);
    const compassPoint = direction.replace(/ ?bound/, '');
    const isInSight = random.drawBoolean();
    return {
      location,
      traffic,
      task: `Point out the ${trafficName} ${bearingText}, ${distance} miles away, flying ${compassPoint} at ${altitude} feet.`,
      pilotNote: isInSight
        ? 'You look, and see the other aircraft.'
        : 'You look, but see no other aircraft.',
      instructions: {
        traffic_advisory: { clock, distance, direction, type, altitude },
      },
      reply: isInSight ? { traffic_in_sight: {} } : { negative_contact: {} },
    };
  },
  traffic_no_factor: ({ runway, trafficName }) => ({
    location: locateClimbingOut(runway, 1.5),
    task: `The pilot never saw the ${trafficName} that you pointed out, and it has now passed. Say that it does not matter any more.`,
    pilotNote: `You are still looking for a ${trafficName}.`,
    instructions: { traffic_no_factor: {} },
  }),
  wind: scene => {
    const wind = scene.random.drawBoolean(CALM_PROBABILITY)
      ? { direction: scene.wind.direction, speed: 2 }
      : scene.wind;
    return {
      location: locateOnFinal(scene.runway, 1),
      request: 'wind check',
      task: `Your display shows ${describeWind(wind)}.`,
      instructions: { wind: { wind } },
    };
  },
  altimeter: ({ altimeter, patternCompassPoint }) => ({
    location: locateInbound(`${patternCompassPoint}east`, 5),
    task: `The air pressure is now ${(altimeter / 100).toFixed(
      2,
    )} inches. Give the pilot the new setting.`,
    instructions: { altimeter: { altimeter } },
  }),
  squawk: ({ random, runway }) => {
    const code = generateBeaconCode(random);
    return {
      location: locateClimbingOut(runway, 1.5),
      task: `It has asked for radar service. Have it set its transponder to ${code}.`,
      pilotNote: 'You have asked for radar service.',
      instructions: { squawk: { code } },
    };
  },
  squawk_vfr: ({ runway }) => ({
    location: locateClimbingOut(runway, 3),
    task: 'Its radar service has ended. Have it set its transponder to the code that visual flights share.',
    instructions: { squawk_vfr: {} },
    allowedPhrases: ['frequency_change_approved'],
  }),
  say_again: ({ random, patternCompassPoint }) => {
    const portion = random.pickItem(Object.keys(INCOMPLETE_REQUESTS));
    return {
      location: locateInbound(`${patternCompassPoint}east`, 5),
      request: INCOMPLETE_REQUESTS[portion],
      task: `Static covered the pilot’s ${portion}. Ask for that part once more.`,
      instructions: { say_again: { portion } },
    };
  },
  request_approved: defineRequestResponse(
    'request_approved',
    'Nothing is in the way. Agree, naming what you agree to.',
  ),
  unable_request: defineRequestResponse(
    'unable_request',
    'Other traffic rules that out. Refuse, naming what you refuse.',
  ),
  stand_by: ({ runway }) => ({
    location: locateClimbingOut(runway, 1.5),
    request: 'request radar service',
    task: 'You need a moment before you can say yes or no. Tell the pilot to wait.',
    pilotNote: 'You have asked for radar service.',
    instructions: { stand_by: {} },
  }),
  remain_outside: ({ random, patternCompassPoint }) => ({
    ...createInboundRequest(random, `${patternCompassPoint}east`),
    task: 'You are too busy for another aircraft. Keep it out of your Class D airspace, and have it wait.',
    instructions: { remain_outside: {} },
  }),
  caution_wake_turbulence: ({ random, runway, parallelRunway }) => {
    const jet = random.pickItem(SLOTS.jet.values);
    return {
      location: locateOnFinal(runway, 2),
      traffic: { ...locateRollingOut(parallelRunway, 'D'), name: jet },
      task: `Warn it of the rough air behind the ${jet} that is taking off from ${parallelRunway}.`,
      instructions: {
        caution_wake_turbulence: { jet, runway: parallelRunway },
      },
    };
  },
  traffic_alert: ({ runway, side }) => {
    const location = locateClimbingOut(runway, 1.5);
    return {
      location,
      traffic: locateTraffic(location, 12, 1),
      task: `Another aircraft is straight ahead, 1 mile away, on a collision course. Warn the pilot, and urge a turn to the ${side} at once.`,
      instructions: { traffic_alert: { clock: 12, distance: 1, side } },
    };
  },
};
