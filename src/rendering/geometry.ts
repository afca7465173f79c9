import type { Size } from '@/domain/photo/photoSize';

export interface Point {
  x: number;
  y: number;
}

export interface LineSegment {
  start: Point;
  end: Point;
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
