import { recordEvent } from './debrief';
import { formatControllerCall } from './formatting';
import { findLastLogEntry, logHint } from './log';
import { SEPARATION_RULES } from './separation';

const CONFLICT_PENALTY = 10;

// Violations by one pair with shorter gaps than this are one encounter.
const ENCOUNTER_TIMEOUT_SECONDS = 45;
const ALERT_SECONDS = 5;

/** Penalizes a new encounter between `callsigns`; the first is at fault. */
export const raiseConflict = (shift, callsigns, event, causeSeconds) => {
  const [callsign] = callsigns;
  const penalized = {
    ...shift,
    score: shift.score - CONFLICT_PENALTY,
    encounters: [
      ...shift.encounters,
      { callsigns, lastSeconds: shift.elapsedSeconds },
    ],
  };
  return recordEvent(
    logHint(penalized, callsign, `Conflict: ${event.title}.`),
    {
      kind: 'conflict',
      callsign,
      said: findLastLogEntry(shift, 'controller', callsign)?.written ?? null,
      ...event,
    },
    causeSeconds,
  );
};

const recordViolation = (shift, rule, aircraft, other) => {
  const callsigns = [aircraft.callsign, other.callsign];
  // An incursion names one aircraft, and absorbs the violation that it causes.
  const current = shift.encounters.find(encounter =>
    encounter.callsigns.every(callsign => callsigns.includes(callsign)),
  );
  if (current) {
    const updated = { callsigns, lastSeconds: shift.elapsedSeconds };
    return {
      ...shift,
      encounters: shift.encounters.map(encounter =>
        encounter === current ? updated : encounter,
      ),
    };
  }
  const remedy = rule.getRemedy(aircraft, other);
  const event = {
    title: rule.describe(aircraft, other),
    shouldSay: formatControllerCall(shift, aircraft, [remedy]).written,
    reference: rule.reference,
  };
  const causeSeconds = shift.elapsedSeconds - rule.leadSeconds;
  return raiseConflict(shift, callsigns, event, causeSeconds);
};

const updateAlerts = shift => {
  if (shift.encounters.length === 0) {
    return shift;
  }
  const getAge = encounter => shift.elapsedSeconds - encounter.lastSeconds;
  return {
    ...shift,
    encounters: shift.encounters.filter(
      encounter => getAge(encounter) < ENCOUNTER_TIMEOUT_SECONDS,
    ),
    aircraft: shift.aircraft.map(aircraft => {
      const conflict = shift.encounters.some(
        encounter =>
          getAge(encounter) < ALERT_SECONDS &&
          encounter.callsigns.includes(aircraft.callsign),
      );
      return conflict === aircraft.conflict
        ? aircraft
        : { ...aircraft, conflict };
    }),
  };
};

export const detectConflicts = shift => {
  let result = shift;
  for (const aircraft of shift.aircraft) {
    for (const other of shift.aircraft) {
      const rule =
        other !== aircraft &&
        SEPARATION_RULES.find(({ isViolated }) => isViolated(aircraft, other));
      if (rule) {
        result = recordViolation(result, rule, aircraft, other);
      }
    }
  }
  return updateAlerts(result);
};
