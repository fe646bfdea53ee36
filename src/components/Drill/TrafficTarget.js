import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { movePoint, ORIGIN } from '../../atc/geometry';
import { Palette } from '../../theme/Palette';
import { padNumber } from '../../utils/format';
import { AircraftSymbol } from '../Radar/AircraftSymbol';
import { DataTag } from '../Radar/DataTag';
import { getTagBearing } from './tagBearing';

// In the units of the aircraft symbol, whose wingspan is 20.
const ARROW_PATH = 'M0 -13 V-32 M-4.5 -26.5 L0 -32 L4.5 -26.5';
const ARROW_VIEW_BOX = '-35 -35 70 70';
const ARROW_BOX_TO_WINGSPAN = 70 / 20;
const MIN_TAG_FONT_SIZE = 10;
const TAG_FONT_TO_WINGSPAN = 0.55;
const TAG_RADIUS_TO_FONT = 1.85;

const DirectionArrow = memo(({ size }) => (
  <Svg width={size} height={size} viewBox={ARROW_VIEW_BOX}>
    <Path
      d={ARROW_PATH}
      stroke={Palette.radar.aircraft.traffic}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  </Svg>
));

/** The symbol, direction arrow and data tag of `target` on a heading-up scope. */
export const TrafficTarget = ({
  projection,
  target,
  ownHeading,
  symbolSize,
}) => {
  const { x, y } = projection.projectPoint(
    movePoint(ORIGIN, target.bearing - ownHeading, target.distanceNm),
  );
  const screenHeading = target.heading - ownHeading;
  const fontSize = Math.max(
    MIN_TAG_FONT_SIZE,
    Math.round(symbolSize * TAG_FONT_TO_WINGSPAN),
  );
  const tagRadius = fontSize * TAG_RADIUS_TO_FONT;
  const tagDistance = symbolSize / 2 + tagRadius;
  const tagBearing = getTagBearing(target, {
    offsetNm: tagDistance / projection.pixelsPerNm,
    radiusNm: tagRadius / projection.pixelsPerNm,
  });
  const tagOffset = movePoint(ORIGIN, tagBearing - ownHeading, tagDistance);
  const arrowSize = symbolSize * ARROW_BOX_TO_WINGSPAN;
  const transform = [
    { translateX: x - arrowSize / 2 },
    { translateY: y - arrowSize / 2 },
    { rotate: `${screenHeading}deg` },
  ];
  return (
    <>
      <DataTag
        x={x}
        y={y}
        offsetX={tagOffset.x}
        offsetY={-tagOffset.y}
        text={`${target.type}\n${padNumber(target.altitudeFt / 100, 3)}`}
        status="traffic"
        fontSize={fontSize}
      />
      <View style={[styles.arrow, { transform }]}>
        <DirectionArrow size={arrowSize} />
      </View>
      <AircraftSymbol
        x={x}
        y={y}
        heading={screenHeading}
        status="traffic"
        size={symbolSize}
      />
    </>
  );
};

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: 0, left: 0 },
});
