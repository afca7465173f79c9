/** In luma a row. Sky and calm water change more slowly than this. */
const MIN_EDGE_STEP = 5;

/** Returns the mean luma of `columnCount` pixels from (`x`, `y`) to the right. */
export function readLuma({ data, width }, x, y, columnCount = 1) {
  let sum = 0;
  for (let column = x; column < x + columnCount; column++) {
    const offset = 4 * (y * width + column);
    sum += 0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2];
  }
  return sum / columnCount;
}

/** Returns the offset from the middle row of the edge in 12 columns from `x`, or Infinity. */
export function measureHorizonOffset(image, x) {
  const offsets = Array.from({ length: 13 }, (_, index) => index - 6);
  const steps = offsets.map((offset) => {
    const y = image.height / 2 + offset;
    return Math.abs(readLuma(image, x, y, 12) - readLuma(image, x, y - 1, 12));
  });
  if (Math.max(...steps) < MIN_EDGE_STEP) return Infinity;
  // Enlarging spreads the edge over several rows, so this takes their centroid.
  const threshold = Math.max(...steps) / 2;
  const weights = steps.map((step) => Math.max(0, step - threshold));
  const sumWeights = (getFactor) =>
    weights.reduce((sum, weight, index) => sum + weight * getFactor(index), 0);
  return sumWeights((index) => offsets[index]) / sumWeights(() => 1);
}
