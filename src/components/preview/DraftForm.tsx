import type { ReactElement } from 'react';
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

interface DraftFormProps {
  draft: Draft;
  photo: UnsavedPhoto;
  onAdjust: () => void;
}

/** It is shown while the photo is still being measured, so that the result only fills the readout. */
export function DraftForm({ draft, photo, onAdjust }: DraftFormProps): ReactElement {
  const context = useAppContext();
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
      <Card>
        <DateField
          entryDate={draft.entryDate}
          takenDate={photo.source.takenDate}
          onChange={(entryDate) => setDraftDate(context, entryDate)}
        />
        <View className="h-px bg-border" />
        <NoteField note={draft.note} onChange={(note) => setDraftNote(context, note)} />
      </Card>
    </>
  );
}
