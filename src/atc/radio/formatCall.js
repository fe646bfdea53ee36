import { capitalizeFirst } from '../../utils/format';
import { formatCallsign } from './callsigns';
import { PHRASES } from './phrases';
import { formatSlot } from './slotFormats';
import { parseTemplate } from './template';

const COMMA = { written: ',', spoken: ',' };

const hasSlotValues = (nodes, slots) => {
  const slotNodes = nodes.filter(node => node.type === 'slot');
  return (
    slotNodes.length > 0 &&
    slotNodes.every(node => slots[node.name] !== undefined)
  );
};

const formatNodes = (nodes, slots) =>
  nodes.flatMap(node => {
    switch (node.type) {
      case 'word':
        return { written: node.word, spoken: node.word };
      case 'comma':
        return COMMA;
      case 'slot':
        return node.name === 'callsign'
          ? slots.callsign
          : formatSlot(node.name, slots[node.name]);
      case 'alternatives':
        return formatNodes(node.branches[0], slots);
      case 'optional':
        return hasSlotValues(node.nodes, slots)
          ? formatNodes(node.nodes, slots)
          : [];
      default:
        return formatNodes(node.nodes, slots);
    }
  });

const joinFragments = (fragments, separator) => {
  const joinField = field =>
    fragments
      .map(fragment => fragment[field])
      .join(separator)
      .replace(/ ,/g, ',');
  return { written: joinField('written'), spoken: joinField('spoken') };
};

/**
 * Returns { written, spoken } for `template`. `slots.callsign`, where the
 * template has it, is a result of formatCallsign.
 */
export const formatTemplate = (template, slots = {}) =>
  joinFragments(formatNodes(parseTemplate(template), slots), ' ');

/**
 * Returns { written, spoken } for a whole transmission. `seat` is 'controller'
 * or 'pilot', `aircraft` is { callsign, type }, and each instruction is
 * { phrase, slots }. Unless a template positions the callsign, a controller
 * starts with it and a pilot ends with it.
 */
export const formatCall = ({
  seat,
  aircraft,
  callsignForm = 'abbreviated',
  instructions,
}) => {
  const callsign = formatCallsign(aircraft, callsignForm);
  const entries = instructions
    .map(({ phrase, slots }) => ({ template: PHRASES[phrase][seat], slots }))
    .filter(({ template }) => template);
  const fragments = entries.map(({ template, slots }) =>
    formatTemplate(template, { ...slots, callsign }),
  );
  if (!entries.some(({ template }) => template.includes('{callsign}'))) {
    fragments.splice(seat === 'pilot' ? fragments.length : 0, 0, callsign);
  }
  const { written, spoken } = joinFragments(fragments, ', ');
  return { written: capitalizeFirst(written), spoken: capitalizeFirst(spoken) };
};
