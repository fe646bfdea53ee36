import { LETTERS } from '../../radio/alphabet';
import { CLAUSE_COSTS } from '../../radio/reader/grammar/clauseCosts';
import {
  createCharacterClause,
  extendGrammar,
  getGrammar,
} from '../../radio/reader/grammar/grammars';
import { favorPattern, matchWord } from '../../radio/reader/grammar/patterns';
import { memoizeLast } from '../../radio/reader/memoize';
import {
  isNearMiss,
  isSubstitute,
  listSteps,
} from '../../radio/reader/segments';
import { getCharacterWord } from '../../radio/reader/text/words';
import { findGarbledSteps } from './checks';
import { gradeTranscript } from './gradeTranscript';

const checkLetter = (reading, letter) => {
  const steps = listSteps(reading.segments);
  const garbledSteps = findGarbledSteps(reading);
  const isAnswer = step =>
    step.word === getCharacterWord(letter) &&
    !isSubstitute(step) &&
    !step.isDoubtful;
  // "Q, Quebec" and "Q for Quebec" hold one guess.
  const isOtherGuess = step =>
    step.kind === 'wrong_code_word' ||
    (step.word !== getCharacterWord(letter) &&
      (step.firstToken.isProtected || isSubstitute(step)));
  return {
    key: `letter:${letter}`,
    label: letter,
    expected: LETTERS[letter].word,
    steps: steps.length > 0 ? steps : garbledSteps,
    correct: steps.some(isAnswer) && !steps.some(isOtherGuess),
    feedback: steps.some(isAnswer)
      ? `Give one answer. ${letter} is ${LETTERS[letter].word}.`
      : `${letter} is ${LETTERS[letter].word}.`,
    isGarbled:
      steps.length > 0 ? steps.every(isNearMiss) : garbledSteps.length > 0,
  };
};

const getReadOptions = memoizeLast((letter, strictness) => ({
  grammar: extendGrammar(getGrammar('alphabet'), [
    createCharacterClause(
      CLAUSE_COSTS.favored,
      favorPattern(matchWord(getCharacterWord(letter))),
    ),
  ]),
  strictness,
}));

export const gradeLetter = ({ letter }, transcript, strictness) =>
  gradeTranscript(transcript, getReadOptions(letter, strictness), reading => ({
    checks: [checkLetter(reading, letter)],
    tips: [],
  }));
