export function clampUnit(value: number): number {
  if (value < 0) return 0;
  return value > 1 ? 1 : value;
}

/** Eases from 0 at `start` to 1 at `end`. `start` may be greater than `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const ratio = clampUnit((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

/** The covered fraction of a pixel whose centre lies `signedDistance` inside an edge. */
export function getCoverage(signedDistance: number, pixelSize: number): number {
  return clampUnit(signedDistance / pixelSize + 0.5);
}

/** A bell curve that is 1 at distance 0 and 0.25 at `radius`. It is cheaper than `Math.exp`. */
export function getFalloff(squaredDistance: number, radius: number): number {
  const denominator = 1 + squaredDistance / (radius * radius);
  return 1 / (denominator * denominator);
}
