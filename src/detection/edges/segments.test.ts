import { findSegments } from './segments';

const OPTIONS = { maxShiftPx: 3, minPointCount: 3 };

/** Each argument lists the y of one edge in consecutive scanlines, 4 px apart. */
function createScanlines(...edges: number[][]) {
  return edges[0].map((_, index) =>
    edges.map((ys) => ({ x: 4 * index, y: ys[index], contrast: 9 })),
  );
}

test('fits a straight edge', () => {
  expect(findSegments(createScanlines([1, 2, 3, 4]), OPTIONS)).toMatchObject([
    { slope: 0.25, intercept: 1, centerX: 6, residualPx: 0 },
  ]);
});

test('keeps two close edges apart', () => {
  const segments = findSegments(createScanlines([0, 0, 0], [2, 2, 2]), OPTIONS);
  expect(segments.map(({ intercept }) => intercept)).toEqual([0, 2]);
});

test('ends an edge at a jump, and lists the longer part first', () => {
  const segments = findSegments(createScanlines([0, 0, 0, 9, 9, 9, 9]), OPTIONS);
  expect(segments.map(({ lengthPx }) => lengthPx)).toEqual([16, 12]);
});

test('does not link points of opposite polarity', () => {
  const scanlines = createScanlines([0, 0, 0]);
  scanlines[1][0].contrast = -9;
  expect(findSegments(scanlines, OPTIONS)).toEqual([]);
});
