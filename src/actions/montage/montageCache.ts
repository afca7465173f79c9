import type { MontagePeriod } from '@/domain/montage/days';
import {
  getCachedPeriod,
  getCachePath,
  getContentPrefix,
  MONTAGE_CACHE_DIRECTORY,
  type MontageRequest,
} from '@/domain/montage/montageCachePath';
import { groupBy } from '@/utils/groupBy';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';
import { renderMontage } from './renderMontage';

const PARTIAL_FILE_SUFFIX = '.partial';

/**
 * Deletes the cached images whose entries have changed, in `period` or else in all periods. Call it
 * in `runJournalWrite`.
 */
export async function deleteStaleMontages(
  { services: { cache }, stores }: AppContext,
  period?: MontagePeriod,
): Promise<void> {
  const { entries } = stores.entries.getState();
  const pathsByPeriod = groupBy(await cache.listFiles(MONTAGE_CACHE_DIRECTORY), getCachedPeriod);
  for (const [cachedPeriod, paths] of pathsByPeriod) {
    if (period !== undefined && cachedPeriod !== period) continue;
    const currentPrefix = getContentPrefix(entries, cachedPeriod);
    for (const path of paths) {
      if (!path.startsWith(currentPrefix)) await cache.deleteFile(path);
    }
  }
}

/** Resolves with false if an entry of `period` was edited or deleted since `path` was computed. */
function writeCachedImage(
  context: AppContext,
  period: MontagePeriod,
  path: string,
  jpegBytes: Uint8Array,
): Promise<boolean> {
  const { cache } = context.services;
  return runJournalWrite(context, async () => {
    const { entries } = context.stores.entries.getState();
    if (!path.startsWith(getContentPrefix(entries, period))) return false;
    await deleteStaleMontages(context, period);
    // A truncated file at `path` would count as cached.
    await cache.writeBytes(path + PARTIAL_FILE_SUFFIX, jpegBytes);
    await cache.moveFile(path + PARTIAL_FILE_SUFFIX, path);
    return true;
  });
}

/**
 * Returns the URI of the image for `request`, which is rendered unless it is cached. Resolves with
 * null once aborted, or if the entries changed meanwhile.
 */
export async function loadMontageImage(
  context: AppContext,
  request: MontageRequest,
  signal: AbortSignal,
): Promise<string | null> {
  const { cache } = context.services;
  const { period, composition, quality } = request;
  const cachePath = getCachePath(context.stores.entries.getState().entries, request);
  if (await cache.hasFile(cachePath)) return cache.getUri(cachePath);

  const montage = await renderMontage(context, composition, { quality, signal });
  if (!montage) return null;
  // A missing file can be rebuilt or imported, so the next request must not find this image.
  const { jpegBytes, unreadableFileCount } = montage;
  const path = unreadableFileCount ? `${cachePath}.missing-${unreadableFileCount}.jpg` : cachePath;
  return (await writeCachedImage(context, period, path, jpegBytes)) ? cache.getUri(path) : null;
}
