import { PHRASES } from '../../phrases';
import { parseTemplate } from '../../template';
import { memoize } from '../memoize';

const getChildren = node => node.nodes ?? node.branches?.flat() ?? [];

const flattenNodes = nodes =>
  nodes.flatMap(node => [node, ...flattenNodes(getChildren(node))]);

const isSeparator = node => node.type === 'comma' || node.name === 'callsign';

/** Tells whether speakers move `node` independently of the words around it. */
const isMovable = node =>
  node.type === 'optional'
    ? flattenNodes(node.nodes).some(({ type }) =>
        ['slot', 'comma'].includes(type),
      )
    : node.type === 'essential' &&
      node.nodes[1]?.name === 'runway' &&
      node.nodes[0].type === 'word';

const serializeNodes = nodes =>
  nodes
    .map(node => {
      switch (node.type) {
        case 'slot':
          return `{${node.name}}`;
        case 'alternatives':
          return `(${node.branches.map(serializeNodes).join('|')})`;
        case 'optional':
          return `[${serializeNodes(node.nodes)}]`;
        case 'essential':
          return serializeNodes(node.nodes);
        default:
          return node.word ?? ',';
      }
    })
    .join(' ');

const createClause = (nodes, isOptional) => {
  const allNodes = flattenNodes(nodes);
  return {
    id: serializeNodes(nodes),
    kind: 'phrase',
    nodes,
    slotNames: [...new Set(allNodes.flatMap(node => node.name ?? []))],
    isOptional: isOptional || nodes.every(node => node.type === 'optional'),
    isEssential: allNodes.some(node => node.type === 'essential'),
  };
};

const splitNodes = (nodes, isOptional) => {
  const clauses = [];
  let pendingNodes = [];
  const flushClause = () => {
    if (pendingNodes.length > 0) {
      clauses.push(createClause(pendingNodes, isOptional));
      pendingNodes = [];
    }
  };
  nodes.forEach((node, index) => {
    // An optional group between required words ("traffic [{type}] on final")
    // stays in place.
    const isEmbedded =
      pendingNodes.length > 0 &&
      ['word', 'slot', 'alternatives'].includes(nodes[index + 1]?.type);
    if (isSeparator(node)) {
      flushClause();
    } else if (!isMovable(node) || isEmbedded) {
      pendingNodes.push(node);
    } else if (node.type === 'optional') {
      flushClause();
      clauses.push(...splitNodes(node.nodes, true));
    } else {
      flushClause();
      clauses.push(createClause([node], isOptional));
    }
  });
  flushClause();
  return clauses;
};

/** Counts the words of the taught wording that are specific to a phrase. */
export const countKeywords = nodes =>
  nodes.reduce((count, node) => {
    if (node.type === 'word') {
      return count + (node.word === 'runway' ? 0.5 : 1);
    }
    const children = node.branches?.[0] ?? node.nodes ?? [];
    return node.type === 'optional' ? count : count + countKeywords(children);
  }, 0);

/**
 * Splits a template into clauses, which may be spoken in any order. A clause's
 * `id` is its own template, so phrases can share a clause. The required clause
 * with the most keywords has `isHead`, and identifies the phrase.
 */
export const splitTemplate = memoize(template => {
  const clauses = splitNodes(parseTemplate(template), false);
  const head = clauses
    .filter(clause => !clause.isOptional)
    .reduce((best, clause) =>
      countKeywords(clause.nodes) >= countKeywords(best.nodes) ? clause : best,
    );
  return clauses.map(clause => ({ ...clause, isHead: clause === head }));
});

export const getPhraseClauses = (phrase, seat) =>
  PHRASES[phrase][seat] ? splitTemplate(PHRASES[phrase][seat]) : [];

/** Returns the distinct clauses of a seat. A head has its `phrase` id. */
export const listSeatClauses = seat => {
  const clausesById = new Map();
  for (const phrase of Object.keys(PHRASES)) {
    for (const clause of getPhraseClauses(phrase, seat)) {
      if (!clausesById.get(clause.id)?.isHead) {
        clausesById.set(
          clause.id,
          clause.isHead ? { ...clause, phrase } : clause,
        );
      }
    }
  }
  return [...clausesById.values()];
};
