import { DRILLS } from '../src/atc/drills';

const POOL_SIZE = 120;
// Few distinct mistakes give the sample trainee consistent weak elements.
const MISTAKE_COUNT = 9;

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

/** Replaces one part of the model answer with a word that is never valid. */
const createWrongAnswer = (drill, item, random) => {
  const { parts } = drill.getModelAnswer(item);
  const wrongPart = random.pickItem(parts);
  return parts
    .map(part => (part === wrongPart ? 'banana' : part.spoken))
    .join(' ');
};

/** Returns pools of attempts for `mode`, generated and graded by the real drills. */
export const createAttemptPools = (mode, random) => {
  const drill = mode === 'tower' ? DRILLS.phrase : DRILLS[mode];
  const options = mode === 'tower' ? TOWER_OPTIONS : DRILL_OPTIONS;
  const items = createItems(drill, options, random);
  return {
    correctAttempts: items.map(item =>
      gradeAttempt(drill, item, drill.getModelAnswer(item).spoken),
    ),
    wrongAttempts: items
      .slice(0, MISTAKE_COUNT)
      .map(item =>
        gradeAttempt(drill, item, createWrongAnswer(drill, item, random)),
      ),
  };
};
