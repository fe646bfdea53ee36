import { capitalizeFirst } from '../../utils/format';
import { DIGITS, LETTERS } from '../radio/alphabet';
import { TOPICS } from '../radio/phrases';
import { PILOT_PHRASES } from '../radio/phrases/pilot';
import { createPhraseArticle } from './phraseArticle';
import {
  createCallsignArticles,
  createNumberArticles,
  createReplyArticles,
  createWordingErrorArticles,
} from './ruleArticles';

export const FREE_SECTION_ID = 'alphabet';

const createCharacterEntries = table =>
  Object.entries(table).map(([character, { word, pronunciation }]) => ({
    character,
    title: capitalizeFirst(word),
    pronunciation,
  }));

// A row without `usage` is only a part of another row's call.
const createPhraseArticles = phrases =>
  Object.keys(phrases)
    .filter(phrase => phrases[phrase].usage)
    .map(createPhraseArticle);

/**
 * Returns the Phrasebook as [{ id, title, entries }]. An entry is a character,
 * { title, character, pronunciation }, or an article, { title, usage, reference,
 * examples: [{ label, written, spoken, call? }] }. Entry titles are unique.
 */
export const createSections = () => [
  {
    id: FREE_SECTION_ID,
    title: 'Alphabet',
    entries: createCharacterEntries(LETTERS),
  },
  {
    id: 'numbers',
    title: 'Numbers',
    entries: [...createCharacterEntries(DIGITS), ...createNumberArticles()],
  },
  { id: 'callsigns', title: 'Callsigns', entries: createCallsignArticles() },
  {
    id: 'pilot',
    title: 'Pilot calls',
    entries: [...createPhraseArticles(PILOT_PHRASES), ...createReplyArticles()],
  },
  ...Object.entries(TOPICS).map(([id, { title, phrases }]) => ({
    id,
    title,
    entries: createPhraseArticles(phrases),
  })),
  {
    id: 'wording_errors',
    title: 'Common slips',
    entries: createWordingErrorArticles(),
  },
];
