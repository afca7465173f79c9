import type { Entry } from '@/domain/journal/entry';
import { renderMeasuredImage, renderStraightenedImage } from '@/rendering/shareImages';
import { ICON_FONT_FAMILY } from '@/theme/fonts';
import { fontFamilies } from '@/theme/tokens';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { AppContext } from './context';
import { shareImage } from './shareImage';

export type ShareVariant = 'measured' | 'straightened';

async function renderImage(
  { services: { files, fonts } }: AppContext,
  entry: Entry,
  variant: ShareVariant,
): Promise<Uint8Array> {
  const photoBytes = await files.readBytes(entry.photoPath);
  if (variant === 'straightened') return renderStraightenedImage(photoBytes, entry.angleDeg);

  const [labelBytes, iconBytes] = await Promise.all([
    fonts.readFontBytes(fontFamilies.semibold),
    fonts.readFontBytes(ICON_FONT_FAMILY),
  ]);
  return renderMeasuredImage(photoBytes, entry.angleDeg, { labelBytes, iconBytes });
}

/** Renders a new image from the stored photo, which is only read, and opens the share sheet. */
export async function shareEntry(
  context: AppContext,
  entry: Entry,
  variant: ShareVariant,
): Promise<void> {
  // Rendering blocks the thread, so the progress indicator must be on screen first.
  await yieldToEventLoop();
  const imageBytes = await renderImage(context, entry, variant);
  await shareImage(context, `Evenline-${entry.entryDate}-${variant}.jpg`, imageBytes);
}
