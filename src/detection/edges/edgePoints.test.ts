import { STRIP_WIDTH_PX } from '../image/strips';
import { createBlockImage, toStrips } from '../testing/images';
import { type EdgePoint, findEdgePoints } from './edgePoints';

/** Returns the points of a one-strip image with the given levels from top to bottom. */
function findPoints(levels: number[]): EdgePoint[] {
  const rows = levels.map((level) => Array(STRIP_WIDTH_PX).fill(level));
  return findEdgePoints(toStrips(createBlockImage(rows, 1))).flat();
}

test('finds a step between two rows, with its sign and size', () => {
  expect(findPoints([90, 90, 90, 90, 90, 10, 10, 10, 10, 10])).toMatchObject([
    { y: 0, contrast: -80 },
  ]);
});

test('locates an edge inside a row', () => {
  expect(findPoints([90, 90, 90, 90, 90, 50, 10, 10, 10, 10])).toMatchObject([{ y: 0.5 }]);
});

test('ignores a step of one level', () => {
  expect(findPoints([90, 90, 90, 90, 90, 91, 91, 91, 91, 91])).toEqual([]);
});

test('lowers the sky visibility below a strong edge', () => {
  const points = findPoints([200, 200, 200, 200, 200, 114, 114, 114, 114, 114, 0, 0, 0, 0, 0]);
  expect(points.map(({ skyVisibility }) => skyVisibility)).toEqual([1, 0.2]);
});
