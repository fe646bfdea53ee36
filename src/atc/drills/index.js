import { alphabetDrill } from './alphabetDrill';
import { callsignDrill } from './callsignDrill';
import { phraseDrill } from './phraseDrill';
import { trafficDrill } from './trafficDrill';

/**
 * The drills, by mode. Items are plain JSON. A drill has:
 *
 *   createItem({ random, options, elementStats, previousItem })
 *   getItemCount(options)
 *   getPrompt(item)          a short string, stored with the attempt
 *   getModelAnswer(item)     { written, spoken, parts: [{ label, spoken }] }
 *   gradeAnswer(item, transcript, strictness)
 *   getElementScores(item, grade)  { statistics key: boolean }
 *   motion                   optional, for an item that moves on screen:
 *                            { durationSeconds, moveItem(item, elapsedSeconds) }
 */
export const DRILLS = {
  alphabet: alphabetDrill,
  callsign: callsignDrill,
  traffic: trafficDrill,
  phrase: phraseDrill,
};
