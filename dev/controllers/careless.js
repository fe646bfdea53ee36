import { isHandedOff, needsCrossing } from '../../src/atc/tower/aircraft';
import { INNER_RUNWAY } from '../../src/atc/tower/airport';
import { formatControllerCall } from '../../src/atc/tower/formatting';

const getLandingPhrases = ({ intent }) =>
  intent === 'touch_and_go'
    ? ['closed_traffic_approved', 'cleared_touch_and_go']
    : ['cleared_to_land'];

const getGrantedPhrases = (shift, aircraft) => {
  switch (aircraft.state) {
    case 'final':
      return getLandingPhrases(aircraft);
    case 'landed':
      return needsCrossing(aircraft)
        ? ['taxi_to_parking']
        : ['taxi_to_parking', 'contact_ground'];
    case 'holding_short':
      return aircraft.intent === 'departure'
        ? ['cleared_for_takeoff']
        : ['cross_runway', 'contact_ground'];
    case 'departing':
      return ['frequency_change_approved'];
    default:
      return shift.isFullTower ? getLandingPhrases(aircraft) : ['continue'];
  }
};

/** Grants each request at once, without checking the other traffic. */
export const getCarelessCall = shift => {
  const aircraft = shift.aircraft.find(
    other => other.pendingCall && !isHandedOff(other),
  );
  if (!aircraft) {
    return null;
  }
  const slots = {
    runway: aircraft.state === 'holding_short' ? INNER_RUNWAY : aircraft.runway,
    destination: 'parking',
  };
  const instructions = getGrantedPhrases(shift, aircraft).map(phrase => ({
    phrase,
    slots,
  }));
  return formatControllerCall(shift, aircraft, instructions).spoken;
};
