import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { clampValue } from '../../atc/geometry';
import { Palette } from '../../theme/Palette';
import { MapLabel } from './MapLabel';

// Metrics of the monospaced font, as fractions of the font size.
const CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.2;
const TEXT_PADDING = 2;

export const measureTag = (lines, fontSize) => ({
  width:
    Math.max(...lines.map(line => line.length)) * CHARACTER_WIDTH * fontSize +
    2 * TEXT_PADDING,
  height: lines.length * LINE_HEIGHT * fontSize,
});

// Drawn in coordinates whose origin is the aircraft symbol.
const TagContent = memo(({ text, status, fontSize, offsetX, offsetY }) => {
  const lines = text.split('\n');
  const { width, height } = measureTag(lines, fontSize);
  const left = offsetX - width / 2;
  const top = offsetY - height / 2;
  const frame = {
    left: Math.min(left, -1),
    top: Math.min(top, -1),
    width: Math.max(left + width, 1) - Math.min(left, -1),
    height: Math.max(top + height, 1) - Math.min(top, -1),
  };
  const color = Palette.radar.aircraft[status];
  return (
    <Svg
      width={frame.width}
      height={frame.height}
      viewBox={`${frame.left} ${frame.top} ${frame.width} ${frame.height}`}
      style={{ marginLeft: frame.left, marginTop: frame.top }}
    >
      <Line
        x2={clampValue(0, left, left + width)}
        y2={clampValue(0, top, top + height)}
        stroke={color}
        strokeOpacity={0.7}
      />
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        rx={3}
        fill={Palette.radar.background}
        fillOpacity={0.8}
      />
      {lines.map((line, index) => (
        <MapLabel
          key={index}
          x={left + TEXT_PADDING}
          y={top + (index + 0.5) * LINE_HEIGHT * fontSize}
          anchor="start"
          color={color}
          fontSize={fontSize}
        >
          {line}
        </MapLabel>
      ))}
    </Svg>
  );
});

/**
 * The lines of `text` with a leader to the symbol at the pixel position `x`,
 * `y`. `offsetX` and `offsetY` run from the symbol to the center of the text.
 */
export const DataTag = memo(({ x, y, ...contentProps }) => (
  <View
    style={[styles.tag, { transform: [{ translateX: x }, { translateY: y }] }]}
  >
    <TagContent {...contentProps} />
  </View>
));

const styles = StyleSheet.create({
  tag: { position: 'absolute', top: 0, left: 0 },
});
