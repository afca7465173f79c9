import { getContainedSize, getOverlayLine, getStraighteningScale } from './geometry';

const SIZE = { width: 400, height: 300 };

test('the overlay line passes through the centre', () => {
  const { start, end } = getOverlayLine(SIZE, 12);

  expect((start.x + end.x) / 2).toBeCloseTo(200);
  expect((start.y + end.y) / 2).toBeCloseTo(150);
});

test('a positive angle raises the right end of the overlay line', () => {
  const { start, end } = getOverlayLine(SIZE, 45);

  expect((end.y - start.y) / (end.x - start.x)).toBeCloseTo(-1);
});

test('a contained size keeps the aspect ratio', () => {
  expect(getContainedSize(SIZE, { width: 1000, height: 150 })).toEqual({ width: 200, height: 150 });
});

test('a level photo needs no enlargement', () => {
  expect(getStraighteningScale(SIZE, 0)).toBe(1);
});

test('a square tilted by 45° is enlarged by the square root of 2', () => {
  expect(getStraighteningScale({ width: 100, height: 100 }, -45)).toBeCloseTo(Math.SQRT2);
});
