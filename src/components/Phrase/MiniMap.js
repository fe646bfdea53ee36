import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RUNWAYS } from '../../atc/tower/airport';
import { AirportLayer } from '../Radar/AirportLayer';
import { GROUND_BOUNDS, GroundLayer } from '../Radar/GroundLayer';
import { Scope } from '../Radar/Scope';
import { TrafficLayer } from '../Radar/TrafficLayer';
import { useTrackAnimation } from './useTrackAnimation';

const AIR_PADDING = 12;

const PATTERN_CORNERS = Object.values(RUNWAYS).flatMap(({ legs }) => [
  legs.downwind.from,
  legs.downwind.to,
]);

const getAirBounds = ({ aircraft, traffic }) => {
  const points = [...PATTERN_CORNERS, aircraft, traffic ?? aircraft];
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    minX: Math.min(...xValues),
    maxX: Math.max(...xValues),
    minY: Math.min(...yValues),
    maxY: Math.max(...yValues),
  };
};

const createTarget = ({ name, ...position }, status) => ({
  ...position,
  id: status,
  status,
  tagLines: [name],
});

const MapTraffic = ({ projection, map }) => {
  const position = useTrackAnimation(map.track, map.aircraft);
  const targets = [
    createTarget({ ...map.aircraft, ...position }, 'controlled'),
  ];
  if (map.traffic) {
    targets.push(createTarget(map.traffic, 'traffic'));
  }
  return (
    <TrafficLayer projection={projection} targets={targets} symbolSize={18} />
  );
};

/** `map` is a phrase item's map. */
export const MiniMap = memo(({ map }) => {
  const FixedLayer = map.isOnGround ? GroundLayer : AirportLayer;
  return (
    <Scope
      label={`Map: ${map.aircraft.name} is ${map.description}`}
      bounds={map.isOnGround ? GROUND_BOUNDS : getAirBounds(map)}
      padding={map.isOnGround ? 0 : AIR_PADDING}
      stretch={map.isOnGround}
      style={styles.map}
    >
      {projection => (
        <>
          <FixedLayer projection={projection} />
          <MapTraffic projection={projection} map={map} />
        </>
      )}
    </Scope>
  );
});

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 72 },
});
