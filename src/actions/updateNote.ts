import { selectEntry } from '@/stores/entries.store';

import type { AppContext } from './context';
import { runJournalWrite } from './journalWrite';

export function updateNote(context: AppContext, id: string, editedNote: string): Promise<void> {
  return runJournalWrite(context, async () => {
    const entriesState = context.stores.entries.getState();
    const entry = selectEntry(entriesState, id);
    if (!entry) throw new Error(`No entry has id ${id}`);
    const note = editedNote.trim();
    if (note === entry.note) return;

    // Import keeps the larger `updatedAt`, so it must increase even if the clock was set back.
    const updatedAt = Math.max(Date.now(), entry.updatedAt + 1);
    await context.repository.updateNote(id, note, updatedAt);
    entriesState.replaceEntry({ ...entry, note, updatedAt });
  });
}
