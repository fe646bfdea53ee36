import { StyleSheet, View } from 'react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { EXPECTED_HANDOFFS } from '../../atc/tower/rubric';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { RubricList } from './RubricList';

const PASSED = { icon: CircleCheck, tone: 'success', title: 'Lesson passed' };
const FAILED = { icon: CircleX, tone: 'danger', title: 'Lesson not passed' };

const Figure = ({ label, value, tone }) => (
  <View
    accessible
    role="img"
    aria-label={`${label}: ${value}`}
    style={styles.figure}
  >
    <Text variant="display" tone={tone}>
      {value}
    </Text>
    <Text variant="caption" tone="secondary">
      {label}
    </Text>
  </View>
);

export const ShiftResultCard = ({
  shiftResult: { score, handled, conflicts, goArounds, lesson, evaluation },
}) => (
  <>
    {lesson && (
      <Banner {...(lesson.passed ? PASSED : FAILED)} message={lesson.message} />
    )}
    {evaluation && (
      <Card selected>
        <Figure
          label="Evaluation (unofficial)"
          value={`${evaluation.total}/100`}
          tone="accent"
        />
        {handled < EXPECTED_HANDOFFS && (
          <Text variant="caption" centered style={styles.note}>
            {`Every line is scaled down: you handed off ${handled} of the ${EXPECTED_HANDOFFS} aircraft expected.`}
          </Text>
        )}
      </Card>
    )}
    <Card style={styles.figures}>
      <Figure
        label="Points"
        value={score}
        tone={score < 0 ? 'danger' : 'accent'}
      />
      <Figure label="Handled" value={handled} />
      <Figure
        label="Conflicts"
        value={conflicts}
        tone={conflicts > 0 ? 'danger' : 'primary'}
      />
      <Figure label="Go-arounds" value={goArounds} />
    </Card>
    {evaluation && <RubricList rows={evaluation.rows} />}
  </>
);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  note: { marginTop: 8 },
  figure: { flexGrow: 1, alignItems: 'center' },
});
