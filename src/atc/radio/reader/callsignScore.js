import { ABBREVIATED_LENGTH } from '../callsigns';

const MAX_CALLSIGN_LENGTH = 5;

// Each of the last three characters weighs 1.
const LEADING_CHARACTER_WEIGHT = 0.9;
const TYPE_PREFIX_WEIGHT = 1;
const NOVEMBER_PREFIX_WEIGHT = 0.5;

// The cost of a slip, as a fraction of the token's weight. A substitution costs
// 1.
const SLIP_COSTS = {
  dropped: 0.75,
  doubled: 0.5,
  swapped: 0.75,
  wrongType: 0.75,
};

// A token that was read by sound is weaker evidence both for and against.
// `different` is added to the cost of a match, which grows with the token's
// cost.
const NEAR_MISS_COSTS = { perWordCost: 0.025, different: 0.35, extra: 0.4 };

// Ranks a match that ignores a false start or a run-on below an exact one.
const TRIM_PENALTY = 0.02;

const SUFFIXED_CALLSIGN_PATTERN = /^(?=.{3,5}$)\d+[A-Z]{1,2}$/;

const compareCharacters = (token, character) => {
  const isSame = token.character === character;
  if (token.isNearMiss) {
    return (
      token.cost * NEAR_MISS_COSTS.perWordCost +
      (isSame ? 0 : NEAR_MISS_COSTS.different)
    );
  }
  return isSame ? 0 : 1;
};

const getInsertionCost = (token, previousCharacter) => {
  if (token.isNearMiss) {
    return NEAR_MISS_COSTS.extra;
  }
  return token.character === previousCharacter ? SLIP_COSTS.doubled : 1;
};

/**
 * Returns the weighted Damerau-Levenshtein distance from `tokens` to the string
 * `form`.
 */
const measureSlips = (tokens, form) => {
  const rows = [[0]];
  tokens.forEach((token, at) =>
    rows[0].push(rows[0][at] + getInsertionCost(token)),
  );
  for (let index = 0; index < form.length; index += 1) {
    const weight =
      form.length - index > ABBREVIATED_LENGTH ? LEADING_CHARACTER_WEIGHT : 1;
    const previousRow = rows[index];
    const row = [previousRow[0] + weight * SLIP_COSTS.dropped];
    tokens.forEach((token, at) => {
      const previousCharacter = tokens[at - 1]?.character;
      const isSwapped =
        token.character === form[index - 1] &&
        previousCharacter === form[index];
      row.push(
        Math.min(
          previousRow[at] + weight * compareCharacters(token, form[index]),
          previousRow[at + 1] + weight * SLIP_COSTS.dropped,
          row[at] + getInsertionCost(token, previousCharacter),
          isSwapped ? rows[index - 1][at - 1] + SLIP_COSTS.swapped : Infinity,
        ),
      );
    });
    rows.push(row);
  }
  return rows[form.length][tokens.length];
};

const getPrefixWeight = ({ prefix, isPrefixNearMiss }, type) => {
  if (!prefix || (isPrefixNearMiss && prefix !== type && prefix !== 'N')) {
    return 0;
  }
  return prefix === 'N' || isPrefixNearMiss
    ? NOVEMBER_PREFIX_WEIGHT
    : TYPE_PREFIX_WEIGHT;
};

const joinCharacters = tokens =>
  tokens.map(({ character }) => character).join('');

/**
 * Returns the parts of `tokens` that could be `form` without the words around
 * it.
 */
const listTrimmings = (tokens, form) => {
  const characters = joinCharacters(tokens);
  const runOnIndex = characters.search(/[A-Z]\d/) + 1;
  const isMalformed = characters.length > MAX_CALLSIGN_LENGTH || runOnIndex > 0;
  const falseStart = characters.slice(0, -form.length);
  const hasFalseStart =
    characters.endsWith(form) && (isMalformed || form.startsWith(falseStart));
  // N127 must not answer for N127KS because its letters were garbled.
  const mayContinue = SUFFIXED_CALLSIGN_PATTERN.test(
    characters.slice(0, form.length + 1),
  );
  const nextToken = tokens[form.length];
  const hasRunOn =
    !mayContinue &&
    (nextToken?.isNearMiss ||
      ((isMalformed || nextToken?.followsNoise) &&
        characters.startsWith(form)));
  return [
    falseStart && hasFalseStart && tokens.slice(-form.length),
    hasRunOn && tokens.slice(0, form.length),
    runOnIndex > 0 && tokens.slice(0, runOnIndex),
  ].filter(Boolean);
};

/**
 * Scores a heard callsign from 0 to 1 against the best of `aircraft`'s full and
 * shortened callsigns. `heard` is { prefix, isPrefixNearMiss, tokens }, and a
 * token is { character, isNearMiss, cost, followsNoise }.
 */
export const scoreCallsign = (heard, { callsign, type }) => {
  const sharedTokens = heard.tokens.filter(({ character }) =>
    callsign.includes(character, 1),
  );
  if (sharedTokens.length < ABBREVIATED_LENGTH - 1) {
    return 0;
  }
  const prefixWeight = getPrefixWeight(heard, type);
  const isWrongType =
    prefixWeight === TYPE_PREFIX_WEIGHT && heard.prefix !== type;
  const scoreForm = (tokens, form) => {
    if (Math.abs(tokens.length - form.length) > 1) {
      return 0;
    }
    const leadingWeight =
      (form.length - ABBREVIATED_LENGTH) * LEADING_CHARACTER_WEIGHT;
    const cost =
      measureSlips(tokens, form) + (isWrongType ? SLIP_COSTS.wrongType : 0);
    // A number with no prefix is too common to name an aircraft unless it is
    // exact.
    const isBareNumber =
      prefixWeight === 0 && !/[A-Z]/.test(joinCharacters(tokens));
    return isBareNumber &&
      cost >= SLIP_COSTS.doubled &&
      tokens.length <= ABBREVIATED_LENGTH
      ? 0
      : 1 - cost / (prefixWeight + leadingWeight + ABBREVIATED_LENGTH);
  };
  let bestScore = 0;
  for (
    let form = callsign.slice(1);
    form.length >= ABBREVIATED_LENGTH;
    form = form.slice(1)
  ) {
    bestScore = Math.max(bestScore, scoreForm(heard.tokens, form));
    for (const tokens of listTrimmings(heard.tokens, form)) {
      bestScore = Math.max(bestScore, scoreForm(tokens, form) - TRIM_PENALTY);
    }
  }
  return bestScore;
};
