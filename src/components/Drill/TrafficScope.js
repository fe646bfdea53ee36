import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCOPE_RANGE_NM } from '../../atc/drills/trafficTarget';
import { clampValue, getTurnAngle, ORIGIN } from '../../atc/geometry';
import { formatCallsign } from '../../atc/radio/callsigns';
import { formatSlot } from '../../atc/radio/slotFormats';
import { padNumber } from '../../utils/format';
import { Text } from '../common/Text';
import { AircraftSymbol } from '../Radar/AircraftSymbol';
import { Scope } from '../Radar/Scope';
import { Sweep } from '../Radar/Sweep';
import { ScopeFace } from './ScopeFace';
import { TrafficTarget } from './TrafficTarget';

const BOUNDS = {
  minX: -SCOPE_RANGE_NM,
  maxX: SCOPE_RANGE_NM,
  minY: -SCOPE_RANGE_NM,
  maxY: SCOPE_RANGE_NM,
};
const COMPASS_MARGIN = 18;
const MIN_SYMBOL_SIZE = 16;
const MAX_SYMBOL_SIZE = 28;

// States what the picture shows, and leaves the advisory to the trainee.
export const describeScope = ({ aircraft, ownHeading, target }) => {
  const angle = Math.round(getTurnAngle(ownHeading, target.bearing) / 10) * 10;
  const position =
    angle === 0
      ? 'straight ahead'
      : `${Math.abs(angle)} degrees ${
          angle > 0 ? 'right' : 'left'
        } of the nose`;
  return [
    `Radar. ${
      formatCallsign(aircraft, 'full').written
    } is heading ${ownHeading}.`,
    `A ${target.type} is ${position}, ${Math.round(
      target.distanceNm,
    )} miles away,`,
    `heading ${target.heading || 360} at ${
      formatSlot('altitude', target.altitudeFt).written
    } feet.`,
  ].join(' ');
};

/** The heading-up radar picture of a traffic item. */
export const TrafficScope = memo(({ item, showsClock, style }) => (
  <Scope
    label={describeScope(item)}
    bounds={BOUNDS}
    padding={COMPASS_MARGIN}
    style={[styles.scope, style]}
  >
    {projection => {
      const symbolSize = clampValue(
        Math.round(projection.pixelsPerNm),
        MIN_SYMBOL_SIZE,
        MAX_SYMBOL_SIZE,
      );
      return (
        <>
          <ScopeFace
            projection={projection}
            ownHeading={item.ownHeading}
            showsClock={showsClock}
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
            target={item.target}
            ownHeading={item.ownHeading}
            symbolSize={symbolSize}
          />
          <View style={styles.readouts}>
            <Text variant="mono" tone="accent">
              {formatCallsign(item.aircraft, 'full').written.replace(' ', '\n')}
            </Text>
            <Text variant="mono" tone="accent">
              {`HDG\n${padNumber(item.ownHeading, 3)}`}
            </Text>
          </View>
        </>
      );
    }}
  </Scope>
));

const styles = StyleSheet.create({
  scope: { backgroundColor: 'transparent' },
  readouts: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
