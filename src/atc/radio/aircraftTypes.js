/**
 * `name` is the taught word, and `aliases` may replace it anywhere.
 * `designators` describe traffic but are not callsign prefixes.
 */
export const AIRCRAFT_TYPES = {
  C172: { name: 'Cessna', aliases: ['Skyhawk'], designators: ['C172', '172'] },
  PA28: {
    name: 'Piper',
    aliases: ['Cherokee', 'Warrior', 'Archer'],
    designators: ['PA-28', 'P28A'],
  },
  BE35: {
    name: 'Bonanza',
    aliases: ['Beech', 'Beechcraft'],
    designators: ['BE35'],
  },
  SR22: { name: 'Cirrus', aliases: [], designators: ['SR22'] },
  M20: {
    name: 'Mooney',
    aliases: ['Ovation', 'Acclaim'],
    designators: ['M20', 'M20P', 'M20T'],
  },
};

export const AIRCRAFT_TYPE_CODES = Object.keys(AIRCRAFT_TYPES);
