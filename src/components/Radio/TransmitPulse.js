import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';

const HALO_WIDTH = 5;
const HALF_PERIOD_MS = 800;
const MAX_OPACITY = 0.4;
const MIN_OPACITY = 0.1;

/** A pulsing halo around the talk button; steady under reduced motion. */
export const TransmitPulse = () => {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(MAX_OPACITY);

  useEffect(() => {
    if (!isMotionReduced) {
      const fade = withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS });
      opacity.set(withRepeat(fade, -1, true));
    }
  }, [isMotionReduced, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.halo, animatedStyle]} />;
};

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    borderRadius: Metrics.radius.hero + HALO_WIDTH,
    backgroundColor: Palette.danger.base,
  },
});
