import { getCharacterEntry } from '../radio/alphabet';
import { PHRASES } from '../radio/phrases';
import { SLOTS } from '../radio/slots';
import { getStatAccuracy, MASTERY_ACCURACY } from './statistics';

const WEAKEST_ELEMENT_COUNT = 3;

const NON_SLOT_LABELS = {
  prefix: 'Prefix',
  callsign: 'Callsign',
  instruction: 'Instruction',
};

/** Returns undefined for a stored key that this release does not define. */
const getElementLabel = key => {
  const [kind, value] = key.split(':');
  if (value === undefined) {
    return SLOTS[key]?.label ?? NON_SLOT_LABELS[key];
  }
  switch (kind) {
    case 'letter':
      return getCharacterEntry(value)?.word;
    case 'digit':
      return `Number ${value}`;
    case 'clock':
      return `${value} o’clock`;
    default:
      return PHRASES[value]?.title;
  }
};

// Laplace smoothing ranks 2 correct of 10 as weaker than 0 of 1.
const estimateAccuracy = stat => (stat.correct + 1) / (stat.attempts + 2);

/** Returns up to three elements of `mode` below mastery, weakest first. */
export const getWeakestElements = (progress, mode) =>
  Object.entries(progress.elementStats[mode] ?? {})
    .filter(([, stat]) => getStatAccuracy(stat) < MASTERY_ACCURACY)
    .sort(
      ([, first], [, second]) =>
        estimateAccuracy(first) - estimateAccuracy(second),
    )
    .map(([key, stat]) => ({
      key,
      label: getElementLabel(key),
      accuracy: getStatAccuracy(stat),
    }))
    .filter(element => element.label)
    .slice(0, WEAKEST_ELEMENT_COUNT);
