const CESSNA = { callsign: 'N472CP', type: 'C172' };
const PIPER = { callsign: 'N935TL', type: 'PA28' };
const BONANZA = { callsign: 'N57WB', type: 'BE35' };
const CIRRUS = { callsign: 'N81KD', type: 'SR22' };

const DEPARTING_PIPER = {
  ...PIPER,
  intent: 'departure',
  state: 'holding_short',
  runway: '27L',
};

/**
 * A lesson is passed when each aircraft has reached the states in its
 * `objectives`, with no conflict, missed readback or other go-around. An
 * aircraft that skips one of its states fails it with `skippedMessage`.
 */
export const LESSONS = [
  {
    id: 'first_landing',
    title: 'First landing',
    description: 'One aircraft, from final to the ramp.',
    goal: 'Clear the Cessna to land, taxi it to parking and hand it to ground.',
    durationMinutes: 4,
    openingTraffic: [{ ...CESSNA, state: 'final', runway: '27L', x: 2.1 }],
    objectives: { N472CP: ['handed_ground'] },
  },
  {
    id: 'crossing',
    title: 'Crossing the parallel',
    description: 'From 27R, the way to the ramp is across 27L.',
    goal: 'Wait for the Cirrus to leave 27L, cross the Bonanza, and hand both to ground.',
    durationMinutes: 3,
    openingTraffic: [
      { ...BONANZA, state: 'holding_short', runway: '27R' },
      {
        ...CIRRUS,
        state: 'cleared_land',
        runway: '27L',
        x: 0.9,
        isContacted: true,
      },
    ],
    objectives: { N57WB: ['handed_ground'], N81KD: ['handed_ground'] },
  },
  {
    id: 'go_around',
    title: 'Go-around',
    description: 'A fast aircraft is catching a slow one on final.',
    goal: 'Send the Cirrus around before it is within a mile of the Cessna. Land the Cessna.',
    durationMinutes: 3,
    openingTraffic: [
      { ...CESSNA, state: 'final', runway: '27L', x: 2.1 },
      { ...CIRRUS, state: 'final', runway: '27L', x: 3.25 },
    ],
    objectives: { N81KD: ['go_around'], N472CP: ['landed'] },
  },
  {
    id: 'first_departure',
    title: 'First departure',
    description: 'One aircraft, from the hold line into the air.',
    goal: 'Clear the Piper for takeoff and, once it is airborne, hand it to departure.',
    durationMinutes: 3,
    isFullTower: true,
    openingTraffic: [DEPARTING_PIPER],
    objectives: { N935TL: ['handed_departure'] },
  },
  {
    id: 'line_up',
    title: 'Line up and wait',
    description: 'Get a departure ready while an arrival rolls out.',
    goal: 'When the Bonanza has landed, line the Piper up. Launch it once the runway is clear.',
    durationMinutes: 3,
    isFullTower: true,
    openingTraffic: [
      DEPARTING_PIPER,
      {
        ...BONANZA,
        state: 'cleared_land',
        runway: '27L',
        x: 1.1,
        isContacted: true,
      },
    ],
    objectives: { N935TL: ['line_up', 'cleared_takeoff', 'departing'] },
    skippedMessage:
      'You cleared the Piper for takeoff without “line up and wait”.',
  },
  {
    id: 'sequencing',
    title: 'Behind the ILS',
    description: 'Fit pattern traffic behind a straight-in arrival.',
    goal: 'Have the Cessna follow the Cirrus, a mile or more behind, and clear both to land.',
    durationMinutes: 4,
    isFullTower: true,
    openingTraffic: [
      { ...CESSNA, state: 'pattern_downwind', runway: '27R', x: 0.7 },
      { ...CIRRUS, state: 'inbound_ils', runway: '27R', x: 4.2 },
    ],
    objectives: { N81KD: ['landed'], N472CP: ['cleared_land'] },
  },
  {
    id: 'similar_callsigns',
    title: 'Similar callsigns',
    description: 'Two Cessnas whose callsigns end alike.',
    goal: 'Land both Cessnas. Say each callsign in full, so the right pilot answers.',
    durationMinutes: 3,
    openingTraffic: [
      {
        callsign: 'N412AB',
        type: 'C172',
        state: 'final',
        runway: '27L',
        x: 2.1,
      },
      {
        callsign: 'N762AB',
        type: 'C172',
        state: 'final',
        runway: '27R',
        x: 2.6,
      },
    ],
    objectives: { N412AB: ['landed'], N762AB: ['landed'] },
  },
  {
    id: 'wrong_readback',
    title: 'Catch the readback',
    description: 'Pilots do what they read back, right or wrong.',
    goal: 'Land the Piper on 27R. Listen to the readback, and correct it if it is wrong.',
    durationMinutes: 3,
    isFullTower: true,
    readbackErrorRate: 1,
    openingTraffic: [{ ...PIPER, state: 'final', runway: '27R', x: 2.9 }],
    objectives: { N935TL: ['landed'] },
  },
];
