import { useEffect, useState } from 'react';

import { getJournalBytes } from '@/actions/backup/journalSize';

import { useAppContext } from './useAppContext';
import { useEntries } from './useEntries';

/** Returns the size of the photos and thumbnails, or null while it is unknown. */
export function useJournalBytes(): number | null {
  const context = useAppContext();
  const entries = useEntries();
  const [byteCount, setByteCount] = useState<number | null>(null);

  useEffect(() => {
    getJournalBytes(context).then(setByteCount, () => setByteCount(null));
  }, [context, entries]);

  return byteCount;
}
