import { BASE_X, RUNWAY_IDS, RUNWAYS, THRESHOLD_X } from '../../tower/airport';
import {
  locateClimbingOut,
  locateInbound,
  locateOnDownwind,
  locateOnFinal,
  locateOnLeg,
} from './locations';

export const EXTENDED_DOWNWIND_X = BASE_X + 0.9;

export const createInboundRequest = (random, compassPoint) => ({
  location: locateInbound(compassPoint, random.drawInteger(6, 9)),
  isFirstContact: true,
  request:
    '{distance} {compassPoint}, inbound for landing, with information {atis}',
  allowedPhrases: ['report_position', 'wind', 'altimeter'],
});

const definePatternSide =
  (phrase, side, rotation) =>
  ({ random }) => {
    const runway = RUNWAY_IDS.find(id => RUNWAYS[id].patternSide === side);
    return {
      ...createInboundRequest(
        random,
        side === 'right' ? 'northwest' : 'southwest',
      ),
      task: `It will use ${runway}, where the pattern runs ${rotation}. Name no leg: just say which way it turns, and the runway.`,
      instructions: { [phrase]: { runway } },
    };
  };

export const PATTERN_SITUATIONS = {
  follow_traffic: ({ random, runway, trafficType: type, trafficName }) => {
    const traffic = random.drawBoolean()
      ? locateOnLeg(runway, 'base')
      : locateOnFinal(runway, random.drawInteger(2, 3));
    const { position } = traffic;
    const [sequence, ordinal] = random.pickItem([
      ['2', 'second'],
      ['3', 'third'],
    ]);
    return {
      location: locateOnDownwind(runway, THRESHOLD_X),
      traffic,
      task: `Tell it that it lands ${ordinal}, behind the ${trafficName} ${traffic.description}.`,
      pilotNote: 'You can see the aircraft ahead.',
      instructions: { follow_traffic: { sequence, type, position } },
    };
  },
  parallel_traffic: ({ runway, parallelRunway, trafficType, trafficName }) => {
    const traffic = locateOnLeg(parallelRunway, 'base');
    return {
      location: locateOnFinal(runway, 3),
      traffic,
      task: `Point out the ${trafficName} on ${traffic.position}, which is landing on ${parallelRunway}.`,
      pilotNote: 'You can see the other aircraft.',
      instructions: {
        parallel_traffic: {
          type: trafficType,
          position: traffic.position,
          runway: parallelRunway,
        },
      },
      reply: { traffic_in_sight: {} },
    };
  },
  enter_base: ({ random, runway, side, patternCompassPoint }) => ({
    ...createInboundRequest(random, `${patternCompassPoint}east`),
    task: `Have it join the ${side}-hand pattern for ${runway} on the last leg before final.`,
    instructions: { enter_base: { side, runway } },
  }),
  enter_downwind: ({ random, runway, side, patternCompassPoint }) => ({
    ...createInboundRequest(random, `${patternCompassPoint}west`),
    task: `Have it join the ${side}-hand pattern for ${runway} on the long leg beside the runway.`,
    instructions: { enter_downwind: { side, runway } },
  }),
  make_straight_in: ({ random, runway }) => ({
    ...createInboundRequest(random, 'east'),
    task: `It is already in line with ${runway}. Have it skip the pattern, but do not clear it to land yet.`,
    instructions: { make_straight_in: { runway } },
  }),
  make_right_traffic: definePatternSide(
    'make_right_traffic',
    'right',
    'clockwise',
  ),
  make_left_traffic: definePatternSide(
    'make_left_traffic',
    'left',
    'anticlockwise',
  ),
  landing_sequence: ({ runway }) => ({
    location: locateOnDownwind(runway),
    task: 'Tell it that it lands first. Do not clear it yet.',
    instructions: { landing_sequence: { sequence: '1' } },
  }),
  extend_downwind: ({ runway, trafficName }) => ({
    location: locateOnDownwind(runway, BASE_X - 1),
    traffic: locateOnFinal(runway, 4),
    task: `Its usual turn would cut off the ${trafficName} on final. Keep it flying along this leg.`,
    instructions: { extend_downwind: {} },
  }),
  turn_base: ({ runway, side, trafficName }) => ({
    location: locateOnDownwind(runway, EXTENDED_DOWNWIND_X),
    traffic: locateOnFinal(runway, 1),
    task: `You kept it there for a ${trafficName}, which has now passed. Start it on the next leg.`,
    instructions: { turn_base: { side } },
  }),
  make_short_approach: ({ runway, trafficName }) => ({
    location: locateOnDownwind(runway),
    traffic: locateOnFinal(runway, 5),
    task: `It can land ahead of the ${trafficName} if it keeps the rest of its pattern tight. Ask for that.`,
    instructions: { make_short_approach: {} },
  }),
  make_circle: ({ random, runway, parallelRunway }) => {
    // A spacing turn goes away from the runway, against the pattern's turns.
    const side = RUNWAYS[parallelRunway].patternSide;
    const [turn, x, shape] = random.pickItem([
      ['three-sixty', 0, 'one full circle'],
      ['two seventy', BASE_X - 0.3, 'three quarters of a circle'],
    ]);
    return {
      location: locateOnDownwind(runway, x),
      traffic: locateOnFinal(runway, 3),
      task: `You need more room. Delay it with ${shape} to its ${side}.`,
      instructions: { make_circle: { side, turn } },
    };
  },
  closed_traffic_approved: ({ runway, side }) => ({
    location: locateClimbingOut(runway, 0.4),
    request: 'request to stay in the pattern',
    task: `It wants to fly lap after lap on ${runway}, with turns to the ${side}. Agree.`,
    pilotNote: 'You have asked to stay in the pattern.',
    instructions: { closed_traffic_approved: { side } },
    allowedPhrases: ['report_position'],
  }),
  unable_closed_traffic: ({ runway }) => ({
    location: locateClimbingOut(runway, 0.4),
    request: 'request to stay in the pattern',
    task: 'It wants to fly lap after lap, but the pattern is full. Refuse.',
    pilotNote: 'You have asked to stay in the pattern.',
    instructions: { unable_closed_traffic: {} },
  }),
  report_position: ({ random, runway }) => {
    const [location, { position }] = random.pickItem([
      [locateOnLeg(runway, 'crosswind'), { position: 'midfield downwind' }],
      [
        locateOnFinal(runway, 6),
        locateOnFinal(runway, random.drawInteger(2, 4)),
      ],
    ]);
    return {
      location,
      task: `Have the pilot call you again at this point: ${position}.`,
      instructions: { report_position: { position } },
    };
  },
};
