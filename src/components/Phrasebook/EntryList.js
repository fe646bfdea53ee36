import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { Metrics } from '../../theme/Metrics';
import { ArticleCard } from './ArticleCard';
import { CharacterTile } from './CharacterTile';

const CELL_PADDING = 5;
// Two character tiles fit a row from this window width, at a font scale of 1.
const MIN_TWO_COLUMN_WIDTH = 340;

const getEntryType = entry => (entry.character ? 'character' : 'article');

const renderEntry = ({ item: entry }) => (
  <View style={[styles.cell, styles.entry]}>
    {entry.character ? (
      <CharacterTile entry={entry} />
    ) : (
      <ArticleCard entry={entry} />
    )}
  </View>
);

/** `header`, which may be null, and `footer` scroll with the entries. */
export const EntryList = ({ entries, header, footer }) => {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.title}
      getItemType={getEntryType}
      numColumns={columnCount}
      overrideItemLayout={(layout, entry) => {
        layout.span = entry.character ? 1 : columnCount;
      }}
      ListHeaderComponent={
        header ? <View style={styles.cell}>{header}</View> : null
      }
      ListFooterComponent={<View style={styles.cell}>{footer}</View>}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: Metrics.gutter - CELL_PADDING,
    paddingBottom: CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
  entry: { flexGrow: 1 },
});
