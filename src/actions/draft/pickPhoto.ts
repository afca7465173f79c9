import { createDraft } from '@/domain/journal/draft';
import type { PhotoAccess } from '@/services/picker.service';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { AppContext } from '../context';
import { classifyWriteError } from '../journalWrite';
import { clearPickerCache } from '../photo/unsavedPhotos';
import { updateSettings } from '../settings';
import { importPhoto } from './analyzeDraftPhoto';
import { discardDraft } from './editDraft';
import { writeDraft } from './writeDraft';

/** Prompts on the first pick only. Later picks read the user's current choice. */
export async function requestPhotoAccess(context: AppContext): Promise<PhotoAccess> {
  const { picker } = context.services;
  if (context.stores.settings.getState().settings.photoPermissionAsked) return picker.getAccess();
  const access = await picker.requestAccess();
  await updateSettings(context, { photoPermissionAsked: true });
  return access;
}

/**
 * Opens the picker for the current draft or a new one, which it dates `entryDate`. Resolves with
 * whether a photo was picked, without waiting for its analysis.
 */
export async function pickPhoto(context: AppContext, entryDate: string): Promise<boolean> {
  const { draft } = context.stores.draft.getState();
  // The draft is persisted before the picker opens, because Android may end the app meanwhile.
  void writeDraft(context, draft ? { ...draft, entryDate } : createDraft(entryDate));
  try {
    const source = await context.services.picker.pickPhoto();
    if (!source) return false;
    void importPhoto(context, source);
    // Lets the native decode start, so that it runs while the caller renders Preview.
    await yieldToEventLoop();
    return true;
  } catch (error) {
    // Classified first, because deleting the partial copy frees space.
    const classifiedError = await classifyWriteError(context, error);
    await clearPickerCache(context);
    throw classifiedError;
  } finally {
    if (!context.stores.draft.getState().draft?.photo) void discardDraft(context);
  }
}
