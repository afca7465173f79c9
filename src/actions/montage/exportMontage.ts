import { getToday } from '@/domain/calendar/entryDate';
import { composeExport, type ExportFormat, getExportPeriod } from '@/domain/montage/exportFormats';
import { selectIsPaid } from '@/stores/entitlement.store';

import type { AppContext } from '../context';
import { shareImage } from '../shareImage';
import { renderMontage, type RenderOptions } from './renderMontage';

export type ExportOutcome = 'shared' | 'cancelled' | 'locked';

/** Renders `format` for `month`, or for its year, and opens the share sheet. */
export async function exportMontage(
  context: AppContext,
  format: ExportFormat,
  month: string,
  options: Omit<RenderOptions, 'quality'>,
): Promise<ExportOutcome> {
  const { stores } = context;
  if (!selectIsPaid(stores.entitlement.getState())) return 'locked';

  const { entries } = stores.entries.getState();
  const composition = composeExport(format, { entries, month, today: getToday() });
  // The poster's surface of 48 MB leaves no room for a full-size photo.
  const quality = format === 'poster' ? 'high' : 'maximum';
  const montage = await renderMontage(context, composition, { ...options, quality });
  if (!montage || options.signal.aborted) return 'cancelled';

  const fileName = `Evenline-${getExportPeriod(format, month)}-${format}.jpg`;
  await shareImage(context, fileName, montage.jpegBytes);
  return 'shared';
}
