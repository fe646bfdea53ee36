import { StyleSheet, View } from 'react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { formatDuration } from '../../utils/format';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { ReplaySlider } from './ReplaySlider';

const REWIND_SECONDS = 15;

/** `replay` is the value of useReplay. */
export const ReplayControls = ({ replay, endSeconds, events }) => (
  <View style={styles.bar}>
    <IconButton
      icon={Rewind}
      label={`Rewind ${REWIND_SECONDS} seconds`}
      onPress={() => replay.seekTo(replay.atSeconds - REWIND_SECONDS)}
    />
    <IconButton
      icon={replay.isPlaying ? Pause : Play}
      label={replay.isPlaying ? 'Pause replay' : 'Play replay'}
      tone="accent"
      onPress={replay.togglePlayback}
    />
    <ReplaySlider
      atSeconds={replay.atSeconds}
      endSeconds={endSeconds}
      events={events}
      onSeek={replay.seekTo}
    />
    <Text variant="mono">{formatDuration(replay.atSeconds)}</Text>
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 4,
    paddingRight: Metrics.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: Palette.line.border,
    backgroundColor: Palette.surface.card,
  },
});
