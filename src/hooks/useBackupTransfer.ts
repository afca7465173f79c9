import { exportBackup } from '@/actions/backup/exportBackup';
import { importBackup } from '@/actions/backup/importBackup';
import { EXPORT_FAILURE_TEXT, IMPORT_FAILURE_TEXT } from '@/messages/backupFailures';
import { describeExport, describeImport } from '@/messages/backupNotices';

import { useAppContext } from './useAppContext';
import { type TransferState, useTransfer } from './useTransfer';

interface BackupTransferOptions {
  /** Called when the user closes the report of an import, so it may unmount the dialog. */
  onImported?: () => void;
}

interface BackupTransfer {
  /** For a `TransferDialog`. */
  state: TransferState | null;
  startExport: () => void;
  startImport: () => void;
}

/** Export and import of the whole journal, for any screen. */
export function useBackupTransfer({ onImported }: BackupTransferOptions = {}): BackupTransfer {
  const context = useAppContext();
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
      return report && { ...describeImport(report), onClose: onImported };
    }, IMPORT_FAILURE_TEXT);
  }

  return { state, startExport, startImport };
}
