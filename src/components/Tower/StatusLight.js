import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import { Badge } from '../common/Badge';

const TRANSMITTING = { icon: Radio, label: 'On air', tone: 'danger' };
const PAUSED = { icon: Pause, label: 'Paused', tone: 'warning' };

const MARGIN = 6;
const BOX_SIZE = { width: 88, height: 30 };

/** Returns the corner of the radar that the light covers, for tags to avoid. */
export const getStatusLightBox = projection => ({
  ...BOX_SIZE,
  x: projection.width - BOX_SIZE.width / 2,
  y: BOX_SIZE.height / 2,
});

/** A light in the radar's corner, where the thumb does not cover it. */
export const StatusLight = memo(({ isRunning, isTransmitting }) => {
  if (isRunning && !isTransmitting) {
    return null;
  }
  return (
    <Badge {...(isRunning ? TRANSMITTING : PAUSED)} style={styles.light} />
  );
});

const styles = StyleSheet.create({
  light: { position: 'absolute', top: MARGIN, right: MARGIN },
});
