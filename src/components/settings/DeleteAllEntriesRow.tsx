import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { deleteAllEntries } from '@/actions/deleteAllEntries';
import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useEntries } from '@/hooks/useEntries';
import { showAndAnnounce } from '@/messages/flashMessages';
import { selectHasKeptFiles } from '@/stores/launch.store';

import { SettingsRow } from './SettingsRow';

export function DeleteAllEntriesRow(): ReactElement {
  const context = useAppContext();
  const hasEntries = useEntries().length > 0;
  const hasKeptFiles = useStore(context.stores.launch, selectHasKeptFiles);
  const { isRunning, runTask } = useAsyncTask(
    'deleteAllEntries',
    "Your entries couldn't be deleted",
  );
  const [confirmationStep, setConfirmationStep] = useState<'first' | 'second' | null>(null);

  const closeDialog = (): void => setConfirmationStep(null);

  async function confirmDeletion(): Promise<void> {
    closeDialog();
    await deleteAllEntries(context);
    // At the top, it would cover the plan.
    showAndAnnounce({ type: 'success', message: 'All entries deleted', position: 'bottom' });
  }

  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        label="Delete all entries"
        isDestructive
        isDisabled={!hasEntries && !hasKeptFiles}
        isLoading={isRunning}
        onPress={() => setConfirmationStep('first')}
      />
      <ConfirmDialog
        isVisible={confirmationStep === 'first'}
        title="Delete all entries?"
        message="Every photo and note in your journal will be deleted. Your photo library won't change."
        confirmLabel="Continue"
        onConfirm={() => setConfirmationStep('second')}
        onCancel={closeDialog}
      />
      <AppDialog
        isVisible={confirmationStep === 'second'}
        title="This can't be undone"
        onDismiss={closeDialog}
        actions={
          // The safe button takes the position of Continue, so that a double tap deletes nothing.
          <>
            <Button
              variant="destructive"
              label="Delete all"
              onPress={() => void runTask(confirmDeletion)}
            />
            <Button variant="text" label="Keep entries" onPress={closeDialog} />
          </>
        }
      >
        <AppText tone="secondary">
          Evenline has no other copy of your journal. If you might want it again, export a backup
          first.
        </AppText>
      </AppDialog>
    </>
  );
}
