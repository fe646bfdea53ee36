import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Wind from 'lucide-react-native/icons/wind';
import { formatSlot } from '../../atc/radio/slotFormats';
import { formatDuration, padNumber } from '../../utils/format';
import { Badge } from '../common/Badge';
import { Header } from '../common/Header';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const WindReadout = memo(({ wind }) => (
  <View
    accessible
    role="img"
    aria-label={`Wind ${formatSlot('wind', wind).spoken}`}
    style={styles.wind}
  >
    <Icon icon={Wind} size={11} tone="secondary" />
    <Text variant="monoSmall" tone="secondary">
      {`${padNumber(wind.direction, 3)}/${padNumber(wind.speed, 2)}`}
    </Text>
  </View>
));

const ShiftControls = memo(
  ({ score, isPaused, onOpenGuide, onTogglePause, onEnd }) => (
    <View style={styles.controls}>
      <Badge
        label={`${score} pts`}
        description={`Score: ${score} points`}
        tone={score < 0 ? 'danger' : 'accent'}
      />
      <IconButton
        icon={CircleQuestionMark}
        label="What you can say"
        onPress={onOpenGuide}
      />
      <IconButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Unpause' : 'Pause'}
        tone={isPaused ? 'accent' : 'primary'}
        onPress={onTogglePause}
      />
      <Touchable onPress={onEnd} style={styles.endButton}>
        <Text variant="label">End</Text>
      </Touchable>
    </View>
  ),
);

export const ShiftHeader = memo(({ remainingSeconds, wind, ...controls }) => {
  const remainingTime = formatDuration(remainingSeconds);
  return (
    <Header
      leading={
        <View>
          <Text
            role="timer"
            aria-label={`${remainingTime} left`}
            variant="monoLarge"
          >
            {remainingTime}
          </Text>
          <WindReadout wind={wind} />
        </View>
      }
    >
      <ShiftControls {...controls} />
    </Header>
  );
});

const styles = StyleSheet.create({
  wind: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  endButton: { alignItems: 'center', justifyContent: 'center' },
});
