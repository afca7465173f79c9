import type { DraftPhoto, PickedPhoto } from '@/domain/draft';
import type { PhotoAccess } from '@/services/picker.service';

import type { AppContext } from '../context';
import { classifyWriteError } from '../journalWrite';
import { updateSettings } from '../settings';
import { analyzePhoto } from './analyzePhoto';
import { deleteDraftPhoto } from './draftFiles';

/** Prompts on the first pick only. Later picks read the user's current choice. */
export async function requestPhotoAccess(context: AppContext): Promise<PhotoAccess> {
  const { picker } = context.services;
  if (context.stores.settings.getState().settings.photoPermissionAsked) return picker.getAccess();
  const access = await picker.requestAccess();
  await updateSettings(context, { photoPermissionAsked: true });
  return access;
}

/** Makes `source` the current draft's photo and measures it. The note and date stay. */
export async function importPhoto(context: AppContext, source: PickedPhoto): Promise<void> {
  const { draft, setPhoto } = context.stores.draft.getState();
  const photo: DraftPhoto = {
    id: context.services.device.createId(),
    source,
    storedSize: null,
    analysis: { status: 'measuring' },
  };
  setPhoto(photo);
  if (draft?.photo) void deleteDraftPhoto(context, draft.photo);
  await analyzePhoto(context, photo);
}

/**
 * Opens the picker for the current draft, or for a new draft dated `entryDate`. Resolves with
 * whether a photo was picked, without waiting for its analysis.
 */
export async function pickPhoto(context: AppContext, entryDate: string): Promise<boolean> {
  const { draft, setDraft } = context.stores.draft.getState();
  // The draft is persisted before the picker opens, because Android may end the app meanwhile.
  if (!draft) setDraft({ entryDate, note: '', photo: null });
  try {
    const source = await context.services.picker.pickPhoto();
    if (source) void importPhoto(context, source);
    return source !== null;
  } catch (error) {
    throw classifyWriteError(context, error);
  } finally {
    if (!context.stores.draft.getState().draft?.photo) setDraft(null);
  }
}
