import { padNumber } from '../../../utils/format';
import { AIRCRAFT_TYPE_CODES, AIRCRAFT_TYPES } from '../../radio/aircraftTypes';
import { LETTERS } from '../../radio/alphabet';
import { generateCallsign } from '../../radio/callsigns';
import { SLOTS } from '../../radio/slots';
import {
  getParallelRunway,
  RUNWAY_HEADING,
  RUNWAY_IDS,
  RUNWAYS,
} from '../../tower/airport';

const MIN_GUSTING_SPEED_KNOTS = 13;

// The wind always favors the runways in use.
const createWind = random => {
  const direction = RUNWAY_HEADING + random.drawInteger(-4, 4) * 10;
  const speed = random.drawInteger(4, 15);
  return speed < MIN_GUSTING_SPEED_KNOTS
    ? { direction, speed }
    : { direction, speed, gust: speed + random.drawInteger(6, 10) };
};

export const describeWind = ({ direction, speed, gust }) =>
  `${speed} knots from ${padNumber(direction, 3)}°${
    gust ? `, with peaks of ${gust}` : ''
  }`;

/** Returns the values that stay the same throughout a situation or a flight. */
export const createScene = (
  random,
  {
    runway = random.pickItem(RUNWAY_IDS),
    aircraft = {
      callsign: generateCallsign(random),
      type: random.pickItem(AIRCRAFT_TYPE_CODES),
    },
  } = {},
) => {
  const trafficType = random.pickItem(
    AIRCRAFT_TYPE_CODES.filter(type => type !== aircraft.type),
  );
  return {
    random,
    aircraft,
    runway,
    parallelRunway: getParallelRunway(runway),
    side: RUNWAYS[runway].patternSide,
    patternCompassPoint: RUNWAYS[runway].sideSign > 0 ? 'north' : 'south',
    exitTaxiway: random.pickItem(['B', 'C']),
    destination: random.pickItem(SLOTS.destination.values),
    trafficType,
    trafficName: AIRCRAFT_TYPES[trafficType].name,
    wind: createWind(random),
    altimeter: String(random.drawInteger(2965, 3035)),
    atis: random.pickItem(Object.keys(LETTERS)),
  };
};
