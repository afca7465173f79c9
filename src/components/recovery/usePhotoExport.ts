import { exportPhotos } from '@/actions/backup/exportPhotos';
import { useAppContext } from '@/hooks/useAppContext';
import { type TransferState, useTransfer } from '@/hooks/useTransfer';
import { EXPORT_FAILURE_TEXT } from '@/messages/backupFailures';
import { describePhotoExport } from '@/messages/backupNotices';

interface PhotoExport {
  /** For a `TransferDialog`. */
  state: TransferState | null;
  startExport: () => void;
}

/** Exports the photos in `directories` as plain files, which needs no database. */
export function usePhotoExport(directories: string[]): PhotoExport {
  const context = useAppContext();
  const { state, startTransfer } = useTransfer();

  function startExport(): void {
    startTransfer(async (options) => {
      const report = await exportPhotos(context, directories, options);
      return report && describePhotoExport(report.fileName, report.photoCount);
    }, EXPORT_FAILURE_TEXT);
  }

  return { state, startExport };
}
