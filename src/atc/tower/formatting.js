import { capitalizeFirst } from '../../utils/format';
import { formatCallsign } from '../radio/callsigns';
import { formatCall, formatTemplate } from '../radio/formatCall';
import { PHRASES } from '../radio/phrases';
import { parseTemplate } from '../radio/template';
import { hasSimilarCallsign } from './similarCallsigns';

// JO 7110.65 2-4-15: similar callsigns are never abbreviated.
const getCallsignForm = (shift, aircraft, mayAbbreviate) =>
  mayAbbreviate && !hasSimilarCallsign(shift, aircraft)
    ? 'abbreviated'
    : 'full';

// The reader accepts half miles, but the standard wording has whole ones.
const hasSlotValue = (name, value) =>
  name === 'distance'
    ? Number.isInteger(value)
    : name === 'callsign' || value !== undefined;

const hasRequiredSlots = (nodes, slots) =>
  nodes.every(node => {
    switch (node.type) {
      case 'essential':
        return hasRequiredSlots(node.nodes, slots);
      case 'alternatives':
        return hasRequiredSlots(node.branches[0], slots);
      case 'slot':
        return hasSlotValue(node.name, slots[node.name]);
      default:
        return true;
    }
  });

/** True if `seat` has a template for the instruction, and its slots fill it. */
export const canFormatInstruction = (seat, { phrase, slots }) => {
  const template = PHRASES[phrase][seat];
  return template !== null && hasRequiredSlots(parseTemplate(template), slots);
};

/**
 * Returns the model wording of `instructions` as { written, spoken }. One that
 * corrects a readback has "negative" after the callsign.
 */
export const formatControllerCall = (
  shift,
  aircraft,
  instructions,
  overrides,
) => {
  const { written, spoken } = formatCall({
    seat: 'controller',
    aircraft,
    callsignForm: getCallsignForm(shift, aircraft, aircraft.isContacted),
    facility: aircraft.isContacted ? undefined : 'Tower',
    instructions,
    ...overrides,
  });
  const separator = instructions[0].isCorrection ? ', negative, ' : ', ';
  return {
    written: written.replace(', ', separator),
    spoken: spoken.replace(', ', separator),
  };
};

export const formatReadback = (shift, aircraft, instructions) =>
  formatCall({
    seat: 'pilot',
    aircraft,
    callsignForm: getCallsignForm(shift, aircraft, aircraft.isAbbreviated),
    instructions,
  });

/** Formats a pilot's `template`, which positions {callsign} itself. */
export const formatPilotCall = (shift, aircraft, template, slots) => {
  const form = getCallsignForm(shift, aircraft, aircraft.isAbbreviated);
  const { written, spoken } = formatTemplate(template, {
    ...slots,
    callsign: formatCallsign(aircraft, form),
  });
  return { written: capitalizeFirst(written), spoken: capitalizeFirst(spoken) };
};
