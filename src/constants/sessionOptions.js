import { isFlight } from '../atc/drills/phraseDrill';
import { TOPICS } from '../atc/radio/phrases';
import { DEFAULT_SCENARIO_ID, SCENARIOS } from '../atc/tower/scenarios';

const createChoices = labelsByValue =>
  Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

const isSinglePhrases = options => !isFlight(options);

const createLengthField = (title, isVisible) => ({
  key: 'length',
  title,
  choices: [10, 20, 30].map(value => ({ value, label: String(value) })),
  isVisible,
});

/** The intro's fields by mode. The first choice of a field is its default. */
const OPTION_FIELDS = {
  alphabet: [createLengthField('Number of letters')],
  callsign: [createLengthField('Number of callsigns')],
  traffic: [
    createLengthField('Number of calls'),
    {
      key: 'callForm',
      title: 'Call',
      hint: 'A full call is graded on the callsign and altitude too.',
      choices: createChoices({ short: 'Short call', full: 'Full call' }),
    },
  ],
  phrase: [
    {
      key: 'exercise',
      title: 'Exercise',
      precedesExample: true,
      choices: createChoices({
        phrases: 'Single phrases',
        flight: 'Whole flight',
      }),
    },
    createLengthField('Number of phrases', isSinglePhrases),
    {
      key: 'topic',
      title: 'Topic',
      choices: [
        { value: 'all', label: 'All topics' },
        ...Object.entries(TOPICS).map(([value, topic]) => ({
          value,
          label: topic.title,
        })),
      ],
      isVisible: isSinglePhrases,
    },
    {
      key: 'seat',
      title: 'Your seat',
      choices: createChoices({
        both: 'Both',
        controller: 'Controller',
        pilot: 'Pilot',
      }),
      isVisible: isSinglePhrases,
    },
    {
      key: 'flight',
      title: 'Flight',
      precedesExample: true,
      hint: 'You are the pilot, from the weather broadcast to the last readback.',
      choices: createChoices({
        departure: 'Departure',
        arrival: 'Arrival',
        pattern: 'Pattern',
      }),
      isVisible: isFlight,
    },
    {
      key: 'byEar',
      title: 'By ear',
      hint: 'Hear each instruction, with its text hidden until you answer.',
      choices: createChoices({
        off: 'Off',
        slow: 'Slow',
        normal: 'Normal',
        fast: 'Fast',
      }),
      isVisible: options => isFlight(options) || options.seat !== 'controller',
    },
  ],
  tower: [
    createLengthField(
      'Minutes on position',
      options => !SCENARIOS[options.scenarioId].durationMinutes,
    ),
  ],
};

export const getDefaultOptions = mode => ({
  ...(mode === 'tower' && { scenarioId: DEFAULT_SCENARIO_ID }),
  ...Object.fromEntries(
    OPTION_FIELDS[mode].map(field => [field.key, field.choices[0].value]),
  ),
});

export const getVisibleFields = (mode, options) =>
  OPTION_FIELDS[mode].filter(field => field.isVisible?.(options) ?? true);
