import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Metrics } from '../../theme/Metrics';
import { Text } from '../common/Text';

const SPEAKERS = {
  controller: { name: 'You', nameTone: 'accent', textTone: 'primary' },
  pilot: { name: 'Pilot', nameTone: 'secondary', textTone: 'primary' },
  hint: { name: 'Tip', nameTone: 'warning', textTone: 'warning' },
};

/** One entry of a shift's log. `isPartial` marks words still being spoken. */
export const LogLine = memo(({ speaker, callsign, written, isPartial }) => {
  const { name, nameTone, textTone } = SPEAKERS[speaker];
  return (
    <View accessible style={styles.line}>
      <Text variant="monoSmall" tone={nameTone} style={styles.name}>
        {(speaker === 'pilot' && callsign) || name}
      </Text>
      <Text
        variant="caption"
        tone={isPartial ? 'secondary' : textTone}
        style={styles.text}
      >
        {written}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingHorizontal: Metrics.gutter,
    paddingVertical: 2,
  },
  name: { minWidth: 42 },
  text: { flex: 1 },
});
