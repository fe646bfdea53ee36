import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { scaleLinear } from 'd3-scale';
import { HOLD_LINE_OFFSET_NM, RUNWAYS } from '../../atc/tower/airport';
import { Palette } from '../../theme/Palette';
import {
  GROUND_BOUNDS,
  GroundLayer,
  getRunwayLabelsBox,
} from '../Radar/GroundLayer';
import { Scope } from '../Radar/Scope';
import { TrafficLayer } from '../Radar/TrafficLayer';
import { formatTagTitle } from './aircraftView';

// A symbol is far larger than its aircraft, and at a hold line it would overlap
// the runway. This exaggerates the distance from the centerline, in NM.
const scaleCenterlineDistance = scaleLinear(
  [0, HOLD_LINE_OFFSET_NM, RUNWAYS['27R'].y],
  [0, 2 * HOLD_LINE_OFFSET_NM, RUNWAYS['27R'].y],
);

const getSymbolY = y => {
  const centerlineY = RUNWAYS[y < 0 ? '27L' : '27R'].y;
  const offset = y - centerlineY;
  return (
    centerlineY + Math.sign(offset) * scaleCenterlineDistance(Math.abs(offset))
  );
};

const createTarget = view => ({
  ...view,
  y: getSymbolY(view.y),
  id: view.callsign,
  tagLines: [formatTagTitle(view)],
});

const describePosition = ({ callsign, warning, description }) =>
  [callsign, warning, description].filter(Boolean).join(', ');

/** The aircraft on the ground among `aircraftViews` (aircraftView.js). */
export const GroundDiagram = memo(({ aircraftViews }) => {
  const views = aircraftViews.filter(view => view.isOnGround);
  const positions = views.map(describePosition).join('. ');
  return (
    <Scope
      stretch
      label={`Ground diagram. ${positions || 'No aircraft on the ground'}.`}
      bounds={GROUND_BOUNDS}
      style={styles.diagram}
    >
      {projection => (
        <>
          <GroundLayer projection={projection} />
          <TrafficLayer
            projection={projection}
            targets={views.map(createTarget)}
            symbolSize={14}
            reservedBoxes={[getRunwayLabelsBox(projection)]}
          />
        </>
      )}
    </Scope>
  );
});

const styles = StyleSheet.create({
  diagram: {
    flexGrow: 1,
    flexShrink: 0.4,
    flexBasis: 68,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Palette.line.border,
  },
});
