import { memoize } from '../memoize';
import { getCharacterWord, LETTER_WORDS } from './words';

// Each table maps a radio word to comma-separated forms that stand for it.

/** Spellings that the recognizer chose and the speaker could not. */
const HOMOPHONES = {
  one: 'won',
  two: 'to, too',
  four: 'for, fore',
  eight: 'ate',
  niner: 'nine or, niner or, nine er, nine are',
  november: 'nov',
  mike: 'mic',
  // "ten go", after its number is expanded.
  tango: 'one zero go',
  to: 'two, too',
  for: 'four',
  left: 'l',
  right: 'r, write, rite, wright',
  cleared: 'clear',
  wait: 'weight',
  base: 'bass',
  miles: 'mi, m i, nm, n m',
  mile: 'mi, miles',
  feet: 'ft, f t',
};

/** Mis-hearings that recur and that the search by sound does not reach. */
const MISHEARINGS = {
  lima: 'leave in',
  papa: 'proper, a par, apart, the par',
  go: 'dollar',
  around: 'out and',
  cross: 'across',
  bound: 'by',
  line: 'one',
  runway: 'right way, wrong way, one way, around',
};

/** The same, by slot, for forms that mean something else outside that slot. */
const TYPE_MISHEARINGS = { cirrus: 'sierra, sierras, zero', piper: 'five or' };
const SLOT_MISHEARINGS = {
  type: TYPE_MISHEARINGS,
  prefix: {
    ...TYPE_MISHEARINGS,
    november: 'number, no, never mind, remember, member',
  },
  runway: { two: 'is' },
};

/** Police and old military alphabets, and words that learners substitute. */
const WRONG_CODE_WORDS = `able adam albert alpine apple baker beta boy bronco
  carol cat charles charlotte china dakota david dog easy edward elephant fox
  frank gamma george henry how ida igloo indigo item jack jig john julia julian
  julius king kite koala lemon lincoln lion love mary max mexico michael mickey
  monkey nan nancy nevada nora oboe ocean october omega orange paul peter queen
  robert roger romania romero sam sigma sugar tare thomas tom umbrella uncle
  unicorn union united universe university victoria victory vincent william
  xylophone yellow yoke young zebra zoo`;

const LETTER_NAMES = `a:ay b:bee b:be c:see c:sea c:cee d:dee f:ef f:eff g:gee
  h:aitch i:eye j:jay k:kay l:el m:em n:en o:oh p:pee p:pea q:queue q:cue r:are
  s:ess t:tee t:tea u:you v:vee w:double-u w:double-you x:ex y:why z:zee z:zed`;

/** Forms that are more often ordinary English than part of a callsign. */
const EVERYDAY_FORM_PATTERN = /^(a|i|be|are|you|why|how|roger|united)$/;

const SUBSTITUTE_COST = 2;
// A letter's name written as a word is often a syllable: "see" in Sierra.
const SYLLABLE_FORM_COST = 5;
const EVERYDAY_FORM_COST = 9;
const MISHEARING_COST = 4;

const listTable = (table, kind, cost, slotName) =>
  Object.entries(table).flatMap(([word, forms]) =>
    forms.split(', ').map(form => ({ form, word, kind, cost, slotName })),
  );

const createSubstitute = (form, letter, kind, cost = SUBSTITUTE_COST) => ({
  form,
  word: getCharacterWord(letter.toUpperCase()),
  kind,
  cost: EVERYDAY_FORM_PATTERN.test(form) ? EVERYDAY_FORM_COST : cost,
});

const listVariants = () => [
  ...listTable(HOMOPHONES, 'exact', 0),
  ...listTable(MISHEARINGS, 'near_miss', MISHEARING_COST),
  ...Object.entries(SLOT_MISHEARINGS).flatMap(([slotName, table]) =>
    listTable(table, 'near_miss', MISHEARING_COST, slotName),
  ),
  // The unit in "8kg" costs as much as the two letter names in "N8KG".
  { form: 'k g', word: 'kilo', kind: 'exact', cost: 2 * SUBSTITUTE_COST },
  // These kinds are ids in WORDINGS.
  { form: 'nine', word: 'niner', kind: 'nine', cost: 0 },
  { form: 'decimal', word: 'point', kind: 'decimal', cost: 0 },
  ...listTable({ zero: 'oh, o' }, 'oh', 1),
  ...WRONG_CODE_WORDS.split(/\s+/).map(form =>
    createSubstitute(form, form[0], 'wrong_code_word'),
  ),
  ...LETTER_WORDS.map(([letter]) =>
    createSubstitute(letter, letter, 'letter_name'),
  ),
  ...LETTER_NAMES.split(/\s+/).map(entry =>
    createSubstitute(
      entry.slice(2).replace('-', ' '),
      entry[0],
      'letter_name',
      SYLLABLE_FORM_COST,
    ),
  ),
];

/** Returns a Map from space-joined tokens to [{ word, kind, cost }]. */
export const getVariantsByForm = memoize(() => {
  const variantsByForm = new Map();
  for (const { form, ...variant } of listVariants()) {
    variantsByForm.set(form, [...(variantsByForm.get(form) ?? []), variant]);
  }
  return variantsByForm;
});
