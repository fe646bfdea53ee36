const TOKEN_PATTERN = /\{\w+\}|[[\]()<>|,]|[^\s[\]()<>|,]+/g;

const GROUP_TYPES = { '[': 'optional', '<': 'essential' };
const SEQUENCE_TERMINATORS = new Set([']', '>', ')', '|']);

const parseSequence = tokens => {
  const nodes = [];
  while (tokens.length > 0 && !SEQUENCE_TERMINATORS.has(tokens[0])) {
    nodes.push(parseNode(tokens));
  }
  return nodes;
};

const parseNode = tokens => {
  const token = tokens.shift();
  if (token === '[' || token === '<') {
    const nodes = parseSequence(tokens);
    tokens.shift();
    return { type: GROUP_TYPES[token], nodes };
  }
  if (token === '(') {
    const branches = [];
    do {
      branches.push(parseSequence(tokens));
    } while (tokens.shift() === '|');
    return { type: 'alternatives', branches };
  }
  if (token.startsWith('{')) {
    return { type: 'slot', name: token.slice(1, -1) };
  }
  return token === ',' ? { type: 'comma' } : { type: 'word', word: token };
};

const nodesByTemplate = new Map();

/**
 * Parses a phrase template into a list of nodes. The syntax is:
 *
 *   {runway}  a slot of SLOTS, or {callsign}
 *   [...]     optional; formatted only when it has slots and all have values
 *   (a|b)     accepted alternatives; the first is formatted
 *   <...>     the essential part of a readback
 */
export const parseTemplate = template => {
  if (!nodesByTemplate.has(template)) {
    nodesByTemplate.set(template, parseSequence(template.match(TOKEN_PATTERN)));
  }
  return nodesByTemplate.get(template);
};
