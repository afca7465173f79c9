import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

import type { Size } from '@/domain/photo/photoSize';

import { type BadgeFonts, drawBadge } from './badge';
import { getStraighteningScale } from './geometry';
import { drawOverlayLine } from './overlayLine';
import { decodeJpeg, renderJpeg, runAndDispose } from './skiaImage';

const EXPORT_QUALITY = 0.92;

/** The overlay is drawn as if the photo were shown at least this large, in points. */
const REFERENCE_SIZE: Size = { width: 480, height: 270 };

/** Returns a JPEG of the photo at its own resolution, with the line and the badge. */
export function renderMeasuredImage(
  photoBytes: Uint8Array,
  angleDeg: number,
  fonts: BadgeFonts,
): Uint8Array {
  return runAndDispose(decodeJpeg(photoBytes), (photo) => {
    const size = { width: photo.width(), height: photo.height() };
    const pixelsPerPoint = Math.min(
      size.width / REFERENCE_SIZE.width,
      size.height / REFERENCE_SIZE.height,
    );
    return renderJpeg(size, EXPORT_QUALITY, (canvas) => {
      canvas.drawImage(photo, 0, 0);
      drawOverlayLine(canvas, size, angleDeg, pixelsPerPoint);
      drawBadge(canvas, size, angleDeg, pixelsPerPoint, fonts);
    });
  });
}

/** Returns a JPEG of the levelled photo, cropped to the largest rectangle of its aspect ratio. */
export function renderStraightenedImage(photoBytes: Uint8Array, angleDeg: number): Uint8Array {
  return runAndDispose(decodeJpeg(photoBytes), (photo) => {
    const size = { width: photo.width(), height: photo.height() };
    const scale = getStraighteningScale(size, angleDeg);
    const cropSize = {
      width: Math.floor(size.width / scale),
      height: Math.floor(size.height / scale),
    };
    return renderJpeg(cropSize, EXPORT_QUALITY, (canvas) => {
      canvas.translate(cropSize.width / 2, cropSize.height / 2);
      canvas.rotate(angleDeg, 0, 0);
      canvas.drawImageOptions(
        photo,
        -size.width / 2,
        -size.height / 2,
        FilterMode.Linear,
        MipmapMode.None,
      );
    });
  });
}
