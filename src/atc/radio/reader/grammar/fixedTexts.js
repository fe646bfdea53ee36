import { SLOTS } from '../../slots';
import { NEGATION_WORDS } from '../text/words';

// What speakers say besides the phrases of the phrase table.

/** The texts of the clauses that revise earlier words, by clause kind. */
export const REVISION_TEXTS = {
  correction: ['correction', 'no correction', 'I mean', 'make that'],
  withdrawal: ['disregard', 'never mind', 'scratch that', 'cancel that'],
};

/** These deny, predict or ask about an instruction, and so do not give it. */
export const NEGATION_TEXTS = [
  ...NEGATION_WORDS,
  'never',
  'no longer',
  'no need',
  'be ready',
  'prepare',
  'possible',
  'are you',
  'confirm',
  'verify',
];

export const UNGRADED_TEXTS = [
  'good day',
  'good morning',
  'good afternoon',
  'good evening',
  'good night',
  'good luck',
  'have a good',
  'have a good day',
  'have a good one',
  'have a nice day',
  'hello',
  'thanks',
  'thank you',
  'see you',
  'negative',
  'not a factor',
  'other options approved',
  'I say again',
  'how are you',
  'as possible',
  'if possible',
  'when possible',
  'if able',
  'when able',
  'for spacing',
  'for traffic',
  'without delay',
  'no delay',
  'full length',
  'copy that',
  // These describe another aircraft's clearance.
  'traffic is cleared to land',
  'traffic will cross',
  'traffic crossing',
];

export const TAXIWAY_HOLD_TEMPLATE = 'hold short of [taxiway] {taxiway}';

/** These resemble a phrase of the table, but must not be read as it. */
export const UNGRADED_TEMPLATES = [
  'wind {heading}',
  '(no traffic|nothing) in sight',
  TAXIWAY_HOLD_TEMPLATE,
];

/** These may accompany a traffic advisory, and are not graded. */
export const ADVISORY_TEXTS = [
  // JO 7110.65 2-1-21.
  'altitude indicates',
  'altitude unknown',
  'type unknown',
  'opposite direction',
  'same direction',
  'crossing left to right',
  'crossing right to left',
  'converging',
  'closing',
  // Otherwise these would be read as a near miss of an omitted element.
  'climbing',
  'descending',
  'no factor',
  'in the pattern',
  'aircraft',
  'airplane',
  'helicopter',
  'Seneca',
  ...SLOTS.jet.values,
];
