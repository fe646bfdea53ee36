import { isOnGround, updateAircraft } from '../aircraft';
import { FACILITY_NAME, INNER_RUNWAY } from '../airport';
import { formatPilotCall } from '../formatting';
import { recordLateClearance } from '../lateClearances';
import { logPilotCall } from '../log';
import { getPositionSlots, isAtRequestedPosition } from '../positions';
import { PILOT_CALLS } from './callTable';

const REPEAT_INTERVAL_SECONDS = 40;

const INTENT_WORDS = {
  full_stop: 'full stop',
  touch_and_go: 'request touch-and-go, closed traffic',
};

const formatPilotReport = (shift, aircraft, call) => {
  const isFirstCall = !aircraft.isContacted;
  const statesIntent =
    call.statesIntent && (isFirstCall || aircraft.intent === 'touch_and_go');
  const template = [
    isFirstCall ? FACILITY_NAME : 'Tower',
    '{callsign}',
    call.template,
    ...(statesIntent ? [INTENT_WORDS[aircraft.intent]] : []),
  ].join(', ');
  return formatPilotCall(shift, aircraft, template, {
    runway: aircraft.state === 'holding_short' ? INNER_RUNWAY : aircraft.runway,
    ...(isOnGround(aircraft)
      ? { taxiway: aircraft.taxiway }
      : getPositionSlots(aircraft)),
  });
};

const makeCall = (shift, aircraft, call) => {
  const { id } = call;
  const { pendingCall, reportedCallIds, requestedReport } = aircraft;
  const callCount = pendingCall?.id === id ? pendingCall.callCount + 1 : 1;
  const report = formatPilotReport(shift, aircraft, call);
  const result = updateAircraft(
    logPilotCall(shift, aircraft, report),
    aircraft.callsign,
    {
      pendingCall: { id, callCount },
      reportedCallIds: [...new Set([...reportedCallIds, id])],
      requestedReport:
        call.template.includes('{position}') && isAtRequestedPosition(aircraft)
          ? null
          : requestedReport,
      nextCallSeconds:
        shift.elapsedSeconds + REPEAT_INTERVAL_SECONDS * callCount,
    },
  );
  if (id === 'short_final') {
    return recordLateClearance(result, aircraft, id);
  }
  return callCount === 2
    ? recordLateClearance(result, aircraft, 'repeated_call')
    : result;
};

const findDueCall = (shift, aircraft) => {
  const isFrequencyFree = shift.elapsedSeconds >= shift.frequencyFreeSeconds;
  const hasWaited = shift.elapsedSeconds >= aircraft.nextCallSeconds;
  return PILOT_CALLS.find(call => {
    if (!(isFrequencyFree || call.isUrgent) || !call.isDue(aircraft)) {
      return false;
    }
    const isNew =
      call.isSolicited || !aircraft.reportedCallIds.includes(call.id);
    if (isNew && !call.isReminder) {
      return true;
    }
    const isUnansweredCheckIn =
      !aircraft.isContacted && aircraft.state !== 'final';
    return hasWaited && (call.isRequest || isUnansweredCheckIn);
  });
};

/** Makes the most urgent call that is due, if the frequency allows. */
export const makePilotCalls = shift => {
  const [next] = shift.aircraft
    .map(aircraft => ({ aircraft, call: findDueCall(shift, aircraft) }))
    .filter(({ call }) => call)
    .sort(
      (first, second) =>
        PILOT_CALLS.indexOf(first.call) - PILOT_CALLS.indexOf(second.call),
    );
  return next ? makeCall(shift, next.aircraft, next.call) : shift;
};

/** Reports the go-around of an uncleared `aircraft`, given as it was on final. */
export const announceGoAround = (shift, aircraft) => {
  const report = formatPilotCall(
    shift,
    aircraft,
    'Tower, {callsign}, going around, no landing clearance',
  );
  return recordLateClearance(
    logPilotCall(shift, aircraft, report),
    aircraft,
    'go_around',
  );
};
