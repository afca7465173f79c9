import { useRouter } from 'expo-router';

import { pickBatch } from '@/actions/pastDays/startBatch';
import { getBatchRows } from '@/actions/pastDays/writeBatch';
import { canAddEntries } from '@/actions/quota';

import { useAppContext } from './useAppContext';
import { usePaywall } from './usePaywall';
import { usePickTask } from './usePickTask';

interface AddPastDaysFlow {
  /** True while the picker is open, and while it then copies or downloads the photos. */
  isPicking: boolean;
  startPicking: () => void;
}

/** Checks the quota, opens the picker and then the review list. */
export function useAddPastDays(): AddPastDaysFlow {
  const context = useAppContext();
  const router = useRouter();
  const openPaywall = usePaywall();
  const { isRunning, runTask } = usePickTask();

  function startPicking(): void {
    if (!canAddEntries(context)) {
      openPaywall(startPicking);
      return;
    }
    void runTask(async () => {
      // A link from the widget can have left a batch open, which a new pick would replace.
      const hasRows = getBatchRows(context).length > 0 || (await pickBatch(context));
      if (hasRows) router.navigate('/past-days');
    });
  }

  return { isPicking: isRunning, startPicking };
}
