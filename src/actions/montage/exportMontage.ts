import { getToday } from '@/domain/calendar/entryDate';
import { composeExport, getExportPeriod, type MontageFormat } from '@/domain/montage/exportFormats';
import { selectIsPaid } from '@/stores/entitlement.store';

import type { AppContext } from '../context';
import type { ShareOutcome } from '../export/shareImage';
import { shareImage } from '../export/shareImage';
import { renderMontage, type RenderOptions } from './renderMontage';

/** Renders `format` for `month`, or for its year, and opens the share sheet. */
export async function exportMontage(
  context: AppContext,
  format: MontageFormat,
  month: string,
  options: Omit<RenderOptions, 'quality'>,
): Promise<ShareOutcome> {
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
