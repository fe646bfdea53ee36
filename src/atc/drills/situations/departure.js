import { padNumber } from '../../../utils/format';
import { FREQUENCIES, RUNWAY_HEADING, RUNWAYS } from '../../tower/airport';
import {
  locateBeforeRunway,
  locateClimbingOut,
  locateLinedUp,
  locateOnFinal,
} from './locations';
import { createRunwayHazard, createOptionalWind } from './variations';

const INTERSECTION_PROBABILITY = 0.3;

const createDepartureRequest = ({ random, runway }) =>
  random.drawBoolean(INTERSECTION_PROBABILITY)
    ? {
        intersection: 'B',
        location: locateBeforeRunway(runway, 'B'),
        request: 'runway {runway} at {taxiway}, ready for departure',
      }
    : {
        location: locateBeforeRunway(runway),
        request: 'holding short of runway {runway}, ready for departure',
      };

// The turn is toward the pattern side, away from the parallel runway.
const drawDepartureHeading = ({ random, runway }) => {
  const turnAngle = RUNWAYS[runway].sideSign * random.drawInteger(2, 12) * 10;
  return padNumber((RUNWAY_HEADING + turnAngle) % 360 || 360, 3);
};

export const DEPARTURE_SITUATIONS = {
  cleared_for_takeoff: scene => {
    const { intersection: taxiway, ...request } = createDepartureRequest(scene);
    const { wind, windNote } = createOptionalWind(scene);
    const intersectionNote = taxiway ? ' from that intersection' : '';
    return {
      ...request,
      isFirstContact: true,
      task: `The runway is free. Let it go${intersectionNote}.${windNote}`,
      instructions: {
        cleared_for_takeoff: { runway: scene.runway, taxiway, wind },
      },
    };
  },
  line_up_and_wait: scene => {
    const { random, runway, trafficType, trafficName } = scene;
    const { intersection: taxiway, ...request } = createDepartureRequest(scene);
    const { position } = locateOnFinal(runway, random.drawInteger(4, 6));
    const hasArrival = random.drawBoolean();
    const intersectionNote = taxiway ? ' at that intersection' : '';
    const arrivalNote = hasArrival
      ? `, and mention the ${trafficName} on a ${position}`
      : '';
    return {
      ...request,
      isFirstContact: true,
      task: `It cannot go yet. Put it on the runway${intersectionNote}, ready to roll${arrivalNote}.`,
      instructions: {
        line_up_and_wait: {
          runway,
          taxiway,
          ...(hasArrival && { type: trafficType, position }),
        },
      },
    };
  },
  cancel_takeoff_clearance: scene => {
    const { reason, traffic, hazardNote } = createRunwayHazard(scene);
    return {
      location: locateLinedUp(scene.runway),
      traffic,
      task: `${hazardNote} Take back your permission to go, and say why.`,
      instructions: { cancel_takeoff_clearance: { reason } },
      allowedPhrases: ['hold_position'],
    };
  },
  contact_departure: ({ runway }) => ({
    location: locateClimbingOut(runway, 0.6),
    task: `Pass it to the radar controller for outbound flights, on ${FREQUENCIES.departure}.`,
    instructions: { contact_departure: { frequency: FREQUENCIES.departure } },
  }),
  frequency_change_approved: ({ runway }) => ({
    location: locateClimbingOut(runway, 2.5),
    request: 'three miles west, request to leave your frequency',
    task: 'No traffic is near it, and no other controller needs it. Agree.',
    pilotNote: 'You have asked to leave the frequency.',
    instructions: { frequency_change_approved: {} },
    allowedPhrases: ['squawk_vfr'],
  }),
  fly_runway_heading: ({ runway }) => ({
    location: locateLinedUp(runway),
    task: 'Before you clear it, tell it to keep pointing the way the runway does once it is airborne.',
    instructions: { fly_runway_heading: {} },
  }),
  fly_heading: scene => {
    const heading = drawDepartureHeading(scene);
    return {
      location: locateClimbingOut(scene.runway, 0.6),
      task: `The radar controller wants it pointing ${heading}°. Name no side.`,
      instructions: { fly_heading: { heading } },
    };
  },
  turn_heading: scene => {
    const { runway, side } = scene;
    const heading = drawDepartureHeading(scene);
    return {
      location: locateClimbingOut(runway, 0.6),
      task: `The radar controller wants it pointing ${heading}°. Bring it round to the ${side}.`,
      instructions: { turn_heading: { side, heading } },
    };
  },
};
