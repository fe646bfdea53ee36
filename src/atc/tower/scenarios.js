import { LESSONS } from './lessons';
import { EXPECTED_HANDOFFS } from './rubric';

export const DEFAULT_SCENARIO_ID = 'arrivals';

const USUAL_INTENT_COUNTS = { departure: 8, touch_and_go: 3, full_stop: 9 };

const defineFullTower = (
  intervalSeconds,
  intentCounts = USUAL_INTENT_COUNTS,
) => ({
  group: 'full',
  isFullTower: true,
  readbackErrorRate: 0.15,
  traffic: { intervalSeconds, intentCounts },
});

const BUSY_TOWER = defineFullTower([50, 80]);

const SCENARIO_ROWS = [
  {
    id: DEFAULT_SCENARIO_ID,
    group: 'arrivals',
    title: 'Arrivals',
    description:
      'Land aircraft on two runways, keep them a mile apart, and taxi them in.',
    traffic: { intervalSeconds: [90, 150], intentCounts: { full_stop: 1 } },
  },
  ...LESSONS.map(lesson => ({
    ...lesson,
    group: 'lesson',
    countsForBest: false,
  })),
  {
    id: 'light',
    ...defineFullTower([90, 140]),
    title: 'Light',
    description: 'Departures, pattern work and arrivals, with time to think.',
  },
  {
    id: 'busy',
    ...BUSY_TOWER,
    title: 'Busy',
    description: 'A new aircraft about every minute. Listen to each readback.',
  },
  {
    id: 'rush',
    // Departures leave sooner, so more of them fit the limit of six aircraft.
    ...defineFullTower([25, 45], {
      departure: 11,
      touch_and_go: 2,
      full_stop: 7,
    }),
    title: 'Rush',
    description: 'Six on frequency, and another waiting to call.',
  },
  {
    id: 'evaluation',
    ...BUSY_TOWER,
    group: 'evaluation',
    title: 'Evaluation',
    description: `Thirty busy minutes with no prompts, scored out of 100. Hand off fewer than ${EXPECTED_HANDOFFS} aircraft and the score is scaled down.`,
    durationMinutes: 30,
    allowsLearn: false,
  },
];

/**
 * The scenarios by id. `isFullTower` enables departures, pattern work and the
 * FAA's earlier clearances; a row without `traffic` adds no aircraft.
 */
export const SCENARIOS = Object.fromEntries(
  SCENARIO_ROWS.map(row => [
    row.id,
    {
      isFullTower: false,
      readbackErrorRate: 0,
      countsForBest: true,
      allowsLearn: true,
      ...row,
    },
  ]),
);

export const getScenario = shift => SCENARIOS[shift.config.scenarioId];
