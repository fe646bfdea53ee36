import { formatCount, padNumber } from '../../utils/format';
import { AIRCRAFT_TYPES } from './aircraftTypes';
import { spellCharacters } from './alphabet';
import { SLOTS } from './slots';

// JO 7110.65 2-6-3: wind below this speed is reported as calm.
const CALM_LIMIT_KNOTS = 3;

const RUNWAY_SIDES = { L: 'left', R: 'right' };

// JO 7110.65 2-1-21: two-digit clock positions use the group form.
const TWO_DIGIT_HOURS = { 10: 'ten', 11: 'eleven', 12: 'twelve' };

export const formatWords = words => ({ written: words, spoken: words });

/** Returns { written, spoken }, with each number spoken digit by digit. */
export const formatDigits = written => ({
  written,
  spoken: written.replace(/\d+/g, spellCharacters),
});

const formatRunway = runway => ({
  written: runway,
  spoken: `${spellCharacters(parseInt(runway, 10))} ${
    RUNWAY_SIDES[runway.slice(-1)]
  }`,
});

const formatWind = ({ direction, speed, gust }) => {
  if (speed < CALM_LIMIT_KNOTS) {
    return formatWords('calm');
  }
  const steadyWind = `${padNumber(direction, 3)} at ${speed}`;
  return formatDigits(gust ? `${steadyWind} gusts ${gust}` : steadyWind);
};

const formatFrequency = frequency => ({
  written: frequency,
  spoken: frequency.split('.').map(spellCharacters).join(' point '),
});

const formatClock = hour => ({
  written: `${hour} o'clock`,
  spoken: `${TWO_DIGIT_HOURS[hour] ?? spellCharacters(hour)} o'clock`,
});

const formatDistance = miles => formatDigits(formatCount(miles, 'mile'));

const formatAltitude = feet => {
  const thousands = Math.floor(feet / 1000);
  const hundreds = (feet % 1000) / 100;
  return {
    written: thousands ? `${thousands},${hundreds}00` : String(feet),
    spoken: [
      thousands && `${spellCharacters(thousands)} thousand`,
      hundreds && `${spellCharacters(hundreds)} hundred`,
    ]
      .filter(Boolean)
      .join(' '),
  };
};

const FORMATTERS = {
  runway: formatRunway,
  letter: letter => formatWords(spellCharacters(letter)),
  letters: letters => formatWords(letters.map(spellCharacters).join(', ')),
  wind: formatWind,
  frequency: formatFrequency,
  digits: digits => ({ written: digits, spoken: spellCharacters(digits) }),
  clock: formatClock,
  distance: formatDistance,
  altitude: formatAltitude,
  aircraftType: code => formatWords(AIRCRAFT_TYPES[code].name),
  choice: formatWords,
};

/** Returns { written, spoken } for the value of the slot named `name`. */
export const formatSlot = (name, value) => FORMATTERS[SLOTS[name].type](value);
