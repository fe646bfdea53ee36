import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Palette } from '../../theme/Palette';
import { IconWell } from '../common/IconWell';

const SIZE = 220;

const RINGS = [
  { radius: 60, opacity: 0.45, fill: Palette.accent.faint },
  { radius: 84, opacity: 0.25, fill: 'none' },
  { radius: 108, opacity: 0.12, fill: 'none' },
];

export const RingedIcon = ({ icon }) => (
  <View aria-hidden style={styles.container}>
    <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      {RINGS.map(({ radius, opacity, fill }) => (
        <Circle
          key={radius}
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={radius}
          fill={fill}
          stroke={Palette.accent.base}
          strokeOpacity={opacity}
        />
      ))}
    </Svg>
    <IconWell icon={icon} size={76} tone="inverse" round />
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
});
