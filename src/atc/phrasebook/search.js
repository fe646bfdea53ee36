import { distance } from 'fastest-levenshtein';

const MIN_CORRECTED_LENGTH = 4;

const splitWords = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’\u0300-\u036f]/g, '')
    // The FAA spells "Alpha" as "Alfa".
    .replace(/ph/g, 'f')
    .match(/[a-z0-9]+/g) ?? [];

// Joined pairs let "lineup" find "line up".
const addJoinedPairs = words => [
  ...words,
  ...words.slice(1).map((word, index) => words[index] + word),
];

const indexEntry = entry => {
  const { title, character, pronunciation, usage, reference } = entry;
  const examples = (entry.examples ?? []).flatMap(example => [
    example.written,
    example.spoken,
  ]);
  const words = splitWords(
    [title, character, pronunciation, usage, reference, ...examples].join(' '),
  );
  return {
    entry,
    words,
    terms: addJoinedPairs(words),
    joinedText: words.join(''),
    joinedTitle: splitWords(title).join(''),
  };
};

export const createSearchIndex = entries => entries.map(indexEntry);

const hasTerm = ({ terms }, word) => terms.some(term => term.startsWith(word));

const sortLetters = word => [...word].sort().join('');

// Letters in the wrong order count as one edit.
const countEdits = (word, candidate) =>
  word.length === candidate.length &&
  sortLetters(word) === sortLetters(candidate)
    ? 1
    : distance(word, candidate);

/** Returns the indexed word that `word` misspells, or else `word`. */
const correctSpelling = (index, word) => {
  if (
    word.length < MIN_CORRECTED_LENGTH ||
    index.some(record => hasTerm(record, word))
  ) {
    return word;
  }
  const vocabulary = index
    .flatMap(record => record.words)
    .filter(candidate => candidate[0] === word[0]);
  const findWithin = maxEdits =>
    vocabulary.find(candidate => countEdits(word, candidate) <= maxEdits);
  const maxEdits = word.length > MIN_CORRECTED_LENGTH ? 2 : 1;
  return findWithin(1) ?? findWithin(maxEdits) ?? word;
};

/** Returns the position of the best kind of match, or -1 for no match. */
const getMatchRank = (record, words) => {
  const { entry, joinedTitle, joinedText } = record;
  const joinedQuery = words.join('');
  const hasAllWords = words.every(word => hasTerm(record, word));
  const isMatch =
    hasAllWords ||
    hasTerm(record, joinedQuery) ||
    (joinedQuery.length > MIN_CORRECTED_LENGTH &&
      joinedTitle.includes(joinedQuery));
  return [
    [joinedTitle, entry.character?.toLowerCase()].includes(joinedQuery),
    isMatch && joinedTitle.includes(joinedQuery),
    isMatch && words.every(word => joinedTitle.includes(word)),
    isMatch && joinedText.includes(joinedQuery),
    isMatch,
  ].indexOf(true);
};

const findEntries = (index, words) =>
  index
    .map(record => ({ entry: record.entry, rank: getMatchRank(record, words) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);

/** Returns the entries that match `query`, best first. */
export const searchEntries = (index, query) => {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }
  const entries = findEntries(index, words);
  return entries.length > 0
    ? entries
    : findEntries(
        index,
        words.map(word => correctSpelling(index, word)),
      );
};
