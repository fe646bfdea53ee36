// A box is { x, y, width, height } in pixels, where x and y are its center.

const LEADER_LENGTH = 5;
// A tag moves only to a slot with this clearance, but stays until it has none.
// The difference keeps it from alternating between two slots.
const ENTRY_CLEARANCE = 4;
const MAX_COLUMN = 5;
const MAX_ROW = 5;

const createRange = limit =>
  Array.from({ length: 2 * limit + 1 }, (_, index) => index - limit);

// Slots are cells of a tag-sized grid around the symbol. The diagonals come
// first because they stay off the east-west legs that most aircraft fly.
const ADJACENT_SLOTS = [
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
  [0, -1],
  [0, 1],
  [1, 0],
  [-1, 0],
];

const getSlotDistance = ([column, row]) => Math.hypot(2 * column, row);

const ALL_SLOTS = [
  ...ADJACENT_SLOTS,
  ...createRange(MAX_COLUMN)
    .flatMap(column => createRange(MAX_ROW).map(row => [column, row]))
    .filter(slot => slot.some(index => Math.abs(index) > 1))
    .sort((first, second) => getSlotDistance(first) - getSlotDistance(second)),
];

const getAxisOffset = (index, tagSize, symbolSize) =>
  Math.sign(index) *
  (symbolSize / 2 +
    LEADER_LENGTH +
    tagSize / 2 +
    (Math.abs(index) - 1) * (tagSize + LEADER_LENGTH));

const createTag = ({ x, y, width, height, symbolSize }, slot) => {
  const offsetX = getAxisOffset(slot[0], width, symbolSize);
  const offsetY = getAxisOffset(slot[1], height, symbolSize);
  return {
    slot,
    offsetX,
    offsetY,
    x: x + offsetX,
    y: y + offsetY,
    width,
    height,
  };
};

/** Returns the distance between two boxes, negative when they overlap. */
const getGap = (first, second) =>
  Math.max(
    Math.abs(first.x - second.x) - (first.width + second.width) / 2,
    Math.abs(first.y - second.y) - (first.height + second.height) / 2,
  );

const getClearance = (tag, obstacles, { width, height }) =>
  Math.min(
    Math.min(tag.x, width - tag.x) - tag.width / 2,
    Math.min(tag.y, height - tag.y) - tag.height / 2,
    ...obstacles.map(obstacle => getGap(tag, obstacle)),
  );

/**
 * Positions a tag for each target so that it covers no other tag or symbol and
 * stays inside `area` ({ width, height }). A target is { id, x, y, symbolSize }
 * plus, if it has a tag, its `width` and `height`. Returns a Map from id to the tag's box,
 * slot and offset from the symbol; pass it back as `previousTags`. A target
 * with no free slot has no entry.
 */
export const layOutTags = (targets, area, previousTags = new Map()) => {
  const tags = new Map();
  const symbols = targets.map(({ x, y, symbolSize }) => ({
    x,
    y,
    width: symbolSize,
    height: symbolSize,
  }));

  const assignSlot = (target, slots, minClearance) => {
    const currentTag = tags.get(target.id);
    const obstacles = [...symbols, ...tags.values()].filter(
      box => box !== currentTag,
    );
    const freeSlot = slots.find(
      slot =>
        getClearance(createTag(target, slot), obstacles, area) >= minClearance,
    );
    if (freeSlot) {
      tags.set(target.id, createTag(target, freeSlot));
    }
  };

  const taggedTargets = targets.filter(({ width }) => width > 0);
  for (const target of taggedTargets.filter(({ id }) => previousTags.has(id))) {
    assignSlot(target, [previousTags.get(target.id).slot], 0);
  }
  for (const target of taggedTargets) {
    if (!ADJACENT_SLOTS.includes(tags.get(target.id)?.slot)) {
      assignSlot(target, ADJACENT_SLOTS, ENTRY_CLEARANCE);
    }
    if (!tags.has(target.id)) {
      assignSlot(target, ALL_SLOTS, ENTRY_CLEARANCE);
    }
    if (!tags.has(target.id)) {
      assignSlot(target, ALL_SLOTS, 0);
    }
  }
  return tags;
};
