import type { Entry } from '@/domain/journal/entry';
import { LOST_ROWS_MARKER_PATH } from '@/domain/journal/repairPaths';
import { getFileName, PHOTO_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';

function getRecoveryPath(photoPath: string): string {
  return `${RECOVERY_DIRECTORY}/${getFileName(photoPath)}`;
}

/** Makes the next cleanup recover the photos without a row, which it would otherwise delete. */
export async function markRowsLost({ services: { files } }: AppContext): Promise<void> {
  if ((await files.listFiles(PHOTO_DIRECTORY)).length === 0) return;
  await files.writeBytes(LOST_ROWS_MARKER_PATH, new Uint8Array(1));
}

export async function loadRecoveredPhotoCount({ services, stores }: AppContext): Promise<void> {
  const paths = await services.files.listFiles(RECOVERY_DIRECTORY);
  stores.launch.getState().setRecoveredPhotoCount(paths.length);
}

export async function movePhotosToRecovery(context: AppContext, paths: string[]): Promise<void> {
  for (const path of paths) await context.services.files.moveFile(path, getRecoveryPath(path));
  await loadRecoveredPhotoCount(context);
}

/** Release 1.0.0 moved every photo to recovery when damage had set `user_version` to 0. */
export async function returnRecoveredPhotos(context: AppContext, entries: Entry[]): Promise<void> {
  const { files } = context.services;
  const recoveredPaths = new Set(await files.listFiles(RECOVERY_DIRECTORY));
  for (const { photoPath } of entries) {
    const recoveryPath = getRecoveryPath(photoPath);
    if (recoveredPaths.has(recoveryPath) && !(await files.hasFile(photoPath))) {
      await files.moveFile(recoveryPath, photoPath);
    }
  }
}
