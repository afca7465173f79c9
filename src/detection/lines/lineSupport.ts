import type { EdgeMap } from '../edges/edgeMap';
import type { EdgePoint } from '../edges/edgePoints';
import { STRIP_WIDTH_PX, type Strips } from '../image/strips';
import type { Line } from '../math/lineFit';

export interface Inlier {
  point: EdgePoint;
  /** 0 to 1: the point's saliency, discounted by its distance from the line. */
  weight: number;
}

/** The evidence for a line. Every number is about 1 for a clean horizon, and at least 0. */
export interface LineSupport {
  inliers: Inlier[];
  /** Fraction of the line's length that has a salient edge point. */
  coverage: number;
  /** The same, counting only sub-pixel agreement: water has it and a hillside does not. */
  exactCoverage: number;
  /** Fraction of the line's length in its longest unbroken run of points. */
  runCoverage: number;
  /** Horizontal spread of the points, relative to that of an unbroken line. */
  spread: number;
  /** Fraction of the edge's contrast that persists away from it. A rail or a wire has none. */
  separation: number;
}

const INLIER_TOLERANCE_PX = 1.5;
/** Position noise of an edge point on a sharp straight edge. */
const EXACT_SIGMA_PX = 0.25;
/** Distances at which the two sides are compared: beyond a wire, a wave and a pier. */
const SEPARATION_DISTANCES_PX = [4, 10, 24];
/** Separation changes slowly along a line, so it is measured at every fourth inlier. */
const SEPARATION_INTERVAL = 4;
/** A line across a corner is scored as if it were this fraction of the image's short side. */
const MIN_LENGTH_FRACTION = 0.8;
/** The gradient kernel finds no points this close to the top or the bottom. */
const BORDER_PX = 4;

/** Returns null when no edge point lies on `line`. */
export function measureLineSupport(
  strips: Strips,
  edgeMap: EdgeMap,
  line: Line,
): LineSupport | null {
  const { width, height } = strips;
  const maxY = height / 2 - BORDER_PX;
  const inliers: Inlier[] = [];
  const sums = { weight: 0, exact: 0, x: 0, xx: 0, separation: 0, separationWeight: 0 };
  let crossedStripCount = 0;
  let runLength = 0;
  let maxRunLength = 0;
  for (let strip = 0; strip < strips.count; strip++) {
    const x = strips.centers[strip]!;
    const y = line.intercept + line.slope * x;
    if (y > maxY || y < -maxY) continue;
    crossedStripCount++;
    const point = edgeMap.findNearestPoint(strip, y, INLIER_TOLERANCE_PX);
    runLength = point ? runLength + 1 : 0;
    if (!point) continue;
    if (runLength > maxRunLength) maxRunLength = runLength;
    const distance = (point.y - y) / INLIER_TOLERANCE_PX;
    const weight = point.saliency * (1 - distance * distance);
    const deviation = (point.y - y) / EXACT_SIGMA_PX;
    sums.weight += weight;
    sums.exact += point.saliency * Math.exp(-0.5 * deviation * deviation);
    sums.x += weight * x;
    sums.xx += weight * x * x;
    if (inliers.length % SEPARATION_INTERVAL === 0) {
      const sideContrast = getMinSideContrast(strips, strip, Math.floor(y + height / 2));
      sums.separation += weight * Math.min(1, sideContrast / Math.abs(point.contrast));
      sums.separationWeight += weight;
    }
    inliers.push({ point, weight });
  }
  if (sums.weight === 0) return null;

  const minStripCount = (MIN_LENGTH_FRACTION * Math.min(width, height)) / STRIP_WIDTH_PX;
  const stripCount = Math.max(crossedStripCount, minStripCount);
  const variance = Math.max(0, sums.xx / sums.weight - (sums.x / sums.weight) ** 2);
  const uniformVariance = (stripCount * STRIP_WIDTH_PX) ** 2 / 12;
  return {
    inliers,
    coverage: sums.weight / stripCount,
    exactCoverage: sums.exact / stripCount,
    runCoverage: maxRunLength / stripCount,
    spread: Math.sqrt(variance / uniformVariance),
    separation: sums.separation / sums.separationWeight,
  };
}

/** Returns the smallest mean channel difference across `row`, in 8-bit levels. */
function getMinSideContrast(
  { red, green, blue, height }: Strips,
  strip: number,
  row: number,
): number {
  let minDifference = Infinity;
  for (const distance of SEPARATION_DISTANCES_PX) {
    const above = strip * height + Math.max(0, row - distance);
    const below = strip * height + Math.min(height - 1, row + distance);
    const difference =
      Math.abs(red[above]! - red[below]!) +
      Math.abs(green[above]! - green[below]!) +
      Math.abs(blue[above]! - blue[below]!);
    minDifference = Math.min(minDifference, difference);
  }
  return minDifference / (3 * STRIP_WIDTH_PX);
}
