import { AIRCRAFT_TYPE_CODES, AIRCRAFT_TYPES } from '../aircraftTypes';
import { SLOTS } from '../slots';
import { memoize } from './memoize';
import { getSlotSteps } from './segments';
import { ZERO_MINUTES } from './text/numbers';
import { splitWords } from './text/tokenize';
import { CHARACTERS_BY_WORD, listSpokenForms } from './text/words';

// JO 7110.65 2-1-17: a ground frequency may omit these digits.
const GROUND_FREQUENCY_MHZ = '121';

const SIDE_LETTERS = { left: 'L', right: 'R', center: 'C' };

const getComparableText = memoize(text => splitWords(text).join(' '));

const decodeCharacters = words =>
  words
    .map(word => (word === ZERO_MINUTES ? '00' : CHARACTERS_BY_WORD.get(word)))
    .join('');

/** Returns the characters between the words that match `separatorPattern`. */
const decodeGroups = (words, separatorPattern) =>
  words
    .join(' ')
    .split(separatorPattern)
    .map(group => decodeCharacters(group.split(' ')));

const decodeAircraftType = words => {
  const text = words.join(' ');
  return AIRCRAFT_TYPE_CODES.find(code => {
    const { name, aliases, designators } = AIRCRAFT_TYPES[code];
    return [name, ...aliases, ...designators].some(form =>
      text.startsWith(getComparableText(form)),
    );
  });
};

const DECODERS = {
  runway: words =>
    decodeCharacters(words) + words.map(word => SIDE_LETTERS[word]).join(''),
  letter: decodeCharacters,
  letters: words => decodeCharacters(words).split(''),
  wind: words => {
    const [direction, speed = 0, gust] = decodeGroups(words, / at | gust/).map(
      Number,
    );
    return gust ? { direction, speed, gust } : { direction, speed };
  },
  frequency: words => {
    const [whole, fraction = whole.slice(3)] = decodeGroups(words, /point/);
    const megahertz =
      whole.length < 3 ? GROUND_FREQUENCY_MHZ : whole.slice(0, 3);
    return `${megahertz}.${fraction.replace(/(\d)0$/, '$1')}`;
  },
  digits: words =>
    decodeCharacters(words) + (words.includes('hundred') ? '00' : ''),
  clock: words =>
    Number(decodeCharacters(words.filter(word => word !== ZERO_MINUTES))),
  distance: words => {
    const [whole, fraction] = decodeGroups(
      words,
      /less|and|point|one half|half/,
    );
    // "A mile" has neither part.
    if (fraction === undefined) {
      return Number(whole || 1);
    }
    return Number(whole) + (words.includes('point') ? fraction / 10 : 0.5);
  },
  altitude: words => {
    const [remainder, thousands = 0] = decodeGroups(
      words,
      /thousand/,
    ).reverse();
    return thousands * 1000 + remainder * (words.includes('hundred') ? 100 : 1);
  },
  aircraftType: decodeAircraftType,
  choice: (words, { values }) =>
    values.find(value =>
      listSpokenForms(value).map(getComparableText).includes(words.join(' ')),
    ),
};

const getSlotWords = (segment, slotName) =>
  getSlotSteps(segment, slotName).map(({ word }) => word);

/** Returns the value of a slot of SLOTS, or undefined if it was not said. */
export const decodeSlot = (segment, slotName) => {
  const words = getSlotWords(segment, slotName);
  const slot = SLOTS[slotName];
  return words.length > 0 ? DECODERS[slot.type](words, slot) : undefined;
};

/** Returns { prefix, characters }; `prefix` is 'N', a type code or null. */
export const decodeCallsign = segment => {
  const prefixWords = getSlotWords(segment, 'prefix');
  return {
    prefix:
      prefixWords.length > 0 ? decodeAircraftType(prefixWords) ?? 'N' : null,
    characters: decodeCharacters(getSlotWords(segment, 'characters')),
  };
};
