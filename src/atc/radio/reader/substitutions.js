import { getKeywordSteps, isNearMiss, listSteps } from './segments';
import { getWordWeight } from './sound/pronounce';
import { UNFAVORED_WORD_LIMIT, UNWRITTEN_WORD_PENALTY } from './soundEdges';

const isDistantMatch = ({ word, cost }) =>
  cost > UNFAVORED_WORD_LIMIT * getWordWeight(word) + UNWRITTEN_WORD_PENALTY;

const countGarbledTokens = ({ segments, noiseTokens }) =>
  new Set([
    ...noiseTokens,
    ...listSteps(segments)
      .filter(isNearMiss)
      .map(step => step.firstToken),
  ]).size;

/**
 * Finds the keyword of `segment` for which the speaker probably said another
 * word: a distant match of the only garbled token of `reading`. "Find" for
 * "land" is plausible only from a recognizer that makes other errors too.
 */
export const findSubstitutedKeyword = (segment, reading) => {
  const step = getKeywordSteps(segment).filter(isNearMiss).find(isDistantMatch);
  return step && countGarbledTokens(reading) === 1 ? step : null;
};

/** Tells whether radio words were substituted for a keyword: "wait for takeoff". */
export const hasSubstitutedRadioWord = (segment, reading) => {
  const step = findSubstitutedKeyword(segment, reading);
  return (
    step !== null && step.firstToken.isRadioWord && step.lastToken.isRadioWord
  );
};
