import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { setDraftDate, setDraftNote } from '@/actions/draft/editDraft';
import { Card } from '@/components/common/Card';
import { NoteField } from '@/components/note/NoteField';
import type { Draft } from '@/domain/journal/draft';
import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { useAppContext } from '@/hooks/useAppContext';

import { DateField } from './DateField';
import { DraftNotices } from './DraftNotices';
import { DraftReadout, PendingReadout } from './DraftReadout';

interface DraftFieldsProps {
  entryDate: string;
  takenDate: string | null;
  note: string;
}

/** Memoized, so that neither the result nor Save waits for the text field and calendar to render. */
const DraftFields = memo(function DraftFields({
  entryDate,
  takenDate,
  note,
}: DraftFieldsProps): ReactElement {
  const context = useAppContext();
  return (
    <Card>
      <DateField
        entryDate={entryDate}
        takenDate={takenDate}
        onChange={(chosenDate) => setDraftDate(context, chosenDate)}
      />
      <View className="h-px bg-border" />
      <NoteField note={note} onChange={(editedNote) => setDraftNote(context, editedNote)} />
    </Card>
  );
});

interface DraftFormProps {
  draft: Draft;
  photo: UnsavedPhoto;
  onAdjust: () => void;
}

/** It is shown while the photo is still being measured, so that the result only fills the readout. */
export function DraftForm({ draft, photo, onAdjust }: DraftFormProps): ReactElement {
  const { analysis } = photo;
  return (
    <>
      <View className="pt-3">
        {analysis.status === 'measured' ? (
          <>
            <DraftReadout key={photo.id} angleDeg={analysis.angleDeg} onAdjust={onAdjust} />
            <DraftNotices photo={photo} measurement={analysis} />
          </>
        ) : (
          <PendingReadout />
        )}
      </View>
      <DraftFields
        entryDate={draft.entryDate}
        takenDate={photo.source.takenDate}
        note={draft.note}
      />
    </>
  );
}
