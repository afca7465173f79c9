import type { PackedImage } from './packedImage';
import {
  type Chain,
  findVerticalChains,
  MIN_CHAIN_LENGTH,
  SCANLINE_HEIGHT_PX,
} from './verticalChains';

/** A straight edge on the line x = intercept + slope × y, with the origin at the image centre. */
export interface Segment {
  slope: number;
  intercept: number;
  lengthPx: number;
}

/** A chain that leaves its chord by more than this has a corner or a curve. */
const MAX_DEVIATION_PX = 1;

/** Returns the straight, roughly vertical edges of `image`, longest first. */
export function findVerticalSegments(image: PackedImage): Segment[] {
  const segments: Segment[] = [];
  // Ramer-Douglas-Peucker, over the inclusive index range from `first` to `last`.
  function splitChain(chain: Chain, first: number, last: number): void {
    if (last - first + 1 < MIN_CHAIN_LENGTH) return;
    const corner = findCornerIndex(chain, first, last);
    if (corner === null) {
      segments.push(fitSegment(image, chain, first, last));
      return;
    }
    splitChain(chain, first, corner - 1);
    splitChain(chain, corner + 1, last);
  }
  for (const chain of findVerticalChains(image)) splitChain(chain, 0, chain.columns.length - 1);
  return segments.sort((first, second) => second.lengthPx - first.lengthPx);
}

function findCornerIndex({ columns }: Chain, first: number, last: number): number | null {
  const chordSlope = (columns[last]! - columns[first]!) / (last - first);
  let corner = null;
  let maxDeviation = MAX_DEVIATION_PX;
  for (let index = first + 1; index < last; index++) {
    const deviation = Math.abs(columns[index]! - columns[first]! - chordSlope * (index - first));
    if (deviation <= maxDeviation) continue;
    maxDeviation = deviation;
    corner = index;
  }
  return corner;
}

function fitSegment(image: PackedImage, chain: Chain, first: number, last: number): Segment {
  const count = last - first + 1;
  const middle = (first + last) / 2;
  let columnSum = 0;
  let covariance = 0;
  let variance = 0;
  // The end points are left out: they curl into the corner at which the edge stops.
  for (let index = first + 1; index < last; index++) {
    columnSum += chain.columns[index]!;
    covariance += chain.columns[index]! * (index - middle);
    variance += (index - middle) * (index - middle);
  }
  const slope = covariance / variance / SCANLINE_HEIGHT_PX;
  const x = columnSum / (count - 2) - image.width / 2;
  const y = (chain.firstScanline + middle + 0.5) * SCANLINE_HEIGHT_PX - image.height / 2;
  const lengthPx = count * SCANLINE_HEIGHT_PX * Math.sqrt(1 + slope * slope);
  return { slope, intercept: x - slope * y, lengthPx };
}
