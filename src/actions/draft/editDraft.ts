import { changeDraftPhoto } from '@/domain/journal/draft';
import type { UnsavedPhoto } from '@/domain/journal/unsavedPhoto';

import type { AppContext } from '../context';
import { updateDraft, writeDraft } from './writeDraft';

export function setDraftNote(context: AppContext, note: string): Promise<void> {
  return updateDraft(context, (draft) => ({ ...draft, note }));
}

export function setDraftDate(context: AppContext, entryDate: string): Promise<void> {
  return updateDraft(context, (draft) => ({ ...draft, entryDate }));
}

export function editDraftPhoto(
  context: AppContext,
  id: string,
  changes: Partial<UnsavedPhoto>,
): Promise<void> {
  return updateDraft(context, (draft) => changeDraftPhoto(draft, id, changes));
}

/** Discards the draft's photo in favour of the measured one that it replaced. */
export function returnToPreviousPhoto(context: AppContext): Promise<void> {
  return updateDraft(context, (draft) => ({
    ...draft,
    photo: draft.previousPhoto ?? draft.photo,
    previousPhoto: null,
  }));
}

export function discardDraft(context: AppContext): Promise<void> {
  return writeDraft(context, null);
}
