import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useStableValue } from '../../hooks/useStableValue';
import { Metrics } from '../../theme/Metrics';
import { TypeScale } from '../../theme/TypeScale';
import { Text } from '../common/Text';
import { FlightStrip } from './FlightStrip';

const COLUMN_COUNT = 2;
const CELL_PADDING = 2;
const TEXT_HEIGHT = TypeScale.mono.lineHeight + TypeScale.caption.lineHeight;

const StripGrid = memo(({ strips, textScale, onSelect }) => {
  const textGrowth = Math.ceil((textScale - 1) * TEXT_HEIGHT);
  const rowHeight = Metrics.touchTarget + textGrowth + 2 * CELL_PADDING;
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
export const StripList = ({ aircraftViews, ...props }) => (
  <StripGrid strips={useStableValue(aircraftViews.map(getStrip))} {...props} />
);

const styles = StyleSheet.create({
  grid: { marginTop: 4, marginHorizontal: Metrics.gutter - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  empty: { padding: Metrics.gutter },
});
