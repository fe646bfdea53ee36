import { logHint } from './log';
import { getScenario } from './scenarios';

// Lets the last readback finish before the summary opens.
const CLOSING_SECONDS = 5;

const FAILING_EVENT_KINDS = ['conflict', 'missed_readback'];

export const createLessonProgress = ({ objectives }) =>
  objectives
    ? {
        remaining: Object.entries(objectives).flatMap(([callsign, states]) =>
          states.map(state => ({ callsign, state })),
        ),
        verdict: null,
      }
    : null;

const concludeLesson = (shift, passed, message) => ({
  ...logHint(shift, null, `${passed ? 'Passed' : 'Not passed'}. ${message}`),
  lesson: { ...shift.lesson, verdict: { passed, message } },
  endSeconds: Math.min(
    shift.endSeconds,
    shift.elapsedSeconds + CLOSING_SECONDS,
  ),
});

const isInProgress = ({ lesson }) => lesson !== null && lesson.verdict === null;

/** Updates the lesson, if any, after `aircraft` has entered a new state. */
export const advanceLesson = (shift, { callsign, state }) => {
  if (!isInProgress(shift)) {
    return shift;
  }
  const { remaining } = shift.lesson;
  const pending = remaining.filter(
    objective => objective.callsign === callsign,
  );
  const index = pending.findIndex(objective => objective.state === state);
  if (index > 0) {
    return concludeLesson(shift, false, getScenario(shift).skippedMessage);
  }
  if (index < 0) {
    return state === 'go_around'
      ? concludeLesson(shift, false, `${callsign} had to go around.`)
      : shift;
  }
  if (remaining.length === 1) {
    return concludeLesson(shift, true, 'You met the goal with no conflict.');
  }
  return {
    ...shift,
    lesson: {
      ...shift.lesson,
      remaining: remaining.filter(objective => objective !== pending[0]),
    },
  };
};

export const checkLessonFailure = shift => {
  const event =
    isInProgress(shift) &&
    shift.events.find(({ kind }) => FAILING_EVENT_KINDS.includes(kind));
  return event ? concludeLesson(shift, false, `${event.title}.`) : shift;
};

export const getLessonVerdict = ({ lesson }) =>
  lesson.verdict ?? {
    passed: false,
    message: 'The lesson ended before you met the goal.',
  };
