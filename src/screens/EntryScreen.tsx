import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { deleteEntry } from '@/actions/deleteEntry';
import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { EntryDetail } from '@/components/entry/EntryDetail';
import type { Entry } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useEntries } from '@/hooks/useEntries';

export function EntryScreen(): ReactElement {
  const context = useAppContext();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entries = useEntries();
  const { runTask } = useAsyncTask('deleteEntry', "This entry couldn't be deleted");
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  /** Stays on screen between its removal from the store and the return to the wall. */
  const [deletedEntry, setDeletedEntry] = useState<Entry | null>(null);
  const storedEntry = entries.find((candidate) => candidate.id === id);
  const entry = storedEntry ?? (deletedEntry?.id === id ? deletedEntry : null);

  async function deleteEntryAndNavigate(target: Entry): Promise<void> {
    setIsConfirmingDelete(false);
    setDeletedEntry(target);
    await deleteEntry(context, target);
    // Replaces this screen when the wall is not beneath it.
    router.dismissTo('/wall');
  }

  if (!entry) {
    return (
      <Screen>
        <ScreenHeader leading={<BackButton />} />
        <ScrollContent>
          <StatusMessage icon="image-off-outline" title="This entry is no longer in your journal">
            <Button label="Back to Home" onPress={() => router.dismissTo('/')} />
          </StatusMessage>
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <>
      <EntryDetail entry={entry} onDelete={() => setIsConfirmingDelete(true)} />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title="Delete this entry?"
        message="Its photo and note leave your journal for good. Your photo library stays as it is."
        confirmLabel="Delete entry"
        onConfirm={() => runTask(() => deleteEntryAndNavigate(entry))}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
