import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type BackupGap, getBackupGap } from '@/domain/backup/backupCoverage';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntries } from '@/hooks/useEntries';

export function useBackupGap(): BackupGap {
  const entries = useEntries();
  const settings = useStore(useAppContext().stores.settings, (state) => state.settings);
  return useMemo(() => getBackupGap(entries, settings), [entries, settings]);
}
