import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Palette } from '../../theme/Palette';
import { IconWell } from '../common/IconWell';

const MIN_SIZE = 120;
const MAX_SIZE = 420;

// Lengths are fractions of the illustration's size.
const ICON_DIAMETER = 0.32;
const RINGS = [
  { radius: 0.26, opacity: 0.45, fill: Palette.accent.faint },
  { radius: 0.37, opacity: 0.25, fill: 'none' },
  { radius: 0.48, opacity: 0.12, fill: 'none' },
];

/** Fills the free space, and is omitted where too little is left. */
export const RingedIcon = ({ icon }) => {
  const [size, setSize] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize(Math.min(layout.width, layout.height, MAX_SIZE));
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.area}>
      {size >= MIN_SIZE && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Svg width={size} height={size} style={styles.rings}>
            {RINGS.map(({ radius, opacity, fill }) => (
              <Circle
                key={radius}
                cx={size / 2}
                cy={size / 2}
                r={size * radius}
                fill={fill}
                stroke={Palette.accent.base}
                strokeOpacity={opacity}
              />
            ))}
          </Svg>
          <IconWell
            icon={icon}
            size={size * ICON_DIAMETER}
            tone="inverse"
            round
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute' },
});
