import { getTurnAngle } from '../geometry';
import { PHRASES } from '../radio/phrases';
import {
  getLineUpTrafficSlots,
  hasLinedUpAircraft,
} from './advice/runwayOccupancy';
import { isOnGround, needsCrossing } from './aircraft';
import { INNER_RUNWAY } from './airport';
import { HOLD_SHORT, isClearancePhrase } from './commands/instructions';
import { recordEvent } from './debrief';
import { canFormatInstruction, formatControllerCall } from './formatting';
import { logHint } from './log';
import { getDistanceToGo } from './sequence';
import { hasSimilarCallsign } from './similarCallsigns';

export const OMITTED_CALLSIGN_MESSAGE =
  'Start with the callsign, so the right pilot answers.';

const LINE_UP_REFERENCE = 'JO 7110.65 3-9-4';
const WIND_TOLERANCE_DEGREES = 30;
const WIND_TOLERANCE_KT = 5;

const lacksRunway = ({ instruction, slots }) =>
  slots?.runway !== undefined &&
  instruction.slots.runway === undefined &&
  !canFormatInstruction('controller', instruction);

const isLandingOverLineUp = ({ shift, changes, phrases }) =>
  changes.clearance &&
  phrases.some(isClearancePhrase) &&
  hasLinedUpAircraft(shift, changes.runway);

const isLineUpUnderLanding = ({ shift, aircraft, phrases }) =>
  phrases.includes('line_up_and_wait') &&
  shift.aircraft.some(
    other =>
      other.runway === aircraft.runway &&
      other.clearance &&
      !isOnGround(other) &&
      getDistanceToGo(other) > 0,
  );

const lacksLineUpTraffic = exchange =>
  exchange.phrases.includes('line_up_and_wait') &&
  !isLineUpUnderLanding(exchange) &&
  getLineUpTrafficSlots(exchange.shift) !== null &&
  !/traffic/i.test(exchange.heard);

const lacksHoldShort = ({ aircraft, changes, phrases }) =>
  aircraft.state === 'landed' &&
  phrases.includes('taxi_to_parking') &&
  needsCrossing(aircraft) &&
  !changes.isCrossingCleared &&
  ![...aircraft.obeyedPhrases, ...phrases].includes('hold_short');

const isWindAccurate = (spoken, actual) =>
  Math.abs(getTurnAngle(spoken.direction, actual.direction)) <=
    WIND_TOLERANCE_DEGREES &&
  Math.abs(spoken.speed - actual.speed) <= WIND_TOLERANCE_KT;

const misstatesWind = ({ shift, accepted }) =>
  accepted.some(
    ({ instruction: { slots } }) =>
      slots.wind && !isWindAccurate(slots.wind, shift.wind),
  );

// The errors that depend on the shift, and so are not found by the reader.
// `getRemedy` returns the instructions to give, if not the accepted ones.
const CONTEXTUAL_ERRORS = [
  {
    isPresent: ({ call }) => call.addressee.status === 'omitted',
    message: OMITTED_CALLSIGN_MESSAGE,
    reference: 'JO 7110.65 2-4-8',
  },
  {
    isPresent: ({ shift, aircraft, call }) =>
      call.addressee.isAbbreviated && hasSimilarCallsign(shift, aircraft),
    message: 'Two callsigns sound alike: say each in full.',
    reference: 'JO 7110.65 2-4-15',
  },
  {
    isPresent: ({ accepted }) => accepted.some(lacksRunway),
    message: 'Name the runway, with left or right.',
    reference: 'JO 7110.65 2-4-17',
  },
  {
    isPresent: misstatesWind,
    message: 'Give the wind that your display shows.',
    reference: 'JO 7110.65 3-10-1',
  },
  {
    isPresent: lacksHoldShort,
    message: `That route meets ${INNER_RUNWAY}. Add “hold short of runway ${INNER_RUNWAY}”.`,
    reference: 'JO 7110.65 3-7-2',
    getRemedy: ({ accepted }) => [
      ...accepted
        .map(({ completed }) => completed)
        .filter(({ phrase }) => phrase === 'taxi_to_parking'),
      HOLD_SHORT,
    ],
  },
  {
    isPresent: isLandingOverLineUp,
    message:
      'No landing clearance while another aircraft is told to line up and wait.',
    reference: LINE_UP_REFERENCE,
    getRemedy: () => [
      { phrase: 'continue_traffic_holding', slots: { runway: INNER_RUNWAY } },
    ],
  },
  {
    isPresent: isLineUpUnderLanding,
    message:
      'No “line up and wait” while another aircraft is cleared to land there.',
    reference: LINE_UP_REFERENCE,
    getRemedy: () => [HOLD_SHORT],
  },
  {
    isPresent: lacksLineUpTraffic,
    message:
      'With “line up and wait”, name the closest arrival within six miles.',
    reference: LINE_UP_REFERENCE,
    getRemedy: ({ shift }) => [
      {
        phrase: 'line_up_and_wait',
        slots: { runway: INNER_RUNWAY, ...getLineUpTrafficSlots(shift) },
      },
    ],
  },
];

const formatRemedy = (exchange, { getRemedy, correction }) => {
  const { shift, aircraft, modelCall } = exchange;
  return getRemedy
    ? formatControllerCall(shift, aircraft, getRemedy(exchange)).written
    : modelCall ?? correction ?? aircraft.callsign;
};

const logOmissionTips = (shift, { aircraft, accepted }) =>
  accepted
    .flatMap(({ instruction: { phrase, slots } }) =>
      Object.entries(PHRASES[phrase].omissionTips ?? {})
        .filter(([slot]) => slots[slot] === undefined)
        .map(([, tip]) => tip),
    )
    .filter(tip => !shift.log.some(entry => entry.written === tip))
    .reduce((result, tip) => logHint(result, aircraft.callsign, tip), shift);

/**
 * Logs each controller error of an `exchange` and records it for the debrief. An
 * accepted short form only gets its tip, once in a shift.
 */
export const recordControllerErrors = (shift, exchange) => {
  const { accepted, aircraft, call, heard } = exchange;
  const { callsign } = aircraft;
  const errors = [
    ...call.wordingErrors,
    ...accepted.map(({ error }) => error).filter(Boolean),
    ...CONTEXTUAL_ERRORS.filter(({ isPresent }) => isPresent(exchange)),
  ];
  return errors.reduce(
    (result, error) =>
      recordEvent(logHint(result, callsign, error.message), {
        kind: 'wording',
        callsign,
        title: error.message,
        said: heard,
        shouldSay: formatRemedy(exchange, error),
        reference: error.reference,
      }),
    logOmissionTips(shift, exchange),
  );
};
