import { type Entry, getPhotoSize } from '@/domain/journal/entry';
import type { MontageQuality } from '@/domain/montage/montageCachePath';
import { getDecodeSize, placePhoto, REDUCED_PIXEL_COUNT } from '@/domain/montage/placement';
import { getThumbnailSize, type Size } from '@/domain/photo/photoSize';

import type { AppContext } from '../context';
import { runWithDecodedImage } from '../photo/decodeImage';

/** Beyond `maxThumbnailZoom`, the photo is read instead of the thumbnail, which is much slower. */
const LIMITS: Record<MontageQuality, { maxThumbnailZoom: number; maxPixelCount: number }> = {
  draft: { maxThumbnailZoom: Infinity, maxPixelCount: REDUCED_PIXEL_COUNT },
  standard: { maxThumbnailZoom: 2.5, maxPixelCount: REDUCED_PIXEL_COUNT },
  high: { maxThumbnailZoom: 1.25, maxPixelCount: REDUCED_PIXEL_COUNT },
  maximum: { maxThumbnailZoom: 1, maxPixelCount: Infinity },
};

const REDUCED_PHOTO_QUALITY = 0.92;

type JpegReader = () => Promise<Uint8Array>;

/** Skia can only decode at full size, so the platform's decoder reduces a larger photo first. */
function readReducedPhoto(context: AppContext, entry: Entry, size: Size): Promise<Uint8Array> {
  const { files } = context.services;
  if (size.width === entry.photoWidth) return files.readBytes(entry.photoPath);

  const maxSidePx = Math.max(size.width, size.height);
  const source = { uri: files.getUri(entry.photoPath), ...getPhotoSize(entry), maxSidePx };
  return runWithDecodedImage(context, source, (image) =>
    image.encodeJpeg(image, REDUCED_PHOTO_QUALITY),
  );
}

/** Returns readers of the entry's two files, starting with the one that suits `frame`. */
export function createPhotoReaders(
  context: AppContext,
  entry: Entry,
  frame: Size,
  quality: MontageQuality,
): JpegReader[] {
  const { maxThumbnailZoom, maxPixelCount } = LIMITS[quality];
  const size = getDecodeSize(entry, placePhoto(entry, frame).scale, maxPixelCount);
  const thumbnailZoom = size.width / getThumbnailSize(getPhotoSize(entry)).width;
  const readThumbnail: JpegReader = () => context.services.files.readBytes(entry.thumbPath);
  const readPhoto: JpegReader = () => readReducedPhoto(context, entry, size);
  return thumbnailZoom <= maxThumbnailZoom
    ? [readThumbnail, readPhoto]
    : [readPhoto, readThumbnail];
}
