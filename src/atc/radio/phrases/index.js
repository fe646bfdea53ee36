import { DEPARTURE_PHRASES } from './departure';
import { GENERAL_PHRASES } from './general';
import { GROUND_PHRASES } from './ground';
import { LANDING_PHRASES } from './landing';
import { PATTERN_PHRASES } from './pattern';
import { PILOT_PHRASES } from './pilot';

export const TOPICS = {
  ground: { title: 'Ground', phrases: GROUND_PHRASES },
  departure: { title: 'Departure', phrases: DEPARTURE_PHRASES },
  pattern: { title: 'Pattern', phrases: PATTERN_PHRASES },
  landing: { title: 'Landing', phrases: LANDING_PHRASES },
  general: { title: 'General', phrases: GENERAL_PHRASES },
};

/**
 * The phrase table, by phrase id. A row has:
 *
 *   title, usage   the Phrasebook's heading and when-to-use text
 *   label          name of the row's graded element, in a pilot's own call
 *   controller     template of the instruction (syntax in template.js), or
 *                  null for a part of a pilot's own call
 *   pilot          template of the readback, or null where none is given. With
 *                  no <essential> part, "roger" or "wilco" is enough.
 *   requiredSlots  slots in [optional] groups that a drill requires whenever
 *                  the situation has a value for them
 *   omissionTips   the tip, by slot, for an accepted answer that omits it
 *   reference      the FAA paragraph
 */
export const PHRASES = Object.assign(
  {},
  ...Object.values(TOPICS).map(topic => topic.phrases),
  PILOT_PHRASES,
);
