import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { Palette } from '../../theme/Palette';
import { LogLine } from './LogLine';

// Each new entry moves every mounted one, so few are mounted off screen.
const DRAW_DISTANCE = 60;

const OPENING_HINT = {
  id: 'opening',
  speaker: 'hint',
  written: 'Callsign first. Tap ? to see what you can say.',
};

const renderEntry = ({ item }) => <LogLine {...item} />;
const getEntryKey = entry => String(entry.id);

const LogList = memo(({ log }) => (
  // Inverted, so that the newest entry stays in view as the list is resized.
  <FlashList
    inverted
    role="log"
    aria-label="Radio log"
    tabIndex={0}
    drawDistance={DRAW_DISTANCE}
    data={[OPENING_HINT, ...log].reverse()}
    maintainVisibleContentPosition={{ disabled: true }}
    keyExtractor={getEntryKey}
    renderItem={renderEntry}
  />
));

/** The transmissions so far, then `partialText` while the trainee speaks. */
export const RadioLog = memo(({ log, partialText }) => (
  <View style={styles.log}>
    <View style={styles.list}>
      <LogList log={log} />
    </View>
    {partialText ? (
      <LogLine isPartial speaker="controller" written={`${partialText}…`} />
    ) : null}
    <View style={styles.topFade} />
  </View>
));

const styles = StyleSheet.create({
  log: {
    flex: 1,
    justifyContent: 'flex-end',
    marginTop: 2,
    overflow: 'hidden',
  },
  // The partial text pushes the list up; resizing it would render it again.
  list: { height: '100%' },
  topFade: {
    position: 'absolute',
    top: -1,
    width: '100%',
    height: 1,
    boxShadow: `0 0 6px 5px ${Palette.surface.page}`,
  },
});
