import { DRILLS } from '../src/atc/drills';
import { LETTERS } from '../src/atc/radio/alphabet';

const POOL_SIZE = 120;
// Repeating a few mistakes gives the sample trainee consistent weak elements.
const REPEATED_MISTAKE_COUNT = 5;
const REPEAT_COUNT = 40;

const DRILL_OPTIONS = {
  length: POOL_SIZE,
  callForm: 'short',
  exercise: 'phrases',
  topic: 'all',
  seat: 'both',
  byEar: 'off',
};
const TOWER_OPTIONS = {
  ...DRILL_OPTIONS,
  topic: 'landing',
  seat: 'controller',
};

// Tower attempts are phrase drill items, scored with the tower's two elements.
const TOWER_DRILL = {
  ...DRILLS.phrase,
  getElementScores: (_, { elements }) => {
    const mistakes = elements.filter(element => !element.correct);
    return {
      callsign: mistakes.every(({ key }) => key !== 'callsign'),
      instruction: mistakes.every(({ key }) => key === 'callsign'),
    };
  },
};

const createItems = (drill, options, random) => {
  const items = [];
  while (items.length < POOL_SIZE) {
    const previousItem = items.at(-1);
    items.push(
      drill.createItem({ random, options, elementStats: {}, previousItem }),
    );
  }
  return items;
};

const gradeAttempt = (drill, item, heard) => {
  const grade = drill.gradeAnswer(
    item,
    { text: heard, alternatives: [] },
    'strict',
  );
  return {
    prompt: drill.getPrompt(item),
    expected: drill.getModelAnswer(item).spoken,
    heard,
    elementScores: drill.getElementScores(item, grade),
    correct: grade.correct,
  };
};

/** Omits one part of the model answer, or guesses a random letter word. */
const createWrongAnswer = (drill, item, random) => {
  const { parts } = drill.getModelAnswer(item);
  if (parts.length === 1) {
    return random.pickItem(Object.values(LETTERS)).word;
  }
  const omittedPart = random.pickItem(parts);
  return parts
    .filter(part => part !== omittedPart)
    .map(part => part.spoken)
    .join(' ');
};

/** Returns pools of attempts for `mode`, generated and graded by the real drills. */
export const createAttemptPools = (mode, random) => {
  const drill = mode === 'tower' ? TOWER_DRILL : DRILLS[mode];
  const options = mode === 'tower' ? TOWER_OPTIONS : DRILL_OPTIONS;
  const items = createItems(drill, options, random);
  const mistakes = items
    .map(item =>
      gradeAttempt(drill, item, createWrongAnswer(drill, item, random)),
    )
    .filter(attempt => !attempt.correct);
  const repeatedMistakes = mistakes.slice(0, REPEATED_MISTAKE_COUNT);
  return {
    correctAttempts: items.map(item =>
      gradeAttempt(drill, item, drill.getModelAnswer(item).spoken),
    ),
    wrongAttempts: [
      ...mistakes,
      ...Array(REPEAT_COUNT).fill(repeatedMistakes).flat(),
    ],
  };
};
