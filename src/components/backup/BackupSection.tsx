import type { ReactElement } from 'react';
import { View } from 'react-native';

import { exportBackup } from '@/actions/backup/exportBackup';
import { importBackup } from '@/actions/backup/importBackup';
import { AppText } from '@/components/common/AppText';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { formatByteCount } from '@/domain/backup/backupStatus';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntries } from '@/hooks/useEntries';
import { useJournalBytes } from '@/hooks/useJournalBytes';
import { useTransfer } from '@/hooks/useTransfer';
import { EXPORT_FAILURE_TEXT, IMPORT_FAILURE_TEXT } from '@/messages/backupFailures';
import { describeExport, describeImport, formatEntryCount } from '@/messages/backupNotices';

import { BackupStatus } from './BackupStatus';
import { TransferDialog } from './TransferDialog';

function formatJournalSize(entryCount: number, byteCount: number | null): string {
  if (entryCount === 0) return 'No entries';
  if (!byteCount) return formatEntryCount(entryCount);
  return `${formatEntryCount(entryCount)}, ${formatByteCount(byteCount)}`;
}

export function BackupSection(): ReactElement {
  const context = useAppContext();
  const entryCount = useEntries().length;
  const byteCount = useJournalBytes();
  const { state, startTransfer } = useTransfer();

  function startExport(): void {
    startTransfer(async (options) => {
      const report = await exportBackup(context, options);
      return report && describeExport(report);
    }, EXPORT_FAILURE_TEXT);
  }

  function startImport(): void {
    startTransfer(async (options) => {
      const report = await importBackup(context, options);
      return report && describeImport(report);
    }, IMPORT_FAILURE_TEXT);
  }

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
      <BackupStatus hasEntries={entryCount > 0} />
      <TransferDialog state={state} />
    </View>
  );
}
