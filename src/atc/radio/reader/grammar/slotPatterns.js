import { RUNWAYS } from '../../../tower/airport';
import { AIRCRAFT_TYPES } from '../../aircraftTypes';
import { formatSlot } from '../../slotFormats';
import { SLOTS } from '../../slots';
import { memoize } from '../memoize';
import { ZERO_MINUTES } from '../text/numbers';
import { DIGIT_WORDS, LETTER_WORDS, listSpokenForms } from '../text/words';
import {
  addCost,
  captureSlot,
  favorPattern,
  forbidNearMisses,
  matchAny,
  matchOneOf,
  matchOmissible,
  matchOptional,
  matchRepeated,
  matchSequence,
  matchText,
  matchWord,
} from './patterns';

const UNLIKELY_VALUE_COST = 6;

// Makes "2.5 miles" cheaper than the 25 miles that skipping its point gives.
const SECOND_DIGIT_COST = 1;

// Makes "2:00" a clock position before it is the digits 200.
const ZERO_MINUTES_COST = 3;

// Makes "heading 290 for traffic" cheaper than the heading 2904.
const IRREGULAR_NUMBER_COST = 2;

export const DIGIT = matchOneOf(DIGIT_WORDS);
export const LETTER = matchOneOf(LETTER_WORDS);
export const DIGIT_STRING = matchRepeated(
  matchAny(DIGIT, addCost(ZERO_MINUTES_COST, matchWord(ZERO_MINUTES))),
);

export const HOUR = matchAny(
  matchOneOf(DIGIT_WORDS.slice(1)),
  matchText('10', '11', '12'),
);

/** Noise after a complete value must not extend it: "seven, have a" is not 75. */
const matchExtension = pattern => matchOptional(forbidNearMisses(pattern));

export const SMALL_NUMBER = matchSequence(
  DIGIT,
  matchExtension(addCost(SECOND_DIGIT_COST, DIGIT)),
);

// A stray "to" or "for" before a quantity is likelier than 20 or 40.
const QUANTITY = matchAny(
  DIGIT,
  addCost(SECOND_DIGIT_COST, matchSequence(matchWord('one'), DIGIT)),
  addCost(UNLIKELY_VALUE_COST, matchSequence(DIGIT, DIGIT)),
);

const matchOptionalText = (...texts) => matchOptional(matchText(...texts));

// A heading, code or altimeter setting of any length, or with extra words.
const IRREGULAR_NUMBER = matchSequence(
  DIGIT,
  DIGIT_STRING,
  matchOptional(matchSequence(matchWord('point'), DIGIT_STRING)),
  matchOptionalText('degrees', 'hundred'),
);

/** Matches the taught wording of one value, and favors it. */
export const matchValue = (slotName, value) =>
  favorPattern(matchText(formatSlot(slotName, value).spoken));

const matchAircraftType = ({ name, aliases, designators }) =>
  matchAny(
    matchText(...designators),
    matchSequence(
      matchText(name, ...aliases),
      matchOptionalText(name, ...aliases, ...designators),
    ),
  );

const PATTERN_FACTORIES = {
  runway: () =>
    matchAny(
      ...Object.keys(RUNWAYS).map(runway => matchValue('runway', runway)),
      matchSequence(
        DIGIT,
        matchOmissible(DIGIT, UNLIKELY_VALUE_COST),
        matchOmissible(
          matchText('left', 'right', 'center'),
          UNLIKELY_VALUE_COST,
        ),
        // Two guesses at the side decode as a runway that does not exist.
        matchOptionalText('or left', 'or right'),
      ),
    ),
  letter: () => LETTER,
  letters: () =>
    matchSequence(
      LETTER,
      matchExtension(
        matchRepeated(matchSequence(matchOptionalText('and', 'then'), LETTER)),
      ),
    ),
  wind: () =>
    matchAny(
      matchWord('calm'),
      matchSequence(
        DIGIT,
        matchAny(matchSequence(DIGIT, DIGIT), matchWord(ZERO_MINUTES)),
        matchOptionalText('degrees'),
        matchWord('at'),
        SMALL_NUMBER,
        matchOptional(
          matchSequence(matchText('gusts', 'gust', 'gusting'), SMALL_NUMBER),
        ),
        matchOptionalText('knots'),
      ),
    ),
  frequency: () =>
    matchSequence(
      matchAny(
        matchSequence(matchOptionalText('zero'), matchWord('point')),
        matchSequence(
          matchWord('one'),
          DIGIT,
          DIGIT,
          matchOmissible(matchWord('point'), UNLIKELY_VALUE_COST),
        ),
      ),
      SMALL_NUMBER,
    ),
  digits: ({ digitCount }) =>
    digitCount === 1
      ? DIGIT
      : matchAny(
          matchSequence(
            ...Array(digitCount).fill(DIGIT),
            matchOptionalText('degrees'),
          ),
          addCost(IRREGULAR_NUMBER_COST, forbidNearMisses(IRREGULAR_NUMBER)),
        ),
  clock: () =>
    matchSequence(
      matchOptionalText('zero'),
      HOUR,
      matchOneOf(['oclock', ZERO_MINUTES]),
    ),
  distance: () =>
    matchSequence(
      matchAny(
        matchSequence(
          QUANTITY,
          matchOptional(
            matchAny(
              matchText('and a half', 'and one half'),
              matchSequence(matchWord('point'), DIGIT),
            ),
          ),
        ),
        matchText(
          'a',
          'less than one',
          'less than a',
          'half',
          'half a',
          'one half',
        ),
      ),
      matchOptionalText('nautical'),
      matchText('miles', 'mile'),
    ),
  altitude: () =>
    matchSequence(
      matchAny(
        matchSequence(SMALL_NUMBER, matchText('hundred', '00')),
        matchSequence(
          QUANTITY,
          matchWord('thousand'),
          matchOptional(matchSequence(DIGIT, matchText('hundred', '00'))),
        ),
      ),
      matchOptionalText('feet'),
    ),
  aircraftType: () =>
    matchAny(...Object.values(AIRCRAFT_TYPES).map(matchAircraftType)),
  choice: ({ values }) => matchText(...values.flatMap(listSpokenForms)),
};

const getValuePattern = memoize(slotName =>
  PATTERN_FACTORIES[SLOTS[slotName].type](SLOTS[slotName]),
);

/** Matches any value of a slot, and favors `expectedValue` if there is one. */
export const matchSlot = (slotName, expectedValue) =>
  captureSlot(
    slotName,
    expectedValue === undefined
      ? getValuePattern(slotName)
      : matchAny(
          matchValue(slotName, expectedValue),
          getValuePattern(slotName),
        ),
  );
