import { type Entry, getPhotoSize } from '@/domain/journal/entry';
import type { MontageQuality } from '@/domain/montage/montageCachePath';
import { getDecodeSize, placePhoto } from '@/domain/montage/placement';
import { getThumbnailSize, type Size } from '@/domain/photo/photoSize';

import type { AppContext } from '../context';
import { runWithDecodedImage } from '../photo/decodeImage';

/** How far a thumbnail is enlarged before the photo is read instead, which is much slower. */
const MAX_THUMBNAIL_ZOOM: Record<MontageQuality, number> = {
  draft: Infinity,
  standard: 2.5,
  high: 1.25,
};

/** 24 MB decoded. The decoder holds two copies, beside a poster's surface of 48 MB. */
const MAX_PIXEL_COUNT = 6_000_000;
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
  const size = getDecodeSize(entry, placePhoto(entry, frame).scale, MAX_PIXEL_COUNT);
  const thumbnailZoom = size.width / getThumbnailSize(getPhotoSize(entry)).width;
  const readThumbnail: JpegReader = () => context.services.files.readBytes(entry.thumbPath);
  const readPhoto: JpegReader = () => readReducedPhoto(context, entry, size);
  return thumbnailZoom <= MAX_THUMBNAIL_ZOOM[quality]
    ? [readThumbnail, readPhoto]
    : [readPhoto, readThumbnail];
}
