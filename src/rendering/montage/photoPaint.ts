import { FilterMode, MipmapMode, Skia, type SkPaint, TileMode } from '@shopify/react-native-skia';

import type { Entry } from '@/domain/journal/entry';
import { placePhoto } from '@/domain/montage/placement';
import type { Rect } from '@/domain/photo/rect';

import { type ColorProfile, readColorProfile } from '../colorProfile';
import { createProfileFilter } from '../profileConversion';
import { decodeJpeg, runAndDispose } from '../skiaImage';

/**
 * Returns a paint that fills `frame` with the entry's photo, levelled. `jpegBytes` holds the photo
 * at any resolution. Skia decodes it in the first draw, and frees it when the paint is disposed.
 */
export function createPhotoPaint(
  jpegBytes: Uint8Array,
  entry: Entry,
  frame: Rect,
  targetProfile: ColorProfile | null,
): SkPaint {
  const { anchorX, anchorY, scale } = placePhoto(entry, frame);
  const shader = runAndDispose(decodeJpeg(jpegBytes), (image) => {
    const matrix = Skia.Matrix()
      .translate(frame.x + frame.width / 2, frame.y + frame.height / 2)
      .rotate((entry.angleDeg * Math.PI) / 180)
      .scale(scale * entry.photoWidth, scale * entry.photoHeight)
      .translate(-anchorX, -anchorY)
      .scale(1 / image.width(), 1 / image.height());
    // Clamping extends the photo's edge over the part of the frame that `MAX_ZOOM` leaves empty.
    const tileMode = TileMode.Clamp;
    return image.makeShaderOptions(
      tileMode,
      tileMode,
      FilterMode.Linear,
      MipmapMode.Linear,
      matrix,
    );
  });

  const paint = Skia.Paint();
  runAndDispose(shader, () => paint.setShader(shader));
  const profileFilter = createProfileFilter(readColorProfile(jpegBytes), targetProfile);
  if (profileFilter) paint.setColorFilter(profileFilter);
  return paint;
}
