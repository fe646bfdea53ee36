import { memoize } from '../memoize';

// Phonemes have ARPAbet names. AH is any unstressed vowel, and RR is the r
// after a vowel, which many accents omit. Costs are integers.

/** [height, backness] at the start of the vowel, then at its end. */
const VOWELS = {
  IY: [3, 0, 3, 0],
  IH: [2.4, 0.4, 2.4, 0.4],
  EY: [1.8, 0, 2.6, 0],
  EH: [1.3, 0.3, 1.3, 0.3],
  AE: [0.4, 0.5, 0.4, 0.5],
  AH: [1.3, 1.2, 1.3, 1.2],
  AA: [0.3, 1.6, 0.3, 1.6],
  AO: [1, 2.2, 1, 2.2],
  OW: [1.5, 2, 2.4, 2.2],
  UW: [3, 1.8, 3, 2],
  AY: [0.2, 1, 2.2, 0.3],
  AW: [0.2, 1, 2, 2],
};

/** [manner, place from the lips backwards, voicing]. */
const CONSONANTS = {
  P: ['stop', 0, 0],
  B: ['stop', 0, 1],
  T: ['stop', 2, 0],
  D: ['stop', 2, 1],
  K: ['stop', 4, 0],
  G: ['stop', 4, 1],
  F: ['fricative', 0, 0],
  V: ['fricative', 0, 1],
  TH: ['fricative', 1, 0],
  DH: ['fricative', 1, 1],
  HH: ['fricative', 4, 0],
  S: ['sibilant', 2, 0],
  Z: ['sibilant', 2, 1],
  SH: ['sibilant', 3, 0],
  CH: ['sibilant', 3, 0],
  JH: ['sibilant', 3, 1],
  M: ['nasal', 0, 1],
  N: ['nasal', 2, 1],
  NG: ['nasal', 3, 1],
  W: ['approximant', 0, 1],
  L: ['approximant', 2, 1],
  R: ['approximant', 1, 1],
  RR: ['approximant', 1, 1],
  Y: ['approximant', 3, 1],
};

const OBSTRUENTS = ['stop', 'fricative', 'sibilant'];
const LIQUID_PAIRS = ['L R', 'R L'];
const SEMIVOWEL_PAIRS = ['IY Y', 'IH Y', 'UW W', 'OW W', 'OW L', 'AH RR'];

const VOWEL_DISTANCE_COST = 1.3;
const MAX_VOWEL_COST = 6;
const STOP_FOR_FRICATIVE_COST = 2;
const MANNER_COST = 5;
// Between an obstruent and a nasal or approximant.
const CLASS_COST = 7;
const PLACE_COST = 2;
const MAX_PLACE_COST = 3;
const VOICING_COST = 2;
const MAX_CONSONANT_COST = 10;
// Rarely confused, and all that separates a garbled "left" from "right".
const L_FOR_R_COST = 5;
const SEMIVOWEL_COST = 3;
const VOWEL_FOR_CONSONANT_COST = 12;

// By phoneme, or else by manner. A recognizer adds a sound to complete an
// English word more often than it loses one, and it rarely mistakes a sibilant.
const DELETION_CLASS_COSTS = {
  vowel: 7,
  stop: 6,
  fricative: 6,
  sibilant: 8,
  nasal: 6,
  approximant: 6,
  AH: 5,
  Y: 4,
  HH: 3,
  RR: 1,
};
const INSERTION_CLASS_COSTS = {
  vowel: 3,
  stop: 4,
  fricative: 3,
  sibilant: 6,
  nasal: 5,
  approximant: 5,
  RR: 1,
};

export const PHONEMES = [...Object.keys(VOWELS), ...Object.keys(CONSONANTS)];

const listCosts = classCosts =>
  PHONEMES.map(
    name => classCosts[name] ?? classCosts[CONSONANTS[name]?.[0] ?? 'vowel'],
  );

/** The cost of a spoken phoneme that was not heard, by index in PHONEMES. */
export const DELETION_COSTS = listCosts(DELETION_CLASS_COSTS);

/** The cost of a heard phoneme that was not spoken, by index in PHONEMES. */
export const INSERTION_COSTS = listCosts(INSERTION_CLASS_COSTS);

/** Returns the weight of `phonemes`: the cost of losing all of them. */
export const sumDeletionCosts = phonemes =>
  phonemes.reduce((sum, phoneme) => sum + DELETION_COSTS[phoneme], 0);

export const sumInsertionCosts = phonemes =>
  phonemes.reduce((sum, phoneme) => sum + INSERTION_COSTS[phoneme], 0);

/** Omits the vowels, with the Y and RR that color them. */
export const selectConsonants = phonemes =>
  phonemes.filter(
    phoneme =>
      !VOWELS[PHONEMES[phoneme]] && !/^(Y|RR)$/.test(PHONEMES[phoneme]),
  );

const compareVowels = (first, second) => {
  const offsets = first.map((value, index) => value - second[index]);
  return Math.min(
    MAX_VOWEL_COST,
    Math.round(VOWEL_DISTANCE_COST * Math.hypot(...offsets)),
  );
};

const compareManners = (first, second) => {
  if (first === second) {
    return 0;
  }
  if (OBSTRUENTS.includes(first) !== OBSTRUENTS.includes(second)) {
    return CLASS_COST;
  }
  const manners = [first, second];
  return manners.includes('stop') && manners.includes('fricative')
    ? STOP_FOR_FRICATIVE_COST
    : MANNER_COST;
};

const compareConsonants = (first, second) => {
  const cost =
    compareManners(first[0], second[0]) +
    Math.min(MAX_PLACE_COST, PLACE_COST * Math.abs(first[1] - second[1])) +
    VOICING_COST * Math.abs(first[2] - second[2]);
  return Math.min(MAX_CONSONANT_COST, cost);
};

const comparePhonemes = (first, second) => {
  if (VOWELS[first] && VOWELS[second]) {
    return compareVowels(VOWELS[first], VOWELS[second]);
  }
  if (LIQUID_PAIRS.includes(`${first} ${second}`)) {
    return L_FOR_R_COST;
  }
  if (CONSONANTS[first] && CONSONANTS[second]) {
    return compareConsonants(CONSONANTS[first], CONSONANTS[second]);
  }
  const pair = VOWELS[first] ? `${first} ${second}` : `${second} ${first}`;
  return SEMIVOWEL_PAIRS.includes(pair)
    ? SEMIVOWEL_COST
    : VOWEL_FOR_CONSONANT_COST;
};

/** Returns the matrix of substitution costs, by index in PHONEMES. */
export const getSubstitutionCosts = memoize(() =>
  PHONEMES.map(first => PHONEMES.map(second => comparePhonemes(first, second))),
);
