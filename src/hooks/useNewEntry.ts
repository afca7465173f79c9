import { useRouter } from 'expo-router';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { openSystemSettings } from '@/actions/device';
import { pickPhoto, requestPhotoAccess } from '@/actions/draft/pickPhoto';
import { canAddEntries } from '@/actions/quota';

import { useAppContext } from './useAppContext';
import { useAsyncTask } from './useAsyncTask';
import { usePaywall } from './usePaywall';
import { usePickTask } from './usePickTask';

interface AccessDialogProps {
  isVisible: boolean;
  onOpenSettings: () => void;
  onPickPhoto: () => void;
  onDismiss: () => void;
}

interface NewEntryFlow {
  /** Stable, for memoized components. */
  startEntry: (entryDate: string) => void;
  /** True until the picker hands over the photo, which can download after the picker closes. */
  isLoadingPhoto: boolean;
  /** For the dialog that explains a denied permission. */
  accessDialogProps: AccessDialogProps;
}

/** Checks the quota and the photo permission, opens the picker, and navigates to Preview. */
export function useNewEntry(): NewEntryFlow {
  const context = useAppContext();
  const router = useRouter();
  const openPaywall = usePaywall();
  const pickTask = usePickTask();
  const settingsTask = useAsyncTask('openSystemSettings', "Settings couldn't be opened");
  const [deniedEntryDate, setDeniedEntryDate] = useState<string | null>(null);

  async function openPicker(entryDate: string): Promise<void> {
    if (await pickPhoto(context, entryDate)) router.navigate('/preview');
  }

  function startEntry(entryDate: string): void {
    if (!canAddEntries(context)) {
      openPaywall(() => startEntry(entryDate));
      return;
    }
    void pickTask.runTask(async () => {
      if ((await requestPhotoAccess(context)) === 'denied') setDeniedEntryDate(entryDate);
      else await openPicker(entryDate);
    });
  }

  return {
    startEntry: useLatestCallback(startEntry),
    isLoadingPhoto: pickTask.isRunning,
    accessDialogProps: {
      isVisible: deniedEntryDate !== null,
      onPickPhoto() {
        setDeniedEntryDate(null);
        if (deniedEntryDate) void pickTask.runTask(() => openPicker(deniedEntryDate));
      },
      onOpenSettings() {
        setDeniedEntryDate(null);
        void settingsTask.runTask(() => openSystemSettings(context));
      },
      onDismiss: () => setDeniedEntryDate(null),
    },
  };
}
