import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { UnreadableImageError } from '@/domain/journal/errors';
import { getBoundedSize } from '@/domain/photo/photoSize';
import { decodeJpeg, renderJpeg } from '@/rendering/skiaImage';

function encodeJpeg(image, size, quality) {
  return renderJpeg(size, quality, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
}

/** An `ImageService` that decodes and resizes with Skia. `readUri` resolves with a file's bytes. */
export function createSkiaImages(readUri) {
  return {
    async decodeImage(uri, maxSidePx) {
      const image = await readUri(uri)
        .then(decodeJpeg)
        .catch((cause) =>
          Promise.reject(new UnreadableImageError(`Cannot decode ${uri}`, { cause })),
        );
      const size = { width: image.width(), height: image.height() };
      return {
        ...getBoundedSize(size, maxSidePx),
        encodeJpeg: async (targetSize, quality) => encodeJpeg(image, targetSize, quality),
        release: () => image.dispose(),
      };
    },
    clearDecoderCache: jest.fn(async () => undefined),
    clearEncoderCache: jest.fn(async () => undefined),
  };
}
