import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCOPE_RANGE_NM } from '../../atc/drills/trafficTarget';
import { clampValue, getTurnAngle, ORIGIN } from '../../atc/geometry';
import { formatCallsign } from '../../atc/radio/callsigns';
import { formatSlot } from '../../atc/radio/slotFormats';
import { getClockPosition } from '../../atc/radio/trafficPosition';
import { padNumber } from '../../utils/format';
import { Text } from '../common/Text';
import { AircraftSymbol } from '../Radar/AircraftSymbol';
import { Scope } from '../Radar/Scope';
import { Sweep } from '../Radar/Sweep';
import { LABEL_RING_WIDTH, ScopeFace } from './ScopeFace';
import { TrafficTarget } from './TrafficTarget';

const BOUNDS = {
  minX: -SCOPE_RANGE_NM,
  maxX: SCOPE_RANGE_NM,
  minY: -SCOPE_RANGE_NM,
  maxY: SCOPE_RANGE_NM,
};
const MIN_NUMERALS_HEIGHT = 240;
const MIN_SYMBOL_SIZE = 14;
const MAX_SYMBOL_SIZE = 28;

const describeRelativeBearing = (ownHeading, bearing) => {
  const angle = Math.round(getTurnAngle(ownHeading, bearing) / 10) * 10;
  if (angle === 0) {
    return 'straight ahead';
  }
  const side = angle > 0 ? 'right' : 'left';
  return `${Math.abs(angle)} degrees ${side} of the nose`;
};

/** Describes the picture to a screen reader, without giving the advisory. */
export const describeScope = ({ aircraft, ownHeading, target }) => {
  const callsign = formatCallsign(aircraft, 'full').written;
  const position = describeRelativeBearing(ownHeading, target.bearing);
  const miles = Math.round(target.distanceNm);
  const altitude = formatSlot('altitude', target.altitudeFt).written;
  return [
    `Radar. ${callsign} is heading ${ownHeading}.`,
    `Traffic: ${target.type}, ${position}, ${miles} miles away,`,
    `heading ${target.heading || 360} at ${altitude} feet.`,
  ].join(' ');
};

const ScopeLayers = ({ projection, item, showsAnswer, showsNumerals }) => {
  const { ownHeading, target } = item;
  const answerProps = {
    answerHour: getClockPosition(target.bearing, ownHeading),
    answerHeading: target.heading,
  };
  const symbolSize = clampValue(
    Math.round(projection.pixelsPerNm),
    MIN_SYMBOL_SIZE,
    MAX_SYMBOL_SIZE,
  );
  return (
    <>
      <ScopeFace
        projection={projection}
        ownHeading={ownHeading}
        {...(showsAnswer && answerProps)}
        showsNumerals={showsNumerals}
      />
      <Sweep projection={projection} radiusNm={SCOPE_RANGE_NM} />
      <AircraftSymbol
        {...projection.projectPoint(ORIGIN)}
        heading={0}
        status="controlled"
        size={symbolSize}
      />
      <TrafficTarget
        projection={projection}
        target={target}
        ownHeading={ownHeading}
        symbolSize={symbolSize}
      />
    </>
  );
};

const OwnAircraftReadout = memo(({ aircraft, ownHeading }) => (
  <View aria-hidden style={styles.readout}>
    <Text variant="mono" tone="accent">
      {formatCallsign(aircraft, 'full').written.replace(' ', '\n')}
    </Text>
    <Text variant="mono" tone="accent">
      {`HDG\n${padNumber(ownHeading, 3)}`}
    </Text>
  </View>
));

/**
 * The heading-up radar picture of a traffic item. `showsAnswer` highlights the
 * clock position and direction and, where the height allows, numbers the hours.
 */
export const TrafficScope = memo(({ item, showsAnswer, style }) => {
  const [isTall, setIsTall] = useState(true);
  const showsNumerals = showsAnswer && isTall;
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setIsTall(layout.height >= MIN_NUMERALS_HEIGHT);
  return (
    <View onLayout={handleLayout} style={style}>
      <Scope
        label={describeScope(item)}
        bounds={BOUNDS}
        padding={LABEL_RING_WIDTH * (showsNumerals ? 2 : 1)}
        style={styles.scope}
      >
        {projection => (
          <ScopeLayers
            projection={projection}
            item={item}
            showsAnswer={showsAnswer}
            showsNumerals={showsNumerals}
          />
        )}
      </Scope>
      <OwnAircraftReadout
        aircraft={item.aircraft}
        ownHeading={item.ownHeading}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  scope: { flex: 1, backgroundColor: 'transparent' },
  readout: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
