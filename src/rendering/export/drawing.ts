import {
  createPicture,
  FilterMode,
  ImageFormat,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from '@shopify/react-native-skia';

import { getBoundedSize, type Size } from '@/domain/photo/photoSize';
import type { RunWorklet } from '@/utils/runWorklet';

import { JPEG_QUALITY_PERCENT } from '../skiaImage';

/** An exported image before it has pixels. */
export interface Drawing {
  /** The full resolution, in pixels. */
  size: Size;
  draw(canvas: SkCanvas): void;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Draws `photo` at the origin, without aliasing on a canvas that is scaled down. */
export function drawPhoto(canvas: SkCanvas, photo: SkImage): void {
  canvas.drawImageOptions(photo, 0, 0, FilterMode.Linear, MipmapMode.Linear);
}

function encodePicture(
  surface: SkSurface,
  picture: SkPicture,
  format: ImageFormat,
  quality: number,
): Uint8Array | null {
  'worklet';
  surface.getCanvas().drawPicture(picture);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(format, quality);
  snapshot.dispose();
  return bytes;
}

/**
 * Returns `drawing` as a JPEG without a colour profile, reduced to at most `maxSidePx`. This thread
 * only records the commands. `runWorklet` decodes the photo, rasterizes and encodes.
 */
export async function encodeDrawing(
  drawing: Drawing,
  maxSidePx: number,
  runWorklet: RunWorklet,
): Promise<Uint8Array> {
  const { width, height } = getBoundedSize(drawing.size, maxSidePx);
  const picture = createPicture(
    (canvas) => {
      canvas.scale(width / drawing.size.width, height / drawing.size.height);
      drawing.draw(canvas);
    },
    Skia.XYWHRect(0, 0, width, height),
  );
  // A CPU raster, because a photo can exceed the GPU's texture size.
  const surface = Skia.Surface.Make(width, height);
  try {
    const bytes =
      surface &&
      (await runWorklet(encodePicture, surface, picture, ImageFormat.JPEG, JPEG_QUALITY_PERCENT));
    if (!bytes) throw new Error(`Cannot render a ${width}x${height} JPEG`);
    return bytes;
  } finally {
    surface?.dispose();
    picture.dispose();
  }
}
