import { createCall, getSpeakingSeats } from '../drills/phraseItem';
import { SITUATIONS } from '../drills/situations';
import { createScene } from '../drills/situations/scene';
import { EXAMPLE_AIRCRAFT } from '../radio/callsigns';
import { formatCall } from '../radio/formatCall';
import { PHRASES } from '../radio/phrases';
import { createRandom } from '../random';

const EXAMPLE_SEED = 1;

/** Returns the article of a phrase. Its examples come from the phrase's drill. */
export const createPhraseArticle = phrase => {
  const { title, usage, reference, controller } = PHRASES[phrase];
  const scene = createScene(createRandom(EXAMPLE_SEED), {
    aircraft: EXAMPLE_AIRCRAFT,
    runway: '27R',
  });
  const situation = SITUATIONS[phrase](scene);
  const labels = {
    controller: 'Controller',
    pilot: controller ? 'Pilot’s readback' : 'Pilot',
  };
  const examples = getSpeakingSeats(situation).map(seat => {
    const call = createCall(scene, situation, seat);
    return { label: labels[seat], call, ...formatCall(call) };
  });
  return { title, usage, reference, examples };
};
