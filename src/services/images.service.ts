import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { UnreadableImageError } from '@/domain/photo/errors';
import type { Size } from '@/domain/photo/photoSize';
import type { ByteSource } from '@/utils/byteSource';

import { deletePathIfExists } from './files.service';

/** Upright pixels in native memory. The caller must release them. */
export interface Bitmap extends Size {
  /** Resizes to each of `resizeSteps` in one bilinear pass, and encodes. `quality` is 0 to 1. */
  encodeJpeg(resizeSteps: Size[], quality: number): Promise<Uint8Array>;
  release(): void;
}

export interface ImageService {
  /** Gives `inspect` the file's bytes. Rejects with `UnreadableImageError` if it does not exist. */
  inspectFile<Result>(uri: string, inspect: (source: ByteSource) => Result): Promise<Result>;
  /**
   * Decodes `uri` with neither side above `maxSidePx`. Rejects with `UnreadableImageError` if the
   * platform cannot load it, and with another error if it loads as something other than a bitmap.
   */
  decodeImage(uri: string, maxSidePx: number): Promise<Bitmap>;
  /** Decodes the first frame of `uri` at its full size. */
  decodeFirstFrame(uri: string): Promise<Bitmap>;
  /** Deletes the decoder's disk cache, which keeps original files with their EXIF data. */
  clearDecoderCache(): Promise<void>;
  /** Drops the bitmaps that views have cached by URI. */
  clearMemoryCache(): Promise<void>;
  /** Deletes encoder output that an interrupted run left behind. */
  clearEncoderCache(): Promise<void>;
}

type ManipulatorSource = Parameters<typeof ImageManipulator.manipulate>[0];

async function renderImage(source: ManipulatorSource, resizeSteps: Size[]): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of resizeSteps) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(
  source: ImageRef,
  resizeSteps: Size[],
  quality: number,
): Promise<Uint8Array> {
  const image = await renderImage(source, resizeSteps);
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(uri);
    return await file.bytes().finally(() => deletePathIfExists(file));
  } finally {
    image.release();
  }
}

async function renderBitmap(source: ManipulatorSource): Promise<Bitmap> {
  const image = await renderImage(source, []);
  return {
    width: image.width,
    height: image.height,
    encodeJpeg: (resizeSteps, quality) => encodeJpeg(image, resizeSteps, quality),
    release: () => image.release(),
  };
}

export function createImageService(): ImageService {
  return {
    async inspectFile(uri, inspect) {
      const file = new File(uri);
      if (!file.exists) throw new UnreadableImageError('The image file does not exist');
      const handle = file.open(FileMode.ReadOnly);
      try {
        return inspect({
          byteCount: handle.size ?? 0,
          readRange(offset, length) {
            handle.offset = offset;
            return handle.readBytes(length);
          },
        });
      } finally {
        handle.close();
      }
    },
    async decodeImage(uri, maxSidePx) {
      // The manipulator decodes a URI at full size, whereas expo-image honours a bound.
      const bounds = { maxWidth: maxSidePx, maxHeight: maxSidePx };
      const loadedImage = await Image.loadAsync(uri, bounds).catch((cause: unknown) => {
        throw new UnreadableImageError('Image.loadAsync failed', { cause });
      });
      return renderBitmap(loadedImage).finally(() => loadedImage.release());
    },
    decodeFirstFrame: renderBitmap,
    async clearDecoderCache() {
      await Image.clearDiskCache();
    },
    async clearMemoryCache() {
      await Image.clearMemoryCache();
    },
    clearEncoderCache: async () =>
      deletePathIfExists(new Directory(Paths.cache, 'ImageManipulator')),
  };
}
