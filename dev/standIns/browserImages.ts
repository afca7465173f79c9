import { UnreadableImageError } from '@/domain/journal/errors';
import { getBoundedSize, type Size } from '@/domain/photo/photoSize';
import { getResizeSteps } from '@/domain/photo/resizeSteps';
import type { Bitmap, ImageService } from '@/services/images.service';
import { toByteSource } from '@/utils/byteSource';

import type { PhoneConditions } from '../browser/phoneConditions';
import { readBrowserFile } from './readBrowserFile';

function throwUnreadable(cause: unknown): never {
  throw new UnreadableImageError('The file is missing, or the browser cannot decode it', { cause });
}

/** One bilinear pass, as on Android. */
function resizeImage(source: CanvasImageSource, size: Size): OffscreenCanvas {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${size.width}x${size.height} canvas`);
  context.drawImage(source, 0, 0, size.width, size.height);
  return canvas;
}

async function encodeJpeg(
  bitmap: ImageBitmap,
  [firstSize, ...laterSizes]: Size[],
  quality: number,
): Promise<Uint8Array> {
  const canvas = laterSizes.reduce(resizeImage, resizeImage(bitmap, firstSize ?? bitmap));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

/** A browser has neither expo-image's bounded decode nor files for the manipulator's output. */
export function createBrowserImages(conditions: PhoneConditions): ImageService {
  async function decodeImage(uri: string, maxSidePx: number): Promise<Bitmap> {
    const { decoder } = conditions.getState();
    if (decoder === 'hanging') return new Promise(() => undefined);

    const { blob } = await readBrowserFile(uri).catch(throwUnreadable);
    const bitmap = await createImageBitmap(blob).catch(throwUnreadable);
    const size = getBoundedSize(bitmap, maxSidePx);
    const boundingSteps = getResizeSteps(bitmap, size);
    return {
      ...size,
      async encodeJpeg(resizeSteps, quality) {
        if (decoder === 'failing') throw new Error('The decoder condition is "failing"');
        return encodeJpeg(bitmap, [...boundingSteps, ...resizeSteps], quality);
      },
      release: () => bitmap.close(),
    };
  }

  return {
    async inspectFile(uri, inspect) {
      const { bytes } = await readBrowserFile(uri).catch(throwUnreadable);
      return inspect(toByteSource(bytes));
    },
    decodeImage,
    decodeFirstFrame: (uri) => decodeImage(uri, Infinity),
    clearMemoryCache: async () => undefined,
    clearDecoderCache: async () => undefined,
    clearEncoderCache: async () => undefined,
  };
}
