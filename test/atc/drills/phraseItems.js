import { createFlightItems } from '../../../src/atc/drills/flights';
import {
  createPhraseItem,
  getSpeakingSeats,
} from '../../../src/atc/drills/phraseItem';
import { SITUATIONS } from '../../../src/atc/drills/situations';
import { createScene } from '../../../src/atc/drills/situations/scene';
import { createRandom } from '../../../src/atc/random';

export const FLIGHT_IDS = ['departure', 'arrival', 'pattern'];

/** Returns an item for every situation, seat and flight step. */
export const createAllItems = (seed, sceneValues) => {
  const random = createRandom(seed);
  const situationItems = Object.keys(SITUATIONS).flatMap(phrase => {
    const scene = { ...createScene(random, sceneValues), ...sceneValues };
    const situation = SITUATIONS[phrase](scene);
    return getSpeakingSeats(situation).map(seat =>
      createPhraseItem({ phrase, scene, situation, seat }),
    );
  });
  return [
    ...situationItems,
    ...FLIGHT_IDS.flatMap(flightId => createFlightItems(flightId, seed)),
  ];
};
