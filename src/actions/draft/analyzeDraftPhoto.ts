import { replaceDraftPhoto } from '@/domain/journal/draft';
import {
  createUnsavedPhoto,
  type PickedPhoto,
  type UnsavedPhoto,
} from '@/domain/journal/unsavedPhoto';

import type { AppContext } from '../context';
import { preparePhoto } from '../photo/preparePhoto';
import { deletePickerCopy } from '../photo/unsavedPhotos';
import { editDraftPhoto } from './editDraft';
import { updateDraft } from './writeDraft';

/** Measures and writes `photo`, in place of any analysis that is running. Never rejects. */
export async function analyzeDraftPhoto(context: AppContext, photo: UnsavedPhoto): Promise<void> {
  const { analysisController, setAnalysisController } = context.stores.draft.getState();
  analysisController?.abort();
  const controller = new AbortController();
  setAnalysisController(controller);

  if (photo.analysis.status !== 'measuring') {
    void editDraftPhoto(context, photo.id, { analysis: { status: 'measuring' } });
  }
  await preparePhoto(context, photo, {
    signal: controller.signal,
    onChange(changes) {
      void editDraftPhoto(context, photo.id, changes);
      if (changes.analysis?.status === 'unreadable') void deletePickerCopy(context, photo);
    },
  });
}

/** Makes `source` the draft's photo and measures it. The note and the date stay. */
export async function importPhoto(context: AppContext, source: PickedPhoto): Promise<void> {
  const photo = createUnsavedPhoto(context.services.device.createId(), source);
  // The user can cancel the draft while an iCloud photo downloads.
  if (!context.stores.draft.getState().draft) return deletePickerCopy(context, photo);
  void updateDraft(context, (draft) => replaceDraftPhoto(draft, photo));
  await analyzeDraftPhoto(context, photo);
}
