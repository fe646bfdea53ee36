import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import { Badge } from '../common/Badge';

const TRANSMITTING = { icon: Radio, label: 'On air', tone: 'danger' };
const PAUSED = { icon: Pause, label: 'Paused', tone: 'warning' };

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
  light: { position: 'absolute', top: 8, right: 8 },
});
