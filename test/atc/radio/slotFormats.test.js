import { formatSlot } from '../../../src/atc/radio/slotFormats';

test.each([
  ['runway', '27R', 'two seven right'],
  ['runway', '08L', 'eight left'],
  ['altitude', 2500, 'two thousand five hundred'],
  ['altitude', 11000, 'one one thousand'],
  ['heading', '005', 'zero zero five'],
  [
    'wind',
    { direction: 270, speed: 15, gust: 25 },
    'two seven zero at one five gusts two five',
  ],
  ['wind', { direction: 270, speed: 2 }, 'calm'],
  ['frequency', '121.9', 'one two one point niner'],
  ['distance', 10, 'one zero miles'],
  ['clock', 11, "eleven o'clock"],
])('%s %j is spoken as "%s"', (name, value, expected) => {
  expect(formatSlot(name, value).spoken).toBe(expected);
});
