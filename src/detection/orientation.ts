import type { CellGrid } from './cellGrid';
import { toDegrees } from './math';

/** The mean direction of the image's coarse contours. */
export interface Orientation {
  /** From -90 to 90. */
  angleDeg: number;
  /** 0 when the contours have no common direction, and 1 when they are all parallel. */
  coherence: number;
}

/** Squared Scharr response to a step of 2 levels. Weaker gradients count for little. */
const NOISE_ENERGY = (16 * 2) ** 2;

/** Averages the structure tensor, normalized per cell so that faint clouds count as much as rock. */
export function measureOrientation({ columnCount, rowCount, red, blue }: CellGrid): Orientation {
  let cosineSum = 0;
  let sineSum = 0;
  for (let column = 1; column < columnCount - 1; column++) {
    for (let row = 1; row < rowCount - 1; row++) {
      const cell = column * rowCount + row;
      const redX = getScharrGradient(red, cell, rowCount, 1);
      const redY = getScharrGradient(red, cell, 1, rowCount);
      const blueX = getScharrGradient(blue, cell, rowCount, 1);
      const blueY = getScharrGradient(blue, cell, 1, rowCount);
      const energyX = redX * redX + blueX * blueX;
      const energyY = redY * redY + blueY * blueY;
      const energy = energyX + energyY + NOISE_ENERGY;
      cosineSum += (energyY - energyX) / energy;
      sineSum += (2 * (redX * redY + blueX * blueY)) / energy;
    }
  }
  return {
    angleDeg: toDegrees(Math.atan2(sineSum, cosineSum) / 2),
    coherence: Math.hypot(sineSum, cosineSum) / red.length,
  };
}

/** `stride` is the index step along the derivative, and `sideStride` the step across it. */
function getScharrGradient(
  levels: Float32Array,
  cell: number,
  stride: number,
  sideStride: number,
): number {
  const next = cell + stride;
  const previous = cell - stride;
  const nextSides = levels[next - sideStride]! + levels[next + sideStride]!;
  const previousSides = levels[previous - sideStride]! + levels[previous + sideStride]!;
  return 10 * (levels[next]! - levels[previous]!) + 3 * (nextSides - previousSides);
}
