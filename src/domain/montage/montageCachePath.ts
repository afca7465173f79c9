import { computeTextCrc32 } from '@/utils/crc32';

import type { Entry } from '../journal/entry';
import { getFileName } from '../journal/storagePaths';
import type { Composition } from './composition';
import { type MontagePeriod, selectDailyEntries } from './days';

/** Under the cache directory. A file is named PERIOD_CONTENT_LAYOUT.jpg, with two checksums. */
export const MONTAGE_CACHE_DIRECTORY = 'montage';

/** Increase it when the drawing changes, so that an update does not show old images. */
const RENDERER_VERSION = 1;

/** `draft` enlarges thumbnails without limit. The others read the photo when it adds detail. */
export type MontageQuality = 'draft' | 'standard' | 'high' | 'maximum';

export interface MontageRequest {
  /** Contains every entry of `composition`. */
  period: MontagePeriod;
  composition: Composition;
  quality: MontageQuality;
}

function computeChecksum(text: string): string {
  return computeTextCrc32(text).toString(36);
}

/** Changes with the entries that `period` shows and with their horizons, but not with a note. */
export function getContentPrefix(entries: Entry[], period: MontagePeriod): string {
  const content = selectDailyEntries(entries, period).map((entry) => [
    entry.id,
    entry.entryDate,
    entry.angleDeg,
    entry.horizonY,
    entry.horizonVisibleX,
  ]);
  const checksum = computeChecksum(JSON.stringify([RENDERER_VERSION, content]));
  return `${MONTAGE_CACHE_DIRECTORY}/${period}_${checksum}_`;
}

export function getCachePath(entries: Entry[], request: MontageRequest): string {
  const layout = JSON.stringify(request, (key, value) => (key === 'entry' ? value?.id : value));
  return `${getContentPrefix(entries, request.period)}${computeChecksum(layout)}.jpg`;
}

export function getCachedPeriod(path: string): MontagePeriod {
  const [period = ''] = getFileName(path).split('_', 1);
  return period;
}
