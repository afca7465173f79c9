import { type SkCanvas, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { Caption } from '@/domain/montage/composition';
import { colors, fontFamilies } from '@/theme/tokens';

import { runAndDispose } from '../skiaImage';

export const CAPTION_FONT_FAMILY = fontFamilies.semibold;

/** Wide enough that no caption wraps. */
const LAYOUT_WIDTH_PX = 10_000;

function drawBadgeBackground(
  canvas: SkCanvas,
  caption: Caption,
  left: number,
  width: number,
): void {
  const { centerY, fontSize } = caption;
  const padding = fontSize * 0.75;
  const height = fontSize * 2;
  const bounds = { x: left - padding, y: centerY - height / 2, width: width + 2 * padding, height };
  runAndDispose(Skia.Paint(), (paint) => {
    paint.setColor(Skia.Color(colors.badge));
    canvas.drawRRect(Skia.RRectXY(bounds, padding, padding), paint);
  });
}

/** A paragraph, unlike `drawText`, falls back to system fonts for month names that Inter lacks. */
function drawCaption(canvas: SkCanvas, caption: Caption, fonts: SkTypefaceFontProvider): void {
  const color = caption.variant === 'secondary' ? colors.secondary : colors.foreground;
  const paragraph = Skia.ParagraphBuilder.Make({}, fonts)
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: [CAPTION_FONT_FAMILY],
      fontSize: caption.fontSize,
    })
    .addText(caption.text)
    .build();
  paragraph.layout(LAYOUT_WIDTH_PX);
  const width = paragraph.getLongestLine();
  const left = caption.align === 'left' ? caption.x : caption.x - width;
  if (caption.variant === 'badge') drawBadgeBackground(canvas, caption, left, width);
  paragraph.paint(canvas, left, caption.centerY - paragraph.getHeight() / 2);
}

/** `fontBytes` holds `CAPTION_FONT_FAMILY`. */
export function drawCaptions(canvas: SkCanvas, captions: Caption[], fontBytes: Uint8Array): void {
  const typeface = runAndDispose(Skia.Data.fromBytes(fontBytes), (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error(`Skia cannot load fontBytes of length ${fontBytes.length}`);
  const fonts = Skia.TypefaceFontProvider.Make();
  fonts.registerFont(typeface, CAPTION_FONT_FAMILY);
  for (const caption of captions) drawCaption(canvas, caption, fonts);
}
