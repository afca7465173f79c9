import * as v from '@badrap/valita';

import { allowMissing } from '@/utils/schemas';

import { isAdjusted } from './entry';
import { entryDateSchema } from './entryDateSchema';
import { type UnsavedPhoto, unsavedPhotoSchema } from './unsavedPhoto';

export const draftSchema = v.object({
  entryDate: entryDateSchema,
  note: v.string(),
  /** Null while the first pick is in progress. */
  photo: unsavedPhotoSchema.nullable(),
  /** The measured photo that `photo` replaced. It is kept until `photo` is measured too. */
  previousPhoto: allowMissing(unsavedPhotoSchema),
});

export type Draft = v.Infer<typeof draftSchema>;

export function createDraft(entryDate: string): Draft {
  return { entryDate, note: '', photo: null, previousPhoto: null };
}

export function listDraftPhotos(draft: Draft | null): UnsavedPhoto[] {
  return [draft?.photo, draft?.previousPhoto].filter((photo) => !!photo);
}

export function replaceDraftPhoto(draft: Draft, photo: UnsavedPhoto): Draft {
  const isMeasured = draft.photo?.analysis.status === 'measured';
  return { ...draft, photo, previousPhoto: isMeasured ? draft.photo : draft.previousPhoto };
}

/** Ignores `changes` to a photo that `draft` no longer holds. */
export function changeDraftPhoto(draft: Draft, id: string, changes: Partial<UnsavedPhoto>): Draft {
  if (draft.previousPhoto?.id === id) {
    return { ...draft, previousPhoto: { ...draft.previousPhoto, ...changes } };
  }
  if (draft.photo?.id !== id) return draft;
  const photo = { ...draft.photo, ...changes };
  const isMeasured = photo.analysis.status === 'measured';
  return { ...draft, photo, previousPhoto: isMeasured ? null : draft.previousPhoto };
}

/** True if discarding `draft` would lose a note or a corrected angle. */
export function hasUserEdits(draft: Draft): boolean {
  return (
    draft.note.trim() !== '' ||
    listDraftPhotos(draft).some(
      ({ analysis }) => analysis.status === 'measured' && isAdjusted(analysis),
    )
  );
}
