import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Size } from '@/domain/photo/photoSize';
import { OVERLAY_STROKES } from '@/theme/tokens';

import { getOverlayLine } from './geometry';

/** Draws the horizon line over an image of `size`, in points. */
export function drawOverlayLine(canvas: SkCanvas, size: Size, angleDeg: number): void {
  'worklet';
  const { start, end } = getOverlayLine(size, angleDeg);
  const paint = Skia.Paint();
  for (const { color, width } of OVERLAY_STROKES) {
    paint.setColor(Skia.Color(color));
    paint.setStrokeWidth(width);
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
  paint.dispose();
}
