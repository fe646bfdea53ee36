import { capitalizeFirst } from '../../utils/format';
import { formatCallsign } from './callsigns';
import { PHRASES } from './phrases';
import { formatSlot, formatWords } from './slotFormats';
import { SLOTS } from './slots';
import { parseTemplate } from './template';

const COMMA = formatWords(',');

const LABELS_BY_FIRST_WORD = new Map([
  ['runway', 'Runway'],
  ['via', 'Route'],
  ['wind', 'Wind'],
  ['traffic', 'Traffic'],
]);

const DEFAULT_LABELS = { controller: 'Instruction', pilot: 'Readback' };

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
        return formatWords(node.word);
      case 'comma':
        return COMMA;
      case 'slot':
        return {
          slot: node.name,
          ...(node.name === 'callsign'
            ? slots.callsign
            : formatSlot(node.name, slots[node.name])),
        };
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

export const joinFragments = fragments => {
  const joinField = field =>
    fragments
      .map(fragment => fragment[field])
      .join(' ')
      .replace(/ ,/g, ',');
  return { written: joinField('written'), spoken: joinField('spoken') };
};

/**
 * Returns { written, spoken } for `template`. `slots.callsign`, where the
 * template has it, is a result of formatCallsign.
 */
export const formatTemplate = (template, slots = {}) =>
  joinFragments(formatNodes(parseTemplate(template), slots));

/**
 * Returns the words, commas and slot values of a call, in order. Each fragment
 * is { written, spoken, phrase?, slot? }.
 */
export const getCallFragments = ({
  seat,
  aircraft,
  callsignForm = 'abbreviated',
  facility,
  instructions,
}) => {
  const callsign = {
    slot: 'callsign',
    ...formatCallsign(aircraft, callsignForm),
  };
  const groups = instructions
    .filter(({ phrase }) => PHRASES[phrase][seat])
    .map(({ phrase, slots }) =>
      formatNodes(parseTemplate(PHRASES[phrase][seat]), {
        ...slots,
        callsign,
      }).map(fragment => ({ ...fragment, phrase })),
    );
  if (facility) {
    groups.unshift([
      { ...formatWords(`Niner ${facility}`), label: 'Who you are' },
    ]);
  }
  if (!groups.flat().some(({ slot }) => slot === 'callsign')) {
    groups.splice(seat === 'pilot' ? groups.length : 0, 0, [callsign]);
  }
  return groups.flatMap(group => [COMMA, ...group]).slice(1);
};

/**
 * Returns { written, spoken } for a whole transmission. `call.seat` is
 * 'controller' or 'pilot', `call.aircraft` is { callsign, type }, and each of
 * `call.instructions` is { phrase, slots }. Unless a template positions the
 * callsign, a controller starts with it and a pilot ends with it.
 * `call.facility` ('Tower' or 'Ground') identifies a controller on first contact.
 */
export const formatCall = call => {
  const { written, spoken } = joinFragments(getCallFragments(call));
  return { written: capitalizeFirst(written), spoken: capitalizeFirst(spoken) };
};

const splitClauses = fragments => {
  const clauses = [[]];
  for (const fragment of fragments) {
    if (fragment.written === COMMA.written) {
      clauses.push([]);
    } else {
      clauses.at(-1).push(fragment);
    }
  }
  return clauses;
};

const getClauseLabel = (clause, seat) => {
  const [{ label, phrase, slot, written }] = clause;
  if (slot === 'callsign') {
    return phrase === 'call_facility' ? 'Who you are' : 'Callsign';
  }
  const slotLabel =
    seat === 'controller' && clause.length === 1
      ? SLOTS[slot]?.label
      : undefined;
  return (
    label ??
    PHRASES[phrase].label ??
    slotLabel ??
    LABELS_BY_FIRST_WORD.get(written) ??
    DEFAULT_LABELS[seat]
  );
};

/** Returns a call as [{ label, spoken }]; adjacent labels are distinct. */
export const formatCallParts = call => {
  const parts = [];
  for (const clause of splitClauses(getCallFragments(call))) {
    const label = getClauseLabel(clause, call.seat);
    const { spoken } = joinFragments(clause);
    if (parts.at(-1)?.label === label) {
      parts.at(-1).spoken += `, ${spoken}`;
    } else {
      parts.push({ label, spoken });
    }
  }
  return parts;
};
