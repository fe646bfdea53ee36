import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { usePendingVerdict } from '../../hooks/usePendingVerdict';
import { Palette } from '../../theme/Palette';
import { LogLine } from './LogLine';

// Each new entry moves every mounted one, so few are mounted off screen.
const DRAW_DISTANCE = 60;

const renderEntry = ({ item }) => <LogLine {...item} />;
const getEntryKey = entry => String(entry.id);

const LogList = memo(({ log, openingHint }) => (
  // Inverted, so that the newest entry stays in view as the list is resized.
  <FlashList
    inverted
    role="log"
    aria-label="Radio log"
    tabIndex={0}
    drawDistance={DRAW_DISTANCE}
    data={[
      { id: 'opening', speaker: 'hint', written: openingHint },
      ...log,
    ].reverse()}
    maintainVisibleContentPosition={{ disabled: true }}
    keyExtractor={getEntryKey}
    renderItem={renderEntry}
  />
));

const createPartialEntries = text =>
  text ? [{ isPartial: true, speaker: 'controller', written: `${text}…` }] : [];

// A list update takes several layout passes, so a call and its reply are first
// drawn below the list, at the positions that they will have in it.
const CurrentExchange = ({ pushToTalk, listedCount }) => {
  const verdict = usePendingVerdict(pushToTalk.verdictSource);
  const entries = verdict
    ? verdict.log.slice(listedCount)
    : createPartialEntries(pushToTalk.partialText);
  // Keyed by index, so that the call reuses the views of its partial text.
  return entries.map((entry, index) => <LogLine key={index} {...entry} />);
};

/** `openingHint`, the log so far and, with `pushToTalk`, the call in progress. */
export const RadioLog = memo(({ log, openingHint, pushToTalk }) => (
  <View testID="radio-log" style={styles.log}>
    <View style={styles.list}>
      <LogList log={log} openingHint={openingHint} />
    </View>
    {pushToTalk && (
      <CurrentExchange pushToTalk={pushToTalk} listedCount={log.length} />
    )}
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
