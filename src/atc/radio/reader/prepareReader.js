import { getGrammar } from './grammar/grammars';
import { readText } from './readText';

const GRAMMARS_BY_MODE = {
  alphabet: ['alphabet'],
  callsign: ['callsign'],
  traffic: ['traffic'],
  phrase: ['controller', 'pilot', 'repeatRequest'],
  tower: ['tower'],
};

// Uses every letter's spelling rules and the search by sound.
const WARM_UP_TEXT = 'the quick brown fox jumps over a lazy dog';

/**
 * Builds the tables that `mode` needs, so that its first verdict is fast too.
 */
export const prepareReader = mode => {
  for (const name of GRAMMARS_BY_MODE[mode]) {
    readText(WARM_UP_TEXT, {
      grammar: getGrammar(name),
      strictness: 'lenient',
    });
  }
};
