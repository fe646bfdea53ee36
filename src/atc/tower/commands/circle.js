import { movePoint } from '../../geometry';
import { getPatternRunway } from '../aircraft';
import { SHORT_APPROACH_BASE_X, isInsideMap } from '../airport';
import { getBaseTurnChanges } from '../motion/flightLegs';
import { TURN_SIGNS, getTurnRadius } from '../performance';
import { acceptCommand, refuseCommand } from './results';

const MIN_ORBIT_ALTITUDE_FT = 500;
const ORBIT_MARGIN_NM = 0.35;

/** Executes a three-sixty, or a two seventy from the downwind to base. */
export const makeCircle = (aircraft, slots) => {
  const insideTurn = getPatternRunway(aircraft).patternSide;
  const outsideTurn = insideTurn === 'left' ? 'right' : 'left';
  const { side = outsideTurn, turn = 'three-sixty' } = slots;
  const sign = TURN_SIGNS[side];
  const center = movePoint(
    aircraft,
    aircraft.heading + sign * 90,
    getTurnRadius(aircraft),
  );
  const details = { slots: { side, turn } };
  if (aircraft.orbitDegrees !== 0) {
    return refuseCommand('Let the pilot finish this turn first.');
  }
  if (aircraft.altitudeFt < MIN_ORBIT_ALTITUDE_FT) {
    return refuseCommand('It is too low to circle.');
  }
  if (!isInsideMap(center, ORBIT_MARGIN_NM)) {
    return refuseCommand('That turn would leave your airspace.');
  }
  if (turn === 'three-sixty') {
    return acceptCommand({ orbitDegrees: sign * 360 }, details);
  }
  if (
    aircraft.leg !== 'downwind' ||
    side !== outsideTurn ||
    aircraft.x < SHORT_APPROACH_BASE_X
  ) {
    return refuseCommand(
      'A two seventy turns away from the runway, late on the downwind.',
    );
  }
  return acceptCommand(
    {
      ...getBaseTurnChanges(aircraft),
      baseX: aircraft.x,
      orbitDegrees: sign * 270,
    },
    details,
  );
};
