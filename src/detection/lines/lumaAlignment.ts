import type { EdgeMap } from '../edges/edgeMap';
import type { EdgePoint } from '../edges/edgePoints';
import { STRIP_WIDTH_PX, type Strips } from '../image/strips';
import { type Line, LineFit } from '../math/lineFit';
import { getPeakOffset } from '../math/scalar';

/** Luma gradient of a step of one level: two rows on each side. */
const GRADIENT_PER_LEVEL = 2 * STRIP_WIDTH_PX;
/** Below this fraction of an edge's colour contrast, luma is too noisy to locate it. */
const MIN_LUMA_FRACTION = 0.15;
/** The peak search and its kernel read this many rows on each side. */
const BORDER_PX = 4;
/** Subsampled chroma moves an edge by up to a pixel. */
const INLIER_TOLERANCE_PX = 1.5;
/** The line is kept unless at least this fraction of its points have a luma edge. */
const MIN_LOCATED_FRACTION = 0.8;

/**
 * Refits `line` to the luma edges at its points. JPEG keeps chroma at half resolution, which turns
 * a nearly level edge between saturated colours into a staircase and biases it by up to 0.06°.
 */
export function alignWithLuma(strips: Strips, edgeMap: EdgeMap, line: Line): Line {
  const fit = new LineFit();
  let pointCount = 0;
  let locatedCount = 0;
  for (let strip = 0; strip < strips.count; strip++) {
    const lineY = line.intercept + line.slope * strips.centers[strip]!;
    const point = edgeMap.findNearestPoint(strip, lineY, INLIER_TOLERANCE_PX);
    if (!point) continue;
    pointCount++;
    const y = locateLumaEdge(strips, strip, point);
    if (y === null) continue;
    locatedCount++;
    fit.addPoint(point.x, y, point.saliency);
  }
  return locatedCount >= MIN_LOCATED_FRACTION * pointCount ? (fit.getLine() ?? line) : line;
}

/** Returns the y of the luma edge within a row of `point`, or null if there is none. */
function locateLumaEdge(strips: Strips, strip: number, point: EdgePoint): number | null {
  const { height } = strips;
  const pointRow = Math.floor(point.y + height / 2);
  if (pointRow < BORDER_PX || pointRow >= height - BORDER_PX) return null;

  const minGradient = MIN_LUMA_FRACTION * GRADIENT_PER_LEVEL * Math.abs(point.contrast);
  const offset = strip * height;
  let previous = getLumaGradient(strips, offset + pointRow - 2);
  let gradient = getLumaGradient(strips, offset + pointRow - 1);
  for (let row = pointRow - 1; row <= pointRow + 1; row++) {
    const next = getLumaGradient(strips, offset + row + 1);
    if (gradient > minGradient && gradient > previous && gradient >= next) {
      return row + 0.5 + getPeakOffset(previous, gradient, next) - height / 2;
    }
    previous = gradient;
    gradient = next;
  }
  return null;
}

/** Uses the BT.601 coefficients, as JPEG does. */
function getLumaGradient({ red, green, blue }: Strips, index: number): number {
  return Math.abs(
    0.299 * getStep(red, index) + 0.587 * getStep(green, index) + 0.114 * getStep(blue, index),
  );
}

function getStep(levels: Int16Array, index: number): number {
  return levels[index + 2]! + levels[index + 1]! - levels[index - 1]! - levels[index - 2]!;
}
