import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { UnreadableImageError } from '@/domain/journal/errors';
import { isTruncatedImage } from '@/domain/photo/imageTruncation';
import { getBoundedSize, scaleSize, type Size } from '@/domain/photo/photoSize';

import { deleteIfExists } from './files.service';

/** An upright bitmap in native memory. The caller must release it. */
export interface DecodedImage extends Size {
  /** Encodes from pixels, so the result holds no metadata of the source. `quality` is 0 to 1. */
  encodeJpeg(size: Size, quality: number): Promise<Uint8Array>;
  release(): void;
}

export interface ImageService {
  /** Decodes `uri` with neither side above `maxSidePx`, or rejects with `UnreadableImageError`. */
  decodeImage(uri: string, maxSidePx: number): Promise<DecodedImage>;
  /** Deletes the decoder's disk cache, which keeps original files with their EXIF data. */
  clearDecoderCache(): Promise<void>;
  /** Deletes encoder output that an interrupted run left behind. */
  clearEncoderCache(): Promise<void>;
}

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Android resizes in one bilinear pass, which aliases when it reduces by more than half. */
function getResizeSteps(source: Size, target: Size): Size[] {
  if (source.width === target.width && source.height === target.height) return [];
  if (source.width <= target.width * 2) return [{ width: target.width, height: target.height }];
  const halfSize = scaleSize(source, 0.5);
  return [halfSize, ...getResizeSteps(halfSize, target)];
}

async function renderImage(source: ImageSource, resizeSteps: Size[]): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of resizeSteps) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(source: ImageRef, size: Size, quality: number): Promise<Uint8Array> {
  const image = await renderImage(source, getResizeSteps(source, size));
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const file = new File(uri);
    const bytes = await file.bytes().finally(() => deleteIfExists(file));
    // Android ignores a failed write, so a full disk yields a file without the end marker.
    if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) {
      throw new Error(`Encoded JPEG is truncated at ${bytes.length} bytes`);
    }
    return bytes;
  } finally {
    image.release();
  }
}

function isTruncatedFile(uri: string): boolean {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return isTruncatedImage({
      byteCount: handle.size ?? 0,
      readRange(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    });
  } finally {
    handle.close();
  }
}

async function loadUprightImage(uri: string, maxSidePx: number): Promise<ImageRef> {
  // Phone decoders fill missing rows with one colour, whose edge would measure as a level horizon.
  if (isTruncatedFile(uri)) throw new Error(`${uri} is truncated`);

  // The manipulator decodes a URI at full size, whereas expo-image honours a bound.
  const loadedImage = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  try {
    // Android's manipulator rejects an animated reference, but decodes the first frame of its URI.
    // `isAnimated` is no help: it misses AVIF on Android, and decodes every frame on iOS.
    return await renderImage(loadedImage, []).catch(() => renderImage(uri, []));
  } finally {
    loadedImage.release();
  }
}

async function decodeImage(uri: string, maxSidePx: number): Promise<DecodedImage> {
  const image = await loadUprightImage(uri, maxSidePx).catch((cause: unknown) => {
    throw new UnreadableImageError(`Cannot decode ${uri}`, { cause });
  });
  return {
    // A frame that was decoded from its URI can exceed `maxSidePx`.
    ...getBoundedSize(image, maxSidePx),
    encodeJpeg: (size, quality) => encodeJpeg(image, size, quality),
    release: () => image.release(),
  };
}

export function createImageService(): ImageService {
  return {
    decodeImage,
    async clearDecoderCache() {
      await Image.clearDiskCache();
    },
    clearEncoderCache: async () => deleteIfExists(new Directory(Paths.cache, 'ImageManipulator')),
  };
}
