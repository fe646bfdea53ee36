// A box is { x, y, width, height } in pixels, where x and y are its center.
// A slot is the offset from a symbol to the center of its tag.

const LEADER_LENGTH = 4;
// A tag moves only to a slot with this clearance, but stays until it has none.
// The difference keeps it from alternating between two slots.
const ENTRY_CLEARANCE = 3;
const GRID_STEP = { x: 16, y: 6 };

const DIAGONAL = [
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
];
const HORIZONTAL = [
  [1, 0],
  [-1, 0],
];
const VERTICAL = [
  [0, -1],
  [0, 1],
];

// A tag taller than its symbol would hide the east-west leg that it sat on.
const getDirections = ({ height, symbolSize }) =>
  height > symbolSize
    ? [...DIAGONAL, ...VERTICAL, ...HORIZONTAL]
    : [...HORIZONTAL, ...DIAGONAL, ...VERTICAL];

const getAdjacentSlots = ({ width, height, symbolSize }) =>
  getDirections({ height, symbolSize }).map(([signX, signY]) => ({
    offsetX: signX * ((symbolSize + width) / 2 + LEADER_LENGTH),
    offsetY: signY * ((symbolSize + height) / 2 + LEADER_LENGTH),
    isAdjacent: true,
  }));

const getSlotDistance = ({ offsetX, offsetY }) => Math.hypot(offsetX, offsetY);

/** Returns slots across the whole area, nearest first. */
const getGridSlots = (target, area) => {
  const slots = [];
  for (let x = target.width / 2; x < area.width; x += GRID_STEP.x) {
    for (let y = target.height / 2; y < area.height; y += GRID_STEP.y) {
      slots.push({ offsetX: x - target.x, offsetY: y - target.y });
    }
  }
  return slots.sort((a, b) => getSlotDistance(a) - getSlotDistance(b));
};

const createTag = ({ x, y, width, height }, slot) => ({
  slot,
  x: x + slot.offsetX,
  y: y + slot.offsetY,
  width,
  height,
});

/** Returns the distance between two boxes, negative when they overlap. */
const getGap = (first, second) =>
  Math.max(
    Math.abs(first.x - second.x) - (first.width + second.width) / 2,
    Math.abs(first.y - second.y) - (first.height + second.height) / 2,
  );

const getEdgeGap = (box, area) =>
  Math.min(
    Math.min(box.x, area.width - box.x) - box.width / 2,
    Math.min(box.y, area.height - box.y) - box.height / 2,
  );

/**
 * Positions a tag for each target so that it covers no tag, symbol or reserved
 * box, and stays inside `area` ({ width, height, reservedBoxes }). A target is
 * { id, x, y, symbolSize } plus, if it has a tag, the tag's `width` and
 * `height`. Returns a Map from id to the tag's box and slot; pass it back as
 * `previousTags`. A tag that fits nowhere is omitted.
 */
export const layOutTags = (targets, area, previousTags = new Map()) => {
  const tags = new Map();
  const symbols = targets.map(({ x, y, symbolSize }) => ({
    x,
    y,
    width: symbolSize,
    height: symbolSize,
  }));

  const assignFirstFreeSlot = (target, slots, clearance) => {
    const obstacles = [
      ...area.reservedBoxes,
      ...symbols,
      ...tags.values(),
    ].filter(box => box !== tags.get(target.id));
    const isFree = tag =>
      getEdgeGap(tag, area) >= clearance &&
      obstacles.every(obstacle => getGap(tag, obstacle) >= clearance);
    const freeSlot = slots.find(slot => isFree(createTag(target, slot)));
    if (freeSlot) {
      tags.set(target.id, createTag(target, freeSlot));
    }
  };

  const taggedTargets = targets.filter(({ width }) => width > 0);
  for (const target of taggedTargets.filter(({ id }) => previousTags.has(id))) {
    assignFirstFreeSlot(target, [previousTags.get(target.id).slot], 0);
  }
  for (const target of taggedTargets) {
    if (!tags.get(target.id)?.slot.isAdjacent) {
      assignFirstFreeSlot(target, getAdjacentSlots(target), ENTRY_CLEARANCE);
    }
    for (const clearance of [ENTRY_CLEARANCE, 0]) {
      if (!tags.has(target.id)) {
        assignFirstFreeSlot(target, getGridSlots(target, area), clearance);
      }
    }
  }
  return tags;
};
