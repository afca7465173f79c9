import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import { saveEntry } from '@/actions/saveEntry';
import { formatCompactDate } from '@/domain/calendar/dateFormat';
import { getToday } from '@/domain/calendar/entryDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { usePaywall } from '@/hooks/usePaywall';
import { showFailure, showSuccess } from '@/messages/flashMessages';

import { useDelayedFlag } from './useDelayedFlag';

/** A save is usually one insert. A spinner would flicker, and take longer to render than that. */
const BUSY_DELAY_MS = 200;

interface SaveFlow {
  isSaving: boolean;
  /** True once a save has run for `BUSY_DELAY_MS`. */
  isBusy: boolean;
  startSave: () => void;
}

export function useSaveEntry(): SaveFlow {
  const context = useAppContext();
  const router = useRouter();
  const openPaywall = usePaywall();
  const { isRunning, runTask } = useAsyncTask('saveEntry', "This horizon couldn't be saved");

  /** Home may look the same after an entry for an earlier day. */
  function confirmPastEntry(id: string, entryDate: string): void {
    const today = getToday();
    if (entryDate === today) return;
    showSuccess(`Saved to ${formatCompactDate(entryDate, today)}`, undefined, {
      label: 'Open',
      onPress: () => router.navigate({ pathname: '/entry/[id]', params: { id } }),
    });
  }

  function startSave(): void {
    Keyboard.dismiss();
    void runTask(async () => {
      const { draft } = context.stores.draft.getState();
      const result = await saveEntry(context);
      if (result === 'saved' && draft?.photo) confirmPastEntry(draft.photo.id, draft.entryDate);
      if (result === 'quotaReached') openPaywall(startSave);
      if (result === 'futureDate')
        showFailure('That date is in the future', 'Choose today or an earlier day.');
    });
  }

  return { isSaving: isRunning, isBusy: useDelayedFlag(isRunning, BUSY_DELAY_MS), startSave };
}
