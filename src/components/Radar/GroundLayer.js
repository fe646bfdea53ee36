import { memo } from 'react';
import { G, Line, Polyline, Rect } from 'react-native-svg';
import {
  HOLD_LINES,
  PARALLEL_TAXIWAY,
  RAMP,
  RUNWAYS,
  TAXIWAYS,
} from '../../atc/tower/airport';
import { Palette } from '../../theme/Palette';
import { MapLabel } from './MapLabel';
import { formatPolyline } from './projection';
import { SvgLayer } from './SvgLayer';

/** Scope bounds that hold the whole diagram and its labels. */
export const GROUND_BOUNDS = {
  minX: -0.56,
  maxX: 0.63,
  minY: -0.325,
  maxY: 0.195,
};

const RUNWAY_WIDTH = 10;
const TAXIWAY_WIDTH = 6;
const HOLD_LINE_WIDTH = 10;
const LABEL_OFFSET = 14;
const RAMP_SIZE = { width: 38, height: 14 };

const Taxiway = ({ projection, taxiway: { from, to } }) => (
  <Polyline
    points={formatPolyline(projection, [from, to])}
    stroke={Palette.radar.taxiway}
    strokeWidth={TAXIWAY_WIDTH}
    strokeLinecap="square"
  />
);

const HoldLine = ({ x, y }) => (
  <Line
    x1={x - HOLD_LINE_WIDTH / 2}
    x2={x + HOLD_LINE_WIDTH / 2}
    y1={y}
    y2={y}
    stroke={Palette.warning.base}
  />
);

const Runway = ({ projection, runway: { id, threshold, end } }) => {
  const points = formatPolyline(projection, [threshold, end]);
  const { x, y } = projection.projectPoint(threshold);
  return (
    <G>
      <Polyline
        points={points}
        stroke={Palette.radar.runway}
        strokeWidth={RUNWAY_WIDTH}
      />
      <Polyline
        points={points}
        stroke={Palette.radar.marking}
        strokeDasharray={[7, 7]}
      />
      <MapLabel x={x + 8} y={y} anchor="start">
        {id}
      </MapLabel>
    </G>
  );
};

const Ramp = ({ x, y }) => (
  <G>
    <Rect
      {...RAMP_SIZE}
      x={x - RAMP_SIZE.width}
      y={y - RAMP_SIZE.height / 2}
      rx={3}
      fill={Palette.radar.taxiway}
    />
    <MapLabel x={x - RAMP_SIZE.width / 2} y={y} color={Palette.radar.marking}>
      RAMP
    </MapLabel>
  </G>
);

/** Returns the box of the labels east of the runways, for tags to avoid. */
export const getRunwayLabelsBox = ({ projectPoint, width, height }) => {
  const left = projectPoint(RUNWAYS['27L'].threshold).x;
  return { x: (left + width) / 2, y: height / 2, width: width - left, height };
};

/** The ground diagram, as a child of a Scope that shows GROUND_BOUNDS. */
export const GroundLayer = memo(({ projection }) => {
  const { projectPoint } = projection;
  const connectors = Object.values(TAXIWAYS);
  const parallelStart = projectPoint(PARALLEL_TAXIWAY.from);
  return (
    <SvgLayer projection={projection}>
      {[...connectors, PARALLEL_TAXIWAY].map(taxiway => (
        <Taxiway key={taxiway.id} projection={projection} taxiway={taxiway} />
      ))}
      {HOLD_LINES.map((holdLine, index) => (
        <HoldLine key={index} {...projectPoint(holdLine)} />
      ))}
      {Object.values(RUNWAYS).map(runway => (
        <Runway key={runway.id} projection={projection} runway={runway} />
      ))}
      <Ramp {...projectPoint(RAMP)} />
      {connectors.map(taxiway => {
        const { x, y } = projectPoint({ x: taxiway.x, y: 0 });
        return (
          <MapLabel key={taxiway.id} x={x - LABEL_OFFSET} y={y}>
            {taxiway.id}
          </MapLabel>
        );
      })}
      <MapLabel x={parallelStart.x + LABEL_OFFSET} y={parallelStart.y}>
        {PARALLEL_TAXIWAY.id}
      </MapLabel>
    </SvgLayer>
  );
});
