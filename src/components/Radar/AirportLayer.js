import { memo } from 'react';
import { G, Polyline, Rect } from 'react-native-svg';
import { ORIGIN } from '../../atc/geometry';
import { RUNWAYS } from '../../atc/tower/airport';
import { Palette } from '../../theme/Palette';
import { MapLabel } from './MapLabel';
import { formatPolyline } from './projection';
import { SvgLayer } from './SvgLayer';

const PATTERN_CORNER_RADIUS_NM = 0.3;
const LABEL_OFFSET = 11;

const RunwayRoutes = ({ projection, runway }) => {
  const { legs, approachCourse, threshold, end } = runway;
  const corner = projection.projectPoint(legs.downwind.from);
  const oppositeCorner = projection.projectPoint(legs.final.from);
  const midfield = projection.projectPoint({ x: 0, y: runway.y });
  return (
    <G fill="none">
      <Rect
        x={corner.x}
        y={Math.min(corner.y, oppositeCorner.y)}
        width={oppositeCorner.x - corner.x}
        height={Math.abs(oppositeCorner.y - corner.y)}
        rx={PATTERN_CORNER_RADIUS_NM * projection.pixelsPerNm}
        stroke={Palette.radar.route}
      />
      <Polyline
        points={formatPolyline(projection, [threshold, approachCourse.from])}
        stroke={Palette.radar.route}
        // A dash and its gap are one mile of final.
        strokeDasharray={[0.7, 0.3].map(nm => nm * projection.pixelsPerNm)}
      />
      <Polyline
        points={formatPolyline(projection, [threshold, end])}
        stroke={Palette.text.primary}
        strokeWidth={3}
      />
      <MapLabel x={midfield.x} y={midfield.y - runway.sideSign * LABEL_OFFSET}>
        {runway.id}
      </MapLabel>
    </G>
  );
};

/** Returns the box around the runways and their labels, for tags to avoid. */
export const getRunwaysBox = projection => {
  const center = projection.projectPoint(ORIGIN);
  const corner = projection.projectPoint(RUNWAYS['27L'].threshold);
  return {
    ...center,
    width: 2 * (corner.x - center.x),
    height: 2 * (corner.y - center.y + 1.5 * LABEL_OFFSET),
  };
};

/** Runways, traffic patterns and approach courses, as a child of a Scope. */
export const AirportLayer = memo(({ projection }) => (
  <SvgLayer projection={projection}>
    {Object.values(RUNWAYS).map(runway => (
      <RunwayRoutes key={runway.id} projection={projection} runway={runway} />
    ))}
  </SvgLayer>
));
