import {
  AlphaType,
  ColorType,
  ImageFormat,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/photo/photoSize';
import type { PixelImage } from '@/domain/photo/pixelImage';

import { type ColorProfile, replaceColorProfile } from './colorProfile';

/** For exports and montages. */
export const JPEG_QUALITY_PERCENT = 92;

/** Runs `task` and then frees `resource`, whose native memory the garbage collector frees late. */
export function runAndDispose<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  task: (resource: Resource) => Result,
): Result {
  try {
    return task(resource);
  } finally {
    resource.dispose();
  }
}

/**
 * The caller disposes the image. It has the stored pixel values and no colour profile, so that
 * every Skia backend draws them unconverted. Pass `readColorProfile(jpegBytes)` to `renderJpeg`.
 */
export function decodeJpeg(jpegBytes: Uint8Array): SkImage {
  const untaggedBytes = replaceColorProfile(jpegBytes, null);
  const image = runAndDispose(Skia.Data.fromBytes(untaggedBytes), (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (!image) throw new Error(`Skia cannot decode jpegBytes of length ${jpegBytes.length}`);
  return image;
}

export function readPixels(jpegBytes: Uint8Array): PixelImage {
  return runAndDispose(decodeJpeg(jpegBytes), (image) => {
    const size = { width: image.width(), height: image.height() };
    const data = image.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!data) throw new Error(`readPixels returned null for ${size.width}x${size.height}`);
    // RGBA_8888 always yields bytes; only RGBA_F32 yields floats.
    return { data: data as Uint8Array, ...size };
  });
}

/**
 * Encodes what `drawContent` draws as a JPEG of `size`, with `quality` from 0 to 1. The surface is
 * a CPU raster, because a photo can exceed the GPU's texture size. A raster surface has no colour
 * space, so `colorProfile` states how to interpret the result. Null means sRGB.
 */
export function renderJpeg(
  size: Size,
  quality: number,
  drawContent: (canvas: SkCanvas) => void,
  colorProfile: ColorProfile | null = null,
): Uint8Array {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Cannot allocate a ${size.width}x${size.height} surface`);
  return runAndDispose(surface, () => {
    drawContent(surface.getCanvas());
    const bytes: Uint8Array | null = runAndDispose(surface.makeImageSnapshot(), (snapshot) =>
      snapshot.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100)),
    );
    if (!bytes) throw new Error(`Cannot encode a ${size.width}x${size.height} JPEG`);
    return replaceColorProfile(bytes, colorProfile);
  });
}
