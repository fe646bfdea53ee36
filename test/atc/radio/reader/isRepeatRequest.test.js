import { isRepeatRequest } from '../../../../src/atc/radio/reader/isRepeatRequest';

test.each([
  ['Say again?', true],
  ['say again please, Cessna two Charlie Papa', true],
  ['Tower, can you repeat that', true],
  ['will report midfield downwind', false],
  ['going around, I say again, going around', false],
  ['cleared to land runway 27R, Cessna two Charlie Papa', false],
])('"%s" is a repeat request: %s', (text, expected) => {
  expect(isRepeatRequest({ text, alternatives: [] })).toBe(expected);
});
