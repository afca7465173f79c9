import { getToday } from '@/domain/calendar/entryDate';
import { createDraft, type Draft, listDraftPhotos } from '@/domain/journal/draft';
import { getEntryPaths, getLegacyDraftPaths } from '@/domain/journal/storagePaths';
import { hasImage, type UnsavedPhoto } from '@/domain/journal/unsavedPhoto';
import { selectEntry } from '@/stores/entries.store';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { runJournalWrite } from '../journalWrite';
import { moveImageFiles } from '../photo/photoFiles';
import { writePhotoFiles } from '../photo/preparePhoto';
import { clearPickerCache, deletePickerCopy, listUnsavedPhotos } from '../photo/unsavedPhotos';
import { analyzeDraftPhoto, importPhoto } from './analyzeDraftPhoto';
import { discardDraft, editDraftPhoto } from './editDraft';
import { readPersistedDraft } from './writeDraft';

/** Moves the files of a draft from version 1.0.0, and resolves with whether the photo exists. */
async function locateStoredPhoto(context: AppContext, id: string): Promise<boolean> {
  const paths = getEntryPaths(id);
  await moveImageFiles(context, getLegacyDraftPaths(id), paths);
  return context.services.files.hasFile(paths.photoPath);
}

async function readUnsavedDraft(context: AppContext): Promise<Draft | null> {
  const draft = await readPersistedDraft(context);
  // A save that was interrupted after its insert is complete.
  const entriesState = context.stores.entries.getState();
  if (listDraftPhotos(draft).some(({ id }) => selectEntry(entriesState, id))) return null;
  if (!draft?.photo?.storedSize) return draft;
  const locating = locateStoredPhoto(context, draft.photo.id);
  // A stored photo is gone only if the user discarded the draft or deleted its entry.
  return (await logRejection(context, 'locateStoredPhoto', locating)) === false ? null : draft;
}

/** Skips the analysis, which would replace an angle that the user has corrected. */
function writeMeasuredPhoto(context: AppContext, photo: UnsavedPhoto): Promise<void> {
  return runJournalWrite(context, async () => {
    void editDraftPhoto(context, photo.id, { storedSize: await writePhotoFiles(context, photo) });
  });
}

/** The picker's copy holds EXIF data, so it gets this one more attempt and is then deleted. */
async function resumePhoto(context: AppContext, photo: UnsavedPhoto): Promise<void> {
  if (photo.analysis.status === 'measured') {
    await logRejection(context, 'writeMeasuredPhoto', writeMeasuredPhoto(context, photo));
  } else {
    await analyzeDraftPhoto(context, photo);
  }
  if (listUnsavedPhotos(context).some(({ id, storedSize }) => id === photo.id && !storedSize)) {
    await editDraftPhoto(context, photo.id, { analysis: { status: 'expired' } });
    await deletePickerCopy(context, photo);
  }
}

/**
 * Reopens the draft, or the pick, that the previous run left unfinished. Call it while holding
 * `journalMutex`. Never rejects.
 */
export async function restoreDraft(context: AppContext): Promise<void> {
  const { services, stores } = context;
  const draft = await readUnsavedDraft(context);
  stores.draft.getState().setDraft(draft);

  // The cache is cleared first, because `getPendingPhotos` copies its result there.
  await clearPickerCache(context);
  const [pendingPhoto] =
    (await logRejection(context, 'getPendingPhotos', services.picker.getPendingPhotos())) ?? [];

  if (pendingPhoto) {
    stores.draft.getState().setDraft(draft ?? createDraft(getToday()));
    void importPhoto(context, pendingPhoto);
  } else if (!draft?.photo) {
    void discardDraft(context);
  }
  const unstoredPhotos = listDraftPhotos(draft).filter(
    (photo) => !photo.storedSize && hasImage(photo),
  );
  for (const photo of unstoredPhotos) {
    // A pending pick has replaced a photo that was not measured.
    if (!pendingPhoto || photo.analysis.status === 'measured') void resumePhoto(context, photo);
  }
  stores.launch.getState().setHasRestoredDraft(stores.draft.getState().draft !== null);
}
