import { createZeros, findMaxIndex } from '../math/statistics';

const BIN_WIDTH_DEG = 0.25;
/** Beyond the valid range, so that a tilt just outside it is measured and not clamped. */
export const MAX_ANGLE_DEG = 48;
const BIN_COUNT = (2 * MAX_ANGLE_DEG) / BIN_WIDTH_DEG + 1;
export const BIN_ANGLES_DEG = createZeros(BIN_COUNT).map(
  (_, bin) => bin * BIN_WIDTH_DEG - MAX_ANGLE_DEG,
);
/** The scale at which peaks are compared, and the radius within which one is averaged. */
const PEAK_BANDWIDTH_DEG = 1.5;
const PEAK_RADIUS_DEG = 2;
const MEAN_SHIFT_COUNT = 3;

/** Returns a fractional bin, which can lie outside the histogram. */
function getBinPosition(angleDeg: number): number {
  return (angleDeg + MAX_ANGLE_DEG) / BIN_WIDTH_DEG;
}

export function createHistogram(): number[] {
  return createZeros(BIN_COUNT);
}

/** Splits `weight` between the two nearest bins. */
export function addVote(histogram: number[], angleDeg: number, weight: number): void {
  const position = getBinPosition(angleDeg);
  if (position < 0 || position >= BIN_COUNT - 1) return;
  const bin = position | 0;
  histogram[bin]! += weight * (bin + 1 - position);
  histogram[bin + 1]! += weight * (position - bin);
}

/** Interpolates between the two nearest bins. It is the transpose of `addVote`. */
export function readHistogram(histogram: number[], angleDeg: number): number {
  const position = getBinPosition(angleDeg);
  if (position < 0 || position >= BIN_COUNT - 1) return 0;
  const bin = position | 0;
  return histogram[bin]! * (bin + 1 - position) + histogram[bin + 1]! * (position - bin);
}

/**
 * Smooths in place with a bell curve that has exponential tails and a peak near 1. Two recursive
 * filters in each direction take the same time at any `bandwidthDeg`.
 */
export function smoothHistogram(histogram: number[], bandwidthDeg: number): void {
  const decay = Math.exp((-2 * BIN_WIDTH_DEG) / bandwidthDeg);
  const gain = (1 - decay * decay) ** 1.5;
  let first = 0;
  let second = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    first = decay * first + histogram[bin]!;
    second = decay * second + first;
    histogram[bin] = second * gain * gain;
  }
  first = 0;
  second = 0;
  for (let bin = BIN_COUNT - 1; bin >= 0; bin--) {
    first = decay * first + histogram[bin]!;
    second = decay * second + first;
    histogram[bin] = second;
  }
}

/** Returns the centre of the peak that holds the most weight, by mean shift. */
export function findPeakDeg(histogram: number[]): number {
  const smoothed = histogram.slice();
  smoothHistogram(smoothed, PEAK_BANDWIDTH_DEG);
  let peakDeg = BIN_ANGLES_DEG[findMaxIndex(smoothed)]!;
  for (let iteration = 0; iteration < MEAN_SHIFT_COUNT; iteration++) {
    let weightSum = 0;
    let angleSum = 0;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const distance = (BIN_ANGLES_DEG[bin]! - peakDeg) / PEAK_RADIUS_DEG;
      if (distance * distance >= 1) continue;
      const weight = (1 - distance * distance) * histogram[bin]!;
      weightSum += weight;
      angleSum += weight * BIN_ANGLES_DEG[bin]!;
    }
    peakDeg = angleSum / weightSum;
  }
  return peakDeg;
}
