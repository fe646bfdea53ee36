import { formatCall, formatCallParts } from '../radio/formatCall';
import { PHRASES, TOPICS } from '../radio/phrases';
import { collectElementScores } from './elementScores';
import { createFlightItems } from './flights';
import { gradeCall } from './grading/gradeCall';
import { createPhraseItem } from './phraseItem';
import { SITUATIONS } from './situations';
import { createScene } from './situations/scene';
import { getWeaknessWeight } from './weights';

const SEATS = ['controller', 'pilot'];
const MAX_SEED = 2 ** 31 - 1;

const getStatKey = phrase => `phrase:${phrase}`;

const getAvailableSeats = (phrase, options) =>
  SEATS.filter(
    seat => PHRASES[phrase][seat] && [seat, 'both'].includes(options.seat),
  );

const pickPhrase = ({ random, options, elementStats, previousItem }) => {
  const topics =
    options.topic === 'all' ? Object.values(TOPICS) : [TOPICS[options.topic]];
  const candidates = topics
    .flatMap(topic => Object.keys(topic.phrases))
    .filter(
      phrase =>
        phrase !== previousItem?.phrase &&
        getAvailableSeats(phrase, options).length > 0,
    );
  return random.pickWeightedItem(candidates, phrase =>
    getWeaknessWeight(elementStats[getStatKey(phrase)]),
  );
};

const createSituationItem = context => {
  const { random, options } = context;
  const phrase = pickPhrase(context);
  const scene = createScene(random);
  return createPhraseItem({
    phrase,
    scene,
    situation: SITUATIONS[phrase](scene),
    seat: random.pickItem(getAvailableSeats(phrase, options)),
  });
};

const createFlightItem = ({ random, options, previousItem }) => {
  if (!previousItem) {
    return createFlightItems(
      options.flight,
      random.drawInteger(0, MAX_SEED),
    )[0];
  }
  const { seed, stepIndex } = previousItem.flight;
  return createFlightItems(options.flight, seed)[stepIndex + 1];
};

const isFlight = options => options.exercise === 'flight';

const getPrompt = ({ context, cue, task }) =>
  [
    context,
    cue && cue.speaker !== 'ATIS' && `${cue.speaker}: “${cue.written}.”`,
    task,
  ]
    .filter(Boolean)
    .join(' ');

/** Items are described in phraseItem.js. */
export const phraseDrill = {
  createItem: context =>
    isFlight(context.options)
      ? createFlightItem(context)
      : createSituationItem(context),
  // The number of steps in a flight does not depend on its seed.
  getItemCount: options =>
    isFlight(options)
      ? createFlightItems(options.flight, 0).length
      : options.length,
  getPrompt,
  getModelAnswer: ({ call }) => ({
    ...formatCall(call),
    parts: formatCallParts(call),
  }),
  gradeAnswer: ({ call }, transcript, strictness) =>
    gradeCall(call, transcript, strictness),
  getElementScores: (item, grade) => ({
    ...collectElementScores(grade),
    [getStatKey(item.phrase)]: grade.correct,
  }),
};
