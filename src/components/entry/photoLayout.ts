import type { EdgeInsets } from 'react-native-safe-area-context';

import type { Size } from '@/domain/photo/photoSize';
import type { Viewport } from '@/hooks/useViewport';
import { getContainedSize, type Rect } from '@/rendering/geometry';

export const HEADER_HEIGHT_PT = 64;
export const LANDSCAPE_PANEL_WIDTH_PT = 304;
/** The panel's height with a typical note. A constant, so that a note's length never moves the photo. */
const PORTRAIT_PANEL_HEIGHT_PT = 250;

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
  const spareWidth = viewport.width - size.width;
  const spareHeight = viewport.height - size.height;

  if (viewport.isLandscape) {
    const panelX = viewport.width - insets.right - LANDSCAPE_PANEL_WIDTH_PT;
    const x = Math.min(spareWidth, getCenteredOffset(size.width, insets.left, panelX));
    return { x, y: spareHeight / 2, ...size };
  }
  const panelY = viewport.height - insets.bottom - PORTRAIT_PANEL_HEIGHT_PT;
  const y = getCenteredOffset(size.height, insets.top + HEADER_HEIGHT_PT, panelY);
  return { x: spareWidth / 2, y: Math.min(spareHeight, y), ...size };
}
