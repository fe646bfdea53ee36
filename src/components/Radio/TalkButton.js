import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { formatDuration } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { TransmitPulse } from './TransmitPulse';

const APPEARANCES = {
  idle: { icon: Mic, label: 'Hold to talk' },
  opening: { icon: Mic, label: 'Opening mic…' },
  listening: { icon: AudioLines, label: 'Transmitting' },
  finishing: { icon: Ellipsis, label: 'Checking' },
};

const useElapsedSeconds = isRunning => {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (isRunning) {
      const intervalId = setInterval(
        () => setSeconds(count => count + 1),
        1000,
      );
      return () => {
        clearInterval(intervalId);
        setSeconds(0);
      };
    }
  }, [isRunning]);
  return seconds;
};

// A pan, unlike a long press, continues when the finger slides off the button.
const createHoldGesture = ({ isEnabled, press, release }) =>
  Gesture.Pan()
    .withTestId('talk-gesture')
    .enabled(isEnabled)
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onBegin(press)
    .onFinalize(release);

/** `pushToTalk` is the value of usePushToTalk; `notice` is the screen's own. */
export const TalkButton = memo(({ pushToTalk, notice, style }) => {
  const { status, isEnabled, press, release } = pushToTalk;
  const isListening = status === 'listening';
  const isHeld = isListening || status === 'opening';
  const elapsedSeconds = useElapsedSeconds(isHeld);
  const message = status === 'idle' ? pushToTalk.notice ?? notice : null;
  useAnnouncement(message);

  const gesture = useMemo(
    () => createHoldGesture({ isEnabled, press, release }),
    [isEnabled, press, release],
  );

  // A screen reader activates the button without touching it: VoiceOver through
  // onAccessibilityTap, TalkBack through a click that has no pointer.
  const handleToggle = () => (isHeld ? release() : isEnabled && press());
  const handleClick = event => !event.nativeEvent.pointerType && handleToggle();

  const { icon, label } = APPEARANCES[status];
  const tone = isEnabled ? 'inverse' : 'secondary';
  return (
    <View>
      {isListening && <TransmitPulse />}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          focusable={isEnabled}
          role="button"
          // A changing name would be read aloud into the open microphone.
          aria-label={APPEARANCES.idle.label}
          aria-disabled={!isEnabled}
          accessibilityHint="Double-tap to start talking, and again to stop."
          onAccessibilityTap={handleToggle}
          onClick={handleClick}
          style={[
            styles.button,
            isEnabled ? styles[status] : styles.disabled,
            style,
          ]}
        >
          <View style={styles.row}>
            <Icon icon={icon} size={22} tone={tone} />
            <Text variant="title" tone={tone}>
              {label}
            </Text>
            {isListening && (
              <Text variant="mono" tone={tone}>
                {formatDuration(elapsedSeconds, 1)}
              </Text>
            )}
          </View>
          {message && (
            <Text variant="labelSmall" tone={tone} centered>
              {message}
            </Text>
          )}
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  button: {
    // The icon is replaced during a hold, so it must not be the touch target.
    pointerEvents: 'box-only',
    minHeight: Metrics.talkButtonHeight.regular,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: Metrics.radius.hero,
    backgroundColor: Palette.accent.base,
  },
  idle: { boxShadow: Metrics.accentShadow },
  opening: { opacity: Metrics.opacity.pressed, transform: [{ scale: 0.985 }] },
  listening: { backgroundColor: Palette.danger.base },
  finishing: { opacity: Metrics.opacity.pressed },
  disabled: { backgroundColor: Palette.surface.raised },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
