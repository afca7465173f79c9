import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type BatchReport, saveBatch } from '@/actions/pastDays/saveBatch';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { usePaywall } from '@/hooks/usePaywall';
import { formatSaveFailure } from '@/messages/batchMessages';
import { showFailure } from '@/messages/flashMessages';

interface SaveBatchFlow {
  isSaving: boolean;
  /** The outcome of the last save that added an entry, until `clearReport`. */
  report: BatchReport | null;
  startSave: () => void;
  clearReport: () => void;
}

export function useSaveBatch(): SaveBatchFlow {
  const context = useAppContext();
  const openPaywall = usePaywall();
  const { isRunning, runTask } = useAsyncTask('saveBatch', "These horizons couldn't be saved");
  const [report, setReport] = useState<BatchReport | null>(null);

  function startSave(): void {
    Keyboard.dismiss();
    void runTask(async () => {
      const result = await saveBatch(context);
      if (result === 'quotaReached') {
        openPaywall(startSave);
      } else if (result === 'futureDate') {
        showFailure('One of these dates is in the future', 'Choose today or an earlier day.');
      } else if (result.savedEntries.length > 0) {
        setReport(result);
      } else {
        const { title, description } = formatSaveFailure(result);
        showFailure(title, description);
      }
    });
  }

  return { isSaving: isRunning, report, startSave, clearReport: () => setReport(null) };
}
