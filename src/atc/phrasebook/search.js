import { distance } from 'fastest-levenshtein';

const MIN_CORRECTED_LENGTH = 4;
const MIN_SUBSTRING_LENGTH = 5;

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

const isMatch = (record, words) => {
  const joinedQuery = words.join('');
  return (
    words.every(word => hasTerm(record, word)) ||
    hasTerm(record, joinedQuery) ||
    (joinedQuery.length >= MIN_SUBSTRING_LENGTH &&
      record.joinedTitle.includes(joinedQuery))
  );
};

/** Returns the sort key of a matching record; the best match has the lowest. */
const getMatchRank = ({ entry, joinedTitle, joinedText }, words) => {
  const joinedQuery = words.join('');
  if ([joinedTitle, entry.character?.toLowerCase()].includes(joinedQuery)) {
    return 0;
  }
  if (joinedTitle.includes(joinedQuery)) {
    return 1;
  }
  if (words.every(word => joinedTitle.includes(word))) {
    return 2;
  }
  return joinedText.includes(joinedQuery) ? 3 : 4;
};

const findEntries = (index, words) =>
  index
    .filter(record => isMatch(record, words))
    .sort(
      (first, second) =>
        getMatchRank(first, words) - getMatchRank(second, words),
    )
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
