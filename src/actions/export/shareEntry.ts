import { type EntryFormat, getExportFileName } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';
import { selectIsPaid } from '@/stores/entitlement.store';

import type { AppContext } from '../context';
import { shareImage } from '../shareImage';
import { renderEntry } from './renderEntry';

/** The longest side of a stored photo. Only a postcard with many lines is reduced to it. */
const MAX_EXPORT_SIDE_PX = 8192;

export type ShareOutcome = 'shared' | 'cancelled' | 'locked';

function createImage(context: AppContext, entry: Entry, format: EntryFormat): Promise<Uint8Array> {
  // Encoding the stored photo again would only lose quality.
  if (format === 'plain') return context.services.files.readBytes(entry.photoPath);
  return renderEntry(context, entry, format, MAX_EXPORT_SIDE_PX);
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
