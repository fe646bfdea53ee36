import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useTextScale';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Text } from '../common/Text';

/** The `parts` of a model answer, in spoken order, each under its label. */
export const AnswerParts = ({ parts, isDense = false }) => {
  // Parts that are single characters line up in columns.
  const isGrid = parts.some(part => part.pronunciation);
  const gridStyle = useHasLargeText() ? styles.twoPerRow : styles.threePerRow;
  return (
    <View style={[styles.parts, isDense && styles.denseParts]}>
      {parts.map(({ label, spoken, pronunciation }, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.part,
            isDense && styles.densePart,
            isGrid && gridStyle,
          ]}
        >
          <Text variant="tab" tone="accent">
            {label}
          </Text>
          <Text testID="answer-part" variant={isDense ? 'labelSmall' : 'label'}>
            {spoken}
          </Text>
          {pronunciation && (
            <Text variant="monoSmall" tone="secondary">
              {pronunciation}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  denseParts: { gap: 4 },
  part: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: Metrics.radius.inset,
    backgroundColor: Palette.surface.page,
  },
  twoPerRow: { minWidth: '45%' },
  threePerRow: { flexBasis: '30%', maxWidth: '33%', paddingRight: 0 },
  densePart: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: Metrics.radius.button,
  },
});
