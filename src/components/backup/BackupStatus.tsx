import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { isBackupOld } from '@/domain/backup/backupStatus';
import { formatCompactDate } from '@/domain/calendar/dateFormat';
import { toEntryDate } from '@/domain/calendar/entryDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useToday';

function formatLastBackup(lastBackupDate: string | null, today: string): string {
  if (lastBackupDate === null) return 'No backup yet';
  if (lastBackupDate === today) return 'Last backup: today';
  return `Last backup: ${formatCompactDate(lastBackupDate, today)}`;
}

function getReminder(lastBackupDate: string | null, today: string): string | null {
  if (lastBackupDate === null) return 'Export one to keep your journal if this phone is lost.';
  return isBackupOld(lastBackupDate, today) ? "That's over a month ago. Export a new one." : null;
}

interface BackupStatusProps {
  hasEntries: boolean;
}

export function BackupStatus({ hasEntries }: BackupStatusProps): ReactElement {
  const { stores } = useAppContext();
  const lastBackupAt = useStore(stores.settings, (state) => state.settings.lastBackupAt);
  const today = useToday();
  const lastBackupDate = lastBackupAt === null ? null : toEntryDate(new Date(lastBackupAt));
  const reminder = hasEntries ? getReminder(lastBackupDate, today) : null;

  return (
    <View accessible className="px-1">
      <AppText variant="caption" tone={reminder ? 'foreground' : 'secondary'}>
        {formatLastBackup(lastBackupDate, today)}
      </AppText>
      {reminder !== null && (
        <AppText variant="caption" tone="secondary">
          {reminder}
        </AppText>
      )}
    </View>
  );
}
