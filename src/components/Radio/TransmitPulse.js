import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';

const HALO_WIDTH = 5;

const PULSE = {
  animationName: { from: { opacity: 0.4 }, to: { opacity: 0.1 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** A pulsing halo around the talk button; steady under reduced motion. */
export const TransmitPulse = () => {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[styles.halo, !isMotionReduced && PULSE]} />;
};

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    borderRadius: Metrics.radius.hero + HALO_WIDTH,
    backgroundColor: Palette.danger.base,
    opacity: 0.3,
  },
});
