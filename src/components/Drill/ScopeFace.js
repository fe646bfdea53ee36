import { memo } from 'react';
import { Circle, G, Line } from 'react-native-svg';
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

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const RING_RADII_NM = [1, 2, 3, 4, 5, 6];
const LABELED_RADII_NM = [2, 4, 6];
// Between two clock positions, where no target starts.
const RING_LABEL_BEARING = 168;
const TICK_LENGTH = 7;
const CLOCK_LABEL_INSET = 17;
const COMPASS_LABEL_OFFSET = 11;

/** The fixed layer of the traffic scope: rings, clock ticks and compass rose. */
export const ScopeFace = memo(({ projection, ownHeading, showsClock }) => {
  const center = projection.projectPoint(ORIGIN);
  const getRimPoint = (screenBearing, offsetPixels) =>
    projection.projectPoint(
      movePoint(
        ORIGIN,
        screenBearing,
        SCOPE_RANGE_NM + offsetPixels / projection.pixelsPerNm,
      ),
    );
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
        labeledRadiiNm={LABELED_RADII_NM}
        labelBearing={RING_LABEL_BEARING}
      />
      {CLOCK_POSITIONS.map(hour => {
        const bearing = hour * DEGREES_PER_HOUR;
        const start = getRimPoint(bearing, 0);
        const end = getRimPoint(bearing, -TICK_LENGTH);
        return (
          <G key={hour}>
            <Line
              x1={start.x}
              y1={start.y}
              x2={end.x}
              y2={end.y}
              stroke={Palette.radar.label}
              strokeWidth={hour % 3 === 0 ? 2 : 1}
            />
            {showsClock && (
              <MapLabel
                {...getRimPoint(bearing, -CLOCK_LABEL_INSET)}
                color={Palette.text.primary}
                fontSize={11}
              >
                {String(hour)}
              </MapLabel>
            )}
          </G>
        );
      })}
      {COMPASS_POINTS.map((name, index) => (
        <MapLabel
          key={name}
          {...getRimPoint(
            index * DEGREES_PER_OCTANT - ownHeading,
            COMPASS_LABEL_OFFSET,
          )}
          color={name === 'N' ? Palette.text.primary : Palette.text.secondary}
          fontSize={11}
        >
          {name}
        </MapLabel>
      ))}
    </SvgLayer>
  );
});
