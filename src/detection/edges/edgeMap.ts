import { STRIP_WIDTH_PX } from '../image/strips';
import { toRadians } from '../math/scalar';
import type { EdgePoint } from './edgePoints';

/** Rise from one strip to the next at 51°, beyond the valid range. */
export const MAX_RISE_PX = STRIP_WIDTH_PX * Math.tan(toRadians(51));
/** Allows for the position noise of a hazy edge. */
const MAX_CURVATURE_PX = 1.5;

/** Spatial queries on the edge points of an image. */
export class EdgeMap {
  /** `pointsByStrip` holds the points of each strip from top to bottom. */
  constructor(private readonly pointsByStrip: EdgePoint[][]) {}

  findNearestPoint(strip: number, y: number, maxDistance: number): EdgePoint | null {
    const points = this.pointsByStrip[strip]!;
    const index = findFirstIndexBelow(points, y);
    const distanceAbove = index > 0 ? y - points[index - 1]!.y : maxDistance;
    const distanceBelow = index < points.length ? points[index]!.y - y : maxDistance;
    if (distanceAbove >= maxDistance && distanceBelow >= maxDistance) return null;
    return points[distanceAbove < distanceBelow ? index - 1 : index]!;
  }

  findPointsNear(strip: number, y: number, maxDistance: number): EdgePoint[] {
    const points = this.pointsByStrip[strip]!;
    const start = findFirstIndexBelow(points, y - maxDistance);
    let end = start;
    while (end < points.length && points[end]!.y <= y + maxDistance) end++;
    return points.slice(start, end);
  }

  /**
   * Returns the second difference of y around `point`, in pixels, or null unless both neighbouring
   * strips continue it with the same polarity.
   */
  measureCurvature(strip: number, point: EdgePoint): number | null {
    if (strip === 0 || strip === this.pointsByStrip.length - 1) return null;
    const left = this.findNearestPoint(strip - 1, point.y, MAX_RISE_PX);
    if (!left || left.contrast * point.contrast < 0) return null;
    const expectedY = 2 * point.y - left.y;
    const right = this.findNearestPoint(strip + 1, expectedY, MAX_CURVATURE_PX);
    if (!right || right.contrast * point.contrast < 0) return null;
    return right.y - expectedY;
  }
}

/** Returns the index of the first of `points` at or below `y`, by binary search. */
function findFirstIndexBelow(points: EdgePoint[], y: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (points[middle]!.y < y) low = middle + 1;
    else high = middle;
  }
  return low;
}
