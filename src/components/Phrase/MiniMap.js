import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RUNWAYS } from '../../atc/tower/airport';
import { useTrackAnimation } from '../../hooks/useTrackAnimation';
import { Palette } from '../../theme/Palette';
import { AirportLayer, getRunwaysBox } from '../Radar/AirportLayer';
import {
  getRunwayLabelsBox,
  GROUND_BOUNDS,
  GroundLayer,
} from '../Radar/GroundLayer';
import { RangeRings } from '../Radar/RangeRings';
import { Scope } from '../Radar/Scope';
import { SvgLayer } from '../Radar/SvgLayer';
import { TrafficLayer } from '../Radar/TrafficLayer';

// On a small map, tags would cover the airport.
const MIN_LARGE_HEIGHT = 170;
const SMALL_LAYOUT = { airPadding: 12, symbolSize: 17, hasTags: false };
const LARGE_LAYOUT = { airPadding: 26, symbolSize: 22, hasTags: true };

// The ground diagram stretches to its Scope, up to this height.
const MAX_GROUND_HEIGHT = 250;
const RING_RADII_NM = [3, 6, 9, 12];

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

const AirLayer = memo(({ projection }) => (
  <>
    <SvgLayer projection={projection}>
      <RangeRings
        projection={projection}
        radiiNm={RING_RADII_NM}
        labeledRadiiNm={[]}
      />
    </SvgLayer>
    <AirportLayer projection={projection} />
  </>
));

const MapTraffic = ({ projection, map, layout }) => {
  const position = useTrackAnimation(map.track, map.aircraft);
  const getLabelsBox = map.isOnGround ? getRunwayLabelsBox : getRunwaysBox;
  const targets = [
    { ...map.aircraft, ...position, status: 'controlled' },
    ...(map.traffic ? [{ ...map.traffic, status: 'traffic' }] : []),
  ].map(({ name, ...target }) => ({
    ...target,
    id: name,
    tagLines: layout.hasTags ? [name] : undefined,
  }));
  return (
    <TrafficLayer
      projection={projection}
      targets={targets}
      reservedBoxes={[getLabelsBox(projection)]}
      symbolSize={layout.symbolSize}
    />
  );
};

/** Fills its parent, whose height is `height`. `map` is a phrase item's map. */
export const MiniMap = memo(({ map, height }) => {
  const { isOnGround } = map;
  const layout = height < MIN_LARGE_HEIGHT ? SMALL_LAYOUT : LARGE_LAYOUT;
  const FixedLayer = isOnGround ? GroundLayer : AirLayer;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <Scope
        label={`Map: ${map.aircraft.name} is ${map.description}`}
        bounds={isOnGround ? GROUND_BOUNDS : getAirBounds(map)}
        padding={isOnGround ? 0 : layout.airPadding}
        stretch={isOnGround}
        style={[styles.scope, isOnGround && styles.groundScope]}
      >
        {projection => (
          <>
            <FixedLayer projection={projection} />
            <MapTraffic projection={projection} map={map} layout={layout} />
          </>
        )}
      </Scope>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    backgroundColor: Palette.radar.background,
  },
  scope: { flex: 1 },
  groundScope: { maxHeight: MAX_GROUND_HEIGHT },
});
