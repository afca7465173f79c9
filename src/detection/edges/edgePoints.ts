import { STRIP_WIDTH_PX, type Strips } from '../image/strips';
import { getPeakOffset } from '../math/scalar';

/** A sub-pixel maximum of the vertical colour gradient in one strip. */
export interface EdgePoint {
  /** Pixels to the right of the image centre, and below it. */
  x: number;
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
const MIN_BACKGROUND_RATIO = 1.6;
const FULL_BACKGROUND_RATIO = 4;
const LOG_FULL_BACKGROUND_RATIO = Math.log(FULL_BACKGROUND_RATIO);

/** Returns the points of each strip, from top to bottom. */
export function findEdgePoints(strips: Strips): EdgePoint[][] {
  const gradients = new Int32Array(strips.height);
  const prefixSums = new Int32Array(strips.height + 1);
  return Array.from({ length: strips.count }, (_, strip) => {
    computeGradients(strips, strip, gradients, prefixSums);
    return findStripPoints(strips, strip, gradients, prefixSums);
  });
}

function computeGradients(
  { red, green, blue, height }: Strips,
  strip: number,
  gradients: Int32Array,
  prefixSums: Int32Array,
): void {
  const offset = strip * height;
  // The kernel [-1, -1, 0, 1, 1] is the sum of two consecutive three-row differences.
  let previousRed = red[offset + 3]! - red[offset]!;
  let previousGreen = green[offset + 3]! - green[offset]!;
  let previousBlue = blue[offset + 3]! - blue[offset]!;
  let sum = 0;
  for (let row = KERNEL_RADIUS_PX; row < height - KERNEL_RADIUS_PX; row++) {
    const above = offset + row - 1;
    const below = above + 3;
    const redStep = red[below]! - red[above]!;
    const greenStep = green[below]! - green[above]!;
    const blueStep = blue[below]! - blue[above]!;
    const redGradient = redStep + previousRed;
    const greenGradient = greenStep + previousGreen;
    const blueGradient = blueStep + previousBlue;
    // In Hermes a call of `Math.abs` costs as much as the rest of this loop.
    const gradient =
      (redGradient < 0 ? -redGradient : redGradient) +
      (greenGradient < 0 ? -greenGradient : greenGradient) +
      (blueGradient < 0 ? -blueGradient : blueGradient);
    previousRed = redStep;
    previousGreen = greenStep;
    previousBlue = blueStep;
    gradients[row] = gradient;
    sum += gradient;
    prefixSums[row + 1] = sum;
  }
}

function findStripPoints(
  { centers, green, height }: Strips,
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
    const start = top - BACKGROUND_WINDOW_PX;
    const end = bottom + BACKGROUND_WINDOW_PX;
    const above = getMean(prefixSums, start > KERNEL_RADIUS_PX ? start : KERNEL_RADIUS_PX, top);
    const below = getMean(prefixSums, bottom, end < endRow ? end : endRow);
    const aboveWeight = above < below ? SMOOTH_SIDE_WEIGHT : 1 - SMOOTH_SIDE_WEIGHT;
    const ratio = gradient / (aboveWeight * above + (1 - aboveWeight) * below + NOISE_GRADIENT);
    if (ratio > MIN_BACKGROUND_RATIO) {
      const index = strip * height + row;
      points.push({
        x: centers[strip]!,
        y: row + 0.5 + getPeakOffset(previous, gradient, next) - height / 2,
        contrast:
          (green[index + 1]! > green[index - 1]! ? gradient : -gradient) / GRADIENT_PER_LEVEL,
        saliency: ratio < FULL_BACKGROUND_RATIO ? Math.log(ratio) / LOG_FULL_BACKGROUND_RATIO : 1,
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
