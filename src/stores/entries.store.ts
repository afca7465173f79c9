import { createStore, type StoreApi } from 'zustand/vanilla';

import { compareWallOrder, type Entry } from '@/domain/journal/entry';

export interface EntriesState {
  /** In wall order. An unchanged entry keeps its object identity. */
  entries: Entry[];
  /** By entry id: how often its photo or thumbnail has been written again since launch. */
  imageRevisions: ReadonlyMap<string, number>;
  setEntries(entries: Entry[]): void;
  addEntry(entry: Entry): void;
  replaceEntry(replacement: Entry): void;
  removeEntry(id: string): void;
  /** Makes the images of the entries with `ids` load their files again. */
  incrementImageRevisions(ids: string[]): void;
}

export function createEntriesStore(): StoreApi<EntriesState> {
  return createStore<EntriesState>()((set) => ({
    entries: [],
    imageRevisions: new Map(),
    setEntries: (entries) => set({ entries }),
    addEntry: (entry) =>
      set(({ entries }) => ({ entries: [entry, ...entries].sort(compareWallOrder) })),
    replaceEntry: (replacement) =>
      set(({ entries }) => ({
        entries: entries
          .map((entry) => (entry.id === replacement.id ? replacement : entry))
          .sort(compareWallOrder),
      })),
    removeEntry: (id) =>
      set(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) })),
    incrementImageRevisions: (ids) =>
      set((state) => {
        const imageRevisions = new Map(state.imageRevisions);
        for (const id of ids) imageRevisions.set(id, selectImageRevision(state, id) + 1);
        return { imageRevisions };
      }),
  }));
}

export function selectEntry(state: EntriesState, id: string): Entry | undefined {
  return state.entries.find((entry) => entry.id === id);
}

export function selectImageRevision(state: EntriesState, id: string): number {
  return state.imageRevisions.get(id) ?? 0;
}
