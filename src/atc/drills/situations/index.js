import { DEPARTURE_SITUATIONS } from './departure';
import { GENERAL_SITUATIONS } from './general';
import { GROUND_SITUATIONS } from './ground';
import { LANDING_SITUATIONS } from './landing';
import { PATTERN_SITUATIONS } from './pattern';
import { PILOT_SITUATIONS } from './pilot';

/**
 * By phrase id, a function from a scene (scene.js) to a situation:
 *
 *   location        the aircraft's location (locations.js)
 *   traffic         another aircraft's location, for the map
 *   instructions    the controller's call, as slot values by phrase id, in
 *                   spoken order; absent when the pilot starts the exchange
 *   reply           the pilot's call in the same form, unless it is the
 *                   readback of `instructions`
 *   allowedPhrases  phrases that the controller may add without failing
 *   task            what the speaker must achieve, without the wording
 *   request         template of the pilot's call that the controller answers
 *   pilotNote       what the pilot knows besides the location
 *   broadcast       the ATIS, as { written, spoken, summary }
 *   facility        'Tower' (the default) or 'Ground'
 *   isFirstContact  adds the facility's name
 *   callsignForm    defaults to 'full' on first contact, else 'abbreviated'
 */
export const SITUATIONS = {
  ...GROUND_SITUATIONS,
  ...DEPARTURE_SITUATIONS,
  ...PATTERN_SITUATIONS,
  ...LANDING_SITUATIONS,
  ...GENERAL_SITUATIONS,
  ...PILOT_SITUATIONS,
};
