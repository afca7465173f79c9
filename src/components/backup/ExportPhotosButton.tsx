import type { ReactElement } from 'react';

import { exportPhotos } from '@/actions/backup/recoveredPhotos';
import { Button, type ButtonVariant } from '@/components/common/Button';
import { useAppContext } from '@/hooks/useAppContext';
import { useTransfer } from '@/hooks/useTransfer';
import { EXPORT_FAILURE_TEXT } from '@/messages/backupFailures';
import { describePhotoExport } from '@/messages/backupNotices';

import { TransferDialog } from './TransferDialog';

interface ExportPhotosButtonProps {
  directory: string;
  variant: ButtonVariant;
}

export function ExportPhotosButton({ directory, variant }: ExportPhotosButtonProps): ReactElement {
  const context = useAppContext();
  const transfer = useTransfer();

  function startExport(): void {
    transfer.startTransfer(async (options) => {
      const report = await exportPhotos(context, directory, options);
      return report && describePhotoExport(report.fileName, report.photoCount);
    }, EXPORT_FAILURE_TEXT);
  }

  return (
    <>
      <Button variant={variant} label="Export photos" onPress={startExport} />
      <TransferDialog state={transfer.state} />
    </>
  );
}
