import { memo } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { SCOPE_RANGE_NM } from '../../atc/drills/trafficTarget';
import { movePoint, ORIGIN } from '../../atc/geometry';
import { DIRECTIONS } from '../../atc/radio/slots';
import {
  CLOCK_POSITIONS,
  DEGREES_PER_HOUR,
  DEGREES_PER_OCTANT,
  getDirection,
} from '../../atc/radio/trafficPosition';
import { Palette } from '../../theme/Palette';
import { MapLabel } from '../Radar/MapLabel';
import { RangeRings } from '../Radar/RangeRings';
import { SvgLayer } from '../Radar/SvgLayer';

/** Width in pixels of one ring of labels outside the rim. */
export const LABEL_RING_WIDTH = 19;

const COMPASS_LABELS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const RING_RADII_NM = [1, 2, 3, 4, 5, 6];
const LABELED_RADII_NM = [2, 4, 6];
// Below this scale, in pixels per NM, the ring labels would hide the target.
const MIN_LABELED_SCALE = 10;
const ANSWER_COLOR = Palette.radar.aircraft.traffic;
const TICK_LENGTH = 7;
const LABEL_OFFSET = 11;

const getRimPoint = (projection, screenBearing, offsetPixels = 0) => {
  const radiusNm = SCOPE_RANGE_NM + offsetPixels / projection.pixelsPerNm;
  return projection.projectPoint(movePoint(ORIGIN, screenBearing, radiusNm));
};

const RadialLine = ({ start, end, ...props }) => (
  <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} {...props} />
);

const ClockTicks = ({ projection }) =>
  CLOCK_POSITIONS.map(hour => (
    <RadialLine
      key={hour}
      start={getRimPoint(projection, hour * DEGREES_PER_HOUR)}
      end={getRimPoint(projection, hour * DEGREES_PER_HOUR, -TICK_LENGTH)}
      stroke={Palette.radar.label}
      strokeWidth={hour % 3 === 0 ? 2 : 1}
    />
  ));

const ClockNumerals = ({ projection, answerHour }) =>
  CLOCK_POSITIONS.map(hour => (
    <MapLabel
      key={hour}
      {...getRimPoint(projection, hour * DEGREES_PER_HOUR, LABEL_OFFSET)}
      color={hour === answerHour ? ANSWER_COLOR : Palette.accent.base}
      fontSize={12}
    >
      {String(hour)}
    </MapLabel>
  ));

const ClockSector = ({ projection, hour }) => {
  const center = projection.projectPoint(ORIGIN);
  const radius = SCOPE_RANGE_NM * projection.pixelsPerNm;
  const start = getRimPoint(projection, (hour - 0.5) * DEGREES_PER_HOUR);
  const end = getRimPoint(projection, (hour + 0.5) * DEGREES_PER_HOUR);
  return (
    <Path
      d={`M${center.x} ${center.y} L${start.x} ${start.y} A${radius} ${radius} 0 0 1 ${end.x} ${end.y} Z`}
      fill={ANSWER_COLOR}
      fillOpacity={0.09}
    />
  );
};

// An off-center arrow can aim at the wrong compass label. Its parallel through
// the center aims at the right one.
const DirectionGuide = ({ projection, screenHeading }) => (
  <RadialLine
    start={projection.projectPoint(ORIGIN)}
    end={getRimPoint(projection, screenHeading)}
    stroke={ANSWER_COLOR}
    strokeOpacity={0.6}
    strokeDasharray="2 4"
  />
);

const CompassRose = ({ projection, ownHeading, answerHeading, offsetPixels }) =>
  COMPASS_LABELS.map((name, index) => {
    const isCardinal = name.length === 1;
    const isAnswer =
      answerHeading !== undefined &&
      getDirection(answerHeading) === DIRECTIONS[index];
    const color = isCardinal ? Palette.text.primary : Palette.text.secondary;
    const screenBearing = index * DEGREES_PER_OCTANT - ownHeading;
    return (
      <MapLabel
        key={name}
        {...getRimPoint(projection, screenBearing, offsetPixels)}
        color={isAnswer ? ANSWER_COLOR : color}
        fontSize={isCardinal ? 13 : 11}
      >
        {name}
      </MapLabel>
    );
  });

/**
 * The fixed layer of the traffic scope: rings, clock face and compass rose.
 * The optional `answerHour` and `answerHeading` are highlighted.
 */
export const ScopeFace = memo(
  ({ projection, ownHeading, answerHour, answerHeading, showsNumerals }) => {
    const center = projection.projectPoint(ORIGIN);
    const hasRingLabels = projection.pixelsPerNm >= MIN_LABELED_SCALE;
    return (
      <SvgLayer projection={projection}>
        <Circle
          cx={center.x}
          cy={center.y}
          r={SCOPE_RANGE_NM * projection.pixelsPerNm}
          fill={Palette.radar.background}
        />
        <RangeRings
          projection={projection}
          radiiNm={RING_RADII_NM}
          labeledRadiiNm={hasRingLabels ? LABELED_RADII_NM : []}
        />
        {answerHour && (
          <G>
            <ClockSector projection={projection} hour={answerHour} />
            <DirectionGuide
              projection={projection}
              screenHeading={answerHeading - ownHeading}
            />
          </G>
        )}
        <ClockTicks projection={projection} />
        {showsNumerals && (
          <ClockNumerals projection={projection} answerHour={answerHour} />
        )}
        <CompassRose
          projection={projection}
          ownHeading={ownHeading}
          answerHeading={answerHeading}
          offsetPixels={LABEL_OFFSET + (showsNumerals ? LABEL_RING_WIDTH : 0)}
        />
      </SvgLayer>
    );
  },
);
