import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Repeat from 'lucide-react-native/icons/repeat';
import { usePilotVoice } from '../../hooks/usePilotVoice';
import { Bubble } from '../common/Bubble';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/**
 * Shows and speaks `cue`, again whenever `repeatCount` changes. With
 * `prefersHidden` its text stays hidden unless the voice is off or has failed.
 * With `prefersSummary` a long cue shows only its `summary`.
 */
export const CueBubble = ({
  cue,
  rate,
  prefersHidden,
  prefersSummary,
  repeatCount,
  isTalking,
  showsButtonLabel,
  textVariant,
}) => {
  const { isEnabled, speak, stop } = usePilotVoice();
  const [pressCount, setPressCount] = useState(0);
  const [hasVoiceFailed, setHasVoiceFailed] = useState(false);
  const totalRepeatCount = repeatCount + pressCount;

  useEffect(() => {
    speak(cue.spoken, { rate }).then(({ error }) => {
      if (error === 'voice_unavailable') {
        setHasVoiceFailed(true);
      }
    });
    return () => {
      stop();
    };
  }, [cue, rate, totalRepeatCount, speak, stop]);

  // Otherwise the cue would resume over the result.
  useEffect(() => {
    if (isTalking) {
      stop();
    }
  }, [isTalking, stop]);

  const isHidden = prefersHidden && isEnabled && !hasVoiceFailed;
  const text = prefersSummary && cue.summary ? cue.summary : cue.written;
  return (
    <Bubble style={styles.bubble}>
      <View accessible style={styles.text}>
        <Text variant="kicker" tone="secondary">
          {`${cue.speaker} ${totalRepeatCount > 0 ? 'repeats' : 'says'}`}
        </Text>
        <Text variant={textVariant} tone={isHidden ? 'secondary' : 'primary'}>
          {isHidden ? 'Listen. The words show after you answer.' : text}
        </Text>
      </View>
      {isEnabled && (
        <Touchable
          aria-label="Say again"
          disabled={isTalking}
          onPress={() => setPressCount(pressCount + 1)}
          style={styles.repeatButton}
        >
          <Icon icon={Repeat} size={showsButtonLabel ? 16 : 22} tone="accent" />
          {showsButtonLabel && (
            <Text variant="tab" tone="accent">
              Say again
            </Text>
          )}
        </Touchable>
      )}
    </Bubble>
  );
};

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  repeatButton: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
