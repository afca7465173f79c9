import { measureScene, type SceneFeatures } from './sceneFeatures';
import { findSkyline } from './skyline';
import { type Color, createGrid, SKY } from './testing/images';

function measureBands(top: Color, ground: Color): SceneFeatures {
  const grid = createGrid([top, ground, ground, ground].map((color) => [color, color]));
  return measureScene(grid, findSkyline(grid));
}

test('a bright blue top is sky', () => {
  expect(measureBands(SKY, 60).brightSkyExtent).toBeCloseTo(Math.sqrt(1 / 4), 1);
});

test('a lamp-lit ceiling is not sky', () => {
  expect(measureBands([250, 235, 200], 60).brightSkyExtent).toBe(0);
});

test.each<[string, Color, number]>([
  ['green', [60, 130, 50], 1],
  ['grey', 90, 0],
])('measures the vegetation of %s ground', (_, ground, expected) => {
  expect(measureBands(SKY, ground).vegetationExtent).toBe(expected);
});
