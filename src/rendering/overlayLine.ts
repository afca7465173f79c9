import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Size } from '@/domain/photo/photoSize';
import { colors } from '@/theme/tokens';

import { getOverlayLine } from './geometry';

/** In drawing order, with widths in points. The outline keeps the line visible on white sky. */
export const OVERLAY_STROKES = [
  { color: colors.overlayOutline, width: 3.5 },
  { color: colors.overlayLine, width: 2 },
] as const;

/** Draws the horizon line over an image of `size`, with `pixelsPerPoint` scaling the strokes. */
export function drawOverlayLine(
  canvas: SkCanvas,
  size: Size,
  angleDeg: number,
  pixelsPerPoint: number,
): void {
  'worklet';
  const { start, end } = getOverlayLine(size, angleDeg);
  const paint = Skia.Paint();
  for (const { color, width } of OVERLAY_STROKES) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width * pixelsPerPoint);
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
  paint.dispose();
}
