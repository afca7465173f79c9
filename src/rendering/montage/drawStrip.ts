import { ClipOp, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { getSliceFrame, type Strip } from '@/domain/montage/composition';
import { colors } from '@/theme/tokens';

import { runAndDispose } from '../skiaImage';

/** In line widths. Dividers between narrower gaps would look like hatching. */
const MIN_DIVIDED_GAP_WIDTH = 16;

export function clipToStrip(canvas: SkCanvas, { frame, cornerRadius }: Strip): void {
  canvas.clipRRect(Skia.RRectXY(frame, cornerRadius, cornerRadius), ClipOp.Intersect, true);
}

/** Draws the strip as if every day were missed. The photos then cover their slices. */
export function drawEmptyStrip(canvas: SkCanvas, strip: Strip): void {
  const { frame, lineWidth } = strip;
  runAndDispose(Skia.Paint(), (paint) => {
    paint.setColor(Skia.Color(colors.surface));
    canvas.drawRect(frame, paint);

    paint.setColor(Skia.Color(colors.background));
    strip.slices.forEach((slice, index) => {
      // Unrounded, so that gaps of equal width all have a divider or all have none.
      const sliceWidth = (slice.end - slice.start) * frame.width;
      const followsGap = strip.slices[index - 1]?.entry === null;
      if (followsGap && sliceWidth >= MIN_DIVIDED_GAP_WIDTH * lineWidth) {
        canvas.drawRect({ ...getSliceFrame(strip, slice), width: lineWidth }, paint);
      }
    });

    const hasEntry = strip.slices.some(({ entry }) => entry);
    paint.setColor(Skia.Color(hasEntry ? colors.secondary : colors.outline));
    const lineTop = frame.y + (frame.height - lineWidth) / 2;
    canvas.drawRect({ ...frame, y: lineTop, height: lineWidth }, paint);
  });
}
