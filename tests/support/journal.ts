import { createEntryRepository } from '@/services/repository/entryRepository';

import { getSceneJpeg } from '../../dev/samples/seedJournal';
import { createEntry } from './createEntry';

/** Small, because rendering a scene is slow and few tests read a stored photo's pixels. */
const STORED_PHOTO_FIELDS = { photoWidth: 64, photoHeight: 48 };

/** Returns a photo for `picker.selections`: by default a sea tilted 2.3° clockwise. */
export function createPhoto({ takenDate = null, takenTime = null, ...sceneOptions } = {}) {
  const scene = { kind: 'sea', angleDeg: -2.3, width: 480, height: 360, seed: 1, ...sceneOptions };
  return {
    bytes: getSceneJpeg(scene),
    width: scene.width,
    height: scene.height,
    takenDate,
    takenTime,
  };
}

/** Stores one entry, with its files, for each set of fields, before the app launches. */
export async function seedEntries(services, fieldSets) {
  const entries = fieldSets.map((fields) => createEntry({ ...STORED_PHOTO_FIELDS, ...fields }));
  for (const { angleDeg, photoWidth, photoHeight, photoPath, thumbPath } of entries) {
    const { bytes } = createPhoto({ angleDeg, width: photoWidth, height: photoHeight });
    await services.files.writeBytes(photoPath, bytes);
    await services.files.writeBytes(thumbPath, bytes);
  }
  const repository = createEntryRepository(services.database);
  await repository.applyMigrations();
  await repository.insertEntries(entries);
  return entries;
}

/** Reads the rows from SQLite, in wall order. */
export function readStoredEntries(services) {
  return createEntryRepository(services.database).listEntries();
}

/** Lists the paths under the documents and cache directories. */
export function listAllFiles({ files, cache }) {
  return [...files.contents.keys(), ...cache.contents.keys()].sort();
}

export function listNotes(entries) {
  return entries.map(({ note }) => note);
}

/** Returns the content of the last file that was handed to the share sheet. */
export function readSharedBytes({ cache, sharing }) {
  const [uri] = sharing.shareFile.mock.lastCall;
  return cache.contents.get(uri.slice(cache.rootUri.length + 1));
}

export function getWidgetSnapshot({ widget }) {
  return widget.store.getState().snapshot;
}
