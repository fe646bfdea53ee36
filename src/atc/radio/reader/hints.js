import { RUNWAYS } from '../../tower/airport';
import { AIRCRAFT_TYPES } from '../aircraftTypes';
import { LETTERS } from '../alphabet';
import { formatCallsign } from '../callsigns';
import { PHRASES } from '../phrases';
import { formatSlot } from '../slotFormats';
import { DIRECTIONS } from '../slots';
import { memoize } from './memoize';

// Apple advises at most 100 contextual strings.
const MAX_HINT_COUNT = 100;

const ADVISORY_HINTS = ['traffic', "o'clock", 'miles', 'altitude indicates'];

const OPTIONAL_WORD_PATTERN = /\[\w+\] /g;
const VARIABLE_PART_PATTERN = /\[[^[\]]*\]|\{\w+\}/g;

/** Returns the first run of two or more fixed words in each instruction. */
const listPhraseHints = () =>
  Object.values(PHRASES).flatMap(
    ({ controller }) =>
      controller
        ?.replace(OPTIONAL_WORD_PATTERN, '')
        .replace(VARIABLE_PART_PATTERN, ',')
        .match(/[a-z-]+( [a-z-]+)+/i)?.[0] ?? [],
  );

const listModeHints = memoize(mode => {
  const letters = Object.values(LETTERS).map(({ word }) => word);
  const types = Object.values(AIRCRAFT_TYPES);
  const callsignWords = [...letters, ...types.map(({ name }) => name), 'niner'];
  switch (mode) {
    case 'alphabet':
      return letters;
    case 'callsign':
      return [...callsignWords, 'tree', 'fife'];
    case 'traffic':
      return [
        ...ADVISORY_HINTS,
        ...DIRECTIONS,
        ...callsignWords,
        ...types.flatMap(({ aliases }) => aliases),
      ];
    default:
      return [
        ...Object.keys(RUNWAYS).map(
          runway => `runway ${formatSlot('runway', runway).spoken}`,
        ),
        ...callsignWords,
        'wilco',
        ...listPhraseHints(),
      ];
  }
});

/**
 * Returns the recognizer's hints: the callsigns of `aircraft`, then the
 * vocabulary of `mode`.
 */
export const getVocabularyHints = (mode, aircraft = []) => {
  const callsigns = aircraft.flatMap(entry =>
    ['full', 'abbreviated'].map(form => formatCallsign(entry, form).spoken),
  );
  return [...new Set([...callsigns, ...listModeHints(mode)])].slice(
    0,
    MAX_HINT_COUNT,
  );
};
