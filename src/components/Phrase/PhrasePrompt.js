import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCallsign } from '../../atc/radio/callsigns';
import { useIsVeryShortScreen } from '../../hooks/useIsShortScreen';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { CueBubble } from './CueBubble';
import { MiniMap } from './MiniMap';

const MIN_MAP_HEIGHT = 80;

/** The map takes the height that the text leaves, and is omitted if illegible. */
export const PhrasePrompt = ({
  item,
  options,
  repeatCount,
  isAnswered,
  hasResult,
  isTalking,
  isCompact,
  isDense,
  showsAnswer,
}) => {
  const { call, context, cue, task, map } = item;
  const isByEar = call.seat === 'pilot' && options.byEar !== 'off';
  // A result leaves room for the cue alone on a short screen, or if it is long.
  const showsCueOnly =
    hasResult && cue !== null && (isDense || 'summary' in cue);
  const isVeryShortScreen = useIsVeryShortScreen();
  const textVariant = isCompact || isVeryShortScreen ? 'bodySmall' : 'body';
  const [mapHeight, setMapHeight] = useState(0);
  const showsMap = mapHeight >= MIN_MAP_HEIGHT;
  // A transform centers the text without changing the measured map height.
  const centeredBody = { transform: [{ translateY: -mapHeight / 2 }] };
  return (
    <Card style={styles.card}>
      <View
        style={styles.map}
        onLayout={event => setMapHeight(event.nativeEvent.layout.height)}
      >
        {showsMap && <MiniMap map={map} height={mapHeight} />}
      </View>
      <View
        style={[
          styles.body,
          isCompact && styles.compactBody,
          !showsMap && centeredBody,
        ]}
      >
        <View style={styles.header}>
          <Text variant="kicker" tone="accent">
            {`${task ? 'Speak' : 'Answer'} as the ${call.seat}`}
          </Text>
          <Text variant={isCompact ? 'monoSmall' : 'mono'}>
            {formatCallsign(call.aircraft, 'full').written}
          </Text>
        </View>
        {context && !showsCueOnly && (
          <Text variant={textVariant} tone="secondary">
            {context}
          </Text>
        )}
        {cue && (
          <CueBubble
            key={cue.written}
            cue={cue}
            rate={isByEar ? options.byEar : 'normal'}
            prefersHidden={isByEar && !isAnswered}
            prefersSummary={isDense && showsAnswer}
            repeatCount={repeatCount}
            isTalking={isTalking}
            showsButtonLabel={!isVeryShortScreen}
            textVariant={textVariant}
          />
        )}
        {task && !showsCueOnly && (
          <Text variant={isCompact ? 'labelSmall' : 'label'}>{task}</Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  map: { flex: 1 },
  body: { gap: 8, padding: 14 },
  compactBody: { gap: 4, paddingHorizontal: 12, paddingVertical: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
