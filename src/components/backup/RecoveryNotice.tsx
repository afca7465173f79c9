import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { deleteRecoveredPhotos } from '@/actions/backup/recoveredPhotos';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { colors } from '@/theme/tokens';
import { formatCount } from '@/utils/plural';

import { ExportPhotosButton } from './ExportPhotosButton';

/** Offers the photos whose database was lost. Renders nothing if there are none. */
export function RecoveryNotice(): ReactElement | null {
  const context = useAppContext();
  const photoCount = useStore(context.stores.launch, (state) => state.recoveredPhotoCount);
  const deleteTask = useAsyncTask("The photos couldn't be deleted");
  const [isConfirming, setIsConfirming] = useState(false);

  if (photoCount === 0) return null;

  function confirmDeletion(): void {
    setIsConfirming(false);
    void deleteTask.runTask(() => deleteRecoveredPhotos(context));
  }

  return (
    <Card>
      <View className="flex-row gap-3 px-4 pt-4">
        <Icon name="alert-circle-outline" color={colors.destructive} />
        <View className="flex-1 gap-1">
          <AppText variant="bodyStrong" role="heading">
            {formatCount(photoCount, 'photo')} recovered
          </AppText>
          <AppText variant="caption" tone="secondary">
            The database with your dates and notes was lost, but your photos were kept. If you have
            a backup, import it in Settings.
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-1 p-1">
        <Button
          variant="destructive"
          label="Delete"
          isLoading={deleteTask.isRunning}
          onPress={() => setIsConfirming(true)}
        />
        <ExportPhotosButton variant="accent" directory={RECOVERY_DIRECTORY} />
      </View>
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${formatCount(photoCount, 'recovered photo')}?`}
        message="This can't be undone, so export first if you want a copy. The originals in your photo library stay."
        confirmLabel="Delete photos"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
