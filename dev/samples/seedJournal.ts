import { getToday } from '@/domain/calendar/entryDate';
import { computeFingerprint } from '@/domain/photo/fingerprint';
import { getThumbnailSize } from '@/domain/photo/photoSize';
import { readPixels } from '@/rendering/skiaImage';
import { createEntryRepository } from '@/services/repository/entryRepository';
import type { Services } from '@/services/services';

import type { SceneOptions } from '../scenes/renderScene';
import { encodeScene } from './encodeScene';
import { createSampleEntry, getSampleScene } from './sampleEntries';

const encodedScenes = new Map<string, Uint8Array>();
const fingerprints = new Map<Uint8Array, string>();

/** Returns the JPEG of `scene`, which is rendered only once. */
export function getSceneJpeg(scene: SceneOptions): Uint8Array {
  const key = JSON.stringify(scene);
  const jpegBytes = encodedScenes.get(key) ?? encodeScene(scene);
  encodedScenes.set(key, jpegBytes);
  return jpegBytes;
}

function getThumbnailJpeg(index: number): Uint8Array {
  const scene = getSampleScene(index);
  return getSceneJpeg({ ...scene, ...getThumbnailSize(scene) });
}

/** Without a fingerprint, the app would analyse each sample entry in the background. */
function getFingerprint(jpegBytes: Uint8Array): string {
  const fingerprint = fingerprints.get(jpegBytes) ?? computeFingerprint(readPixels(jpegBytes));
  fingerprints.set(jpegBytes, fingerprint);
  return fingerprint;
}

/** Fills an empty journal with `entryCount` sample entries. Leaves any other journal alone. */
export async function seedJournal(
  { database, files }: Pick<Services, 'database' | 'files'>,
  entryCount: number,
): Promise<void> {
  if (!entryCount) return;
  const repository = createEntryRepository(database);
  await repository.applyMigrations();
  if ((await repository.listEntries()).length > 0) return;

  const entries = Array.from({ length: entryCount }, (_, index) => ({
    ...createSampleEntry(index, getToday()),
    fingerprint: getFingerprint(getThumbnailJpeg(index)),
  }));
  await Promise.all(
    entries.map(async ({ photoPath, thumbPath }, index) => {
      await files.writeBytes(photoPath, getSceneJpeg(getSampleScene(index)));
      await files.writeBytes(thumbPath, getThumbnailJpeg(index));
    }),
  );
  await repository.insertEntries(entries);
}
