import { createProjection } from '../../../src/components/Radar/projection';

const bounds = { minX: -1, maxX: 1, minY: -1, maxY: 1 };
const size = { width: 400, height: 200 };

test('centers the bounds with north up, at one scale for both axes', () => {
  const { projectPoint } = createProjection({ bounds, ...size, padding: 10 });

  expect(projectPoint({ x: 1, y: 1 })).toEqual({ x: 290, y: 10 });
});

test('stretch fills the area on both axes', () => {
  const { projectPoint } = createProjection({ bounds, ...size, stretch: true });

  expect(projectPoint({ x: 1, y: -1 })).toEqual({ x: 400, y: 200 });
});

test('a heading follows the stretched track', () => {
  const projection = createProjection({ bounds, ...size, stretch: true });

  expect(projection.projectHeading(45)).toBeCloseTo(63.4, 1);
});
