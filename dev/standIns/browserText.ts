import { AlphaType, ColorType, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { TextService } from '@/services/text.service';
import { fontFamilies } from '@/theme/tokens';

function wrapLines(
  text: string,
  width: number,
  context: OffscreenCanvasRenderingContext2D,
): string[] {
  const isTooWide = (line: string): boolean => context.measureText(line.trimEnd()).width > width;

  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    const parts = paragraph
      .split(/(?<=\s)/)
      .flatMap((word) => (isTooWide(word) ? [...splitGraphemes(word)] : [word]));
    for (const part of parts) {
      if (line && isTooWide(line + part)) {
        lines.push(line);
        line = '';
      }
      line += part;
    }
    return [...lines, line];
  });
}

/** CanvasKit cannot use system fonts, so the browser's own canvas sets the text. */
export function createBrowserText(): TextService {
  return {
    async layOutText(text, { fontSize, lineHeight, color, width, align, isRightToLeft }) {
      const canvas = new OffscreenCanvas(Math.ceil(width), 1);
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) throw new Error('Cannot create a 2D canvas');
      const font = `${fontSize}px ${fontFamilies.regular}, sans-serif`;
      context.font = font;
      const lines = wrapLines(text, width, context);

      // Resizing resets the context.
      canvas.height = Math.ceil(lines.length * lineHeight);
      const direction = isRightToLeft ? 'rtl' : 'ltr';
      Object.assign(context, {
        font,
        direction,
        fillStyle: color,
        textAlign: align,
        textBaseline: 'middle',
      });
      const x = (align === 'start') === isRightToLeft ? width : 0;
      lines.forEach((line, index) => context.fillText(line, x, (index + 0.5) * lineHeight));

      const size = { width: canvas.width, height: canvas.height };
      const image = Skia.Image.MakeImage(
        { ...size, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 },
        Skia.Data.fromBytes(
          new Uint8Array(context.getImageData(0, 0, size.width, size.height).data),
        ),
        4 * size.width,
      );
      if (!image) throw new Error(`Cannot create a ${size.width}x${size.height} image`);
      return {
        height: size.height,
        paint: (skiaCanvas, left, top) =>
          skiaCanvas.drawImageOptions(image, left, top, FilterMode.Linear, MipmapMode.Linear),
      };
    },
  };
}
