import { formatCall, formatCallParts } from '../radio/formatCall';
import { PHRASES, TOPICS } from '../radio/phrases';
import { isRepeatRequest } from '../radio/reader/isRepeatRequest';
import { collectElementScores } from './elementScores';
import { createFlightItems } from './flights';
import { gradeCall } from './grading/gradeCall';
import { createPhraseItem, getSpeakingSeats } from './phraseItem';
import { SITUATIONS } from './situations';
import { createScene } from './situations/scene';
import { getWeaknessWeight } from './weights';

const MAX_SEED = 2 ** 31 - 1;

const getStatKey = phrase => `phrase:${phrase}`;

const getTopicPhrases = topicId =>
  (topicId === 'all' ? Object.values(TOPICS) : [TOPICS[topicId]]).flatMap(
    topic => Object.keys(topic.phrases),
  );

const createSituationItem = ({
  random,
  options,
  elementStats,
  previousItem,
}) => {
  const scene = createScene(random);
  const candidates = getTopicPhrases(options.topic)
    .filter(phrase => phrase !== previousItem?.phrase)
    .map(phrase => {
      const situation = SITUATIONS[phrase](scene);
      const seats = getSpeakingSeats(situation).filter(
        seat => options.seat === 'both' || options.seat === seat,
      );
      return { phrase, situation, seats };
    })
    .filter(({ seats }) => seats.length > 0);
  const { seats, ...selected } = random.pickWeightedItem(
    candidates,
    ({ phrase }) => getWeaknessWeight(elementStats[getStatKey(phrase)]),
  );
  return createPhraseItem({ ...selected, scene, seat: random.pickItem(seats) });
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

export const isFlight = options => options.exercise === 'flight';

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
  getPrompt: ({ phrase, call }) =>
    `${PHRASES[phrase].title}, as the ${call.seat}`,
  getModelAnswer: ({ call }) => ({
    ...formatCall(call),
    parts: formatCallParts(call),
  }),
  gradeAnswer: ({ call }, transcript, strictness) =>
    call.seat === 'pilot' && isRepeatRequest(transcript)
      ? { status: 'repeat_requested' }
      : gradeCall(call, transcript, strictness),
  getElementScores: (item, grade) => ({
    ...collectElementScores(grade),
    [getStatKey(item.phrase)]: grade.correct,
  }),
};
