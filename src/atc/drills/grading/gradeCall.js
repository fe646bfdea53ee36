import { formatCall } from '../../radio/formatCall';
import { createAircraftClause } from '../../radio/reader/grammar/callsignClauses';
import { extendGrammar, getGrammar } from '../../radio/reader/grammar/grammars';
import { getPhraseClauses } from '../../radio/reader/grammar/phraseClauses';
import { attachFavoredPattern } from '../../radio/reader/grammar/templatePatterns';
import { fillsClause } from '../../radio/reader/instructions';
import { memoizeLast } from '../../radio/reader/memoize';
import {
  isAcknowledgment,
  isReliablePhrase,
  listSteps,
} from '../../radio/reader/segments';
import { hasSubstitutedRadioWord } from '../../radio/reader/substitutions';
import { WORDINGS } from '../../radio/reader/wordings';
import { checkCallsign } from './checkCallsign';
import { checkInstruction } from './checkInstruction';
import { applyWordingErrors } from './checks';
import {
  findExtraInstruction,
  reportExtraInstruction,
} from './extraInstruction';
import { gradeTranscript } from './gradeTranscript';

const FULL_CALLSIGN_TIP = 'Use the full callsign on first contact.';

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
  const extraInstruction = findExtraInstruction(reading, call, parts, checks);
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
