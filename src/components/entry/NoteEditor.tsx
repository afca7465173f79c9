import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { discardNoteEdit, saveNoteEdit, setNoteEdit } from '@/actions/noteEdits';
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
  /** The edited text. */
  note: string;
}

/** Shown while the entry has a note edit. Saving or discarding the edit closes it. */
export function NoteEditor({ entry, note }: NoteEditorProps): ReactElement {
  const context = useAppContext();
  const navigation = useNavigation();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { isRunning, runTask } = useAsyncTask('saveNote', "The note couldn't be saved");
  const hasChanges = note.trim() !== entry.note;
  const leaveGuard = useLeaveGuard(hasChanges, { isSaving: isRunning });

  // Leaving the screen discards the edit. `leaveGuard` asks first if the edit has changes.
  useEffect(() => {
    if (hasChanges) return undefined;
    return navigation.addListener('beforeRemove', () => discardNoteEdit(context, entry.id));
  }, [context, entry.id, hasChanges, navigation]);

  function discardEdit(): void {
    discardNoteEdit(context, entry.id);
  }

  function discardEditAndLeave(): void {
    leaveGuard.onConfirm();
    discardEdit();
  }

  function cancelEdit(): void {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirmingCancel(true);
    else discardEdit();
  }

  return (
    <>
      <NoteScrollView className="shrink grow-0">
        <Card>
          <NoteField
            note={note}
            onChange={(text) => setNoteEdit(context, entry.id, text)}
            hasAutoFocus
          />
        </Card>
      </NoteScrollView>
      <View className="flex-row items-center gap-2 px-4 py-2">
        <Button variant="text" label="Cancel" onPress={cancelEdit} />
        <View className="flex-1">
          <Button
            label="Save note"
            isLoading={isRunning}
            onPress={() => runTask(() => saveNoteEdit(context, entry.id, note))}
          />
        </View>
      </View>
      <ConfirmDialog {...DISCARD_TEXT} {...leaveGuard} onConfirm={discardEditAndLeave} />
      <ConfirmDialog
        {...DISCARD_TEXT}
        isVisible={isConfirmingCancel}
        onConfirm={discardEdit}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
