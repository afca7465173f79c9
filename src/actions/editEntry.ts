import { shallow } from 'zustand/vanilla/shallow';

import { isFutureDate } from '@/domain/calendar/entryDate';
import type { Entry, EntryEdit } from '@/domain/journal/entry';
import { getDirection } from '@/domain/tilt/tilt';
import { selectEntry } from '@/stores/entries.store';

import type { AppContext } from './context';
import { runJournalWrite } from './journalWrite';

function applyEdit(entry: Entry, edit: EntryEdit): Entry {
  const edited = { ...entry, ...edit };
  return { ...edited, note: edited.note.trim(), direction: getDirection(edited.angleDeg) };
}

/** Writes `edit` to the entry with `id`. An edit that changes nothing keeps `updatedAt`. */
export function editEntry(context: AppContext, id: string, edit: EntryEdit): Promise<void> {
  return runJournalWrite(context, async () => {
    const entriesState = context.stores.entries.getState();
    const entry = selectEntry(entriesState, id);
    if (!entry) throw new Error(`No entry has id ${id}`);
    if (edit.entryDate && isFutureDate(edit.entryDate)) {
      throw new Error(`entryDate ${edit.entryDate} is after today`);
    }
    const edited = applyEdit(entry, edit);
    if (shallow(edited, entry)) return;

    // Import keeps the larger `updatedAt`, so it must increase even if the clock was set back.
    const updatedEntry = { ...edited, updatedAt: Math.max(Date.now(), entry.updatedAt + 1) };
    await context.repository.updateEntry(updatedEntry);
    entriesState.replaceEntry(updatedEntry);
  });
}
