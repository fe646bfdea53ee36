import { countEvents } from './debrief';

export const EXPECTED_HANDOFFS = 18;

const defineRow = (id, title, points, penalty, subject) => ({
  id,
  title,
  points,
  penalty,
  description: `${penalty} off for each ${subject}`,
});

/** The unofficial rubric. Each id is a kind of debrief event. */
export const EVALUATION_RUBRIC = [
  defineRow('conflict', 'Separation', 40, 20, 'conflict or runway incursion'),
  defineRow('missed_readback', 'Readbacks', 20, 10, 'wrong readback missed'),
  defineRow(
    'late_clearance',
    'Timing',
    20,
    4,
    'late clearance or ignored call',
  ),
  defineRow('wording', 'Phraseology', 20, 2, 'wording slip'),
];

export const scoreEvaluation = shift => {
  // Without the scaling, ending the shift at once would score 100.
  const workload = Math.min(1, shift.handled / EXPECTED_HANDOFFS);
  const rows = EVALUATION_RUBRIC.map(row => {
    const count = countEvents(shift, row.id);
    const points = Math.max(0, row.points - count * row.penalty);
    return { ...row, count, earned: Math.round(points * workload) };
  });
  return { total: rows.reduce((sum, row) => sum + row.earned, 0), rows };
};
