import { ABBREVIATED_LENGTH } from '../../callsigns';

const MAX_CALLSIGN_LENGTH = 5;

// Each of the last three characters weighs 1.
const LEADING_CHARACTER_WEIGHT = 0.9;
const TYPE_PREFIX_WEIGHT = 1;
const NOVEMBER_PREFIX_WEIGHT = 0.5;

// The cost of a slip, as a fraction of the cost of a wrong character.
const SLIP_COSTS = {
  dropped: 0.75,
  doubled: 0.5,
  swapped: 0.75,
  wrongType: 0.75,
};

// A token that was read by sound is weaker evidence both for and against. It
// costs `perWordCost` times its own cost, plus `different` if it is wrong.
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

/** An extra character that `form` also contains was doubled or moved. */
const getInsertionCost = (token, form) => {
  if (token.isNearMiss) {
    return NEAR_MISS_COSTS.extra;
  }
  return form.includes(token.character) ? SLIP_COSTS.doubled : 1;
};

/** Returns the weighted Damerau-Levenshtein distance of `tokens` and `form`. */
const measureSlips = (tokens, form) => {
  const rows = [[0]];
  tokens.forEach((token, column) =>
    rows[0].push(rows[0][column] + getInsertionCost(token, form)),
  );
  for (let index = 0; index < form.length; index += 1) {
    const weight =
      form.length - index > ABBREVIATED_LENGTH ? LEADING_CHARACTER_WEIGHT : 1;
    const previousRow = rows[index];
    const row = [previousRow[0] + weight * SLIP_COSTS.dropped];
    tokens.forEach((token, column) => {
      const previousCharacter = tokens[column - 1]?.character;
      const isSwapped =
        token.character === form[index - 1] &&
        previousCharacter === form[index];
      row.push(
        Math.min(
          previousRow[column] + weight * compareCharacters(token, form[index]),
          previousRow[column + 1] + weight * SLIP_COSTS.dropped,
          row[column] + getInsertionCost(token, form),
          isSwapped
            ? rows[index - 1][column - 1] + SLIP_COSTS.swapped
            : Infinity,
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

/** Returns the parts of `tokens` that could be `form` without other words. */
const listTrimmings = ({ prefix, tokens }, form) => {
  const characters = joinCharacters(tokens);
  const runOnIndex = characters.search(/[A-Z]\d/) + 1;
  const isMalformed = characters.length > MAX_CALLSIGN_LENGTH || runOnIndex > 0;
  const falseStart = characters.slice(0, -form.length);
  // A recognizer sometimes writes the prefix as digits.
  const hasFalseStart =
    characters.endsWith(form) &&
    (isMalformed ||
      form.startsWith(falseStart) ||
      (!prefix && falseStart.length > 1));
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

const scoreForm = (heard, tokens, form, type) => {
  if (Math.abs(tokens.length - form.length) > 1) {
    return 0;
  }
  const prefixWeight = getPrefixWeight(heard, type);
  const isWrongType =
    prefixWeight === TYPE_PREFIX_WEIGHT && heard.prefix !== type;
  const cost =
    measureSlips(tokens, form) + (isWrongType ? SLIP_COSTS.wrongType : 0);
  // A short number with no prefix is too common to be forgiven a slip.
  const isBareNumber =
    prefixWeight === 0 &&
    tokens.length <= ABBREVIATED_LENGTH &&
    !/[A-Z]/.test(joinCharacters(tokens));
  if (isBareNumber && cost >= SLIP_COSTS.doubled) {
    return 0;
  }
  const leadingWeight =
    (form.length - ABBREVIATED_LENGTH) * LEADING_CHARACTER_WEIGHT;
  return 1 - cost / (prefixWeight + leadingWeight + ABBREVIATED_LENGTH);
};

/** Converts 'N472CP' to ['472CP', '72CP', '2CP']. */
const listForms = callsign =>
  Array.from({ length: callsign.length - ABBREVIATED_LENGTH }, (_, index) =>
    callsign.slice(index + 1),
  );

/**
 * Scores `heard`, an entry of selectCandidates, from 0 to 1 against the best of
 * an aircraft's full and shortened callsigns.
 */
export const scoreCallsign = (heard, { callsign, type }) => {
  const sharedCount = heard.tokens.filter(({ character }) =>
    callsign.includes(character, 1),
  ).length;
  // A heavily garbled callsign is too weak evidence to forgive a slip as well.
  if (
    sharedCount < ABBREVIATED_LENGTH - 1 ||
    (!heard.isReliable && sharedCount < heard.tokens.length)
  ) {
    return 0;
  }
  const scores = listForms(callsign).flatMap(form => [
    scoreForm(heard, heard.tokens, form, type),
    ...listTrimmings(heard, form).map(
      tokens => scoreForm(heard, tokens, form, type) - TRIM_PENALTY,
    ),
  ]);
  return Math.max(0, ...scores);
};
