import { useEffect, useState } from 'react';

import { listPhotosByName } from '@/actions/backup/exportPhotos';
import type { AppContext } from '@/actions/context';
import { logRejection } from '@/actions/errorLog';
import { readCheckedEntries } from '@/actions/launch/checkedEntries';
import { PHOTO_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';
import { useAppContext } from '@/hooks/useAppContext';

export const ALL_PHOTO_DIRECTORIES = [PHOTO_DIRECTORY, RECOVERY_DIRECTORY];

interface ReadableCounts {
  entryCount: number;
  photoCount: number;
}

async function countReadableItems(context: AppContext): Promise<ReadableCounts> {
  const { entries } = await readCheckedEntries(context);
  const photos = await listPhotosByName(context, ALL_PHOTO_DIRECTORIES);
  return { entryCount: entries.length, photoCount: photos.size };
}

/** What an export would hold. Null until it is counted, and if counting fails. */
export function useReadableCounts(): ReadableCounts | null {
  const context = useAppContext();
  const [counts, setCounts] = useState<ReadableCounts | null>(null);

  useEffect(() => {
    void logRejection(context, 'countReadableItems', countReadableItems(context)).then(setCounts);
  }, [context]);

  return counts;
}
