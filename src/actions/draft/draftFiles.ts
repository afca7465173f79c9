import { getDraftPaths, getEntryPaths } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { moveImageFiles } from '../photoFiles';

/** Obsolete: spare `listUnsavedPaths` instead. */
export function returnFilesToDraft(context: AppContext, photoId: string): Promise<void> {
  return moveImageFiles(context, getEntryPaths(photoId), getDraftPaths(photoId));
}
