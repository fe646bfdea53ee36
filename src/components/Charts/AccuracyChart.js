import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { Palette } from '../../theme/Palette';
import { Fonts } from '../../theme/TypeScale';
import { formatPercent } from '../../utils/format';

const HEIGHT = 104;
const PADDING = 7;
const DOT_RADIUS = 3;
const LABEL_FONT_SIZE = 10;
const TICKS = [0, 0.5, 1];

export const AXIS_WIDTH = 32;

const scaleY = scaleLinear([0, 1], [HEIGHT - PADDING, PADDING]);

/** One path for all dots keeps the view count independent of the point count. */
const formatDotsPath = points =>
  points
    .map(({ x, y }) => {
      const arc = `a${DOT_RADIUS},${DOT_RADIUS} 0 1,0`;
      const diameter = 2 * DOT_RADIUS;
      return `M${x - DOT_RADIUS},${y}${arc} ${diameter},0${arc} ${-diameter},0`;
    })
    .join('');

const Plot = ({ values, width }) => {
  const scaleX = scaleLinear(
    [0, values.length - 1],
    [AXIS_WIDTH + PADDING, width - PADDING],
  );
  const points = values.map(({ accuracy, isHollow }, index) => ({
    x: scaleX(index),
    y: scaleY(accuracy),
    isHollow,
  }));
  const formatArea = area(
    point => point.x,
    scaleY(0),
    point => point.y,
  ).curve(curveMonotoneX);
  const formatLine = formatArea.lineY1();

  return (
    <Svg width={width} height={HEIGHT}>
      <Path
        d={TICKS.map(tick => `M${AXIS_WIDTH},${scaleY(tick)}H${width}`).join(
          '',
        )}
        stroke={Palette.line.border}
      />
      {TICKS.map(tick => (
        <SvgText
          key={tick}
          x={AXIS_WIDTH - PADDING}
          y={scaleY(tick) + LABEL_FONT_SIZE / 3}
          textAnchor="end"
          fontFamily={Fonts.mono}
          fontSize={LABEL_FONT_SIZE}
          fill={Palette.text.secondary}
        >
          {formatPercent(tick)}
        </SvgText>
      ))}
      <Path d={formatArea(points)} fill={Palette.accent.faint} />
      <Path
        d={formatLine(points)}
        fill="none"
        stroke={Palette.accent.base}
        strokeWidth={2}
      />
      <Path
        d={formatDotsPath(points.filter(point => !point.isHollow))}
        fill={Palette.accent.base}
      />
      <Path
        d={formatDotsPath(points.filter(point => point.isHollow))}
        fill={Palette.surface.card}
        stroke={Palette.accent.base}
        strokeWidth={1.5}
      />
    </Svg>
  );
};

/** `values` is a non-empty list of { accuracy, isHollow }, oldest first. */
export const AccuracyChart = ({ label, values }) => {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && <Plot values={values} width={width} />}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
});
