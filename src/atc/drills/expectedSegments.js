const splitWords = text =>
  text.split(' ').map(word => word.toLowerCase().replace(',', ''));

/**
 * Splits the model answer `spoken` into [{ text, correct }], one segment a
 * word. `correct` is false for the words of the failed `elements`.
 */
export const getExpectedSegments = (spoken, elements) => {
  const segments = spoken
    .split(' ')
    .map((word, index) => ({ text: index ? ` ${word}` : word, correct: true }));
  const unmatchedWords = splitWords(spoken);
  for (const { expected, correct } of elements) {
    const words = splitWords(expected);
    const start = unmatchedWords.findIndex((_, index) =>
      words.every((word, offset) => unmatchedWords[index + offset] === word),
    );
    if (start === -1) {
      continue;
    }
    for (let index = start; index < start + words.length; index += 1) {
      // A repeated word, as in "four four", belongs to one element only.
      unmatchedWords[index] = null;
      segments[index].correct = correct;
    }
  }
  return segments;
};
