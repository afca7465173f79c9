import { measureSkin } from './skinFeatures';
import { type Color, createGrid } from './testing/images';

const SAND: Color = [215, 175, 150];

test.each<[string, Color]>([
  ['light', [235, 190, 170]],
  ['dark', [95, 60, 45]],
])('an upright central region of %s skin is like a face', (_, skin) => {
  const grid = createGrid([
    [120, skin, 120],
    [120, skin, 120],
    [120, 120, 120],
  ]);
  expect(measureSkin(grid).faceLikeness).toBe(1);
});

test('a band of sand has skin colour but is not like a face', () => {
  const grid = createGrid([
    [120, 120, 120],
    [120, 120, 120],
    [SAND, SAND, SAND],
  ]);
  expect(measureSkin(grid)).toEqual({ skinExtent: Math.sqrt(0.5), faceLikeness: 0 });
});
