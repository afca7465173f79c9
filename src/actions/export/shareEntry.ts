import { type EntryFormat, getExportFileName } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';
import { MAX_STORED_SIDE_PX } from '@/domain/photo/photoSize';
import { selectIsPaid } from '@/stores/entitlement.store';

import type { AppContext } from '../context';
import { renderEntry } from './renderEntry';
import type { ShareOutcome } from './shareImage';
import { shareImage } from './shareImage';

function createImage(context: AppContext, entry: Entry, format: EntryFormat): Promise<Uint8Array> {
  // Encoding the stored photo again would only lose quality.
  if (format === 'plain') return context.services.files.readBytes(entry.photoPath);
  return renderEntry(context, entry, format, MAX_STORED_SIDE_PX);
}

/** Makes a new image from the stored photo, which is only read, and opens the share sheet. */
export async function shareEntry(
  context: AppContext,
  entry: Entry,
  format: EntryFormat,
  signal: AbortSignal,
): Promise<ShareOutcome> {
  if (!selectIsPaid(context.stores.entitlement.getState())) return 'locked';
  const jpegBytes = await createImage(context, entry, format);
  if (signal.aborted) return 'cancelled';
  await shareImage(context, getExportFileName(entry.entryDate, format), jpegBytes);
  return 'shared';
}
