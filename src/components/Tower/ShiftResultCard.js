import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { EXPECTED_HANDOFFS } from '../../atc/tower/rubric';
import { Banner } from '../common/Banner';
import { StatisticCard } from '../common/StatisticCard';
import { RubricList } from './RubricList';

const PASSED = { icon: CircleCheck, tone: 'success', title: 'Lesson passed' };
const FAILED = { icon: CircleX, tone: 'danger', title: 'Lesson not passed' };

export const ShiftResultCard = ({
  shiftResult: { score, handled, conflicts, goArounds, lesson, evaluation },
}) => (
  <>
    {lesson && (
      <Banner {...(lesson.passed ? PASSED : FAILED)} message={lesson.message} />
    )}
    {evaluation && (
      <StatisticCard
        selected
        statistics={[
          {
            label: 'Evaluation (unofficial)',
            value: `${evaluation.total}/100`,
            tone: 'accent',
          },
        ]}
        note={
          handled < EXPECTED_HANDOFFS &&
          `Every line is scaled down: you handed off ${handled} of the ${EXPECTED_HANDOFFS} aircraft expected.`
        }
      />
    )}
    <StatisticCard
      statistics={[
        {
          label: 'Points',
          value: score,
          tone: score < 0 ? 'danger' : 'accent',
        },
        { label: 'Handled', value: handled },
        {
          label: 'Conflicts',
          value: conflicts,
          tone: conflicts > 0 ? 'danger' : 'primary',
        },
        { label: 'Go-arounds', value: goArounds },
      ]}
    />
    {evaluation && <RubricList rows={evaluation.rows} />}
  </>
);
