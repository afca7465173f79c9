import {
  ImageFormat,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

import type { Entry } from '@/domain/journal/entry';
import type { Caption, Composition, Strip } from '@/domain/montage/composition';
import type { Rect } from '@/domain/photo/rect';
import { colors } from '@/theme/tokens';
import type { RunWorklet } from '@/utils/runWorklet';

import { type ColorProfile, readColorProfile, replaceColorProfile } from '../colorProfile';
import { JPEG_QUALITY_PERCENT } from '../skiaImage';
import type { LayOutText } from '../textBlock';
import { drawCaption } from './drawCaption';
import { clipToStrip, drawEmptyStrip } from './drawStrip';
import { createPhotoPaint } from './photoPaint';

/** A raster surface is not thread-safe, so each call must finish before the next one starts. */
export interface MontageSurface {
  drawPhoto(jpegBytes: Uint8Array, entry: Entry, frame: Rect, strip: Strip): Promise<void>;
  drawCaption(caption: Caption, layOutText: LayOutText): Promise<void>;
  /** Disposes the surface. */
  encodeJpeg(): Promise<Uint8Array>;
  /** Does nothing the second time. */
  dispose(): void;
}

function fillFrame(canvas: SkCanvas, frame: Rect, paint: SkPaint): void {
  'worklet';
  canvas.drawRect(frame, paint);
}

function drawBackground(canvas: SkCanvas, strips: Strip[]): void {
  canvas.clear(Skia.Color(colors.background));
  for (const strip of strips) {
    canvas.save();
    clipToStrip(canvas, strip);
    drawEmptyStrip(canvas, strip);
    canvas.restore();
  }
}

function encodeImage(image: SkImage, format: ImageFormat, quality: number): Uint8Array | null {
  'worklet';
  return image.encodeToBytes(format, quality);
}

/**
 * Returns a surface that shows `composition` without its photos and captions. `runWorklet` takes
 * the slow calls, which decode and encode, off the JavaScript thread.
 */
export function createMontageSurface(
  { size, strips }: Composition,
  runWorklet: RunWorklet,
): MontageSurface {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width}x${size.height} surface`);
  const canvas = surface.getCanvas();
  drawBackground(canvas, strips);
  /** That of the first photo, to which the others are converted. Undefined until it is drawn. */
  let colorProfile: ColorProfile | null | undefined;
  let isDisposed = false;

  const dispose = (): void => {
    if (!isDisposed) surface.dispose();
    isDisposed = true;
  };

  return {
    async drawPhoto(jpegBytes, entry, frame, strip) {
      if (colorProfile === undefined) colorProfile = readColorProfile(jpegBytes);
      const paint = createPhotoPaint(jpegBytes, entry, frame, colorProfile);
      canvas.save();
      try {
        clipToStrip(canvas, strip);
        await runWorklet(fillFrame, canvas, frame, paint);
      } finally {
        canvas.restore();
        paint.dispose();
      }
    },
    drawCaption: (caption, layOutText) => drawCaption(canvas, caption, layOutText),
    async encodeJpeg() {
      const image = surface.makeImageSnapshot();
      // Where the snapshot is a copy, this makes room for the encoder's 3 bytes a pixel.
      dispose();
      try {
        const bytes = await runWorklet(encodeImage, image, ImageFormat.JPEG, JPEG_QUALITY_PERCENT);
        if (!bytes) throw new Error(`Cannot encode a ${size.width}x${size.height} JPEG`);
        return replaceColorProfile(bytes, colorProfile ?? null);
      } finally {
        image.dispose();
      }
    },
    dispose,
  };
}
