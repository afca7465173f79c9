import { logError } from '@/actions/errorLog';
import { UnavailablePhotoError } from '@/domain/photo/errors';
import { ANALYSIS_FAILURE_TEXT } from '@/messages/analysisFailures';
import { showFailure } from '@/messages/flashMessages';

import { useAppContext } from './useAppContext';
import { useAsyncTask } from './useAsyncTask';

/** `useAsyncTask` for a task that opens the picker, with the picker's own failure messages. */
export function usePickTask(): ReturnType<typeof useAsyncTask> {
  const context = useAppContext();
  const { isRunning, runTask } = useAsyncTask('pickPhoto', ANALYSIS_FAILURE_TEXT.unreadable.title);

  function reportUnavailablePhoto(error: unknown): void {
    if (!(error instanceof UnavailablePhotoError)) throw error;
    logError(context, 'pickPhoto', error);
    showFailure(
      "This photo couldn't be downloaded",
      'If it is in iCloud, connect to the internet and try again.',
    );
  }

  return { isRunning, runTask: (task) => runTask(() => task().catch(reportUnavailablePhoto)) };
}
