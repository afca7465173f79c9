import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { editEntry } from '@/actions/editEntry';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { NoteField } from '@/components/note/NoteField';
import { NoteScrollView } from '@/components/note/NoteScrollView';
import type { Entry } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

const DISCARD_TEXT = {
  title: 'Discard your changes?',
  message: 'The note will stay as it was.',
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard',
};

interface NoteEditorProps {
  entry: Entry;
  onClose: () => void;
}

export function NoteEditor({ entry, onClose }: NoteEditorProps): ReactElement {
  const context = useAppContext();
  const [note, setNote] = useState(entry.note);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { isRunning, runTask } = useAsyncTask("The note couldn't be saved");
  const hasChanges = note.trim() !== entry.note;
  const leaveGuard = useLeaveGuard(hasChanges);

  async function saveNote(): Promise<void> {
    await editEntry(context, entry.id, { note });
    onClose();
  }

  function cancelEdit(): void {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirmingCancel(true);
    else onClose();
  }

  return (
    <>
      <NoteScrollView className="shrink grow-0">
        <Card>
          <NoteField note={note} onChange={setNote} hasAutoFocus />
        </Card>
      </NoteScrollView>
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <Button variant="text" label="Cancel" onPress={cancelEdit} />
        <View className="flex-1">
          <Button label="Save note" isLoading={isRunning} onPress={() => runTask(saveNote)} />
        </View>
      </View>
      <ConfirmDialog {...DISCARD_TEXT} {...leaveGuard} />
      <ConfirmDialog
        {...DISCARD_TEXT}
        isVisible={isConfirmingCancel}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
