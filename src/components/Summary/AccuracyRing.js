import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Palette } from '../../theme/Palette';
import { formatPercent } from '../../utils/format';
import { MaxFontScaleContext, Text } from '../common/Text';

const SIZE = 116;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

export const AccuracyRing = ({ accuracy }) => (
  <View
    accessible
    role="img"
    aria-label={`Accuracy ${formatPercent(accuracy)}`}
    style={styles.ring}
  >
    <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...CIRCLE_PROPS} stroke={Palette.line.border} />
      {accuracy > 0 && (
        <Circle
          {...CIRCLE_PROPS}
          stroke={Palette.accent.base}
          strokeLinecap="round"
          strokeDasharray={[accuracy * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      )}
    </Svg>
    <MaxFontScaleContext value={1}>
      <Text variant="display">{formatPercent(accuracy)}</Text>
      <Text variant="caption" tone="secondary">
        Accuracy
      </Text>
    </MaxFontScaleContext>
  </View>
);

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
  },
});
