import type { Size } from '@/domain/photo/photoSize';
import type { Point } from '@/domain/photo/rect';
import { convertToAngleDeg } from '@/domain/tilt/tilt';
import { limitAngle, roundFraction } from '@/domain/tilt/tiltCorrection';
import { getHorizonSegment, getSlope } from '@/rendering/geometry';
import { layout } from '@/theme/tokens';
import { clamp } from '@/utils/clamp';

export interface Guide {
  angleDeg: number;
  horizonY: number;
}

export type HandleSide = 'left' | 'right';

/** Returns the point of `guide` at `fractionX` of the width, or the nearest one that is on the photo. */
export function getGuidePoint(size: Size, { angleDeg, horizonY }: Guide, fractionX: number): Point {
  const segment = getHorizonSegment(size, angleDeg, horizonY);
  const x = clamp(fractionX * size.width, segment?.start.x ?? 0, segment?.end.x ?? size.width);
  return { x, y: horizonY * size.height + getSlope(angleDeg) * (x - size.width / 2) };
}

/** Keeps a dragged handle on the photo, and on its own side of the handle at `fixedPoint`. */
export function limitHandlePoint(
  size: Size,
  side: HandleSide,
  point: Point,
  fixedPoint: Point,
): Point {
  const x =
    side === 'left'
      ? clamp(point.x, 0, fixedPoint.x - layout.touchTarget)
      : clamp(point.x, fixedPoint.x + layout.touchTarget, size.width);
  return { x, y: clamp(point.y, 0, size.height) };
}

/** Returns the guide through `fixedPoint` that points at `point`, as far as the tilt limit allows. */
export function getGuideThrough(size: Size, fixedPoint: Point, point: Point): Guide {
  const slope = (point.y - fixedPoint.y) / (point.x - fixedPoint.x);
  const angleDeg = limitAngle(convertToAngleDeg(-Math.atan(slope)));
  const centerY = fixedPoint.y + getSlope(angleDeg) * (size.width / 2 - fixedPoint.x);
  return { angleDeg, horizonY: roundFraction(centerY / size.height) };
}
