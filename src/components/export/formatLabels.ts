import type { EntryFormat } from '@/domain/export/entryFormats';

export const FORMAT_LABELS: Record<EntryFormat, string> = {
  measured: 'Measured',
  straightened: 'Straightened',
  plain: 'Plain',
  postcard: 'Postcard',
};
