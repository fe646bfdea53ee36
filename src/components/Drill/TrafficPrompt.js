import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../common/Text';
import { describeScope, TrafficScope } from './TrafficScope';

const REQUIRED_ELEMENTS = {
  short: 'Clock, distance, direction, type',
  full: 'Callsign, clock, distance, direction, type, altitude',
};

export const TrafficPrompt = ({ item, initialItem, showsAnswer }) => {
  useAnnouncement(describeScope(initialItem));
  // Redrawing the scope is slow, so the result card does not wait for it.
  const highlightsAnswer = useDeferredValue(showsAnswer) && showsAnswer;
  return (
    <>
      <TrafficScope
        item={item}
        showsAnswer={highlightsAnswer}
        style={styles.scope}
      />
      {!showsAnswer && (
        <View style={styles.instruction}>
          <Text variant="kicker" tone="accent" centered>
            Call the traffic
          </Text>
          <Text variant="bodySmall" tone="secondary" centered>
            {REQUIRED_ELEMENTS[item.callForm]}
          </Text>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  scope: { flex: 1, minHeight: 124 },
  instruction: { gap: 2, paddingBottom: 4 },
});
