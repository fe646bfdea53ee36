import { getCharacterEntry, LETTERS } from '../radio/alphabet';
import { gradeLetter } from './grading/gradeLetter';
import { getWeaknessWeight } from './weights';

/** Returns the model answer part for one uppercase letter or digit. */
export const getCharacterPart = character => {
  const { word, pronunciation } = getCharacterEntry(character);
  return { label: character, spoken: word, pronunciation };
};

export const getLetterWeight = (letter, elementStats) =>
  getWeaknessWeight(elementStats[`letter:${letter}`]);

const createItem = ({ random, elementStats, previousItem }) => ({
  letter: random.pickWeightedItem(
    Object.keys(LETTERS).filter(letter => letter !== previousItem?.letter),
    letter => getLetterWeight(letter, elementStats),
  ),
});

const getModelAnswer = ({ letter }) => {
  const part = getCharacterPart(letter);
  return { written: part.spoken, spoken: part.spoken, parts: [part] };
};

/** An item is { letter }. */
export const alphabetDrill = {
  createItem,
  getItemCount: options => options.length,
  getPrompt: item => item.letter,
  getModelAnswer,
  gradeAnswer: gradeLetter,
  getElementScores: (item, grade) => ({
    [`letter:${item.letter}`]: grade.correct,
  }),
};
