import { useEffect, useState } from 'react';

import { getJournalBytes } from '@/actions/backup/journalSize';
import { logRejection } from '@/actions/errorLog';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntries } from '@/hooks/useEntries';

/** Returns the size of the photos and thumbnails, or null while it is unknown. */
export function useJournalBytes(): number | null {
  const context = useAppContext();
  const entries = useEntries();
  const [byteCount, setByteCount] = useState<number | null>(null);

  useEffect(() => {
    void logRejection(context, 'getJournalBytes', getJournalBytes(context)).then(setByteCount);
  }, [context, entries]);

  return byteCount;
}
