import type { Size } from '@/domain/photo/photoSize';
import type { Point } from '@/domain/photo/rect';

export interface LineSegment {
  start: Point;
  end: Point;
}

/** Returns the change in screen y per unit of x along a horizon tilted by `angleDeg`. */
export function getSlope(angleDeg: number): number {
  'worklet';
  return -Math.tan((angleDeg * Math.PI) / 180);
}

/**
 * Returns the line through the centre of `size` at `-angleDeg` in screen coordinates. It spans
 * the diagonal, so that the canvas clips it flush with the image at every angle.
 */
export function getOverlayLine({ width, height }: Size, angleDeg: number): LineSegment {
  'worklet';
  const screenAngleRad = (-angleDeg * Math.PI) / 180;
  const halfLength = Math.hypot(width, height) / 2;
  const offsetX = Math.cos(screenAngleRad) * halfLength;
  const offsetY = Math.sin(screenAngleRad) * halfLength;
  return {
    start: { x: width / 2 - offsetX, y: height / 2 - offsetY },
    end: { x: width / 2 + offsetX, y: height / 2 + offsetY },
  };
}

/** Returns the points where the horizon leaves an image of `size`, or null if it is outside. */
export function getHorizonSegment(
  { width, height }: Size,
  angleDeg: number,
  horizonY: number,
): LineSegment | null {
  'worklet';
  const slope = getSlope(angleDeg);
  const centerY = horizonY * height;
  const leftY = centerY - (slope * width) / 2;
  const rightY = centerY + (slope * width) / 2;
  if (Math.max(leftY, rightY) < 0 || Math.min(leftY, rightY) > height) return null;

  function clipEnd(x: number, y: number): Point {
    const clippedY = Math.min(height, Math.max(0, y));
    return clippedY === y ? { x, y } : { x: x + (clippedY - y) / slope, y: clippedY };
  }

  return { start: clipEnd(0, leftY), end: clipEnd(width, rightY) };
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function getContainedSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Returns the enlargement at which a photo rotated by `angleDeg` still covers its own frame. */
export function getStraighteningScale({ width, height }: Size, angleDeg: number): number {
  'worklet';
  const angleRad = (Math.abs(angleDeg) * Math.PI) / 180;
  return Math.cos(angleRad) + Math.sin(angleRad) * Math.max(width / height, height / width);
}
