import { EXAMPLE_AIRCRAFT, formatCallsign } from '../radio/callsigns';
import { formatTemplate } from '../radio/formatCall';
import { WORDINGS } from '../radio/reader/wordings';

const NUMBERS_REFERENCE = 'JO 7110.65 2-4-17';
const GLOSSARY_REFERENCE = 'Pilot/Controller Glossary';

const createExample = (template, slots, label) => {
  const { written, spoken } = formatTemplate(template, slots);
  return { label: label ?? written, written, spoken };
};

const createCallsignExample = (form, template = '{callsign}', label) =>
  createExample(
    template,
    { callsign: formatCallsign(EXAMPLE_AIRCRAFT, form) },
    label,
  );

const createPilotExample = template =>
  createCallsignExample('abbreviated', template, 'Pilot');

export const createNumberArticles = () => [
  {
    title: 'Runways',
    usage:
      'A runway is named for its compass direction in tens of degrees, so 27 points west. Say each digit, then left or right: never “twenty-seven”.',
    examples: [createExample('runway {runway}', { runway: '27R' })],
    reference: NUMBERS_REFERENCE,
  },
  {
    title: 'Altitudes',
    usage:
      'Say the thousands digit by digit, then the hundreds: never “twenty-five hundred”.',
    examples: [2500, 11000].map(altitude =>
      createExample('{altitude}', { altitude }),
    ),
    reference: NUMBERS_REFERENCE,
  },
  {
    title: 'Headings',
    usage:
      'Always three digits, with no “degrees”. North is 360, and 0 is “zero”, never “oh”.',
    examples: [createExample('heading {heading}', { heading: '030' })],
    reference: NUMBERS_REFERENCE,
  },
  {
    title: 'Frequencies',
    usage:
      'Say each digit, with “point” and not “decimal”. Stop two digits after the point.',
    examples: [createExample('{frequency}', { frequency: '125.35' })],
    reference: NUMBERS_REFERENCE,
  },
  {
    title: 'Clock positions and miles',
    usage:
      'Ten, eleven and twelve o’clock are said the everyday way. Miles go digit by digit.',
    examples: [
      createExample('{clock}, {distance}', { clock: 11, distance: 10 }),
    ],
    reference: 'JO 7110.65 2-1-21',
  },
];

export const createCallsignArticles = () => [
  {
    title: 'N-numbers',
    usage:
      'A US aircraft is registered as N and up to five characters. Say “November”, then every digit and letter on its own.',
    examples: [createCallsignExample('registration')],
    reference: 'JO 7110.65 2-4-20',
  },
  {
    title: 'The type in place of N',
    usage:
      'Pilots start with the maker or model and drop the N. Once the pilot has, the controller may too.',
    examples: [createCallsignExample('full')],
    reference: 'AIM 4-2-4',
  },
  {
    title: 'Short callsigns',
    usage:
      'After the first exchange, the controller may keep just the prefix and the last three characters. A pilot shortens it only after the controller has.',
    examples: [createCallsignExample('abbreviated')],
    reference: 'JO 7110.65 2-4-9',
  },
  {
    title: 'Similar callsigns',
    usage:
      'When two callsigns sound alike, nobody shortens either, and the controller warns both pilots.',
    examples: [],
    reference: 'JO 7110.65 2-4-15',
  },
  {
    title: 'Where the callsign goes',
    usage:
      'A controller starts with it. A pilot puts it in every answer, first or last.',
    examples: [],
    reference: 'AIM 4-2-3',
  },
  {
    title: 'Student pilots',
    usage:
      'Add “student pilot” to your first call to each controller, who will then give you extra help.',
    examples: [
      createCallsignExample(
        'full',
        'Niner Tower, {callsign}, student pilot',
        'Pilot',
      ),
    ],
    reference: 'AIM 4-2-4',
  },
];

export const createReplyArticles = () => [
  {
    title: 'Roger and wilco',
    usage:
      '“Roger” means only “I heard all of that”. “Wilco” adds “and I will do it”. Neither replaces reading back a runway, a heading or “hold short”.',
    examples: [createPilotExample('Wilco, {callsign}')],
    reference: GLOSSARY_REFERENCE,
  },
  {
    title: 'Affirmative and negative',
    usage: 'The radio’s yes and no. “Roger” never answers a question.',
    examples: [createPilotExample('Affirmative, {callsign}')],
    reference: GLOSSARY_REFERENCE,
  },
  {
    title: 'Correction',
    usage:
      'After a slip, say “correction” and then the right words. It works in Niner’s drills too.',
    examples: [
      createPilotExample(
        'Cleared to land runway two seven left, correction, runway two seven right, {callsign}',
      ),
    ],
    reference: GLOSSARY_REFERENCE,
  },
];

export const createWordingErrorArticles = () =>
  Object.values(WORDINGS).map(
    ({ example, correction, message, reference }) => ({
      title: `Not “${example}”`,
      usage: message,
      examples: [{ label: 'Say', written: correction, spoken: correction }],
      reference,
    }),
  );
