import { getToday } from '@/domain/calendar/entryDate';
import { getThumbnailSize } from '@/domain/photo/photoSize';
import { createEntryRepository } from '@/services/repository/entryRepository';
import type { Services } from '@/services/services';

import type { SceneOptions } from '../scenes/renderScene';
import { encodeScene } from './encodeScene';
import { createSampleEntry, getSampleScene } from './sampleEntries';

const encodedScenes = new Map<string, Uint8Array>();

/** Returns the JPEG of `scene`, which is rendered only once. */
export function getSceneJpeg(scene: SceneOptions): Uint8Array {
  const key = JSON.stringify(scene);
  const jpegBytes = encodedScenes.get(key) ?? encodeScene(scene);
  encodedScenes.set(key, jpegBytes);
  return jpegBytes;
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

  const entries = Array.from({ length: entryCount }, (_, index) =>
    createSampleEntry(index, getToday()),
  );
  await Promise.all(
    entries.map(async ({ photoPath, thumbPath }, index) => {
      const scene = getSampleScene(index);
      await files.writeBytes(photoPath, getSceneJpeg(scene));
      await files.writeBytes(thumbPath, getSceneJpeg({ ...scene, ...getThumbnailSize(scene) }));
    }),
  );
  await repository.insertEntries(entries);
}
