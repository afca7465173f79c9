import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TransferDialog } from '@/components/backup/TransferDialog';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ContactSupportRow } from '@/components/settings/ContactSupportRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useBackupTransfer } from '@/hooks/useBackupTransfer';
import { formatEntryCount } from '@/messages/backupNotices';
import { formatCount } from '@/utils/plural';

import { usePhotoExport } from './usePhotoExport';
import { ALL_PHOTO_DIRECTORIES, useReadableCounts } from './useReadableCounts';

interface RecoveryOptionsProps {
  /** Called when the user has read an import's report. */
  onImported: () => void;
  /** Asked before the file picker opens. */
  importWarning?: string;
  /** Adds a row for it, if any entry is readable. */
  onRepair?: () => void;
}

/** Export, import and support. None of them needs an open journal or navigation. */
export function RecoveryOptions({
  onImported,
  importWarning,
  onRepair,
}: RecoveryOptionsProps): ReactElement {
  const counts = useReadableCounts();
  const backup = useBackupTransfer({ onImported });
  const photoExport = usePhotoExport(ALL_PHOTO_DIRECTORIES);
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function acceptWarning(): void {
    setIsWarningVisible(false);
    backup.startImport();
  }

  return (
    <View className="gap-2">
      {counts && counts.entryCount + counts.photoCount > 0 && (
        <AppText variant="caption" tone="secondary" role="heading" className="px-1">
          Ready to export · {formatEntryCount(counts.entryCount)},{' '}
          {formatCount(counts.photoCount, 'photo')}
        </AppText>
      )}
      <SettingsGroup>
        {counts?.entryCount !== 0 && (
          <SettingsRow icon="tray-arrow-up" label="Export backup" onPress={backup.startExport} />
        )}
        {counts?.photoCount !== 0 && (
          <SettingsRow
            icon="image-multiple-outline"
            label="Export photos"
            onPress={photoExport.startExport}
          />
        )}
        {onRepair && counts?.entryCount !== 0 && (
          <SettingsRow
            icon="database-refresh-outline"
            label="Repair journal"
            isDisabled={!counts}
            onPress={onRepair}
          />
        )}
        <SettingsRow
          icon="tray-arrow-down"
          label="Import backup"
          onPress={importWarning ? () => setIsWarningVisible(true) : backup.startImport}
        />
        <ContactSupportRow />
      </SettingsGroup>
      <TransferDialog state={backup.state} />
      <TransferDialog state={photoExport.state} />
      {importWarning && (
        <ConfirmDialog
          isVisible={isWarningVisible}
          title="Import without updating?"
          message={importWarning}
          confirmLabel="Choose backup"
          onConfirm={acceptWarning}
          onCancel={() => setIsWarningVisible(false)}
        />
      )}
    </View>
  );
}
