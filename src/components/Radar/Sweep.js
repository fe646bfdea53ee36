import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { movePoint, ORIGIN } from '../../atc/geometry';
import { Palette } from '../../theme/Palette';

// Translucent sectors of these widths overlap to form the fading trail.
const TRAIL_DEGREES = [36, 30, 24, 19, 14, 10, 6, 3, 1];
const SECTOR_OPACITY = 0.016;
const ROTATION = {
  animationName: {
    from: { transform: [{ rotate: '0deg' }] },
    to: { transform: [{ rotate: '360deg' }] },
  },
  animationDuration: '4800ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/**
 * The beam around the origin. It is drawn once and its view is rotated by a
 * declarative animation, so no JavaScript runs per frame.
 */
export const Sweep = memo(({ projection, radiusNm }) => {
  if (useReducedMotion()) {
    return null;
  }
  const center = projection.projectPoint(ORIGIN);
  const radius = radiusNm * projection.pixelsPerNm;
  const trailEnds = TRAIL_DEGREES.map(angle =>
    movePoint(ORIGIN, angle, radius),
  );
  const width = trailEnds[0].x;
  const frame = { left: center.x - width, top: center.y - radius };
  return (
    <Animated.View style={[styles.sweep, ROTATION, frame]}>
      <Svg width={width} height={radius}>
        {trailEnds.map(({ x, y }, index) => (
          <Path
            key={index}
            d={`M${width} ${radius} V0 a${radius} ${radius} 0 0 0 ${-x} ${
              radius - y
            } Z`}
            fill={Palette.accent.base}
            fillOpacity={SECTOR_OPACITY}
          />
        ))}
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sweep: { position: 'absolute', transformOrigin: 'right bottom' },
});
