const defineChoice = (label, values) => ({ label, type: 'choice', values });

export const DIRECTIONS = [
  'northbound',
  'northeast bound',
  'eastbound',
  'southeast bound',
  'southbound',
  'southwest bound',
  'westbound',
  'northwest bound',
];

/**
 * The placeholders of phrase templates. `type` selects how a value is formatted
 * and parsed; the value of a 'choice' slot is one of its spoken `values`.
 */
export const SLOTS = {
  runway: { label: 'Runway', type: 'runway' },
  taxiway: { label: 'Taxiway', type: 'letter' },
  route: { label: 'Route', type: 'letters' },
  atis: { label: 'ATIS letter', type: 'letter' },
  wind: { label: 'Wind', type: 'wind' },
  frequency: { label: 'Frequency', type: 'frequency' },
  heading: { label: 'Heading', type: 'digits', digitCount: 3 },
  altimeter: { label: 'Altimeter', type: 'digits', digitCount: 4 },
  code: { label: 'Code', type: 'digits', digitCount: 4 },
  sequence: { label: 'Number', type: 'digits', digitCount: 1 },
  clock: { label: 'Clock', type: 'clock' },
  distance: { label: 'Distance', type: 'distance' },
  altitude: { label: 'Altitude', type: 'altitude' },
  type: { label: 'Type', type: 'aircraftType' },
  direction: defineChoice('Direction', DIRECTIONS),
  side: defineChoice('Side', ['left', 'right']),
  turn: defineChoice('Turn', ['three-sixty', 'two seventy']),
  position: defineChoice('Position', [
    'upwind',
    'crosswind',
    'downwind',
    'left downwind',
    'right downwind',
    'midfield downwind',
    'base',
    'left base',
    'right base',
    'final',
    'short final',
    'one mile final',
    'two mile final',
    'three mile final',
    'four mile final',
    'five mile final',
    'six mile final',
  ]),
  destination: defineChoice('Destination', [
    'parking',
    'the ramp',
    'the hangars',
    'the fuel pumps',
  ]),
  reason: defineChoice('Reason', [
    'traffic on the runway',
    'vehicle on the runway',
  ]),
  alternative: defineChoice('Alternative', [
    'make full stop',
    'other options approved',
  ]),
  request: defineChoice('Request', [
    'left turn',
    'right turn',
    'short approach',
    'long landing',
  ]),
  portion: defineChoice('Part to repeat', [
    'callsign',
    'position',
    'altitude',
    'request',
  ]),
};
