import type { PixelImage } from '@/domain/photo/pixelImage';

import { type ChainPoint, findSegments, fitSegment, type Segment } from '../edges/segments';
import { getPeakOffset, toRadians } from '../math/scalar';
import { FIT_SEGMENT_COUNT, type VerticalSegment } from './zenith';

/** Each scanline sums the green of two rows. More would blur the short edges of windows. */
const SCANLINE_SPACING_PX = 3;
const GRADIENT_PER_LEVEL = 2;
/** Above JPEG noise. */
const MIN_GRADIENT = 9 * GRADIENT_PER_LEVEL;
/** Resampling leaves artificial vertical edges this close to the sides. */
const BORDER_PX = 3;
/** A segment with fewer points keeps its two end points. */
const MIN_TRIMMED_POINT_COUNT = 6;
const SEGMENT_OPTIONS = {
  maxShiftPx: SCANLINE_SPACING_PX * Math.tan(toRadians(45)),
  minPointCount: 4,
};

/**
 * Returns the straight, roughly vertical edges of `image`, longest first. They are transposed: x is
 * the distance below the image centre, and y the distance to its right.
 */
export function findVerticalSegments(image: PixelImage): Segment[] {
  const scanlines: ChainPoint[][] = [];
  for (let row = 0; row + 1 < image.height; row += SCANLINE_SPACING_PX) {
    scanlines.push(findScanlinePoints(image, row));
  }
  return findSegments(scanlines, SEGMENT_OPTIONS);
}

/** Refits the longest `segments` without their end points, whose curl biases a row of windows. */
export function trimSegments(segments: Segment[]): VerticalSegment[] {
  return segments.slice(0, FIT_SEGMENT_COUNT).map((segment) => {
    const { points, lengthPx } = segment;
    const { slope, intercept } =
      points.length >= MIN_TRIMMED_POINT_COUNT ? fitSegment(points.slice(1, -1)) : segment;
    return { slope, intercept, lengthPx };
  });
}

function findScanlinePoints({ data, width, height }: PixelImage, row: number): ChainPoint[] {
  const points: ChainPoint[] = [];
  const rowBytes = 4 * width;
  const start = row * rowBytes + 1;
  const lowerData = data.subarray(rowBytes);
  const firstPeakIndex = start + 4 * (BORDER_PX + 2);
  const minGradient = MIN_GRADIENT;
  const maxNegativeGradient = -MIN_GRADIENT;
  // The levels of the two columns before `index`, and the gradients centred two and three columns before it.
  let farLevel = 0;
  let nearLevel = 0;
  let previous = 0;
  let gradient = 0;
  for (let index = start, end = start + rowBytes - 4; index < end; index += 4) {
    const level = data[index]! + lowerData[index]!;
    const next = level - farLevel;
    const isPeak =
      gradient >= minGradient
        ? gradient > previous && gradient >= next
        : gradient <= maxNegativeGradient && gradient < previous && gradient <= next;
    if (isPeak && index >= firstPeakIndex) {
      const column = (index - start) / 4 - 2;
      points.push({
        x: row + 1 - height / 2,
        y: column + 0.5 + getPeakOffset(previous, gradient, next) - width / 2,
        contrast: gradient / GRADIENT_PER_LEVEL,
      });
    }
    farLevel = nearLevel;
    nearLevel = level;
    previous = gradient;
    gradient = next;
  }
  return points;
}
