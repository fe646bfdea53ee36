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

// A list update takes several layout passes, so the reply to a call is first
// drawn alone, over the end of the log.
const PendingReply = ({ verdictSource, listedCount }) => {
  const verdict = usePendingVerdict(verdictSource);
  const newEntries = verdict?.log.slice(listedCount) ?? [];
  const callIndex = newEntries.findLastIndex(
    ({ speaker }) => speaker === 'controller',
  );
  const reply = newEntries[callIndex + 1];
  return <View style={styles.overlay}>{reply && <LogLine {...reply} />}</View>;
};

/** `openingHint`, the log so far and, with `pushToTalk`, the call in progress. */
export const RadioLog = memo(({ log, openingHint, pushToTalk }) => (
  <View testID="radio-log" style={styles.log}>
    <View style={styles.list}>
      <LogList log={log} openingHint={openingHint} />
    </View>
    {pushToTalk?.partialText ? (
      <LogLine
        isPartial
        speaker="controller"
        written={`${pushToTalk.partialText}…`}
      />
    ) : null}
    {pushToTalk && (
      <PendingReply
        verdictSource={pushToTalk.verdictSource}
        listedCount={log.length}
      />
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
  overlay: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: Palette.surface.page,
  },
  topFade: {
    position: 'absolute',
    top: -1,
    width: '100%',
    height: 1,
    boxShadow: `0 0 6px 5px ${Palette.surface.page}`,
  },
});
