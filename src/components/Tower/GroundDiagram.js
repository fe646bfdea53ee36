import { StyleSheet } from 'react-native';
import { Palette } from '../../theme/Palette';
import { GROUND_BOUNDS, GroundLayer } from '../Radar/GroundLayer';
import { Scope } from '../Radar/Scope';
import { TrafficLayer } from '../Radar/TrafficLayer';

const createTarget = view => ({
  ...view,
  id: view.callsign,
  tagLines: [
    view.warning
      ? `${view.callsign} ${view.warning.toUpperCase()}`
      : view.callsign,
  ],
});

const describePosition = ({ callsign, warning, description }) =>
  [callsign, warning, description].filter(Boolean).join(', ');

/** The aircraft on the ground among `aircraftViews` (aircraftView.js). */
export const GroundDiagram = ({ aircraftViews }) => {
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
          />
        </>
      )}
    </Scope>
  );
};

const styles = StyleSheet.create({
  diagram: {
    flexGrow: 1,
    flexBasis: 74,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: Palette.line.border,
  },
});
