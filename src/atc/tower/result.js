import { countEvents } from './debrief';
import { getLessonVerdict } from './lessonProgress';
import { scoreEvaluation } from './rubric';
import { getScenario } from './scenarios';

export const getShiftResult = shift => ({
  score: shift.score,
  handled: shift.handled,
  conflicts: countEvents(shift, 'conflict'),
  goArounds: shift.goArounds,
  durationSeconds: Math.floor(shift.elapsedSeconds),
  ...(shift.lesson && { lesson: getLessonVerdict(shift) }),
  ...(getScenario(shift).group === 'evaluation' && {
    evaluation: scoreEvaluation(shift),
  }),
});
