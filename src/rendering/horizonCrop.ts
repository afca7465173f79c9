import type { Entry } from '@/domain/journal/entry';
import type { Size } from '@/domain/photo/photoSize';
import type { Point, Rect } from '@/domain/photo/rect';
import { clamp } from '@/utils/clamp';

import { getContainedSize, getSlope } from './geometry';

/** A photo's size and the position of its horizon. An `Entry` is one. */
export type PhotoHorizon = Pick<
  Entry,
  'photoWidth' | 'photoHeight' | 'angleDeg' | 'horizonY' | 'horizonVisibleX'
>;

/** Returns the horizon's distance from the top of `photo` at column `x`, both in pixels. */
function getHorizonRow(photo: PhotoHorizon, horizonY: number, x: number): number {
  return horizonY * photo.photoHeight + getSlope(photo.angleDeg) * (x - photo.photoWidth / 2);
}

/**
 * Returns the point where the horizon is least obstructed, as fractions of the photo's width and
 * height. It is the centre while `horizonY` is null.
 */
export function getFocalPoint(photo: PhotoHorizon): Point {
  if (photo.horizonY === null) return { x: 0.5, y: 0.5 };
  const x = photo.horizonVisibleX ?? 0.5;
  const y = getHorizonRow(photo, photo.horizonY, x * photo.photoWidth) / photo.photoHeight;
  return { x, y: clamp(y, 0, 1) };
}

/**
 * Returns the largest rectangle of `photo`, in its pixels, with the aspect ratio of `frame`. The
 * focal point has the same relative position in the crop as in the photo, so it is always inside.
 */
export function getHorizonCrop(photo: PhotoHorizon, frame: Size): Rect {
  const size = getContainedSize(frame, { width: photo.photoWidth, height: photo.photoHeight });
  const focalPoint = getFocalPoint(photo);
  return {
    x: focalPoint.x * (photo.photoWidth - size.width),
    y: focalPoint.y * (photo.photoHeight - size.height),
    ...size,
  };
}

/** Returns the `horizonY` of the crop of `photo` for `frame`. */
export function getCroppedHorizonY(photo: PhotoHorizon, frame: Size): number | null {
  if (photo.horizonY === null) return null;
  const crop = getHorizonCrop(photo, frame);
  return (getHorizonRow(photo, photo.horizonY, crop.x + crop.width / 2) - crop.y) / crop.height;
}
