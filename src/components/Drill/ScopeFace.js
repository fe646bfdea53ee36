import { memo } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { SCOPE_RANGE_NM } from '../../atc/drills/trafficTarget';
import { movePoint, ORIGIN } from '../../atc/geometry';
import {
  CLOCK_POSITIONS,
  DEGREES_PER_HOUR,
  DEGREES_PER_OCTANT,
} from '../../atc/radio/trafficPosition';
import { Palette } from '../../theme/Palette';
import { MapLabel } from '../Radar/MapLabel';
import { RangeRings } from '../Radar/RangeRings';
import { SvgLayer } from '../Radar/SvgLayer';

/** Width in pixels of one ring of labels outside the rim. */
export const LABEL_RING_WIDTH = 19;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const RING_RADII_NM = [1, 2, 3, 4, 5, 6];
const LABELED_RADII_NM = [2, 4, 6];
const TICK_LENGTH = 7;
const LABEL_OFFSET = 11;

const getRimPoint = (projection, screenBearing, offsetPixels = 0) => {
  const radiusNm = SCOPE_RANGE_NM + offsetPixels / projection.pixelsPerNm;
  return projection.projectPoint(movePoint(ORIGIN, screenBearing, radiusNm));
};

const ClockTicks = ({ projection }) =>
  CLOCK_POSITIONS.map(hour => {
    const start = getRimPoint(projection, hour * DEGREES_PER_HOUR);
    const end = getRimPoint(projection, hour * DEGREES_PER_HOUR, -TICK_LENGTH);
    return (
      <Line
        key={hour}
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={Palette.radar.label}
        strokeWidth={hour % 3 === 0 ? 2 : 1}
      />
    );
  });

const ClockNumerals = ({ projection, highlightedHour }) =>
  CLOCK_POSITIONS.map(hour => (
    <MapLabel
      key={hour}
      {...getRimPoint(projection, hour * DEGREES_PER_HOUR, LABEL_OFFSET)}
      color={
        hour === highlightedHour
          ? Palette.radar.aircraft.traffic
          : Palette.accent.base
      }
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
      fill={Palette.radar.aircraft.traffic}
      fillOpacity={0.09}
    />
  );
};

const CompassRose = ({ projection, ownHeading, offsetPixels }) =>
  COMPASS_POINTS.map((name, index) => (
    <MapLabel
      key={name}
      {...getRimPoint(
        projection,
        index * DEGREES_PER_OCTANT - ownHeading,
        offsetPixels,
      )}
      color={name.length === 1 ? Palette.text.primary : Palette.text.secondary}
      fontSize={name.length === 1 ? 13 : 11}
    >
      {name}
    </MapLabel>
  ));

/** The fixed layer of the traffic scope: rings, clock face and compass rose. */
export const ScopeFace = memo(
  ({ projection, ownHeading, highlightedHour, showsNumerals }) => {
    const center = projection.projectPoint(ORIGIN);
    return (
      <SvgLayer projection={projection}>
        <Circle
          cx={center.x}
          cy={center.y}
          r={SCOPE_RANGE_NM * projection.pixelsPerNm}
          fill={Palette.radar.background}
        />
        {highlightedHour && (
          <ClockSector projection={projection} hour={highlightedHour} />
        )}
        <RangeRings
          projection={projection}
          radiiNm={RING_RADII_NM}
          labeledRadiiNm={LABELED_RADII_NM}
        />
        <ClockTicks projection={projection} />
        {showsNumerals && (
          <ClockNumerals
            projection={projection}
            highlightedHour={highlightedHour}
          />
        )}
        <CompassRose
          projection={projection}
          ownHeading={ownHeading}
          offsetPixels={LABEL_OFFSET + (showsNumerals ? LABEL_RING_WIDTH : 0)}
        />
      </SvgLayer>
    );
  },
);
