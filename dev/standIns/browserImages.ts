import { UnreadableImageError } from '@/domain/photo/errors';
import { getBoundedSize } from '@/domain/photo/photoSize';
import { getResizeSteps } from '@/domain/photo/resizeSteps';
import type { Bitmap, ImageService } from '@/services/images.service';
import { toByteSource } from '@/utils/byteSource';

import type { PhoneConditions } from './phoneConditions';
import { readBrowserFile } from './readBrowserFile';
import { createWorkerDecoder } from './workerDecoder';

function throwUnreadable(cause: unknown): never {
  throw new UnreadableImageError('The file is missing, or the browser cannot decode it', { cause });
}

/** A browser has neither expo-image's bounded decode nor files for the manipulator's output. */
export function createBrowserImages(conditions: PhoneConditions): ImageService {
  const decodeBlob = createWorkerDecoder();

  async function decodeImage(uri: string, maxSidePx: number): Promise<Bitmap> {
    const { decoder } = conditions.getState();
    if (decoder === 'hanging') return new Promise(() => undefined);

    const { blob } = await readBrowserFile(uri).catch(throwUnreadable);
    const bitmap = await decodeBlob(blob).catch(throwUnreadable);
    const size = getBoundedSize(bitmap, maxSidePx);
    const boundingSteps = getResizeSteps(bitmap, size);
    return {
      ...size,
      async encodeJpeg(resizeSteps, quality) {
        if (decoder === 'failing') throw new Error('The decoder condition is "failing"');
        return bitmap.encodeJpeg([...boundingSteps, ...resizeSteps], quality);
      },
      release: bitmap.release,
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
