import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { editBatchPhoto, editBatchRow } from '@/actions/pastDays/writeBatch';
import { getUnsavedPhotoSource } from '@/actions/photo/unsavedPhotos';
import { AdjustView } from '@/components/adjust/AdjustView';
import { AddPastDaysButton } from '@/components/browsing/AddPastDaysButton';
import { StatusMessage } from '@/components/common/StatusMessage';
import { DateDialog } from '@/components/date/DateDialog';
import type { Measurement } from '@/domain/journal/unsavedPhoto';
import { type BatchRow, isMeasuring, listSelectedRows } from '@/domain/pastDays/batch';
import { useAddPastDays } from '@/hooks/useAddPastDays';
import { useAppContext } from '@/hooks/useAppContext';
import { useToday } from '@/hooks/useToday';

import { BatchList } from './BatchList';
import { BatchProgress } from './BatchProgress';
import type { RowEditor } from './BatchRowAction';
import { BatchSaveButton } from './BatchSaveButton';

interface BatchReviewProps {
  rows: BatchRow[];
  isSaving: boolean;
  onSave: () => void;
}

/** The list of the batch, with the editor that is open for one of its rows. */
export function BatchReview({ rows, isSaving, onSave }: BatchReviewProps): ReactElement {
  const context = useAppContext();
  const today = useToday();
  const { isPicking, startPicking } = useAddPastDays();
  const [editing, setEditing] = useState<{ id: string; editor: RowEditor } | null>(null);
  const editedRow = rows.find(({ photo }) => photo.id === editing?.id);
  const editedPhoto = editedRow?.photo;
  const measuringCount = rows.filter(isMeasuring).length;
  const closeEditor = (): void => setEditing(null);

  // Stable, so that a measured photo or a keystroke renders only its own row.
  const openEditor = useCallback((id: string, editor: RowEditor) => {
    if (editor !== 'note') Keyboard.dismiss();
    setEditing({ id, editor });
  }, []);

  function changeDate(entryDate: string): void {
    if (editing) void editBatchRow(context, editing.id, { entryDate });
    closeEditor();
  }

  function changeMeasurement(analysis: Measurement): void {
    if (editing) void editBatchPhoto(context, editing.id, { analysis });
    closeEditor();
  }

  if (rows.length === 0) {
    return (
      <StatusMessage
        icon="image-multiple-outline"
        title="No photos to add"
        description="Choose photos from earlier days."
      >
        <AddPastDaysButton variant="secondary" isLoading={isPicking} onPress={startPicking} />
      </StatusMessage>
    );
  }
  return (
    <>
      {/* An edit during the save would not be written. */}
      <View
        className="w-full max-w-content flex-1 self-center pt-3"
        pointerEvents={isSaving ? 'none' : 'auto'}
      >
        {measuringCount > 0 && <BatchProgress fraction={1 - measuringCount / rows.length} />}
        <BatchList
          rows={rows}
          noteRowId={editing?.editor === 'note' ? editing.id : null}
          onEdit={openEditor}
          onCloseNote={closeEditor}
        />
      </View>
      <BatchSaveButton
        selectedCount={listSelectedRows(rows).length}
        isSaving={isSaving}
        onSave={onSave}
      />
      <DateDialog
        isVisible={editing?.editor === 'date'}
        entryDate={editedRow?.entryDate ?? null}
        today={today}
        onSelect={changeDate}
        onDismiss={closeEditor}
      />
      {editedPhoto && editing?.editor === 'adjust' && (
        <AdjustView
          photo={getUnsavedPhotoSource(context, editedPhoto)}
          measurement={editedPhoto.analysis.status === 'measured' ? editedPhoto.analysis : null}
          onDone={changeMeasurement}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
