import { formatTemplate } from '../../radio/formatCall';
import { PHRASES } from '../../radio/phrases';
import { SELF_EVIDENT_SLOTS } from '../../radio/reader/grammar/templatePatterns';
import { getSlotSteps, listSteps } from '../../radio/reader/segments';
import { checkSlot, createCheck } from './checks';

/** Returns the slots that the taught wording of `nodes` cannot omit. */
const listMandatorySlots = nodes =>
  nodes.flatMap(node => {
    if (node.type === 'optional') {
      return [];
    }
    const children = node.nodes ?? node.branches?.[0];
    return children ? listMandatorySlots(children) : node.name ?? [];
  });

const isSlotRequired = (
  slotName,
  { clause, segments, isRequired },
  row,
  seat,
) => {
  if (seat === 'controller' && row.requiredSlots?.includes(slotName)) {
    return true;
  }
  const nodes = clause.nodes.filter(node =>
    clause.isEssential
      ? node.type === 'essential'
      : node.type !== 'alternatives' || segments.length === 0,
  );
  return isRequired && listMandatorySlots(nodes).includes(slotName);
};

/** Checks the slots that are required, and those that were said anyway. */
const checkSlots = (reading, { phrase, slots }, parts, seat) =>
  parts.flatMap(part =>
    part.clause.slotNames
      .filter(name => slots[name] !== undefined)
      .map(name =>
        checkSlot(
          reading,
          parts.flatMap(({ segments }) => segments),
          name,
          slots[name],
        ),
      )
      .filter(
        ({ key, steps }) =>
          steps.length > 0 || isSlotRequired(key, part, PHRASES[phrase], seat),
      ),
  );

const formatParts = (parts, slots) =>
  parts.map(({ clause }) => formatTemplate(clause.id, slots).spoken).join(', ');

const listTips = ({ phrase, slots }, parts, seat) => {
  const segments = parts.flatMap(part => part.segments);
  const words = listSteps(segments).map(({ word }) => word);
  const isSaid = name =>
    segments.some(segment => getSlotSteps(segment, name).length > 0);
  const { omissionTips = {} } = PHRASES[phrase];
  return [
    ...Object.keys(omissionTips)
      .filter(name => seat === 'controller' && !isSaid(name))
      .map(name => omissionTips[name]),
    ...SELF_EVIDENT_SLOTS.filter(
      name => isSaid(name) && !words.includes(name),
    ).map(name => `Say “${name}” before the number.`),
  ];
};

/** A row of a pilot's own call is one element, such as "Where you are". */
const checkLabeledRow = (reading, { phrase, slots }, parts, slotChecks) => {
  const { label } = PHRASES[phrase];
  const requiredParts = parts.filter(part => part.isRequired);
  return createCheck(reading, {
    key: 'instruction',
    label,
    expected: formatParts(requiredParts, slots),
    steps: listSteps(parts.flatMap(part => part.segments)),
    correct:
      requiredParts.every(part => part.isUnderstood) &&
      slotChecks.every(check => check.correct),
  });
};

/**
 * Returns { checks, tips } for one expected instruction. `parts` has one
 * { clause, isRequired, isUnderstood, segments } for each clause of its
 * template, with the segments that were heard for it.
 */
export const checkInstruction = (reading, instruction, parts, seat) => {
  const slotChecks = checkSlots(reading, instruction, parts, seat);
  const tips = listTips(instruction, parts, seat);
  if (PHRASES[instruction.phrase].label) {
    return {
      checks: [checkLabeledRow(reading, instruction, parts, slotChecks)],
      tips,
    };
  }
  const wordedParts = parts.filter(({ clause, isRequired, segments }) =>
    clause.isHead
      ? isRequired || segments.length > 0
      : isRequired && clause.slotNames.length === 0,
  );
  if (wordedParts.length === 0) {
    return { checks: slotChecks, tips };
  }
  const wordingCheck = createCheck(reading, {
    key: 'instruction',
    label: seat === 'pilot' ? 'Readback' : 'Instruction',
    expected: formatParts(wordedParts, instruction.slots),
    steps: listSteps(wordedParts.flatMap(part => part.segments.slice(0, 1))),
    correct: wordedParts.every(part => part.isUnderstood),
  });
  // The checks follow the taught order, in which the runway may come first.
  const leadingSlots = parts
    .slice(0, parts.indexOf(wordedParts[0]))
    .flatMap(({ clause }) => clause.slotNames);
  const leadingChecks = slotChecks.filter(({ key }) =>
    leadingSlots.includes(key),
  );
  return {
    checks: [
      ...leadingChecks,
      wordingCheck,
      ...slotChecks.slice(leadingChecks.length),
    ],
    tips,
  };
};
