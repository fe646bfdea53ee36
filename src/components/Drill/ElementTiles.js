import { StyleSheet, View } from 'react-native';
import { useIsVeryShortScreen } from '../../hooks/useIsShortScreen';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { Text } from '../common/Text';

const getTone = ({ correct }) => (correct ? 'success' : 'danger');

const describeElement = ({ label, expected, heard, correct }) =>
  correct
    ? `${label}: correct`
    : `${label}: ${heard ? 'wrong' : 'missing'}, say ${expected}`;

// A glyph of the bundled font, because an icon would mount an SVG in each tile.
const ElementMark = ({ element, variant = 'label' }) => (
  <Text variant={variant} tone={getTone(element)}>
    {element.correct ? '✓' : '✗'}
  </Text>
);

const TileList = ({ elements, tileStyle, renderContent }) => (
  <View style={styles.list}>
    {elements.map((element, index) => (
      <View
        key={index}
        accessible
        role="img"
        aria-label={describeElement(element)}
        style={[styles.tile, styles[getTone(element)], tileStyle]}
      >
        {renderContent(element)}
      </View>
    ))}
  </View>
);

/** One tile for each token of a callsign. */
export const TokenTiles = ({ elements }) => (
  <TileList
    elements={elements}
    tileStyle={styles.token}
    renderContent={element => (
      <>
        <Text variant="monoLarge" tone={getTone(element)}>
          {element.label}
        </Text>
        <ElementMark element={element} />
      </>
    )}
  />
);

/** A two-column grid of each element's label and expected words. */
export const ValueTiles = ({ elements }) => (
  <TileList
    elements={elements}
    tileStyle={styles.value}
    renderContent={element => (
      <>
        <ElementMark element={element} />
        <View style={styles.valueText}>
          <Text variant="caption" tone="secondary">
            {element.label}
          </Text>
          <Text variant="button">{element.expected}</Text>
        </View>
      </>
    )}
  />
);

const formatLabel = ({ label, heard, correct }) =>
  correct || heard ? label : `${label}: missing`;

/** Each element's label alone. A very short screen lists only the errors. */
export const LabelTiles = ({ elements }) => {
  const listsErrorsOnly = useIsVeryShortScreen();
  const listedElements = listsErrorsOnly
    ? elements.filter(element => !element.correct)
    : elements;
  if (listedElements.length === 0) {
    return null;
  }
  return (
    <TileList
      elements={listedElements}
      tileStyle={styles.label}
      renderContent={element => (
        <>
          <ElementMark element={element} variant="badge" />
          <Text variant="badge">
            {listsErrorsOnly ? element.label : formatLabel(element)}
          </Text>
        </>
      )}
    />
  );
};

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    borderRadius: Metrics.radius.inset,
  },
  success: { backgroundColor: Palette.success.tint },
  danger: { backgroundColor: Palette.danger.tint },
  token: { gap: 2, paddingHorizontal: 6, paddingVertical: 8 },
  value: {
    flexBasis: '40%',
    flexDirection: 'row',
    gap: 8,
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 6,
  },
  valueText: { flex: 1 },
  label: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 3,
    // At most four a row, so that the sixth of a full call is not alone.
    minWidth: '20%',
    padding: 4,
    borderRadius: Metrics.radius.button,
  },
});
