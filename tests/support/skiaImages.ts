import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { UnreadableImageError } from '@/domain/photo/errors';
import { getBoundedSize } from '@/domain/photo/photoSize';
import { decodeJpeg, renderJpeg } from '@/rendering/skiaImage';
import { toByteSource } from '@/utils/byteSource';

function throwUnreadable(cause) {
  throw new UnreadableImageError('The file is missing, or Skia cannot decode it', { cause });
}

/** Mipmaps approximate the resize steps before `size`, in one pass. */
function encodeJpeg(image, size, quality) {
  return renderJpeg(size, quality, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
}

/** An `ImageService` that decodes and resizes with Skia. `readUri` resolves with a file's bytes. */
export function createSkiaImages(readUri) {
  async function decodeImage(uri, maxSidePx) {
    const image = await readUri(uri).then(decodeJpeg).catch(throwUnreadable);
    const size = getBoundedSize({ width: image.width(), height: image.height() }, maxSidePx);
    return {
      ...size,
      encodeJpeg: async (resizeSteps, quality) =>
        encodeJpeg(image, resizeSteps.at(-1) ?? size, quality),
      release: () => image.dispose(),
    };
  }

  return {
    inspectFile: async (uri, inspect) =>
      inspect(toByteSource(await readUri(uri).catch(throwUnreadable))),
    decodeImage,
    decodeFirstFrame: (uri) => decodeImage(uri, Infinity),
    clearMemoryCache: jest.fn(async () => undefined),
    clearDecoderCache: jest.fn(async () => undefined),
    clearEncoderCache: jest.fn(async () => undefined),
  };
}
