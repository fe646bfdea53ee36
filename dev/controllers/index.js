import { getSuggestedCall } from '../../src/atc/tower/advice/suggestedCall';
import { getCarelessCall } from './careless';

/** The scenario that stands for each level of the tower. */
export const LEVEL_SCENARIO_IDS = { arrivals: 'arrivals', full: 'busy' };

/** A controller maps a shift to the words that it says next, or null. */
export const CONTROLLERS = {
  // Says what Learn suggests, so its results also test that advice.
  expert: shift => getSuggestedCall(shift)?.spoken ?? null,
  careless: getCarelessCall,
  silent: () => null,
};
