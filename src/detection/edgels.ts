import { type EdgePoint, type EdgePoints, findNearestPoint } from './edgePoints';
import { toDegrees } from './math';
import { STRIP_WIDTH_PX } from './strips';

/** An edge element: a point that continues into both neighbouring strips, and so has a direction. */
export interface Edgel {
  strip: number;
  point: EdgePoint;
  angleDeg: number;
  /** Second difference of y over the three strips, in pixels. */
  curvature: number;
}

/** Rise from one strip to the next at 51°, beyond the valid range. */
const MAX_RISE_PX = 5;
/** Allows for the position noise of a hazy edge. */
const MAX_CURVATURE_PX = 1.5;
const EDGEL_LENGTH_PX = 2 * STRIP_WIDTH_PX;

export function findEdgels(edgePoints: EdgePoints): Edgel[] {
  const edgels: Edgel[] = [];
  edgePoints.forEach((points, strip) => {
    for (const point of points) {
      const edgel = linkPoint(edgePoints, strip, point);
      if (edgel) edgels.push(edgel);
    }
  });
  return edgels;
}

/** Returns null unless both neighbouring strips continue `point` with the same polarity. */
export function linkPoint(edgePoints: EdgePoints, strip: number, point: EdgePoint): Edgel | null {
  if (strip === 0 || strip === edgePoints.length - 1) return null;
  const left = findNearestPoint(edgePoints[strip - 1]!, point.y, MAX_RISE_PX);
  if (!left || left.contrast * point.contrast < 0) return null;
  const expectedY = 2 * point.y - left.y;
  const right = findNearestPoint(edgePoints[strip + 1]!, expectedY, MAX_CURVATURE_PX);
  if (!right || right.contrast * point.contrast < 0) return null;
  const angleDeg = toDegrees(Math.atan((left.y - right.y) / EDGEL_LENGTH_PX));
  return { strip, point, angleDeg, curvature: right.y - expectedY };
}
