import { useState } from 'react';

import { shareEntry, type ShareVariant } from '@/actions/shareEntry';
import type { Entry } from '@/domain/journal/entry';

import { useAppContext } from './useAppContext';
import { useAsyncTask } from './useAsyncTask';
import { useIsPaid } from './useIsPaid';
import { usePaywall } from './usePaywall';

interface ShareFlow {
  isLocked: boolean;
  /** The variant that is being prepared or shared. */
  activeVariant: ShareVariant | null;
  startShare: (variant: ShareVariant) => void;
}

export function useShareEntry(entry: Entry): ShareFlow {
  const context = useAppContext();
  const isLocked = !useIsPaid();
  const openPaywall = usePaywall();
  const { isRunning, runTask } = useAsyncTask("This horizon couldn't be shared");
  const [lastVariant, setLastVariant] = useState<ShareVariant | null>(null);

  function shareVariant(variant: ShareVariant): void {
    void runTask(() => {
      setLastVariant(variant);
      return shareEntry(context, entry, variant);
    });
  }

  return {
    isLocked,
    activeVariant: isRunning ? lastVariant : null,
    startShare: (variant) =>
      isLocked ? openPaywall(() => shareVariant(variant)) : shareVariant(variant),
  };
}
