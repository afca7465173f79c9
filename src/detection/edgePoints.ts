import { STRIP_WIDTH_PX, type Strips } from './strips';

/** A sub-pixel maximum of the vertical colour gradient in one strip. */
export interface EdgePoint {
  /** Pixels below the image centre. */
  y: number;
  /** Mean channel step in 8-bit levels, negative when the lower side is darker. */
  contrast: number;
  /** 0 to 1: the gradient relative to its surroundings, so that a faint clean edge beats surf. */
  saliency: number;
  /** 0 to 1: how smooth the pixels directly above are. */
  smoothnessAbove: number;
  /** 0 to 1: how free of strong edges the strip is, from the top of the image to this point. */
  skyVisibility: number;
}

/** The points of each strip, from top to bottom. */
export type EdgePoints = EdgePoint[][];

/** Gradient of a step of one level: three channels, and two rows on each side. */
const GRADIENT_PER_LEVEL = STRIP_WIDTH_PX * 3 * 2;
const KERNEL_RADIUS_PX = 2;
/** Above the one-level steps of a banded sky. */
const MIN_GRADIENT = 1.5 * GRADIENT_PER_LEVEL;
/** Quantization noise, added to the background so that flat regions have finite saliency. */
const NOISE_GRADIENT = GRADIENT_PER_LEVEL;
/** Clouds mostly stay below this gradient, and land mostly exceeds it. */
const STRONG_GRADIENT = 6 * GRADIENT_PER_LEVEL;
/** Total of strong edges above a point that halves its `skyVisibility`. */
const OCCLUDING_GRADIENT = 20 * GRADIENT_PER_LEVEL;
/** Rows on each side of a point that give its background gradient: a few waves. */
const BACKGROUND_WINDOW_PX = 10;
/** The smoother side dominates the background, since a horizon has sky on one side only. */
const SMOOTH_SIDE_WEIGHT = 0.75;
/** Ratios of gradient to background at which a point is kept, and at which saliency is 1. */
const MIN_BACKGROUND_RATIO = 1.3;
const LOG_FULL_BACKGROUND_RATIO = Math.log(4);

export function findEdgePoints(strips: Strips): EdgePoints {
  const gradients = new Int32Array(strips.height);
  const prefixSums = new Int32Array(strips.height + 1);
  return Array.from({ length: strips.count }, (_, strip) => {
    computeGradients(strips, strip, gradients, prefixSums);
    return findStripPoints(strips, strip, gradients, prefixSums);
  });
}

/** Returns the index of the first of `points` at or below `y`, by binary search. */
export function findFirstIndexBelow(points: EdgePoint[], y: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle]!.y < y) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findNearestPoint(
  points: EdgePoint[],
  y: number,
  maxDistance: number,
): EdgePoint | null {
  const index = findFirstIndexBelow(points, y);
  const distanceAbove = index > 0 ? y - points[index - 1]!.y : maxDistance;
  const distanceBelow = index < points.length ? points[index]!.y - y : maxDistance;
  if (distanceAbove >= maxDistance && distanceBelow >= maxDistance) return null;
  return points[distanceAbove < distanceBelow ? index - 1 : index]!;
}

function computeGradients(
  { red, green, blue, height }: Strips,
  strip: number,
  gradients: Int32Array,
  prefixSums: Int32Array,
): void {
  const { abs } = Math;
  let sum = 0;
  for (let row = KERNEL_RADIUS_PX; row < height - KERNEL_RADIUS_PX; row++) {
    const i = strip * height + row;
    const gradient =
      abs(red[i + 2]! + red[i + 1]! - red[i - 1]! - red[i - 2]!) +
      abs(green[i + 2]! + green[i + 1]! - green[i - 1]! - green[i - 2]!) +
      abs(blue[i + 2]! + blue[i + 1]! - blue[i - 1]! - blue[i - 2]!);
    gradients[row] = gradient;
    sum += gradient;
    prefixSums[row + 1] = sum;
  }
}

function findStripPoints(
  { green, height }: Strips,
  strip: number,
  gradients: Int32Array,
  prefixSums: Int32Array,
): EdgePoint[] {
  const points: EdgePoint[] = [];
  const endRow = height - KERNEL_RADIUS_PX;
  let occlusion = 0;
  for (let row = KERNEL_RADIUS_PX + 1; row < endRow - 1; row++) {
    const gradient = gradients[row]!;
    if (gradient < MIN_GRADIENT) continue;
    const previous = gradients[row - 1]!;
    const next = gradients[row + 1]!;
    if (gradient <= previous || gradient < next) continue;

    const top = row - KERNEL_RADIUS_PX;
    const bottom = row + KERNEL_RADIUS_PX + 1;
    const above = getMean(prefixSums, Math.max(KERNEL_RADIUS_PX, top - BACKGROUND_WINDOW_PX), top);
    const below = getMean(prefixSums, bottom, Math.min(endRow, bottom + BACKGROUND_WINDOW_PX));
    const aboveWeight = above < below ? SMOOTH_SIDE_WEIGHT : 1 - SMOOTH_SIDE_WEIGHT;
    const ratio = gradient / (aboveWeight * above + (1 - aboveWeight) * below + NOISE_GRADIENT);
    if (ratio > MIN_BACKGROUND_RATIO) {
      const index = strip * height + row;
      const parabolaVertex = (0.5 * (previous - next)) / (previous - 2 * gradient + next);
      points.push({
        y: row + 0.5 + parabolaVertex - height / 2,
        contrast:
          (green[index + 1]! > green[index - 1]! ? gradient : -gradient) / GRADIENT_PER_LEVEL,
        saliency: Math.min(1, Math.log(ratio) / LOG_FULL_BACKGROUND_RATIO),
        smoothnessAbove: STRONG_GRADIENT / (STRONG_GRADIENT + above),
        skyVisibility: OCCLUDING_GRADIENT / (OCCLUDING_GRADIENT + occlusion),
      });
    }
    if (gradient > STRONG_GRADIENT) occlusion += gradient - STRONG_GRADIENT;
  }
  return points;
}

function getMean(prefixSums: Int32Array, start: number, end: number): number {
  return end > start ? (prefixSums[end]! - prefixSums[start]!) / (end - start) : 0;
}
