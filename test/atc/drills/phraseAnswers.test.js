import fc from 'fast-check';
import { phraseDrill } from '../../../src/atc/drills/phraseDrill';
import {
  getCallFragments,
  joinFragments,
} from '../../../src/atc/radio/formatCall';
import { PHRASES } from '../../../src/atc/radio/phrases';
import { parseTemplate } from '../../../src/atc/radio/template';
import { gradeText } from './drillHelpers';
import { createAllItems } from './phraseItems';

const collectRequiredSlots = (nodes, isRequired) =>
  nodes.flatMap(node => {
    switch (node.type) {
      case 'slot':
        return isRequired ? [node.name] : [];
      case 'essential':
        return collectRequiredSlots(node.nodes, true);
      case 'alternatives':
        return collectRequiredSlots(node.branches[0], isRequired);
      default:
        return [];
    }
  });

const isRequiredSlot = ({ slot, phrase }, seat) => {
  if (!slot || slot === 'callsign') {
    return slot === 'callsign';
  }
  const { [seat]: template, requiredSlots = [] } = PHRASES[phrase];
  const isController = seat === 'controller';
  return (
    (isController && requiredSlots.includes(slot)) ||
    collectRequiredSlots(parseTemplate(template), isController).includes(slot)
  );
};

/**
 * Returns { slot, rowLabel, text } for the model answer without each required
 * slot. In a pilot's own call, `rowLabel` names the element that holds the slot.
 */
const createOmissions = ({ call }) => {
  const fragments = getCallFragments(call);
  return fragments
    .filter(fragment => isRequiredSlot(fragment, call.seat))
    .map(omitted => ({
      slot: omitted.slot,
      rowLabel: PHRASES[omitted.phrase]?.label,
      text: joinFragments(fragments.filter(fragment => fragment !== omitted))
        .spoken,
    }));
};

const assertNoFailures = (findFailures, numRuns) =>
  fc.assert(
    fc.property(fc.noShrink(fc.integer()), seed => {
      expect(createAllItems(seed).flatMap(findFailures)).toEqual([]);
    }),
    { numRuns },
  );

test.each(['spoken', 'written'])(
  'every %s model answer passes in strict',
  form => {
    assertNoFailures(item => {
      const text = phraseDrill.getModelAnswer(item)[form];
      const { correct, feedback } = gradeText(
        phraseDrill,
        item,
        text,
        'strict',
      );
      return correct ? [] : { text, feedback };
    }, 6);
  },
);

test('leaving out a required slot fails and names that slot', () => {
  assertNoFailures(
    item =>
      createOmissions(item).filter(({ slot, rowLabel, text }) => {
        const { correct, elements } = gradeText(phraseDrill, item, text);
        return (
          correct ||
          !elements.some(
            element =>
              (element.key === slot || element.label === rowLabel) &&
              !element.correct,
          )
        );
      }),
    4,
  );
});
