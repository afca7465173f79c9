import type { Entry } from '@/domain/journal/entry';
import { SHARED_IMAGE_DIRECTORY } from '@/domain/journal/storagePaths';
import { renderMeasuredImage, renderStraightenedImage } from '@/rendering/shareImages';
import { ICON_FONT_FAMILY } from '@/theme/fonts';
import { fontFamilies } from '@/theme/tokens';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { AppContext } from './context';
import { runJournalWrite } from './journalWrite';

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
  const { cache, sharing } = context.services;
  // Rendering blocks the thread, so the progress indicator must be on screen first.
  await yieldToEventLoop();
  const imageBytes = await renderImage(context, entry, variant);

  const path = `${SHARED_IMAGE_DIRECTORY}/Evenline-${entry.entryDate}-${variant}.jpg`;
  await runJournalWrite(context, async () => {
    // A receiving app can read after the sheet closes, so an image stays until the next share,
    // delete or launch.
    await cache.deleteDirectory(SHARED_IMAGE_DIRECTORY);
    await cache.writeBytes(path, imageBytes);
  });
  await sharing.shareFile(cache.getUri(path));
}
