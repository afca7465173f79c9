import { createCellGrid } from './cellGrid';
import { findSkyline } from './skyline';
import { blendAtEdge, createGrid, createTiltedImage, toStrips } from './testing/images';

test('follows the boundary between sky and ground', () => {
  const grid = createGrid([
    [220, 220, 220, 220],
    [220, 220, 220, 220],
    [220, 130, 220, 220],
    [130, 40, 130, 220],
    [40, 40, 40, 130],
    [40, 40, 40, 40],
    [40, 40, 40, 40],
  ]);
  expect(findSkyline(grid).rows).toEqual([3, 2, 3, 4]);
});

test('a tower at one end barely tilts the trend', () => {
  const image = createTiltedImage(10, (x, y) =>
    blendAtEdge(220, 40, x > 100 && x < 130 ? y + 50 : y),
  );
  const { angleDeg } = findSkyline(createCellGrid(toStrips(image)));
  expect(Math.abs(angleDeg - 10)).toBeLessThan(1);
});
