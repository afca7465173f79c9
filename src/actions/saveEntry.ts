import { isFutureDate } from '@/domain/calendar/entryDate';
import { buildEntry } from '@/domain/journal/unsavedPhoto';

import type { AppContext } from './context';
import { discardDraft, editDraftPhoto } from './draft/editDraft';
import { runJournalWrite } from './journalWrite';
import { writePhotoFiles } from './photo/preparePhoto';
import { canAddEntries } from './quota';

/** `noDraft` is what the second of two concurrent saves gets. */
export type SaveResult = 'saved' | 'quotaReached' | 'futureDate' | 'noDraft';

/** Inserts the row of the measured draft. On any failure the draft stays. */
export function saveEntry(context: AppContext): Promise<SaveResult> {
  const { repository, services, stores } = context;
  return runJournalWrite(context, async () => {
    const { draft } = stores.draft.getState();
    const photo = draft?.photo;
    if (!draft || photo?.analysis.status !== 'measured') return 'noDraft';
    if (!canAddEntries(context)) return 'quotaReached';
    if (isFutureDate(draft.entryDate)) return 'futureDate';

    const storedSize = photo.storedSize ?? (await writePhotoFiles(context, photo));
    if (!photo.storedSize) void editDraftPhoto(context, photo.id, { storedSize });
    const entry = buildEntry({ ...photo, storedSize }, { ...draft, createdAt: Date.now() });
    if (!(await services.files.hasFile(entry.photoPath))) {
      throw new Error(`Draft photo ${entry.photoPath} is missing`);
    }
    await repository.insertEntries([entry]);
    stores.entries.getState().addEntry(entry);
    // The user can cancel this draft and start another while the save runs.
    if (stores.draft.getState().draft?.photo?.id === photo.id) void discardDraft(context);
    return 'saved';
  });
}
