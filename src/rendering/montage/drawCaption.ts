import { BlurStyle, type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Caption } from '@/domain/montage/composition';
import type { Rect } from '@/domain/photo/rect';
import { colors } from '@/theme/tokens';

import { runAndDispose } from '../skiaImage';
import type { LayOutText } from '../textBlock';

const LINE_HEIGHT_RATIO = 1.25;

function drawScrim(canvas: SkCanvas, frame: Rect): void {
  runAndDispose(Skia.Paint(), (paint) => {
    paint.setColor(Skia.Color(colors.scrim));
    paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, frame.height / 3, true));
    canvas.drawRect(frame, paint);
  });
}

export async function drawCaption(
  canvas: SkCanvas,
  { text, x, width, centerY, align, fontSize, tone, scrim }: Caption,
  layOutText: LayOutText,
): Promise<void> {
  const textBlock = await layOutText(text, {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    color: colors[tone],
    width,
    align,
    isRightToLeft: false,
  });
  if (scrim) drawScrim(canvas, scrim);
  textBlock.paint(canvas, x, centerY - textBlock.height / 2);
}
