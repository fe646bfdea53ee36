import { isOnGround } from '../aircraft';
import { formatControllerCall } from '../formatting';
import { isOnShortFinal } from '../positions';
import { PRIORITIES } from './advice';
import { getAirborneAdvice } from './airborneAdvice';
import { getGroundAdvice } from './groundAdvice';

/** Returns { priority, reason, instructions }, or null if no call is needed. */
export const getAdvice = (shift, aircraft) => {
  const { readbackError } = aircraft;
  const isTooLate =
    readbackError?.kind === 'wrong_runway' &&
    (isOnShortFinal(aircraft) || isOnGround(aircraft));
  if (readbackError && !isTooLate) {
    return {
      priority: PRIORITIES.readback,
      reason: `It ${readbackError.title}`,
      instructions: readbackError.correction,
    };
  }
  return isOnGround(aircraft)
    ? getGroundAdvice(shift, aircraft)
    : getAirborneAdvice(shift, aircraft);
};

/** Returns the most urgent call as { callsign, reason, written, spoken }, or null. */
export const getSuggestedCall = shift => {
  const [next] = shift.aircraft
    .filter(aircraft => aircraft.isContacted || aircraft.pendingCall)
    .map(aircraft => ({ aircraft, advice: getAdvice(shift, aircraft) }))
    .filter(({ advice }) => advice)
    .sort((first, second) => first.advice.priority - second.advice.priority);
  if (!next) {
    return null;
  }
  const { aircraft, advice } = next;
  return {
    callsign: aircraft.callsign,
    reason: advice.reason,
    ...formatControllerCall(shift, aircraft, advice.instructions),
  };
};
