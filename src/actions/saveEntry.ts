import { isFutureDate } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { getDraftPaths, getEntryPaths } from '@/domain/journal/storagePaths';
import { getDirection } from '@/domain/tilt/tilt';

import type { AppContext } from './context';
import { deletePickerCopy, returnFilesToDraft, storeDraftPhoto } from './draft/draftFiles';
import { logRejection } from './errorLog';
import { runJournalWrite } from './journalWrite';
import { moveImageFiles, runWithDecodedImage } from './photoFiles';
import { canAddEntry } from './quota';

/** `noDraft` is what the second of two concurrent saves gets. */
export type SaveResult = 'saved' | 'quotaReached' | 'futureDate' | 'noDraft';

/** Moves the draft's files into place and inserts the row. A failure returns them to the draft. */
async function commitEntry(context: AppContext, entry: Entry): Promise<void> {
  const draftPaths = getDraftPaths(entry.id);
  try {
    await moveImageFiles(context, draftPaths, entry);
    if (!(await context.services.files.hasFile(entry.photoPath))) {
      throw new Error(`Draft photo ${draftPaths.photoPath} is missing`);
    }
    await context.repository.insertEntries([entry]);
  } catch (error) {
    await logRejection(context, 'returnFilesToDraft', returnFilesToDraft(context, entry.id));
    throw error;
  }
}

/** Turns the measured draft into an entry, all or nothing. On any failure the draft stays. */
export function saveEntry(context: AppContext): Promise<SaveResult> {
  return runJournalWrite(context, async () => {
    const { draft, setDraft } = context.stores.draft.getState();
    const photo = draft?.photo;
    if (!draft || photo?.analysis.status !== 'measured') return 'noDraft';
    if (!canAddEntry(context)) return 'quotaReached';
    if (isFutureDate(draft.entryDate)) return 'futureDate';

    const storedSize =
      photo.storedSize ??
      (await runWithDecodedImage(context, photo.source, (image) =>
        storeDraftPhoto(context, photo, image),
      ));
    const { angleDeg, detectedAngleDeg, confidence } = photo.analysis;
    const now = Date.now();
    const entry: Entry = {
      id: photo.id,
      entryDate: draft.entryDate,
      createdAt: now,
      updatedAt: now,
      ...getEntryPaths(photo.id),
      photoWidth: storedSize.width,
      photoHeight: storedSize.height,
      angleDeg,
      detectedAngleDeg,
      direction: getDirection(angleDeg),
      confidence,
      note: draft.note.trim(),
      isFavorite: false,
      horizonY: null,
      horizonVisibleX: null,
      fingerprint: null,
    };
    await commitEntry(context, entry);
    context.stores.entries.getState().addEntry(entry);
    // The user can cancel this draft and start another while the save runs.
    if (context.stores.draft.getState().draft?.photo?.id === photo.id) setDraft(null);
    await deletePickerCopy(context, photo);
    return 'saved';
  });
}
