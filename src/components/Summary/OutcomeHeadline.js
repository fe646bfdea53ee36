import { formatCount } from '../../utils/format';
import { Headline } from '../common/Headline';

const GOOD_ACCURACY = 0.8;

const describeAccuracy = accuracy => {
  if (accuracy === 1) {
    return 'loud and clear';
  }
  return accuracy >= GOOD_ACCURACY ? 'nearly perfect' : 'keep at it';
};

const describeShift = ({ lesson, conflicts }) => {
  if (lesson) {
    return lesson.passed ? 'well done' : 'give it another go';
  }
  return conflicts > 0 ? 'time to debrief' : 'no conflicts';
};

export const DrillHeadline = ({ summary: { session, accuracy } }) =>
  session.itemCount > 0 ? (
    <Headline text="Session complete," accent={describeAccuracy(accuracy)} />
  ) : (
    <Headline
      text="Session complete,"
      accent="nothing graded"
      description="To get a score, hold the talk button and say each answer."
    />
  );

export const ShiftHeadline = ({ shiftResult, eventCount }) => (
  <Headline
    text="Shift complete,"
    accent={describeShift(shiftResult)}
    description={
      eventCount > 0 &&
      `The debrief has ${formatCount(eventCount, 'moment')} to go over.`
    }
  />
);
