/**
 * A stored photo never changes, so the CRC-32 from its first export reveals later damage that
 * leaves the JPEG's structure whole, such as a changed bit.
 */

import * as v from '@badrap/valita';

import type { AppContext } from '../context';
import { readPersistedValue, writePersistedValue } from '../persistedValues';

const STORAGE_KEY = 'photoChecksums';
const checksumsSchema = v.record(v.number());

/** By entry id. */
export type PhotoChecksums = v.Infer<typeof checksumsSchema>;

export async function readPhotoChecksums(context: AppContext): Promise<PhotoChecksums> {
  return (await readPersistedValue(context, STORAGE_KEY, checksumsSchema)) ?? {};
}

export async function writePhotoChecksums(
  context: AppContext,
  checksums: PhotoChecksums,
): Promise<void> {
  await writePersistedValue(context, STORAGE_KEY, checksums);
}

/** For photos that an import writes, whose bytes change if it removes their metadata. */
export async function deletePhotoChecksums(context: AppContext, ids: string[]): Promise<void> {
  const checksums = await readPhotoChecksums(context);
  // A failed read gives no checksums, and writing that back would erase them all.
  if (!ids.some((id) => id in checksums)) return;
  for (const id of ids) delete checksums[id];
  await writePhotoChecksums(context, checksums);
}
