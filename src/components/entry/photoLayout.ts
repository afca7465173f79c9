import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Size } from '@/domain/photo/photoSize';
import type { Rect } from '@/domain/photo/rect';
import type { Viewport } from '@/hooks/useViewport';
import { BADGE_ROW_HEIGHT_PT } from '@/rendering/badge';
import { type Corner, getBadgeCorner } from '@/rendering/gauge';
import { getContainedSize } from '@/rendering/geometry';
import type { PhotoHorizon } from '@/rendering/horizonCrop';

export const HEADER_HEIGHT_PT = 64;
export const LANDSCAPE_PANEL_WIDTH_PT = 304;
/** The panel's height with a typical note. A constant, so that a note's length never moves the photo. */
const PORTRAIT_PANEL_HEIGHT_PT = 250;

/** In a photo of less height, the badge would cover the centre line. */
const MIN_BADGED_PHOTO_HEIGHT_PT = 2 * BADGE_ROW_HEIGHT_PT + 24;
/** In a narrower frame, the label would wrap. */
const MIN_BADGE_FRAME_WIDTH_PT = 320;

export interface BadgePlacement {
  frame: { left: number; top: number; width: number; height: number };
  /** Of `frame`. */
  corner: Corner;
}

/** Returns the offset that centres `length` between `start` and `end`, or begins at `start`. */
function getCenteredOffset(length: number, start: number, end: number): number {
  return Math.max(start, (start + end - length) / 2);
}

/**
 * Returns the largest rectangle of `photoSize` on the screen. It is centred in the area that the
 * controls leave free, and extends under them if it is larger.
 */
export function getPhotoRect(photoSize: Size, viewport: Viewport, insets: EdgeInsets): Rect {
  const size = getContainedSize(photoSize, viewport);
  const remainingWidth = viewport.width - size.width;
  const remainingHeight = viewport.height - size.height;

  if (viewport.isLandscape) {
    const panelX = viewport.width - insets.right - LANDSCAPE_PANEL_WIDTH_PT;
    const x = Math.min(remainingWidth, getCenteredOffset(size.width, insets.left, panelX));
    return { x, y: remainingHeight / 2, ...size };
  }
  const panelY = viewport.height - insets.bottom - PORTRAIT_PANEL_HEIGHT_PT;
  const y = getCenteredOffset(size.height, insets.top + HEADER_HEIGHT_PT, panelY);
  return { x: remainingWidth / 2, y: Math.min(remainingHeight, y), ...size };
}

/**
 * Places the badge in the part of `photoRect` that is inside the free area, or above a panorama.
 * `photoRect` is relative to that area, of `freeSize`. Returns null if the badge does not fit.
 */
export function getBadgePlacement(
  photo: PhotoHorizon,
  photoRect: Rect,
  freeSize: Size,
): BadgePlacement | null {
  const isPanorama = photoRect.height < MIN_BADGED_PHOTO_HEIGHT_PT;
  const top = Math.max(0, photoRect.y - (isPanorama ? BADGE_ROW_HEIGHT_PT : 0));
  const height = Math.min(freeSize.height, photoRect.y + photoRect.height) - top;
  if (height < BADGE_ROW_HEIGHT_PT) return null;

  const preferredWidth = Math.max(MIN_BADGE_FRAME_WIDTH_PT, photoRect.width);
  const left = Math.max(0, photoRect.x - (preferredWidth - photoRect.width) / 2);
  const frame = { left, top, width: Math.min(preferredWidth, freeSize.width - left), height };
  if (isPanorama || photo.horizonY === null)
    return { frame, corner: { isTop: true, isLeft: true } };

  const horizonY = (photoRect.y + photo.horizonY * photoRect.height - top) / height;
  return { frame, corner: getBadgeCorner({ ...photo, horizonY, horizonVisibleX: null }) };
}
