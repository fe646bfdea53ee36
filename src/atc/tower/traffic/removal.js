import { isHandedOff, isOnRunway } from '../aircraft';
import { INNER_RUNWAY, isInsideMap } from '../airport';
import { recordLateClearance } from '../lateClearances';
import { logHint } from '../log';

const REMOVAL_DELAY_SECONDS = 6;

// More than any aircraft flies between two checks.
const EDGE_MARGIN_NM = 0.05;

const isRemovalDue = (shift, aircraft) =>
  (aircraft.leg === 'departure' && !isInsideMap(aircraft, EDGE_MARGIN_NM)) ||
  (isHandedOff(aircraft) &&
    !isOnRunway(aircraft, INNER_RUNWAY) &&
    shift.elapsedSeconds - aircraft.handoffSeconds >= REMOVAL_DELAY_SECONDS);

const removeAircraft = (shift, aircraft) => {
  const { callsign } = aircraft;
  const result = {
    ...shift,
    aircraft: shift.aircraft.filter(other => other !== aircraft),
  };
  if (isHandedOff(aircraft)) {
    return result;
  }
  const hint = `${callsign} left your airspace with no handoff.`;
  return recordLateClearance(
    logHint(result, callsign, hint),
    aircraft,
    'no_handoff',
  );
};

export const removeDepartedAircraft = shift =>
  shift.aircraft
    .filter(aircraft => isRemovalDue(shift, aircraft))
    .reduce(removeAircraft, shift);
