import { createStore, type StoreApi } from 'zustand/vanilla';

/** The text of each open note editor, by entry id. */
export type NoteEdits = Record<string, string>;

export interface EntryDetailState {
  /** The ids of the results from which an entry was last opened, in their order. */
  resultIds: string[];
  noteEdits: NoteEdits;
  /** The entry whose note edit the previous run left unsaved, until it has been reopened. */
  restoredEntryId: string | null;
  setResultIds(resultIds: string[]): void;
  setNoteEdits(noteEdits: NoteEdits): void;
  setRestoredEntryId(restoredEntryId: string | null): void;
}

export function createEntryDetailStore(): StoreApi<EntryDetailState> {
  return createStore<EntryDetailState>()((set) => ({
    resultIds: [],
    noteEdits: {},
    restoredEntryId: null,
    setResultIds: (resultIds) => set({ resultIds }),
    setNoteEdits: (noteEdits) => set({ noteEdits }),
    setRestoredEntryId: (restoredEntryId) => set({ restoredEntryId }),
  }));
}
