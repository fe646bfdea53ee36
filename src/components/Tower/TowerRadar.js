import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ORIGIN, getBearing, getDistance } from '../../atc/geometry';
import { getDirection } from '../../atc/radio/trafficPosition';
import { MAP_BOUNDS } from '../../atc/tower/airport';
import { Metrics } from '../../theme/Metrics';
import { formatCount, padNumber } from '../../utils/format';
import { AirportLayer, getRunwaysBox } from '../Radar/AirportLayer';
import { RangeRings } from '../Radar/RangeRings';
import { Scope } from '../Radar/Scope';
import { SvgLayer } from '../Radar/SvgLayer';
import { Sweep } from '../Radar/Sweep';
import { TrafficLayer } from '../Radar/TrafficLayer';
import { formatTagTitle } from './aircraftView';
import { getStatusLightBox } from './StatusLight';

// A short screen keeps its scale and crops the map's north and south edges.
const BOUNDS = { ...MAP_BOUNDS, minY: -1.75, maxY: 1.75 };
const RING_RADII_NM = [2, 4, 6];
const TABLET_SIZES = { symbolSize: 22, fontSize: 13 };

const RangeLayer = memo(({ projection }) => (
  <SvgLayer projection={projection}>
    <RangeRings
      projection={projection}
      radiiNm={RING_RADII_NM}
      labeledRadiiNm={RING_RADII_NM.slice(1)}
      labelBearing={106}
    />
  </SvgLayer>
));

const getHundredsOfFeet = view => Math.round(view.altitudeFt / 100);

const createTarget = view => {
  const altitude = padNumber(getHundredsOfFeet(view), 3);
  const tagLines = [formatTagTitle(view), `${altitude} ${view.type}`];
  return { ...view, id: view.callsign, tagLines };
};

const describePosition = view => {
  const distance = formatCount(Math.round(getDistance(ORIGIN, view)), 'mile');
  const direction = getDirection(getBearing(ORIGIN, view)).replace('bound', '');
  const altitude = `${getHundredsOfFeet(view) * 100} feet`;
  return [view.callsign, view.warning, `${distance} ${direction}`, altitude]
    .filter(Boolean)
    .join(', ');
};

/** The airborne aircraft among `aircraftViews` (aircraftView.js). */
export const TowerRadar = memo(({ aircraftViews, isSweeping = false }) => {
  const views = aircraftViews.filter(view => !view.isOnGround);
  const positions = views.map(describePosition).join('. ');
  return (
    <Scope
      label={`Radar. ${positions || 'No aircraft in the air'}.`}
      bounds={BOUNDS}
      style={styles.radar}
    >
      {projection => (
        <>
          <RangeLayer projection={projection} />
          <AirportLayer projection={projection} />
          {isSweeping && (
            <Sweep projection={projection} radiusNm={RING_RADII_NM.at(-1)} />
          )}
          <TrafficLayer
            projection={projection}
            targets={views.map(createTarget)}
            reservedBoxes={[
              getRunwaysBox(projection),
              getStatusLightBox(projection),
            ]}
            {...(projection.width >= Metrics.maxContentWidth && TABLET_SIZES)}
          />
        </>
      )}
    </Scope>
  );
});

const styles = StyleSheet.create({
  radar: { flexGrow: 7, flexShrink: 1, flexBasis: 134 },
});
