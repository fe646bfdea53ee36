import {
  locateLinedUp,
  locateOnDownwind,
  locateOnFinal,
  locateOnLeg,
} from './locations';
import { createRunwayHazard, createOptionalWind } from './variations';

const FULL_STOP_REQUEST = '{position}, runway {runway}, full stop';

const locateOnApproach = ({ random, runway }) =>
  random.drawBoolean()
    ? locateOnLeg(runway, 'base')
    : locateOnFinal(runway, random.drawInteger(1, 3));

const defineClearance = (phrase, intention) => scene => {
  const { wind, windNote } = createOptionalWind(scene);
  return {
    location: locateOnApproach(scene),
    request: `{position}, runway {runway}, ${intention}`,
    task: `The runway is free. Give the pilot permission.${windNote}`,
    instructions: { [phrase]: { runway: scene.runway, wind } },
  };
};

const defineRefusal =
  (phrase, intention) =>
  ({ random, runway }) => {
    const [alternative, outcome] = random.pickItem([
      ['full stop', 'land and stay down'],
      ['low approach', 'fly along the runway without touching it'],
    ]);
    return {
      location: locateOnDownwind(runway),
      request: `{position}, runway {runway}, request ${intention}`,
      task: `Refuse, and tell it to ${outcome} instead. Do not clear it yet.`,
      pilotNote: `You have asked for ${intention}.`,
      instructions: { [phrase]: { alternative } },
    };
  };

export const LANDING_SITUATIONS = {
  cleared_to_land: defineClearance('cleared_to_land', 'full stop'),
  change_runway: ({ random, runway, parallelRunway, trafficName }) => ({
    location: locateOnFinal(runway, random.drawInteger(3, 5)),
    traffic: locateLinedUp(runway),
    request: FULL_STOP_REQUEST,
    task: `A ${trafficName} is stuck on ${runway}. Move this arrival to ${parallelRunway}, and let it land there.`,
    instructions: {
      change_runway: { runway: parallelRunway },
      cleared_to_land: { runway: parallelRunway },
    },
    reply: { cleared_to_land: { runway: parallelRunway } },
  }),
  not_in_sight: ({ runway }) => ({
    location: locateOnFinal(runway, 2),
    request: FULL_STOP_REQUEST,
    task: 'The runway is free, but you cannot see the aircraft. Say so, and give it permission.',
    instructions: { not_in_sight: {}, cleared_to_land: { runway } },
  }),
  continue: ({ random, runway }) => {
    const { position } = locateOnFinal(runway, random.drawInteger(1, 2));
    return {
      location: locateOnFinal(runway, random.drawInteger(4, 6)),
      request: FULL_STOP_REQUEST,
      task: `You cannot clear it yet. Have it keep coming, and call you again on a ${position}.`,
      instructions: { continue: {}, report_position: { position } },
      reply: { continue: {} },
    };
  },
  continue_traffic_holding: ({ random, runway, trafficName }) => ({
    location: locateOnFinal(runway, random.drawInteger(3, 5)),
    traffic: locateLinedUp(runway),
    request: FULL_STOP_REQUEST,
    task: `A ${trafficName} is lined up on ${runway}, waiting to go. Have the arrival keep coming, and say why it is not cleared.`,
    instructions: { continue_traffic_holding: { runway } },
  }),
  cleared_for_the_option: defineClearance(
    'cleared_for_the_option',
    'request the option',
  ),
  cleared_touch_and_go: defineClearance(
    'cleared_touch_and_go',
    'request touch-and-go',
  ),
  cleared_stop_and_go: defineClearance(
    'cleared_stop_and_go',
    'request stop-and-go',
  ),
  cleared_low_approach: defineClearance(
    'cleared_low_approach',
    'request low approach',
  ),
  unable_option: defineRefusal('unable_option', 'the option'),
  unable_touch_and_go: defineRefusal('unable_touch_and_go', 'a touch-and-go'),
  cancel_landing_clearance: ({ random, runway }) => ({
    location: locateOnFinal(runway, random.drawInteger(4, 6)),
    task: 'You need the runway for a departure first. Take back your permission to land, without sending it around.',
    pilotNote: 'You have been cleared to land.',
    instructions: { cancel_landing_clearance: {} },
    allowedPhrases: ['continue'],
  }),
  go_around: scene => {
    const { reason, traffic, hazardNote } = createRunwayHazard(scene);
    return {
      location: locateOnFinal(scene.runway, 0.6),
      traffic,
      task: `${hazardNote} Call off the landing.`,
      instructions: { go_around: { reason } },
      allowedPhrases: [
        'fly_runway_heading',
        'report_position',
        'say_again',
        ...(scene.side === 'right' ? ['make_right_traffic'] : []),
      ],
    };
  },
};
