import { locateRollingOut } from './locations';
import { describeWind } from './scene';

const WIND_PROBABILITY = 0.4;

/** A civil clearance may include the wind, so `windNote` does not require it. */
export const createOptionalWind = ({ random, wind }) =>
  random.drawBoolean(WIND_PROBABILITY)
    ? { wind, windNote: ` You may add the wind: ${describeWind(wind)}.` }
    : { windNote: '' };

export const createRunwayHazard = ({ random, runway }) =>
  random.drawBoolean()
    ? {
        reason: 'traffic on the runway',
        traffic: locateRollingOut(runway, 'D'),
        hazardNote: 'Traffic has stopped on its runway.',
      }
    : {
        reason: 'vehicle on the runway',
        hazardNote: 'A vehicle has driven onto its runway.',
      };
