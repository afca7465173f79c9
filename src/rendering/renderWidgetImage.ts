import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';

import { WIDGET_IMAGE_SIZE } from '@/domain/journal/widgetSnapshot';

import { getContainedSize } from './geometry';
import { drawOverlayLine } from './overlayLine';
import { decodeJpeg, renderJpeg, runAndDispose } from './skiaImage';

const JPEG_QUALITY = 0.9;

/** Between the image's scale on a small widget (3.8) and on a medium one (2.4). */
const PIXELS_PER_POINT = 3;

/**
 * Returns a JPEG of `WIDGET_IMAGE_SIZE`: the thumbnail, cropped about its centre, under the horizon
 * line. The widgets draw the badge themselves, so that their own crop cannot cut it.
 */
export function renderWidgetImage(thumbnailBytes: Uint8Array, angleDeg: number): Uint8Array {
  return runAndDispose(decodeJpeg(thumbnailBytes), (thumbnail) => {
    const bounds = { width: thumbnail.width(), height: thumbnail.height() };
    const { width, height } = getContainedSize(WIDGET_IMAGE_SIZE, bounds);
    const source = Skia.XYWHRect(
      (bounds.width - width) / 2,
      (bounds.height - height) / 2,
      width,
      height,
    );
    const destination = Skia.XYWHRect(0, 0, WIDGET_IMAGE_SIZE.width, WIDGET_IMAGE_SIZE.height);

    return renderJpeg(WIDGET_IMAGE_SIZE, JPEG_QUALITY, (canvas) => {
      canvas.drawImageRectOptions(
        thumbnail,
        source,
        destination,
        FilterMode.Linear,
        MipmapMode.None,
      );
      drawOverlayLine(canvas, WIDGET_IMAGE_SIZE, angleDeg, PIXELS_PER_POINT);
    });
  });
}
