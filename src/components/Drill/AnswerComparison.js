import { StyleSheet, View } from 'react-native';
import { getExpectedSegments } from '../../atc/drills/expectedSegments';
import { Fonts } from '../../theme/TypeScale';
import { Bubble } from '../common/Bubble';
import { Text } from '../common/Text';

const MAX_LINE_COUNT = 5;

const SegmentLine = ({ label, segments, highlightTone, isDense }) => {
  const variant = isDense ? 'bodySmall' : 'body';
  const labelText = (
    <Text variant="kicker" tone="secondary">
      {`${label}  `}
    </Text>
  );
  return (
    <View accessible style={styles.line}>
      {!isDense && labelText}
      <Text variant={variant} numberOfLines={MAX_LINE_COUNT}>
        {isDense && labelText}
        {segments.map(({ text, correct }, index) =>
          correct ? (
            text
          ) : (
            <Text
              key={index}
              variant={variant}
              tone={highlightTone}
              style={styles.highlight}
            >
              {text}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
};

/** The model answer above the transcript, with their differences in bold. */
export const AnswerComparison = ({
  grade,
  modelAnswer,
  expectedLabel = 'Expected',
  isDense,
}) => (
  <Bubble style={isDense ? styles.dense : styles.bubble}>
    <SegmentLine
      label={expectedLabel}
      segments={getExpectedSegments(modelAnswer.spoken, grade.elements)}
      highlightTone="success"
      isDense={isDense}
    />
    <SegmentLine
      label="Heard"
      segments={grade.heardSegments}
      highlightTone="danger"
      isDense={isDense}
    />
  </Bubble>
);

const styles = StyleSheet.create({
  bubble: { gap: 8 },
  dense: { gap: 4, paddingHorizontal: 10, paddingVertical: 7 },
  line: { gap: 2 },
  highlight: { fontFamily: Fonts.bold },
});
