import { clamp } from '@/utils/clamp';

import type { Strips } from '../image/strips';
import { STRIP_WIDTH_PX } from '../image/strips';
import type { Line } from '../math/lineFit';

/** The mean colour and texture of a band beside a line, in 8-bit levels. */
export interface Band {
  red: number;
  green: number;
  blue: number;
  horizontalTexture: number;
  verticalTexture: number;
}

/** Returns the band at `offsetsPx` below `line`, in the given strips. None may be the last strip. */
export function sampleBand(
  { red, green, blue, centers, height }: Strips,
  { slope, intercept }: Line,
  stripIndices: number[],
  offsetsPx: number[],
): Band {
  // Horizontal texture compares with the next strip, at the same distance from the line.
  const risePx = Math.round(slope * STRIP_WIDTH_PX);
  const marginPx = Math.abs(risePx) + 1;
  const maxRow = height - 1 - marginPx;
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  let horizontalSum = 0;
  let verticalSum = 0;
  for (let sampleIndex = 0; sampleIndex < stripIndices.length; sampleIndex++) {
    const strip = stripIndices[sampleIndex]!;
    const lineRow = intercept + slope * centers[strip]! + height / 2;
    for (let offsetIndex = 0; offsetIndex < offsetsPx.length; offsetIndex++) {
      const index =
        strip * height + (clamp(lineRow + offsetsPx[offsetIndex]!, marginPx, maxRow) | 0);
      const level = green[index]!;
      const horizontalStep = green[index + height + risePx]! - level;
      const verticalStep = green[index + 1]! - green[index - 1]!;
      redSum += red[index]!;
      greenSum += level;
      blueSum += blue[index]!;
      horizontalSum += horizontalStep < 0 ? -horizontalStep : horizontalStep;
      verticalSum += verticalStep < 0 ? -verticalStep : verticalStep;
    }
  }
  const pixelCount = STRIP_WIDTH_PX * stripIndices.length * offsetsPx.length;
  return {
    red: redSum / pixelCount,
    green: greenSum / pixelCount,
    blue: blueSum / pixelCount,
    horizontalTexture: horizontalSum / pixelCount,
    verticalTexture: verticalSum / pixelCount,
  };
}
