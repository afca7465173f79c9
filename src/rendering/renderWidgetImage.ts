import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { scaleSize } from '@/domain/photo/photoSize';

import { readColorProfile } from './colorProfile';
import { decodeJpeg, renderJpeg, runAndDispose } from './skiaImage';

const JPEG_QUALITY = 0.9;

/** WidgetKit draws nothing past a limit that is as low as 349,905 px for a small widget at 2x. */
const MAX_PIXEL_COUNT = 340_000;

/**
 * Returns the whole thumbnail as a JPEG within `MAX_PIXEL_COUNT`. Only a widget knows its own
 * shape, so it crops the image around the horizon and draws the line and the badge itself.
 */
export function renderWidgetImage(thumbnailBytes: Uint8Array): Uint8Array {
  return runAndDispose(decodeJpeg(thumbnailBytes), (thumbnail) => {
    const [width, height] = [thumbnail.width(), thumbnail.height()];
    if (width * height <= MAX_PIXEL_COUNT) return thumbnailBytes;

    const size = scaleSize({ width, height }, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
    const source = Skia.XYWHRect(0, 0, width, height);
    const destination = Skia.XYWHRect(0, 0, size.width, size.height);
    return renderJpeg(
      size,
      JPEG_QUALITY,
      (canvas) =>
        canvas.drawImageRectOptions(
          thumbnail,
          source,
          destination,
          FilterMode.Linear,
          MipmapMode.Linear,
        ),
      readColorProfile(thumbnailBytes),
    );
  });
}
