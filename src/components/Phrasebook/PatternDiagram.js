import { StyleSheet } from 'react-native';
import { getBearing } from '../../atc/geometry';
import { RUNWAYS } from '../../atc/tower/airport';
import { Metrics } from '../../theme/Metrics';
import { Palette } from '../../theme/Palette';
import { AirportLayer } from '../Radar/AirportLayer';
import { MapLabel } from '../Radar/MapLabel';
import { Scope } from '../Radar/Scope';
import { SvgLayer } from '../Radar/SvgLayer';
import { TrafficLayer } from '../Radar/TrafficLayer';

const BOUNDS = { minX: -2.9, maxX: 3.1, minY: -1.95, maxY: 1.6 };

// Pixels from the middle of each leg to its name.
const LABEL_OFFSETS = {
  upwind: { x: 8, y: 17 },
  crosswind: { x: -42, y: 0 },
  downwind: { x: 0, y: 17 },
  base: { x: 28, y: 0 },
  final: { x: 0, y: 17 },
};

const TARGETS = Object.entries(RUNWAYS['27L'].legs).map(
  ([id, { from, to }]) => ({
    id,
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    heading: getBearing(from, to),
    status: 'controlled',
  }),
);

const LegLabels = ({ projection }) =>
  TARGETS.map(target => {
    const { x, y } = projection.projectPoint(target);
    const offset = LABEL_OFFSETS[target.id];
    return (
      <MapLabel
        key={target.id}
        x={x + offset.x}
        y={y + offset.y}
        color={Palette.text.primary}
      >
        {target.id}
      </MapLabel>
    );
  });

export const PatternDiagram = () => (
  <Scope
    label="The legs of the pattern, from takeoff to landing: upwind, crosswind, downwind, base and final"
    bounds={BOUNDS}
    style={styles.diagram}
  >
    {projection => (
      <>
        <AirportLayer projection={projection} />
        <SvgLayer projection={projection}>
          <LegLabels projection={projection} />
        </SvgLayer>
        <TrafficLayer projection={projection} targets={TARGETS} />
      </>
    )}
  </Scope>
);

const styles = StyleSheet.create({
  diagram: { height: 200, borderRadius: Metrics.radius.card },
});
