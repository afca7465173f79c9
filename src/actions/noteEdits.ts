import * as v from '@badrap/valita';

import { selectEntry } from '@/stores/entries.store';
import type { NoteEdits } from '@/stores/entryDetail.store';

import type { AppContext } from './context';
import { editEntry } from './editEntry';
import { readPersistedValue, writePersistedValue } from './persistedValues';

const NOTE_EDITS_STORAGE_KEY = 'noteEdits';
const noteEditsSchema = v.record(v.string());

function replaceNoteEdits(context: AppContext, noteEdits: NoteEdits): void {
  context.stores.entryDetail.getState().setNoteEdits(noteEdits);
  void writePersistedValue(context, NOTE_EDITS_STORAGE_KEY, noteEdits);
}

/** Opens or updates the note editor of the entry with `entryId`. The text survives a relaunch. */
export function setNoteEdit(context: AppContext, entryId: string, note: string): void {
  const { noteEdits } = context.stores.entryDetail.getState();
  replaceNoteEdits(context, { ...noteEdits, [entryId]: note });
}

export function discardNoteEdit(context: AppContext, entryId: string): void {
  const edits = Object.entries(context.stores.entryDetail.getState().noteEdits);
  replaceNoteEdits(context, Object.fromEntries(edits.filter(([id]) => id !== entryId)));
}

export function discardAllNoteEdits(context: AppContext): void {
  replaceNoteEdits(context, {});
}

/** Keeps the edit if the write rejects. */
export async function saveNoteEdit(
  context: AppContext,
  entryId: string,
  note: string,
): Promise<void> {
  await editEntry(context, entryId, { note });
  discardNoteEdit(context, entryId);
}

/** Restores the edits that the previous run left unsaved. Needs the entries. Never rejects. */
export async function restoreNoteEdits(context: AppContext): Promise<void> {
  const persistedEdits = await readPersistedValue(context, NOTE_EDITS_STORAGE_KEY, noteEditsSchema);
  const edits = Object.entries(persistedEdits ?? {});
  if (edits.length === 0) return;

  const unsavedEdits = edits.filter(([entryId, note]) => {
    const entry = selectEntry(context.stores.entries.getState(), entryId);
    return entry && entry.note !== note.trim();
  });
  replaceNoteEdits(context, Object.fromEntries(unsavedEdits));
  context.stores.entryDetail.getState().setRestoredEntryId(unsavedEdits.at(-1)?.[0] ?? null);
}
