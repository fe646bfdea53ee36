import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Palette } from '../../theme/Palette';

// A light aircraft from above, nose up, with a wingspan of 20 units.
const OUTLINE =
  'M0 -8.5 L1.4 -7 V-4 L10 -3.4 V-0.6 L1.4 0.2 L0.8 5.4 L4 6 V8 H-4 V6 L-0.8 5.4 L-1.4 0.2 L-10 -0.6 V-3.4 L-1.4 -4 V-7 Z';
const CONFLICT_DIAMOND = 'M0 -15 L15 0 L0 15 L-15 0 Z';
const VIEW_BOX = '-16 -16 32 32';
const VIEW_BOX_TO_WINGSPAN = 32 / 20;

const Silhouette = memo(({ status, isSelected, boxSize }) => {
  const color = Palette.radar.aircraft[status];
  return (
    <Svg width={boxSize} height={boxSize} viewBox={VIEW_BOX}>
      {isSelected && <Circle r={15} fill={color} fillOpacity={0.25} />}
      {status === 'conflict' && (
        <Path
          d={CONFLICT_DIAMOND}
          stroke={color}
          strokeWidth={1.5}
          fill="none"
        />
      )}
      <Path d={OUTLINE} stroke={Palette.radar.background} strokeWidth={2.5} />
      <Path d={OUTLINE} fill={color} />
    </Svg>
  );
});

/**
 * An aircraft centered on the pixel position `x`, `y`, with a wingspan of
 * `size` pixels. Only its view's transform changes as it moves, so its Svg is
 * not redrawn. `status` is a key of Palette.radar.aircraft.
 */
export const AircraftSymbol = memo(
  ({ x, y, heading, status, size, isSelected = false }) => {
    const boxSize = size * VIEW_BOX_TO_WINGSPAN;
    const transform = [
      { translateX: x - boxSize / 2 },
      { translateY: y - boxSize / 2 },
      { rotate: `${Math.round(heading)}deg` },
    ];
    return (
      <View style={[styles.symbol, { transform }]}>
        <Silhouette status={status} isSelected={isSelected} boxSize={boxSize} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  symbol: { position: 'absolute', top: 0, left: 0 },
});
