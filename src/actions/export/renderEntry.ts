import type { SkImage } from '@shopify/react-native-skia';

import type { EntryFormat } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';
import { readColorProfile, replaceColorProfile } from '@/rendering/colorProfile';
import { type Drawing, encodeDrawing } from '@/rendering/export/drawing';
import {
  createMeasuredDrawing,
  createPlainDrawing,
  createStraightenedDrawing,
} from '@/rendering/export/photoDrawings';
import { createPostcardDrawing } from '@/rendering/export/postcardDrawing';
import { decodeJpeg } from '@/rendering/skiaImage';
import { ICON_FONT_FAMILY } from '@/theme/fonts';
import { fontFamilies } from '@/theme/tokens';

import type { AppContext } from '../context';

async function createDrawing(
  { services: { fonts, text } }: AppContext,
  entry: Entry,
  format: EntryFormat,
  photo: SkImage,
): Promise<Drawing> {
  if (format === 'plain') return createPlainDrawing(photo);
  if (format === 'straightened') return createStraightenedDrawing(photo, entry.angleDeg);
  if (format === 'postcard') return createPostcardDrawing(photo, entry, text.layOutText);
  const [labelBytes, iconBytes] = await Promise.all([
    fonts.readFontBytes(fontFamilies.semibold),
    fonts.readFontBytes(ICON_FONT_FAMILY),
  ]);
  return createMeasuredDrawing(photo, entry, { labelBytes, iconBytes });
}

/** Returns a new JPEG of `entry` in `format`, with the colour profile of its photo. */
export async function renderEntry(
  context: AppContext,
  entry: Entry,
  format: EntryFormat,
  maxSidePx: number,
): Promise<Uint8Array> {
  const { files, worker } = context.services;
  const photoBytes = await files.readBytes(entry.photoPath);
  const photo = decodeJpeg(photoBytes);
  try {
    const drawing = await createDrawing(context, entry, format, photo);
    const jpegBytes = await encodeDrawing(drawing, maxSidePx, worker.runWorklet);
    return replaceColorProfile(jpegBytes, readColorProfile(photoBytes));
  } finally {
    photo.dispose();
  }
}
