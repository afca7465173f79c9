import { measureOrientation } from './orientation';
import { createGrid } from './testing/images';

test('contours that rise to the right have a positive angle', () => {
  const grid = createGrid([
    [10, 20, 30],
    [20, 30, 40],
    [30, 40, 50],
  ]);
  expect(measureOrientation(grid).angleDeg).toBeCloseTo(45);
});

test('contours around a spot have no coherence', () => {
  const grid = createGrid([
    [0, 0, 0, 0],
    [0, 90, 90, 0],
    [0, 90, 90, 0],
    [0, 0, 0, 0],
  ]);
  expect(measureOrientation(grid).coherence).toBeCloseTo(0);
});
