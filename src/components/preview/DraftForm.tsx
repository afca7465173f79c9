import { type ReactElement, useEffect } from 'react';

import { playHapticTick } from '@/actions/device';
import { editDraftPhoto, setDraftDate, setDraftNote } from '@/actions/draft/editDraft';
import { NoteField } from '@/components/note/NoteField';
import type { Draft } from '@/domain/journal/draft';
import type { Measurement } from '@/domain/journal/unsavedPhoto';
import { formatTiltLabel } from '@/domain/tilt/tilt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';

import { DateField } from './DateField';
import { TiltRuler } from './TiltRuler';

interface DraftFormProps {
  draft: Draft;
  measurement: Measurement;
}

/** Mounts when a measurement arrives, and signals it by speech and a haptic tick. */
export function DraftForm({ draft, measurement }: DraftFormProps): ReactElement {
  const context = useAppContext();
  useAnnouncement(formatTiltLabel(measurement.detectedAngleDeg));
  useEffect(() => playHapticTick(context), [context]);

  return (
    <>
      <TiltRuler
        measurement={measurement}
        onChange={(angleDeg) =>
          draft.photo &&
          editDraftPhoto(context, draft.photo.id, { analysis: { ...measurement, angleDeg } })
        }
      />
      <DateField
        entryDate={draft.entryDate}
        takenDate={draft.photo?.source.takenDate ?? null}
        onChange={(entryDate) => setDraftDate(context, entryDate)}
      />
      <NoteField note={draft.note} onChange={(note) => setDraftNote(context, note)} />
    </>
  );
}
