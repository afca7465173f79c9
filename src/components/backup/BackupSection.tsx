import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useBackupTransfer } from '@/hooks/useBackupTransfer';
import { useEntries } from '@/hooks/useEntries';
import { formatEntryCount } from '@/messages/backupNotices';
import { formatByteCount } from '@/utils/formatByteCount';

import { BackupStatus } from './BackupStatus';
import { TransferDialog } from './TransferDialog';
import { useJournalBytes } from './useJournalBytes';

function formatJournalSize(entryCount: number, byteCount: number | null): string {
  if (entryCount === 0) return 'No entries';
  if (!byteCount) return formatEntryCount(entryCount);
  return `${formatEntryCount(entryCount)}, ${formatByteCount(byteCount)}`;
}

export function BackupSection(): ReactElement {
  const entryCount = useEntries().length;
  const byteCount = useJournalBytes();
  const { state, startExport, startImport } = useBackupTransfer();

  return (
    <View className="gap-2 py-1">
      <AppText variant="caption" tone="secondary" role="heading" className="px-1">
        Journal · {formatJournalSize(entryCount, byteCount)}
      </AppText>
      <SettingsGroup>
        <SettingsRow
          icon="tray-arrow-up"
          label="Export backup"
          isDisabled={entryCount === 0}
          onPress={startExport}
        />
        <SettingsRow icon="tray-arrow-down" label="Import backup" onPress={startImport} />
      </SettingsGroup>
      <BackupStatus entryCount={entryCount} />
      <TransferDialog state={state} />
    </View>
  );
}
