import { AIRCRAFT_TYPES } from './aircraftTypes';
import { LETTERS, spellCharacters } from './alphabet';

export const ABBREVIATED_LENGTH = 3;

/** The aircraft of the worked examples and the Phrasebook. */
export const EXAMPLE_AIRCRAFT = { callsign: 'N472CP', type: 'C172' };

// 14 CFR 47.15 excludes I and O, which resemble 1 and 0.
const SUFFIX_LETTERS = Object.keys(LETTERS).filter(
  letter => !'IO'.includes(letter),
);

// Every format has at least three characters: N1 to N99 are reserved.
const REGISTRATION_FORMATS = [
  { digitCount: 3, letterCount: 2, weight: 9 },
  { digitCount: 4, letterCount: 1, weight: 4 },
  { digitCount: 2, letterCount: 2, weight: 3 },
  { digitCount: 5, letterCount: 0, weight: 1 },
  { digitCount: 4, letterCount: 0, weight: 1 },
  { digitCount: 3, letterCount: 1, weight: 1 },
  { digitCount: 3, letterCount: 0, weight: 1 },
];

/** Returns a valid N-number; `getLetterWeight` biases its suffix letters. */
export const generateCallsign = (random, getLetterWeight = () => 1) => {
  const { digitCount, letterCount } = random.pickWeightedItem(
    REGISTRATION_FORMATS,
    format => format.weight,
  );
  const digits = random.drawInteger(
    10 ** (digitCount - 1),
    10 ** digitCount - 1,
  );
  const letters = Array.from({ length: letterCount }, () =>
    random.pickWeightedItem(SUFFIX_LETTERS, getLetterWeight),
  );
  return `N${digits}${letters.join('')}`;
};

/**
 * Returns { written, spoken } for `form`: 'registration' (N472CP), 'full'
 * (Cessna 472CP) or 'abbreviated' (Cessna 2CP).
 */
export const formatCallsign = ({ callsign, type }, form) => {
  if (form === 'registration') {
    return { written: callsign, spoken: spellCharacters(callsign) };
  }
  const { name } = AIRCRAFT_TYPES[type];
  const characters = callsign.slice(form === 'full' ? 1 : -ABBREVIATED_LENGTH);
  return {
    written: `${name} ${characters}`,
    spoken: `${name} ${spellCharacters(characters)}`,
  };
};
