import { measureLayers } from './layerFeatures';
import { createGrid, SKY } from './testing/images';

const SKY_OVER_GROUND = createGrid([
  [SKY, SKY, SKY, SKY],
  [SKY, SKY, SKY, SKY],
  [60, 60, 60, 60],
  [60, 60, 60, 60],
]);

test.each([
  [0, 1],
  [90, 0],
])('level bands, measured at %i°, have a colour layering of %i', (angleDeg, expected) => {
  expect(measureLayers(SKY_OVER_GROUND, angleDeg).colorLayering).toBeCloseTo(expected);
});

test('blue above grey has a positive blue trend', () => {
  expect(measureLayers(SKY_OVER_GROUND, 0).blueTrend).toBeCloseTo(1);
});
