import type { DraftPhoto, PickedPhoto } from '@/domain/journal/draft';
import type { PhotoAccess } from '@/services/picker.service';

import type { AppContext } from '../context';
import { classifyWriteError } from '../journalWrite';
import { updateSettings } from '../settings';
import { analyzePhoto } from './analyzePhoto';
import { clearPickerCache, deleteDraftPhoto } from './draftFiles';
import { persistDraft } from './draftStorage';

/** Prompts on the first pick only. Later picks read the user's current choice. */
export async function requestPhotoAccess(context: AppContext): Promise<PhotoAccess> {
  const { picker } = context.services;
  if (context.stores.settings.getState().settings.photoPermissionAsked) return picker.getAccess();
  const access = await picker.requestAccess();
  await updateSettings(context, { photoPermissionAsked: true });
  return access;
}

async function deleteReplacedPhoto(context: AppContext, photo: DraftPhoto): Promise<void> {
  if (await persistDraft(context)) await deleteDraftPhoto(context, photo);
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
  if (draft?.photo) void deleteReplacedPhoto(context, draft.photo);
  await analyzePhoto(context, photo);
}

/**
 * Opens the picker for the current draft or a new one, which it dates `entryDate`. Resolves with
 * whether a photo was picked, without waiting for its analysis.
 */
export async function pickPhoto(context: AppContext, entryDate: string): Promise<boolean> {
  const { draft, setDraft } = context.stores.draft.getState();
  // The draft is persisted before the picker opens, because Android may end the app meanwhile.
  setDraft({ note: '', photo: null, ...draft, entryDate });
  try {
    const source = await context.services.picker.pickPhoto();
    if (source) void importPhoto(context, source);
    return source !== null;
  } catch (error) {
    // Classified first, because deleting the partial copy frees space.
    const classifiedError = classifyWriteError(context, error);
    await clearPickerCache(context, draft);
    throw classifiedError;
  } finally {
    if (!context.stores.draft.getState().draft?.photo) setDraft(null);
  }
}
