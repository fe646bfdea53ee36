import { createCall } from '../drills/phraseItem';
import { SITUATIONS } from '../drills/situations';
import { createScene } from '../drills/situations/scene';
import { formatCall } from '../radio/formatCall';
import { PHRASES } from '../radio/phrases';
import { createRandom } from '../random';

export const EXAMPLE_AIRCRAFT = { callsign: 'N472CP', type: 'C172' };

const EXAMPLE_SEED = 1;

/** Returns the article of a phrase. Its examples come from the phrase's drill. */
export const createPhraseArticle = phrase => {
  const { title, usage, reference, controller, pilot } = PHRASES[phrase];
  const scene = createScene(createRandom(EXAMPLE_SEED), {
    aircraft: EXAMPLE_AIRCRAFT,
    runway: '27R',
  });
  const situation = SITUATIONS[phrase](scene);
  const createExample = (seat, label) => ({
    label,
    ...formatCall(createCall(scene, situation, seat)),
  });
  const examples = [
    controller && createExample('controller', 'Controller'),
    pilot && createExample('pilot', controller ? 'Pilot’s readback' : 'Pilot'),
  ].filter(Boolean);
  return { title, usage, reference, examples };
};
