import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { retryBatchPhoto } from '@/actions/pastDays/measureBatch';
import { AppText, type TextTone } from '@/components/common/AppText';
import type { BatchRow } from '@/domain/pastDays/batch';
import { useAppContext } from '@/hooks/useAppContext';

/** What the screen has open for a row. */
export type RowEditor = 'note' | 'date' | 'adjust';

interface RowAction {
  label: string;
  tone: TextTone;
  /** For a `label` that does not name its action. */
  hint?: string;
  onPress: () => void;
}

interface BatchRowActionProps {
  row: BatchRow;
  onEdit: (editor: RowEditor) => void;
}

/** A row's last line: the step that solves its problem, or else its note. */
export function BatchRowAction({ row, onEdit }: BatchRowActionProps): ReactElement {
  const context = useAppContext();
  const { photo, entryDate } = row;

  function getAction(): RowAction | null {
    const { status } = photo.analysis;
    if (status === 'measuring' || status === 'unreadable') return null;
    if (status === 'none' && photo.storedSize) {
      return { label: 'Point to the horizon', tone: 'level', onPress: () => onEdit('adjust') };
    }
    if (status !== 'measured') {
      return { label: 'Try again', tone: 'level', onPress: () => retryBatchPhoto(context, photo) };
    }
    if (!entryDate) return { label: 'Choose a date', tone: 'level', onPress: () => onEdit('date') };
    const note = row.note.trim();
    const onPress = (): void => onEdit('note');
    if (!note) return { label: 'Add a note', tone: 'secondary', onPress };
    return { label: note, tone: 'foreground', hint: 'Edits the note', onPress };
  }

  const action = getAction();
  // The row has no bottom padding of its own.
  if (!action) return <View className="h-3" />;
  return (
    <Pressable
      role="button"
      accessibilityHint={action.hint}
      className="min-h-12 py-1 active:opacity-70"
      onPress={action.onPress}
    >
      <AppText variant="caption" tone={action.tone} numberOfLines={2}>
        {action.label}
      </AppText>
    </Pressable>
  );
}
