import type { Segment } from '../edges/segments';
import { blendAtEdge, type Color, createImage } from '../testing/images';
import { findVerticalSegments } from './verticalSegments';

function findSegments(getColor: (x: number, y: number) => Color): Segment[] {
  return findVerticalSegments(createImage(getColor, { width: 42, height: 42 }));
}

test('measures a leaning edge', () => {
  expect(findSegments((x, y) => blendAtEdge(200, 50, x - 3 - 0.25 * y))).toMatchObject([
    { slope: expect.closeTo(0.25), intercept: expect.closeTo(3, 1) },
  ]);
});

test('splits an edge at a corner', () => {
  const segments = findSegments((x, y) => blendAtEdge(200, 50, x - 0.5 * Math.abs(y)));
  const slopes = segments.map(({ slope }) => slope).sort((first, second) => first - second);
  expect(slopes).toEqual([expect.closeTo(-0.5), expect.closeTo(0.5)]);
});

test('finds both sides of a thin pole', () => {
  expect(findSegments((x) => (Math.abs(x) < 1 ? 20 : 200))).toMatchObject([
    { lengthPx: 42 },
    { lengthPx: 42 },
  ]);
});

test('ignores an edge shorter than 12 px', () => {
  expect(findSegments((x, y) => (x > 0 && Math.abs(y) < 4 ? 20 : 200))).toEqual([]);
});
