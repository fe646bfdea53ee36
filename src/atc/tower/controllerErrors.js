import { PHRASES } from '../radio/phrases';
import { isOnGround } from './aircraft';
import { recordEvent } from './debrief';
import { formatControllerCall, hasSimilarCallsign } from './formatting';
import { logHint } from './log';

export const OMITTED_CALLSIGN_MESSAGE =
  'Start with the callsign, so the right pilot answers.';

const lacksRunway = ({ instruction, slots }) =>
  slots?.runway !== undefined &&
  instruction.slots.runway === undefined &&
  !['read_back_hold_instructions', 'make_right_traffic'].includes(
    instruction.phrase,
  );

const isLandingWithLineUp = ({ shift, aircraft, changes }) =>
  shift.aircraft.some(
    other =>
      other.runway === (changes.runway ?? aircraft.runway) &&
      (changes.state === 'line_up'
        ? other.clearance && !isOnGround(other)
        : changes.clearance && other.state === 'line_up'),
  );

// The errors that depend on the traffic, and so are not found by the reader.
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
    isPresent: isLandingWithLineUp,
    message:
      'No landing clearance while another aircraft is told to line up and wait.',
    reference: 'JO 7110.65 3-9-4',
    formatRemedy: ({ shift, aircraft, changes }) => {
      const phrase = changes.clearance
        ? 'continue_traffic_holding'
        : 'hold_short';
      const slots = { runway: changes.runway ?? aircraft.runway };
      return formatControllerCall(shift, aircraft, [{ phrase, slots }]).written;
    },
  },
];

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
  const { aircraft, call, heard, modelCall } = exchange;
  const { callsign } = aircraft;
  const errors = [
    ...call.wordingErrors,
    ...CONTEXTUAL_ERRORS.filter(({ isPresent }) => isPresent(exchange)),
  ];
  return errors.reduce(
    (result, { message, correction, reference, formatRemedy }) =>
      recordEvent(logHint(result, callsign, message), {
        kind: 'wording',
        callsign,
        title: message,
        said: heard,
        shouldSay:
          formatRemedy?.(exchange) ?? modelCall ?? correction ?? callsign,
        reference,
      }),
    logOmissionTips(shift, exchange),
  );
};
