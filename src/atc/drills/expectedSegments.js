const splitWords = text =>
  text.split(' ').map(word => word.toLowerCase().replace(',', ''));

const findSequenceIndex = (words, sequence) =>
  words.findIndex((_, index) =>
    sequence.every((word, offset) => words[index + offset] === word),
  );

/**
 * Splits the model answer `spoken` into [{ text, correct }], one segment a
 * word. `correct` is false for the words of the failed `elements`.
 */
export const getExpectedSegments = (spoken, elements) => {
  const segments = spoken
    .split(' ')
    .map((word, index) => ({ text: index ? ` ${word}` : word, correct: true }));
  const allWords = splitWords(spoken);
  const unmatchedWords = [...allWords];
  for (const { expected, correct } of elements) {
    const words = splitWords(expected);
    // Unmatched words come first, for a repeat such as "four four". Matched ones
    // remain eligible, because one element can contain another.
    const start = [unmatchedWords, allWords]
      .map(candidates => findSequenceIndex(candidates, words))
      .find(index => index !== -1);
    if (start === undefined) {
      continue;
    }
    for (let index = start; index < start + words.length; index += 1) {
      unmatchedWords[index] = null;
      segments[index].correct &&= correct;
    }
  }
  return segments;
};
