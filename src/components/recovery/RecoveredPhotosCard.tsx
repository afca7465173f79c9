import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { deleteRecoveredPhotos } from '@/actions/launch/deleteRecoveredPhotos';
import { TransferDialog } from '@/components/backup/TransferDialog';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { describeRecoveredPhotos } from '@/messages/recoveryMessages';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

import { NoticeCard } from '../common/NoticeCard';
import { usePhotoExport } from './usePhotoExport';

/** Offers the photos whose rows were lost. Renders nothing if there are none. */
export function RecoveredPhotosCard(): ReactElement | null {
  const context = useAppContext();
  const photoCount = useStore(context.stores.launch, (state) => state.recoveredPhotoCount);
  const photoExport = usePhotoExport([RECOVERY_DIRECTORY]);
  const deleteTask = useAsyncTask('deleteRecoveredPhotos', "The photos couldn't be deleted");
  const [isConfirming, setIsConfirming] = useState(false);

  if (photoCount === 0) return null;

  function confirmDeletion(): void {
    setIsConfirming(false);
    void deleteTask.runTask(() => deleteRecoveredPhotos(context));
  }

  return (
    <NoticeCard
      icon="image-multiple-outline"
      iconColor={colors.secondary}
      {...describeRecoveredPhotos(photoCount)}
    >
      <Button
        variant="destructive"
        label="Delete"
        isLoading={deleteTask.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      <Button variant="accent" label="Export photos" onPress={photoExport.startExport} />
      <TransferDialog state={photoExport.state} />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${formatCount(photoCount, 'recovered photo')}?`}
        message="This can't be undone, so export first if you want a copy. The originals in your photo library stay."
        confirmLabel="Delete photos"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </NoticeCard>
  );
}
