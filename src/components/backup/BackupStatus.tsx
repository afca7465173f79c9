import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { toEntryDate } from '@/domain/calendar/entryDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useToday';
import { describeBackupStatus } from '@/messages/backupStatusText';

import { useBackupGap } from './useBackupGap';

interface BackupStatusProps {
  entryCount: number;
}

export function BackupStatus({ entryCount }: BackupStatusProps): ReactElement {
  const { stores } = useAppContext();
  const lastBackupAt = useStore(stores.settings, (state) => state.settings.lastBackupAt);
  const { headline, details } = describeBackupStatus({
    lastBackupDate: lastBackupAt === null ? null : toEntryDate(new Date(lastBackupAt)),
    today: useToday(),
    gap: useBackupGap(),
    entryCount,
  });

  return (
    <View accessible className="px-1">
      <AppText variant="caption" tone={details.length > 0 ? 'foreground' : 'secondary'}>
        {headline}
      </AppText>
      {details.map((detail) => (
        <AppText key={detail} variant="caption" tone="secondary">
          {detail}
        </AppText>
      ))}
    </View>
  );
}
