import { useEffect, useRef } from 'react';

import { shareEntry } from '@/actions/export/shareEntry';
import type { EntryFormat } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';

import { useAppContext } from './useAppContext';
import { useAsyncTask } from './useAsyncTask';
import { useIsPaid } from './useIsPaid';
import { usePaywall } from './usePaywall';

interface ShareFlow {
  isLocked: boolean;
  isSharing: boolean;
  startShare: (format: EntryFormat) => void;
}

export function useShareEntry(entry: Entry): ShareFlow {
  const context = useAppContext();
  const isLocked = !useIsPaid();
  const openPaywall = usePaywall();
  const { isRunning, runTask } = useAsyncTask('shareEntry', "This horizon couldn't be shared");
  const controller = useRef<AbortController | null>(null);

  // The share sheet must not open over another screen, or for an entry that was deleted.
  useEffect(() => () => controller.current?.abort(), [entry.id]);

  function startShare(format: EntryFormat): void {
    void runTask(async () => {
      controller.current = new AbortController();
      const outcome = await shareEntry(context, entry, format, controller.current.signal);
      if (outcome === 'locked') openPaywall(() => startShare(format));
    });
  }

  return { isLocked, isSharing: isRunning, startShare };
}
