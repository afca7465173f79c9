import { createAppContext } from '@/actions/context';
import { launchApp } from '@/actions/launch/launchApp';
import { getPhotoSize } from '@/domain/journal/entry';
import { composeStrip } from '@/domain/montage/composition';
import { listMonthDays } from '@/domain/montage/days';
import { MONTAGE_CACHE_DIRECTORY } from '@/domain/montage/montageCachePath';
import { layOutSlices } from '@/domain/montage/slices';
import { getThumbnailSize } from '@/domain/photo/photoSize';

import { getSceneJpeg } from '../../dev/samples/seedJournal';
import { seedEntries } from './journal';
import { createPaidServices } from './testServices';

export const NEVER_ABORTED = new AbortController().signal;

/** Returns the context of a launched journal that holds one entry for each set of fields. */
export async function launchAppContext(fieldSets, services = createPaidServices()) {
  await seedEntries(services, fieldSets);
  const context = createAppContext(services);
  await launchApp(context);
  return context;
}

export function getContextEntries({ stores }) {
  return stores.entries.getState().entries;
}

/** Gives every entry a sea whose horizon is where the entry's fields say. */
export async function writeMatchingScenes(context) {
  for (const [seed, entry] of getContextEntries(context).entries()) {
    const size = getPhotoSize(entry);
    const scene = { kind: 'sea', angleDeg: entry.angleDeg, horizonY: entry.horizonY, seed };
    const { files } = context.services;
    await files.writeBytes(entry.photoPath, getSceneJpeg({ ...scene, ...size }));
    await files.writeBytes(entry.thumbPath, getSceneJpeg({ ...scene, ...getThumbnailSize(size) }));
  }
}

export function createMonthRequest(context, month, size = { width: 120, height: 40 }) {
  const slices = layOutSlices(listMonthDays(getContextEntries(context), month, '2027-01-10'));
  return { period: month, composition: composeStrip(slices, size, 1), quality: 'high' };
}

export function listCachedMontages({ cache }) {
  return cache.listFiles(MONTAGE_CACHE_DIRECTORY);
}
