import { formatCall } from '../../radio/formatCall';
import { PHRASES } from '../../radio/phrases';
import { createAircraftClause } from '../../radio/reader/grammar/callsignClauses';
import { extendGrammar, getGrammar } from '../../radio/reader/grammar/grammars';
import { getPhraseClauses } from '../../radio/reader/grammar/phraseClauses';
import { attachFavoredPattern } from '../../radio/reader/grammar/templatePatterns';
import { fillsClause } from '../../radio/reader/instructions';
import { memoizeLast } from '../../radio/reader/memoize';
import {
  isInstruction,
  isReliablePhrase,
  listSteps,
  quoteSteps,
} from '../../radio/reader/segments';
import { decodeSlot } from '../../radio/reader/slotValues';
import { hasSubstitutedRadioWord } from '../../radio/reader/substitutions';
import { WORDINGS } from '../../radio/reader/wordings';
import { checkCallsign } from './checkCallsign';
import { checkInstruction } from './checkInstruction';
import { applyWordingErrors } from './checks';
import { gradeTranscript } from './gradeTranscript';

const FULL_CALLSIGN_TIP = 'Use the full callsign on first contact.';

/** Instructions that may follow any other without being a second guess. */
const FOLLOW_UP_PHRASES = [
  'contact_ground',
  'fly_runway_heading',
  'follow_traffic',
  'make_left_traffic',
  'make_right_traffic',
  'report_position',
  'taxi_to_parking',
];

const isFailedInstruction = ({ key, correct }) =>
  key === 'instruction' && !correct;

const isAcknowledgment = ({ word }) => word === 'roger' || word === 'wilco';

/**
 * Returns the `segments` heard for `clause`, and whether it `isUnderstood`. A
 * required clause that is too garbled keeps its segments, for the feedback.
 */
const matchClause = (reading, phrase, clause, isRequired) => {
  const heard = reading.segments.filter(segment =>
    clause.isHead
      ? segment.clause.id === clause.id || segment.clause.phrase === phrase
      : fillsClause(segment, clause),
  );
  const understood = clause.isHead
    ? heard.filter(
        head =>
          isReliablePhrase(head) && !hasSubstitutedRadioWord(head, reading),
      )
    : heard;
  const isUnderstood = understood.length > 0;
  const segments = isRequired && !isUnderstood ? heard : understood;
  return { clause, isRequired, isUnderstood, segments };
};

/**
 * Matches each clause of `phrase`. A readback needs its essential clauses; if
 * it has none, "roger" or "wilco" can replace it.
 */
const matchParts = (reading, phrase, seat) => {
  const clauses = getPhraseClauses(phrase, seat);
  const needsEssentialsOnly =
    seat === 'pilot' &&
    !reading.hasNegation &&
    (clauses.some(clause => clause.isEssential) ||
      listSteps(reading.segments).some(isAcknowledgment));
  return clauses.map(clause =>
    matchClause(
      reading,
      phrase,
      clause,
      needsEssentialsOnly ? clause.isEssential : !clause.isOptional,
    ),
  );
};

/** Tells whether `segment` names a runway other than those of `call`. */
const hasOtherRunway = (segment, { instructions }) => {
  const runways = instructions.flatMap(({ slots }) => slots.runway ?? []);
  const runway = decodeSlot(segment, 'runway');
  return Boolean(runway) && runways.length > 0 && !runways.includes(runway);
};

/** Finds a clearly heard instruction that the call should not contain. */
const findExtraInstruction = (reading, call, parts, allowedPhrases) =>
  reading.segments.find(
    segment =>
      isInstruction(segment) &&
      PHRASES[segment.clause.phrase].controller &&
      (!allowedPhrases.includes(segment.clause.phrase) ||
        hasOtherRunway(segment, call)) &&
      segment.steps.every(step => step.cost === 0 && !isAcknowledgment(step)) &&
      segment.steps.some(step => !step.slotName) &&
      !parts.some(part => part.segments.includes(segment)),
  );

/** Shows an extra instruction in place of a missing one, or by itself. */
const reportExtraInstruction = (reading, checks, { steps }) => {
  const missing = checks.find(isFailedInstruction);
  const heard = quoteSteps(reading, steps);
  const failure = { steps, correct: false, isGarbled: false };
  if (!missing) {
    const feedback = `“${heard}” does not belong in this call.`;
    return [
      ...checks,
      {
        key: 'instruction',
        label: 'Extra',
        expected: 'nothing more',
        feedback,
        ...failure,
      },
    ];
  }
  const feedback = `Say “${missing.expected}”, not “${heard}”.`;
  return checks.map(check =>
    check === missing ? { ...check, ...failure, feedback } : check,
  );
};

/** Explains the missing elements of a call in which "roger" replaced them. */
const reportAcknowledgment = (checks, { seat, instructions }) => {
  const isApproval = instructions.some(({ phrase }) =>
    phrase.endsWith('approved'),
  );
  if (seat === 'controller' && !isApproval) {
    return checks;
  }
  const { message } =
    seat === 'pilot' ? WORDINGS.roger_for_readback : WORDINGS.roger_for_yes;
  return checks.map(check =>
    check.steps.length > 0
      ? check
      : { ...check, feedback: message, isGarbled: false },
  );
};

const checkInstructions = (reading, call) => {
  const partsByInstruction = call.instructions.map(({ phrase }) =>
    matchParts(reading, phrase, call.seat),
  );
  const results = call.instructions.map((instruction, index) =>
    checkInstruction(
      reading,
      instruction,
      partsByInstruction[index],
      call.seat,
    ),
  );
  const parts = partsByInstruction.flat();
  let checks = results.flatMap(result => result.checks);
  const tips = results.flatMap(result => result.tips);
  const extraInstruction = findExtraInstruction(reading, call, parts, [
    ...(call.allowedPhrases ?? []),
    ...(checks.some(isFailedInstruction) ? [] : FOLLOW_UP_PHRASES),
  ]);
  if (extraInstruction) {
    checks = reportExtraInstruction(reading, checks, extraInstruction);
  } else if (listSteps(reading.segments).some(isAcknowledgment)) {
    checks = reportAcknowledgment(checks, call);
  }
  if (
    parts.some(({ clause, isUnderstood }) => clause.isHead && !isUnderstood)
  ) {
    tips.push(`The full readback is “${formatCall(call).spoken}”.`);
  }
  return { checks, tips: checks.every(check => check.correct) ? tips : [] };
};

const checkCall = (reading, call) => {
  const { checks, tips } = checkInstructions(reading, call);
  const callsignCheck = checkCallsign(
    reading,
    call.aircraft,
    call.callsignForm,
  );
  if (call.instructions[0].phrase === 'call_facility') {
    checks.splice(1, 0, { ...callsignCheck, label: 'Who you are' });
    tips.push(...(callsignCheck.isAbbreviated ? [FULL_CALLSIGN_TIP] : []));
  } else {
    checks.splice(call.seat === 'pilot' ? checks.length : 0, 0, callsignCheck);
  }
  return applyWordingErrors(reading, checks, tips);
};

const getReadOptions = memoizeLast((call, strictness) => ({
  grammar: extendGrammar(getGrammar(call.seat), [
    createAircraftClause(call.aircraft),
    ...call.instructions.flatMap(({ phrase, slots }) =>
      getPhraseClauses(phrase, call.seat).map(clause =>
        attachFavoredPattern(
          clause.isHead ? { ...clause, phrase } : clause,
          slots,
        ),
      ),
    ),
  ]),
  strictness,
  knownCallsigns: [call.aircraft.callsign],
}));

/** Grades a transmission from either seat against `call` (see formatCall). */
export const gradeCall = (call, transcript, strictness) =>
  gradeTranscript(transcript, getReadOptions(call, strictness), reading =>
    checkCall(reading, call),
  );
