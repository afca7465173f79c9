import { UnreadableImageError } from '@/domain/journal/errors';
import { getBoundedSize, type Size } from '@/domain/photo/photoSize';
import type { ImageService } from '@/services/images.service';

import type { PhoneConditions } from '../browser/phoneConditions';

async function loadBitmap(uri: string): Promise<ImageBitmap> {
  try {
    const response = await fetch(uri);
    return await createImageBitmap(await response.blob());
  } catch (cause) {
    throw new UnreadableImageError(`Cannot decode ${uri}`, { cause });
  }
}

async function encodeJpeg(bitmap: ImageBitmap, size: Size, quality: number): Promise<Uint8Array> {
  const canvas = document.createElement('canvas');
  canvas.width = size.width;
  canvas.height = size.height;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${size.width}x${size.height} canvas`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  const response = await fetch(canvas.toDataURL('image/jpeg', quality));
  return new Uint8Array(await response.arrayBuffer());
}

/** A browser has neither expo-image's bounded decode nor files for the manipulator's output. */
export function createBrowserImages(conditions: PhoneConditions): ImageService {
  return {
    async decodeImage(uri, maxSidePx) {
      const { decoder } = conditions.getState();
      if (decoder === 'hanging') return new Promise(() => undefined);
      if (decoder === 'failing') throw new Error('Preview condition decoder is "failing"');

      const bitmap = await loadBitmap(uri);
      return {
        ...getBoundedSize(bitmap, maxSidePx),
        encodeJpeg: (size, quality) => encodeJpeg(bitmap, size, quality),
        release: () => bitmap.close(),
      };
    },
    clearDecoderCache: async () => undefined,
    clearEncoderCache: async () => undefined,
  };
}
