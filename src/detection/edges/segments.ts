import type { Line } from '../math/lineFit';

/** A point of an edge that runs along x. */
export interface ChainPoint {
  x: number;
  y: number;
  /** Mean channel step in 8-bit levels, negative when the side of larger y is darker. */
  contrast: number;
}

/** A straight part of an edge. */
export interface Segment<Point extends ChainPoint = ChainPoint> extends Line {
  points: Point[];
  centerX: number;
  centerY: number;
  lengthPx: number;
  /** Root mean square distance of the points from the line. */
  residualPx: number;
}

export interface SegmentOptions {
  /** The largest change of y from one scanline to the next. */
  maxShiftPx: number;
  minPointCount: number;
}

/** A chain that leaves its chord by more than this has a corner or a curve. */
const MAX_DEVIATION_PX = 1;
/** End points curl into the corner at which an edge stops. */
const END_POINT_WEIGHT = 0.25;

/** `scanlines` holds the points at each x, by increasing y. Returns segments, longest first. */
export function findSegments<Point extends ChainPoint>(
  scanlines: Point[][],
  { maxShiftPx, minPointCount }: SegmentOptions,
): Segment<Point>[] {
  const segments: Segment<Point>[] = [];
  // Ramer-Douglas-Peucker.
  function splitChain(chain: Point[]): void {
    if (chain.length < minPointCount) return;
    const corner = findCornerIndex(chain);
    if (corner === null) {
      segments.push(fitSegment(chain));
      return;
    }
    splitChain(chain.slice(0, corner));
    splitChain(chain.slice(corner + 1));
  }
  linkChains(scanlines, maxShiftPx).forEach(splitChain);
  return segments.sort((first, second) => second.lengthPx - first.lengthPx);
}

/** Links points of the same polarity in consecutive scanlines that are nearest to each other. */
function linkChains<Point extends ChainPoint>(scanlines: Point[][], maxShiftPx: number): Point[][] {
  const chains: Point[][] = [];
  let previousPoints: Point[] = [];
  let previousChains: (Point[] | null)[] = [];
  for (const points of scanlines) {
    // Hermes reads and writes the holes of an unfilled array slowly.
    const currentChains = new Array<Point[] | null>(points.length).fill(null);
    let firstUnclaimed = 0;
    for (let index = 0; index < points.length; index++) {
      const point = points[index]!;
      let nearest = -1;
      let minShift = maxShiftPx;
      for (let other = firstUnclaimed; other < previousPoints.length; other++) {
        const { y, contrast } = previousPoints[other]!;
        const shift = y - point.y;
        if (shift >= minShift) break;
        if (shift <= -maxShiftPx) {
          firstUnclaimed = other + 1;
        } else if (contrast * point.contrast > 0) {
          nearest = other;
          minShift = shift < 0 ? -shift : shift;
        }
      }
      if (nearest < 0 || hasNearerPoint(points, index, previousPoints[nearest]!)) continue;

      let chain = previousChains[nearest];
      if (chain) {
        chain.push(point);
      } else {
        chain = [previousPoints[nearest]!, point];
        chains.push(chain);
      }
      currentChains[index] = chain;
      firstUnclaimed = nearest + 1;
    }
    previousPoints = points;
    previousChains = currentChains;
  }
  return chains;
}

/** Tells whether a point after `index` would continue `previous` better. */
function hasNearerPoint(points: ChainPoint[], index: number, previous: ChainPoint): boolean {
  const maxY = 2 * previous.y - points[index]!.y;
  for (let other = index + 1; other < points.length && points[other]!.y < maxY; other++) {
    if (points[other]!.contrast * previous.contrast > 0) return true;
  }
  return false;
}

function findCornerIndex(chain: ChainPoint[]): number | null {
  const last = chain.length - 1;
  const firstY = chain[0]!.y;
  const chordShift = (chain[last]!.y - firstY) / last;
  let corner = null;
  let maxSquare = MAX_DEVIATION_PX * MAX_DEVIATION_PX;
  for (let index = 1; index < last; index++) {
    const deviation = chain[index]!.y - firstY - chordShift * index;
    if (deviation * deviation <= maxSquare) continue;
    maxSquare = deviation * deviation;
    corner = index;
  }
  return corner;
}

/** Least squares. The points are evenly spaced in x, so their mean x is that of the two ends. */
export function fitSegment<Point extends ChainPoint>(points: Point[]): Segment<Point> {
  const last = points.length - 1;
  const spanPx = points[last]!.x - points[0]!.x;
  const centerX = points[0]!.x + spanPx / 2;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  let sumYY = 0;
  for (let index = 0; index <= last; index++) {
    const weight = index === 0 || index === last ? END_POINT_WEIGHT : 1;
    const x = points[index]!.x - centerX;
    const { y } = points[index]!;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const totalWeight = last - 1 + 2 * END_POINT_WEIGHT;
  const centerY = sumY / totalWeight;
  const slope = sumXY / sumXX;
  const variance = (sumYY - centerY * sumY - slope * sumXY) / totalWeight;
  return {
    points,
    slope,
    intercept: centerY - slope * centerX,
    centerX,
    centerY,
    lengthPx: ((spanPx * points.length) / last) * Math.sqrt(1 + slope * slope),
    residualPx: variance > 0 ? Math.sqrt(variance) : 0,
  };
}
