import { getExpectedSegments } from '../../../src/atc/drills/expectedSegments';

const markFailedWords = (spoken, elements) =>
  getExpectedSegments(
    spoken,
    elements.map(([expected, correct]) => ({ expected, correct })),
  )
    .map(({ text, correct }) => (correct ? text : text.toUpperCase()))
    .join('');

test('marks only the failed occurrence of a repeated word', () => {
  const elements = [
    ['November', true],
    ['four', true],
    ['four', false],
    ['two', true],
  ];
  expect(markFailedWords('November four four two', elements)).toBe(
    'November four FOUR two',
  );
});

test('finds an element regardless of order, case and commas', () => {
  const elements = [
    ['Piper five', true],
    ['going around', false],
  ];
  expect(markFailedWords('Going around, Piper five', elements)).toBe(
    'GOING AROUND, Piper five',
  );
});

test('ignores an element that is absent from the model answer', () => {
  expect(markFailedWords('hold short', [['roger', false]])).toBe('hold short');
});

test('marks a failed element inside a correct one', () => {
  const elements = [
    ['turn left at Charlie', true],
    ['Charlie', false],
  ];
  expect(markFailedWords('turn left at Charlie', elements)).toBe(
    'turn left at CHARLIE',
  );
});
