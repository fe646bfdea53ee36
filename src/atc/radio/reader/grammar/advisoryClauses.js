import { createCallsignClause } from './callsignClauses';
import { CLAUSE_COSTS } from './clauseCosts';
import {
  addCost,
  captureSlot,
  matchDroppable,
  matchOmissible,
  matchSequence,
  matchText,
} from './patterns';
import { getPhraseClauses } from './phraseClauses';
import { HOUR, matchSlot } from './slotPatterns';
import { attachFavoredPattern } from './templatePatterns';

// Exceeds the cost of a type and an altitude, so that "Cirrus 3000" is a
// callsign only before the word "traffic".
const UNANNOUNCED_CALLSIGN_COST = 8;

const DROPPED_OCLOCK_COST = 1;

const createAdvisoryCallsignClause = () => {
  const clause = createCallsignClause(CLAUSE_COSTS.favored + 1);
  const traffic = matchOmissible(
    matchText('traffic'),
    UNANNOUNCED_CALLSIGN_COST,
  );
  return { ...clause, pattern: matchSequence(clause.pattern, traffic) };
};

/** Some recognizers drop "o'clock": "traffic two, three miles". */
const createBareHourClause = () => ({
  id: 'traffic {clock} {distance}',
  kind: 'phrase',
  // Otherwise the "at" of "traffic at three miles" would be eight o'clock.
  maxWordCost: 0,
  pattern: matchSequence(
    matchText('traffic'),
    captureSlot('clock', HOUR),
    matchDroppable('oclock', DROPPED_OCLOCK_COST),
    addCost(CLAUSE_COSTS.bareValue, matchSlot('distance')),
  ),
});

/** Returns the clauses of the traffic drill's advisory. */
export const listAdvisoryClauses = () => [
  createAdvisoryCallsignClause(),
  ...getPhraseClauses('traffic_advisory', 'controller').map(clause =>
    attachFavoredPattern(clause),
  ),
  createBareHourClause(),
];
