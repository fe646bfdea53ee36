import { PHRASES } from '../../radio/phrases';
import { getAdvice } from '../advice/suggestedCall';
import { isOnGround, updateAircraft } from '../aircraft';
import { FACILITY_NAME, INNER_RUNWAY } from '../airport';
import { recordEvent } from '../debrief';
import { formatControllerCall, formatPilotCall } from '../formatting';
import { logPilotCall } from '../log';
import { getPositionSlots } from '../positions';
import { PILOT_CALLS } from './callTable';

const REPEAT_INTERVAL_SECONDS = 40;
const SHORT_FINAL_LEAD_SECONDS = 15;
const GO_AROUND_LEAD_SECONDS = 40;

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

// A wait is the controller's fault only if there was something safe to say.
const recordLateClearance = (shift, aircraft, title, leadSeconds) => {
  const instructions = getAdvice(shift, aircraft)?.instructions;
  if (!instructions) {
    return shift;
  }
  const event = {
    kind: 'late_clearance',
    callsign: aircraft.callsign,
    title: `${aircraft.callsign} ${title}`,
    shouldSay: formatControllerCall(shift, aircraft, instructions).written,
    reference: PHRASES[instructions[0].phrase].reference,
  };
  return recordEvent(shift, event, shift.elapsedSeconds - leadSeconds);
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
      requestedReport: report.written.includes(requestedReport)
        ? null
        : requestedReport,
      nextCallSeconds:
        shift.elapsedSeconds + REPEAT_INTERVAL_SECONDS * callCount,
    },
  );
  if (id === 'short_final') {
    const title = 'reached short final with no clearance';
    return recordLateClearance(
      result,
      aircraft,
      title,
      SHORT_FINAL_LEAD_SECONDS,
    );
  }
  return callCount === 2
    ? recordLateClearance(
        result,
        aircraft,
        'had to call again',
        REPEAT_INTERVAL_SECONDS,
      )
    : result;
};

const findDueCall = (shift, aircraft) => {
  const isFrequencyFree = shift.elapsedSeconds >= shift.frequencyFreeSeconds;
  const hasWaited = shift.elapsedSeconds >= aircraft.nextCallSeconds;
  return PILOT_CALLS.find(call => {
    if (!(isFrequencyFree || call.isUrgent) || !call.isDue(aircraft)) {
      return false;
    }
    if (!call.isReminder && !aircraft.reportedCallIds.includes(call.id)) {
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

/** Reports a go-around that the pilot started for lack of a clearance. */
export const announceGoAround = (shift, aircraft) => {
  const { callsign, runway } = aircraft;
  const report = formatPilotCall(
    shift,
    aircraft,
    'Tower, {callsign}, going around, no landing clearance',
  );
  const clearance = [{ phrase: 'cleared_to_land', slots: { runway } }];
  const event = {
    kind: 'late_clearance',
    callsign,
    title: `${callsign} went around with no clearance`,
    shouldSay: formatControllerCall(shift, aircraft, clearance).written,
    reference: PHRASES.cleared_to_land.reference,
  };
  return recordEvent(
    logPilotCall(shift, aircraft, report),
    event,
    shift.elapsedSeconds - GO_AROUND_LEAD_SECONDS,
  );
};
