import { getGrammar } from './grammar/grammars';
import { readText } from './readText';

/** Tells whether a pilot's transmission asks the controller to "say again". */
export const isRepeatRequest = ({ text }) =>
  readText(text, {
    grammar: getGrammar('repeatRequest'),
    strictness: 'strict',
  }).segments.some(({ clause }) => clause.kind === 'repeat_request');
