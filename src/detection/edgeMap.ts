import type { EdgePoint } from './edgePoints';

/** An edge element: a point that continues into both neighbouring strips, and so has a direction. */
export interface Edgel {
  point: EdgePoint;
  angleDeg: number;
  /** Second difference of y over the three strips, in pixels. */
  curvature: number;
}

/** Rise from one strip to the next at 51°, beyond the valid range. */
const MAX_RISE_PX = 5;
/** Allows for the position noise of a hazy edge. */
const MAX_CURVATURE_PX = 1.5;
const DEGREES_PER_RADIAN = 180 / Math.PI;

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

  /** Returns null unless both neighbouring strips continue `point` with the same polarity. */
  findEdgel(strip: number, point: EdgePoint): Edgel | null {
    if (strip === 0 || strip === this.pointsByStrip.length - 1) return null;
    const left = this.findNearestPoint(strip - 1, point.y, MAX_RISE_PX);
    if (!left || left.contrast * point.contrast < 0) return null;
    const expectedY = 2 * point.y - left.y;
    const right = this.findNearestPoint(strip + 1, expectedY, MAX_CURVATURE_PX);
    if (!right || right.contrast * point.contrast < 0) return null;
    const angleDeg = Math.atan((left.y - right.y) / (right.x - left.x)) * DEGREES_PER_RADIAN;
    return { point, angleDeg, curvature: right.y - expectedY };
  }

  /** Returns the edgels of every second strip, which cover the width without overlapping. */
  findEdgels(): Edgel[] {
    const edgels: Edgel[] = [];
    for (let strip = 1; strip < this.pointsByStrip.length; strip += 2) {
      for (const point of this.pointsByStrip[strip]!) {
        const edgel = this.findEdgel(strip, point);
        if (edgel) edgels.push(edgel);
      }
    }
    return edgels;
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
