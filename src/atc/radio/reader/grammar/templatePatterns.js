import { memoize } from '../memoize';
import { splitWords } from '../text/tokenize';
import { CLAUSE_COSTS } from './clauseCosts';
import {
  addCost,
  captureSlot,
  favorPattern,
  matchAny,
  matchDroppable,
  matchNothing,
  matchOmissible,
  matchOptional,
  matchSequence,
  matchWord,
} from './patterns';
import { countKeywords, splitTemplate } from './phraseClauses';
import { matchSlot, matchValue, SMALL_NUMBER } from './slotPatterns';

const UNSTRESSED_WORDS = new Set(['to', 'for', 'the', 'and', 'of']);
const DROPPED_WORD_COST = 3;

/** Slots whose value is recognizable without its name: "cross 27L". */
export const SELF_EVIDENT_SLOTS = ['runway', 'heading', 'wind'];
const OMITTED_WORD_COST = 2;
const OMITTED_SLOT_COST = 9;

const matchTemplateWord = memoize(text =>
  matchSequence(
    ...splitWords(text).map(word =>
      UNSTRESSED_WORDS.has(word)
        ? matchDroppable(word, DROPPED_WORD_COST)
        : matchWord(word),
    ),
  ),
);

const matchNode = (node, expectedSlots) => {
  switch (node.type) {
    case 'word':
      return expectedSlots
        ? favorPattern(matchTemplateWord(node.word))
        : matchTemplateWord(node.word);
    case 'slot':
      return matchSlot(node.name, expectedSlots?.[node.name]);
    case 'alternatives':
      return matchAny(
        ...node.branches.map(branch => matchNodes(branch, expectedSlots)),
      );
    case 'optional':
      return matchOptional(matchNodes(node.nodes, expectedSlots));
    case 'essential':
      return matchNodes(node.nodes, expectedSlots);
    default:
      return matchNothing;
  }
};

const matchNodes = (nodes, expectedSlots) => {
  const hasEssential = nodes.some(node => node.type === 'essential');
  return matchSequence(
    ...nodes.map((node, index) => {
      const pattern = matchNode(node, expectedSlots);
      const namesNextSlot =
        SELF_EVIDENT_SLOTS.includes(node.word) &&
        nodes[index + 1]?.name === node.word;
      if (
        namesNextSlot ||
        (hasEssential && !['essential', 'optional'].includes(node.type))
      ) {
        return matchOmissible(pattern, OMITTED_WORD_COST);
      }
      // A position report may omit "miles": "one zero northwest".
      if (node.name === 'distance' && nodes.at(-1).name === 'compassPoint') {
        return matchAny(
          pattern,
          addCost(OMITTED_WORD_COST, captureSlot(node.name, SMALL_NUMBER)),
        );
      }
      // "Hold short" without its runway is still that instruction.
      const isFinalSlot = node.type === 'slot' && index === nodes.length - 1;
      return isFinalSlot && countKeywords(nodes) > 1
        ? matchOmissible(pattern, OMITTED_SLOT_COST)
        : pattern;
    }),
  );
};

const getStartCost = clause => {
  if (countKeywords(clause.nodes) === 0) {
    return CLAUSE_COSTS.bareValue;
  }
  return clause.isHead ? CLAUSE_COSTS.head : CLAUSE_COSTS.standard;
};

/** Returns a clause of splitTemplate with its `pattern`. */
export const attachPattern = (clause, hasFavoredWords = false) => ({
  ...clause,
  pattern: addCost(
    getStartCost(clause),
    matchNodes(clause.nodes, hasFavoredWords ? {} : undefined),
  ),
});

/** Like attachPattern, for a clause that is expected with the values `slots`. */
export const attachFavoredPattern = (clause, slots = {}) => ({
  ...clause,
  pattern: addCost(CLAUSE_COSTS.favored, matchNodes(clause.nodes, slots)),
});

/** Returns the favored clause of a value that is spoken by itself. */
export const createValueClause = (slotName, value) => ({
  ...splitTemplate(`{${slotName}}`)[0],
  isHead: false,
  pattern: addCost(
    CLAUSE_COSTS.favored,
    captureSlot(slotName, matchValue(slotName, value)),
  ),
});
