import { EdgeMap } from './edgeMap';
import type { EdgePoint } from './edgePoints';

function createPoint(x: number, y: number, contrast = 50): EdgePoint {
  return { x, y, contrast, saliency: 1, smoothnessAbove: 1, skyVisibility: 1 };
}

test.each([
  [-1, 0],
  [1, 0],
  [2, 3],
  [6, undefined],
])('the nearest point within 2 px of y = %d is at %s', (y, expectedY) => {
  const edgeMap = new EdgeMap([[createPoint(0, 0), createPoint(0, 3)]]);
  expect(edgeMap.findNearestPoint(0, y, 2)?.y).toBe(expectedY);
});

test('three collinear points have no curvature', () => {
  const edgeMap = new EdgeMap([[createPoint(-4, 4)], [createPoint(0, 0)], [createPoint(4, -4)]]);
  expect(edgeMap.measureCurvature(1, createPoint(0, 0))).toBe(0);
});

test.each([
  ['a corner', createPoint(4, 3)],
  ['a change of polarity', createPoint(4, 0, -50)],
])('%s has no measurable curvature', (_, rightPoint) => {
  const edgeMap = new EdgeMap([[createPoint(-4, 0)], [createPoint(0, 0)], [rightPoint]]);
  expect(edgeMap.measureCurvature(1, createPoint(0, 0))).toBeNull();
});
