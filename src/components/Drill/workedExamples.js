import { DRILLS } from '../../atc/drills';
import { getCharacterPart } from '../../atc/drills/alphabetDrill';
import { EXAMPLE_AIRCRAFT, formatCallsign } from '../../atc/radio/callsigns';
import { formatCall } from '../../atc/radio/formatCall';
import { formatSlot } from '../../atc/radio/slotFormats';

const TRAFFIC_ITEM = {
  callForm: 'full',
  aircraft: EXAMPLE_AIRCRAFT,
  ownHeading: 40,
  target: {
    type: 'PA28',
    altitudeFt: 2500,
    heading: 180,
    bearing: 100,
    distanceNm: 3,
  },
};

const getSpokenCall = (seat, phrase, slots = {}) =>
  formatCall({
    seat,
    aircraft: EXAMPLE_AIRCRAFT,
    instructions: [{ phrase, slots }],
  }).spoken;

const getClearanceParts = () => {
  const runway = '27R';
  return [
    {
      label: 'Who',
      spoken: formatCallsign(EXAMPLE_AIRCRAFT, 'abbreviated').spoken,
    },
    { label: 'Where', spoken: `runway ${formatSlot('runway', runway).spoken}` },
    { label: 'What', spoken: 'cleared to land' },
    {
      label: 'The pilot reads it back',
      spoken: getSpokenCall('pilot', 'cleared_to_land', { runway }),
    },
  ];
};

const getArrivalParts = () =>
  [
    ['1. On final', 'cleared_to_land', { runway: '27R' }],
    [
      '2. Off the runway',
      'taxi_to_parking',
      { destination: 'parking', route: ['C'] },
    ],
    [
      '3. Holding short of 27L',
      'cross_runway',
      { runway: '27L', taxiway: 'C' },
    ],
    ['4. Across', 'contact_ground'],
  ].map(([label, phrase, slots]) => ({
    label,
    spoken: getSpokenCall('controller', phrase, slots),
  }));

/** The example that opens each mode. `notes` explain what its parts do not. */
export const WORKED_EXAMPLES = {
  alphabet: {
    title: 'Every letter has a word',
    introduction:
      'B, D and P sound alike on a noisy radio. Their words do not.',
    getParts: () => [...'BDP'].map(getCharacterPart),
    notes: ['Say the word, never the letter. Stress the part in capitals.'],
  },
  callsign: {
    title: 'N472CP, one character at a time',
    introduction: 'A callsign is an aircraft’s name on the radio.',
    getParts: () =>
      DRILLS.callsign.getModelAnswer({ type: null, characters: '472CP' }).parts,
    notes: [
      'Say digits singly, never “seventy-two”. 9 is “niner” and 0 is “zero”.',
      'The aircraft’s type can take the place of N: Cessna 472CP, or Cessna 2 Charlie Papa for short.',
    ],
  },
  traffic: {
    title: 'Tell the pilot where to look',
    introduction:
      'Picture a clock face around the green aircraft, with 12 at its nose. Point out the yellow one.',
    trafficItem: TRAFFIC_ITEM,
    getParts: () => DRILLS.traffic.getModelAnswer(TRAFFIC_ITEM).parts,
    notes: [
      'Each ring is one mile.',
      'Direction is where the traffic is going. Picture its arrow starting from the centre, like the dotted line, and read the compass. North is not always up.',
      'The tag gives type and hundreds of feet. C172 is a Cessna, PA28 a Piper, BE35 a Bonanza, SR22 a Cirrus and M20 a Mooney.',
    ],
  },
  phrase: {
    title: 'The same words, every time',
    introduction:
      'Cessna 2CP is about to land on runway 27R. The controller gives it permission, called a clearance.',
    getParts: getClearanceParts,
    notes: [
      'A readback repeats what matters, so that the controller can catch a mistake. The callsign goes last.',
    ],
  },
  tower: {
    title: 'One arrival, in four calls',
    introduction:
      'You are the tower. Start each call with the callsign; the pilot reads it back and does it.',
    getParts: getArrivalParts,
    notes: [
      'Keep arrivals to one runway a mile apart with “extend downwind” or “go around”. The mile is Niner’s rule; the FAA’s is 3,000 feet.',
    ],
  },
};
