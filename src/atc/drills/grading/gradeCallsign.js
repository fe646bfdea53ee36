import { AIRCRAFT_TYPES } from '../../radio/aircraftTypes';
import { getCharacterEntry, LETTERS } from '../../radio/alphabet';
import {
  createKnownCallsignClause,
  getPrefixWords,
} from '../../radio/reader/grammar/callsignClauses';
import { extendGrammar, getGrammar } from '../../radio/reader/grammar/grammars';
import { memoizeLast } from '../../radio/reader/memoize';
import {
  isNearMiss,
  isSubstitute,
  listSteps,
} from '../../radio/reader/segments';
import { ZERO_MINUTES } from '../../radio/reader/text/numbers';
import { getCharacterWord } from '../../radio/reader/text/words';
import { applyWordingErrors, findGarbledSteps } from './checks';
import { gradeTranscript } from './gradeTranscript';

const MAX_FORGIVEN_TOKENS = 1;

const describePrefix = type => {
  const expected = type ? AIRCRAFT_TYPES[type].name : LETTERS.N.word;
  return {
    key: 'prefix',
    label: type ? expected : 'N',
    expected,
    words: type ? getPrefixWords(type) : ['november'],
    feedback: `Start with “${expected}”.`,
  };
};

const describeCharacter = character => {
  const expected = getCharacterEntry(character).word;
  return {
    key: `${LETTERS[character] ? 'letter' : 'digit'}:${character}`,
    label: character,
    expected,
    words: [getCharacterWord(character)],
    feedback: LETTERS[character]
      ? `${character} is ${expected}.`
      : `Check the digits. Say “${expected}” for ${character}.`,
  };
};

/**
 * Returns the steps heard for each of `tokens`. The matching start and end are
 * paired first, so that one missing or extra word marks one token.
 */
const alignSteps = (tokens, steps) => {
  const limit = Math.min(tokens.length, steps.length);
  const isMatch = index =>
    tokens.at(index).words.includes(steps.at(index).word);
  let startCount = 0;
  while (startCount < limit && isMatch(startCount)) {
    startCount += 1;
  }
  let endCount = 0;
  while (startCount + endCount < limit && isMatch(-1 - endCount)) {
    endCount += 1;
  }
  const leadingSteps = steps.slice(0, steps.length - endCount);
  const leadingCount = tokens.length - endCount;
  const aligned = tokens.map((_, index) =>
    index < leadingCount
      ? leadingSteps.slice(index, index + 1)
      : [steps.at(index - tokens.length)],
  );
  const extraSteps = leadingSteps.slice(leadingCount);
  if (leadingCount > 0) {
    aligned[leadingCount - 1].push(...extraSteps);
  } else {
    aligned[0].unshift(...extraSteps);
  }
  return aligned;
};

/** Tells whether garbled words lie where `aligned[index]` should be. */
const isGapGarbled = (reading, aligned, index) => {
  const start = aligned.slice(0, index).flat().at(-1)?.end ?? 0;
  const end = aligned.slice(index + 1).flat()[0]?.start ?? Infinity;
  return findGarbledSteps(reading).some(
    ({ firstToken }) => firstToken.start >= start && firstToken.end <= end,
  );
};

const checkToken = ({ words, ...token }, steps, hasGarbledWords) => {
  const isRight = step =>
    words.includes(step.word) && !isSubstitute(step) && !step.isDoubtful;
  const clearSteps = steps.filter(step => !isNearMiss(step));
  const check = {
    ...token,
    steps,
    correct: steps.length === 1 && isRight(steps[0]),
  };
  if (steps.length > 1) {
    return {
      ...check,
      feedback: `You added a character next to “${token.expected}”.`,
      isGarbled: clearSteps.length <= 1 && clearSteps.every(isRight),
    };
  }
  if (steps.length === 0 && !hasGarbledWords && token.key !== 'prefix') {
    return { ...check, feedback: `You left out “${token.expected}”.` };
  }
  return {
    ...check,
    isGarbled: steps.length > 0 ? clearSteps.length === 0 : hasGarbledWords,
  };
};

const limitForgiveness = checks => {
  const unforgiven = checks
    .filter(check => check.correct && check.isGarbled)
    .slice(MAX_FORGIVEN_TOKENS);
  return checks.map(check =>
    unforgiven.includes(check) ? { ...check, correct: false } : check,
  );
};

const checkTokens = (reading, prefix, characters) => {
  const steps = listSteps(reading.segments).flatMap(step =>
    step.word === ZERO_MINUTES
      ? Array(2).fill({ ...step, word: 'zero' })
      : step,
  );
  const prefixSteps = steps[0]?.slotName === 'prefix' ? steps.splice(0, 1) : [];
  const aligned = [prefixSteps, ...alignSteps(characters, steps)];

  const checks = limitForgiveness(
    [prefix, ...characters].map((token, index) =>
      checkToken(token, aligned[index], isGapGarbled(reading, aligned, index)),
    ),
  );
  // A wrong token's own feedback is more specific than a wording's.
  return checks.every(check => check.correct)
    ? applyWordingErrors(reading, checks)
    : { checks, tips: [] };
};

const getReadOptions = memoizeLast((prefixWord, characters, strictness) => ({
  grammar: extendGrammar(getGrammar('callsign'), [
    createKnownCallsignClause([prefixWord], characters),
  ]),
  strictness,
  knownCallsigns: [characters],
}));

/** `type` is an aircraft type code, or null for the prefix "November". */
export const gradeCallsign = ({ type, characters }, transcript, strictness) => {
  const prefix = describePrefix(type);
  return gradeTranscript(
    transcript,
    getReadOptions(prefix.words[0], characters, strictness),
    reading =>
      checkTokens(reading, prefix, characters.split('').map(describeCharacter)),
  );
};
