import { RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';

import type { AppContext } from '../context';
import { runJournalWrite } from '../journalWrite';

export function deleteRecoveredPhotos(context: AppContext): Promise<void> {
  return runJournalWrite(context, async () => {
    await context.services.files.deleteDirectory(RECOVERY_DIRECTORY);
    context.stores.launch.getState().setRecoveredPhotoCount(0);
  });
}
