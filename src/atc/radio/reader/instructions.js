import { getPhraseClauses } from './grammar/phraseClauses';
import {
  isCallsign,
  isNearMiss,
  isReliablePhrase,
  listSteps,
} from './segments';
import { decodeSlot } from './slotValues';
import { findSubstitutedKeyword } from './substitutions';

// How far from its head, in segments, a clause of the same phrase may be.
const MAX_CLAUSE_DISTANCE = 6;

// More noise than this means that the message is outside the phrase table.
const MAX_NOISE_COUNT = 2;

/** Tells whether a segment can stand for `expected`, which is not a head. */
export const fillsClause = ({ clause, steps }, expected) =>
  clause.id === expected.id ||
  steps.map(({ word }) => word).join(' ') === expected.id ||
  (!clause.isHead &&
    !clause.wording &&
    expected.slotNames.length > 0 &&
    String(clause.slotNames) === String(expected.slotNames));

/** Tells an instruction from ordinary speech that resembles or mentions one. */
const isConvincing = (head, noiseCount) => {
  const { clause, steps } = head;
  const isLoneVerb = steps.length === 1 && clause.slotNames.length > 0;
  if (isLoneVerb && noiseCount > 0) {
    return false;
  }
  return noiseCount > MAX_NOISE_COUNT
    ? !steps.some(isNearMiss)
    : isReliablePhrase(head);
};

/** By itself, a detail such as "traffic, Cirrus on final" is an advisory. */
const getPhrase = ({ clause, steps }) =>
  clause.phrase ??
  (clause.kind === 'phrase' && steps[0].word === 'traffic'
    ? 'traffic_advisory'
    : null);

const findNearest = (segments, headIndex, expected) => {
  for (let distance = 1; distance <= MAX_CLAUSE_DISTANCE; distance += 1) {
    const segment = [
      segments[headIndex - distance],
      segments[headIndex + distance],
    ].find(neighbor => neighbor && fillsClause(neighbor, expected));
    if (segment) {
      return [segment];
    }
  }
  return [];
};

const decodeSlots = segments =>
  Object.fromEntries(
    segments
      .flatMap(segment =>
        segment.clause.slotNames.map(name => [name, decodeSlot(segment, name)]),
      )
      .filter(([, value]) => value !== undefined),
  );

/**
 * Returns a controller's instructions, [{ phrase, slots }], in spoken order and
 * without repeats. Each head clause collects the nearest other clauses of its
 * phrase.
 */
export const assembleInstructions = reading => {
  const { segments, noiseTokens } = reading;
  // Unrecognized speech is often read as further callsigns.
  const noiseCount =
    noiseTokens.length +
    listSteps(segments.filter(isCallsign).slice(1)).filter(isNearMiss).length;
  const groups = segments.flatMap((head, index) => {
    const phrase = getPhrase(head);
    if (
      !phrase ||
      !isConvincing(head, noiseCount) ||
      findSubstitutedKeyword(head, reading)
    ) {
      return [];
    }
    const details = getPhraseClauses(phrase, 'controller')
      .filter(clause => !clause.isHead)
      .flatMap(clause => findNearest(segments, index, clause));
    return { phrase, head, details };
  });
  // The wind is an instruction by itself, but a detail of a landing clearance.
  const details = new Set(groups.flatMap(group => group.details));
  const instructions = groups
    .filter(({ head }) => !details.has(head))
    .map(group => ({
      phrase: group.phrase,
      slots: decodeSlots([...group.details, group.head]),
    }));
  return [
    ...new Map(
      instructions.map(entry => [JSON.stringify(entry), entry]),
    ).values(),
  ];
};
