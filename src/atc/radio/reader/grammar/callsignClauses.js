import { AIRCRAFT_TYPES } from '../../aircraftTypes';
import { ABBREVIATED_LENGTH } from '../../callsigns';
import { getCharacterWord } from '../text/words';
import { CLAUSE_COSTS } from './clauseCosts';
import {
  addCost,
  captureSlot,
  favorPattern,
  matchAny,
  matchOneOf,
  matchOmissible,
  matchOptional,
  matchRepeated,
  matchSequence,
  matchWord,
} from './patterns';
import { DIGIT, DIGIT_STRING, LETTER } from './slotPatterns';

const MISSING_PREFIX_COST = 6;
const MISSING_CHARACTERS_COST = 5;
// Just over the cost of a false start: "November, November 472" is not NN472.
const IRREGULAR_FORMAT_COST = 7.5;

export const getPrefixWords = type =>
  [AIRCRAFT_TYPES[type].name, ...AIRCRAFT_TYPES[type].aliases].map(name =>
    name.toLowerCase(),
  );

const createClause = (cost, pattern) => ({
  id: 'callsign',
  kind: 'callsign',
  pattern: addCost(cost, pattern),
});

const matchCharacters = characters =>
  matchSequence(...characters.split('').map(getCharacterWord).map(matchWord));

/** Returns the clause of any callsign, well formed or not. */
export const createCallsignClause = (cost = CLAUSE_COSTS.standard) => {
  const prefix = captureSlot(
    'prefix',
    matchOneOf([
      'november',
      ...Object.keys(AIRCRAFT_TYPES).flatMap(getPrefixWords),
    ]),
  );
  const suffix = matchSequence(LETTER, matchOptional(LETTER));
  const characters = captureSlot(
    'characters',
    matchSequence(
      matchAny(matchSequence(DIGIT_STRING, matchOptional(suffix)), suffix),
      matchOptional(
        addCost(IRREGULAR_FORMAT_COST, matchRepeated(matchAny(DIGIT, LETTER))),
      ),
    ),
  );
  return createClause(
    cost,
    matchAny(
      matchSequence(matchOmissible(prefix, MISSING_PREFIX_COST), characters),
      addCost(MISSING_CHARACTERS_COST, prefix),
    ),
  );
};

/** Returns the favored clause of `characters`, in full or abbreviated. */
export const createKnownCallsignClause = (prefixWords, characters) =>
  createClause(
    CLAUSE_COSTS.favored,
    favorPattern(
      matchSequence(
        matchOmissible(
          captureSlot('prefix', matchOneOf(prefixWords)),
          MISSING_PREFIX_COST,
        ),
        captureSlot(
          'characters',
          matchSequence(
            matchOptional(
              matchCharacters(characters.slice(0, -ABBREVIATED_LENGTH)),
            ),
            matchCharacters(characters.slice(-ABBREVIATED_LENGTH)),
          ),
        ),
      ),
    ),
  );

export const createAircraftClause = ({ callsign, type }) =>
  createKnownCallsignClause(
    ['november', getPrefixWords(type)[0]],
    callsign.slice(1),
  );
