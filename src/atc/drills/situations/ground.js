import {
  FREQUENCIES,
  INNER_RUNWAY,
  PARALLEL_TAXIWAY,
} from '../../tower/airport';
import {
  FULL_LENGTH_TAXIWAY,
  locateAtRamp,
  locateBeforeRunway,
  locateBetweenRunways,
  locateClearOfRunways,
  locateRollingOut,
  locateTaxiingOut,
} from './locations';

const ARRIVAL_CROSSING_PROBABILITY = 0.75;

/** Adds a hold-short instruction when the route meets the inner runway. */
const addInnerRunwayHold = (runway, situation) =>
  runway === INNER_RUNWAY
    ? situation
    : {
        ...situation,
        task: `${situation.task} It must stop before ${INNER_RUNWAY}.`,
        instructions: {
          ...situation.instructions,
          hold_short: { runway: INNER_RUNWAY },
        },
      };

export const GROUND_SITUATIONS = {
  hold_short: ({ runway, trafficName }) => ({
    location: locateBeforeRunway(runway),
    isFirstContact: true,
    request: 'runway {runway}, ready for departure',
    task: `A ${trafficName} is about to land there. Keep this aircraft behind the runway’s line.`,
    instructions: { hold_short: { runway } },
  }),
  hold_position: ({ trafficName }) => ({
    facility: 'Ground',
    location: locateTaxiingOut(),
    traffic: locateClearOfRunways('B'),
    task: `A ${trafficName} is coming off the runway ahead. Make your aircraft stop where it is.`,
    instructions: { hold_position: {} },
  }),
  read_back_hold_instructions: ({ exitTaxiway }) => ({
    location: locateBetweenRunways(exitTaxiway),
    request: 'roger',
    task: `You told this pilot to stop before ${INNER_RUNWAY}, and that answer is not enough. Ask for the proper one.`,
    pilotNote: `Told to stop before ${INNER_RUNWAY}, you only said “roger”.`,
    instructions: { read_back_hold_instructions: { runway: INNER_RUNWAY } },
    allowedPhrases: ['hold_short'],
  }),
  cross_runway: ({ random }) => {
    const location = random.drawBoolean(ARRIVAL_CROSSING_PROBABILITY)
      ? locateBetweenRunways(random.pickItem(['B', 'C', 'D']))
      : locateBeforeRunway(INNER_RUNWAY);
    const { runway, taxiway } = location;
    return {
      location,
      task: `Nobody is using ${runway}. Send it over to the other side.`,
      instructions: { cross_runway: { runway, taxiway } },
    };
  },
  taxi_to_runway: ({ runway }) => {
    const route = [PARALLEL_TAXIWAY.id, FULL_LENGTH_TAXIWAY];
    return addInnerRunwayHold(runway, {
      facility: 'Ground',
      location: locateAtRamp(),
      isFirstContact: true,
      request: 'at the ramp, ready to taxi, with information {atis}',
      task: `Send it to ${runway} along taxiways ${route.join(' and ')}.`,
      instructions: { taxi_to_runway: { runway, route } },
    });
  },
  taxi_to_parking: ({ exitTaxiway, destination }) => {
    const route = [exitTaxiway, PARALLEL_TAXIWAY.id];
    return {
      facility: 'Ground',
      location: locateClearOfRunways(exitTaxiway),
      isFirstContact: true,
      request: 'clear of runway {runway} at {taxiway}, going to {destination}',
      task: `Send it there along taxiways ${route.join(' and ')}.`,
      instructions: { taxi_to_parking: { destination, route } },
    };
  },
  exit_runway: ({ runway, exitTaxiway }) =>
    addInnerRunwayHold(runway, {
      location: locateRollingOut(runway, exitTaxiway),
      task: `Have it leave by taxiway ${exitTaxiway}, which is on its left.`,
      instructions: { exit_runway: { side: 'left', taxiway: exitTaxiway } },
      allowedPhrases: runway === INNER_RUNWAY ? ['contact_ground'] : [],
    }),
  contact_ground: ({ exitTaxiway }) => ({
    location: locateClearOfRunways(exitTaxiway),
    task: `You are done with it. Pass it to the controller of the taxiways, on ${FREQUENCIES.ground}.`,
    instructions: { contact_ground: { frequency: FREQUENCIES.ground } },
  }),
};
