import { memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useStableValue } from '../../hooks/useStableValue';
import { useTextScale } from '../../hooks/useTextScale';
import { Metrics } from '../../theme/Metrics';
import { TypeScale } from '../../theme/TypeScale';
import { MaxFontScaleContext, Text } from '../common/Text';
import { FlightStrip } from './FlightStrip';

const COLUMN_COUNT = 2;
const CELL_PADDING = 2;
const TEXT_HEIGHT = TypeScale.mono.lineHeight + TypeScale.caption.lineHeight;
// The longest status fits a strip from this window width, at a text scale of 1.
const MIN_WINDOW_WIDTH = 360;

/** Returns the largest text scale that truncates nothing, and its row height. */
export const useStripSize = () => {
  const maxTextScale = useWindowDimensions().width / MIN_WINDOW_WIDTH;
  const textScale = Math.max(1, Math.min(useTextScale(), maxTextScale));
  const textGrowth = Math.floor((textScale - 1) * TEXT_HEIGHT);
  const rowHeight = Metrics.touchTarget + textGrowth + 2 * CELL_PADDING;
  return { textScale, rowHeight };
};

const StripGrid = memo(({ strips, rowHeight, onSelect }) => {
  const rowCount = Math.max(1, Math.ceil(strips.length / COLUMN_COUNT));
  return (
    <View style={[styles.grid, { height: rowCount * rowHeight }]}>
      <FlashList
        data={strips}
        numColumns={COLUMN_COUNT}
        scrollEnabled={false}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={strip => strip.callsign}
        renderItem={({ item }) => (
          <View style={[styles.cell, { height: rowHeight }]}>
            <FlightStrip {...item} onSelect={onSelect} />
          </View>
        )}
        ListEmptyComponent={
          <Text
            variant="caption"
            tone="secondary"
            centered
            style={styles.empty}
          >
            No aircraft on frequency
          </Text>
        }
      />
    </View>
  );
});

const getStrip = view => ({
  callsign: view.callsign,
  type: view.type,
  runway: view.runway,
  status: view.status,
  warning: view.warning,
  description: view.description,
  isSelected: view.isSelected,
});

/** One strip for each of `aircraftViews`. Movement alone renders nothing. */
export const StripList = memo(({ aircraftViews, onSelect }) => {
  const strips = useStableValue(aircraftViews.map(getStrip));
  const { textScale, rowHeight } = useStripSize();
  return (
    <MaxFontScaleContext value={textScale}>
      <StripGrid strips={strips} rowHeight={rowHeight} onSelect={onSelect} />
    </MaxFontScaleContext>
  );
});

const styles = StyleSheet.create({
  grid: { marginTop: 4, marginHorizontal: Metrics.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  empty: { padding: Metrics.gutter },
});
