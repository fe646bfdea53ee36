import {
  splitWords,
  tokenizeText,
} from '../../../../src/atc/radio/reader/text/tokenize';

test.each([
  ['Québec!', 'quebec'],
  ['uh, okay, Alpha', 'alfa'],
  ['$199', 'one niner niner'],
  ['47-21', 'four seven two one'],
  ['IV 5th 9er', 'four five niner'],
  ['N21ST', 'n two one s t'],
  ['27R', 'two seven r'],
  ['27 AT BRAVO', 'two seven at bravo'],
  ['southeastbound', 'south east bound'],
  ['NW-bound', 'north west bound'],
  ['3 miles SE', 'three miles south east'],
  ['Cessna 3 SE', 'cessna three s e'],
  ['No. 2', 'number two'],
  ['2 ½ miles', 'two and a half miles'],
  ['November 1/2', 'november one two'],
  ['日本語 🛩', ''],
])('"%s" is normalized to "%s"', (text, expected) => {
  expect(splitWords(text).join(' ')).toBe(expected);
});

test.each([
  ['twenty-seven', true],
  ['27', false],
  ['two seven', false],
])('whether "%s" proves the group form is %s', (text, expected) => {
  expect(tokenizeText(text).some(token => token.isGroupForm)).toBe(expected);
});
