import { Keyboard } from 'react-native';

import { saveEntry } from '@/actions/saveEntry';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { usePaywall } from '@/hooks/usePaywall';
import { showFailure } from '@/messages/flashMessages';

interface SaveFlow {
  isSaving: boolean;
  startSave: () => void;
}

export function useSaveEntry(): SaveFlow {
  const context = useAppContext();
  const openPaywall = usePaywall();
  const { isRunning, runTask } = useAsyncTask("This horizon couldn't be saved");

  function startSave(): void {
    Keyboard.dismiss();
    void runTask(async () => {
      const result = await saveEntry(context);
      if (result === 'quotaReached') openPaywall(startSave);
      if (result === 'futureDate')
        showFailure('That date is in the future', 'Choose today or an earlier day.');
    });
  }

  return { isSaving: isRunning, startSave };
}
