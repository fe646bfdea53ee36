import fc from 'fast-check';
import { layOutTags } from '../../../src/components/Radar/tagLayout';

const SYMBOL_SIZE = 16;
// The smallest radar and ground diagram, on a 360 by 640 screen.
const RADAR = {
  area: {
    width: 360,
    height: 138,
    reservedBoxes: [{ x: 95, y: 69, width: 36, height: 42 }],
  },
  tagWidths: [52, 94],
  tagHeight: 24,
};
const GROUND = {
  area: {
    width: 360,
    height: 74,
    reservedBoxes: [{ x: 340, y: 37, width: 40, height: 74 }],
  },
  tagWidths: [40, 94],
  tagHeight: 12,
};

const createTarget = (id, x, y, width = 52, height = 24) => ({
  id,
  x,
  y,
  width,
  height,
  symbolSize: SYMBOL_SIZE,
});

// Six targets, from one cluster to the whole area.
const arbitraryTargets = ({ area, tagWidths, tagHeight }) =>
  fc.constantFrom(10, 60, area.width).chain(spread => {
    const arbitraryCoordinate = size =>
      fc.integer({ min: 8, max: Math.min(8 + spread, size - 8) });
    const arbitraryTarget = fc.tuple(
      arbitraryCoordinate(area.width),
      arbitraryCoordinate(area.height),
      fc.constantFrom(...tagWidths),
      fc.constant(tagHeight),
    );
    return fc
      .array(arbitraryTarget, { minLength: 6, maxLength: 6 })
      .map(rows => rows.map((row, id) => createTarget(id, ...row)));
  });

const hasOverlap = (first, second) =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2;

describe.each([
  ['radar', RADAR],
  ['ground diagram', GROUND],
])('six targets on the %s', (_, scope) => {
  const assertProperty = isValid =>
    fc.assert(
      fc.property(
        arbitraryTargets(scope),
        arbitraryTargets(scope),
        (previousTargets, targets) => {
          const previousTags = layOutTags(previousTargets, scope.area);
          const tags = layOutTags(targets, scope.area, previousTags);
          return isValid([...tags.values()], targets);
        },
      ),
      { numRuns: 30 },
    );

  test('each get a tag', () => {
    assertProperty(tags => tags.length === 6);
  });

  test('have no tag that covers another', () => {
    assertProperty(tags =>
      tags.every(tag =>
        tags.every(other => other === tag || !hasOverlap(tag, other)),
      ),
    );
  });

  test('have no tag that covers a symbol', () => {
    const size = { width: SYMBOL_SIZE, height: SYMBOL_SIZE };
    assertProperty((tags, targets) =>
      tags.every(tag =>
        targets.every(target => !hasOverlap(tag, { ...target, ...size })),
      ),
    );
  });

  test('have no tag that covers the runway labels', () => {
    const [labelsBox] = scope.area.reservedBoxes;
    assertProperty(tags => tags.every(tag => !hasOverlap(tag, labelsBox)));
  });

  test('have every tag inside the area', () => {
    assertProperty(tags =>
      tags.every(
        ({ x, y, width, height }) =>
          Math.min(x, scope.area.width - x) >= width / 2 &&
          Math.min(y, scope.area.height - y) >= height / 2,
      ),
    );
  });
});

test('a tag keeps its slot when a preferred one becomes free', () => {
  const target = createTarget('first', 200, 70);
  const blocker = createTarget('blocker', 240, 45);
  const previousTags = layOutTags([target, blocker], RADAR.area);

  const tags = layOutTags([target], RADAR.area, previousTags);

  expect(tags.get('first')).toEqual(previousTags.get('first'));
  expect(tags).not.toEqual(layOutTags([target], RADAR.area));
});

test('tags do not alternate while targets move back and forth by a pixel', () => {
  const moveTargets = targets =>
    targets.map(target => ({ ...target, x: target.x + (target.id % 2) }));
  const getSlots = tags =>
    Object.fromEntries([...tags].map(([id, { slot }]) => [id, slot]));
  fc.assert(
    fc.property(arbitraryTargets(RADAR), targets => {
      const layouts = [];
      for (let frame = 0; frame < 10; frame++) {
        const frameTargets = frame % 2 ? moveTargets(targets) : targets;
        layouts.push(layOutTags(frameTargets, RADAR.area, layouts.at(-1)));
      }
      expect(getSlots(layouts.at(-1))).toEqual(getSlots(layouts.at(-2)));
    }),
  );
});
