import { createStore, type StoreApi } from 'zustand/vanilla';

import { compareWallOrder, type Entry } from '@/domain/journal/entry';

export interface EntriesState {
  /** In wall order. An unchanged entry keeps its object identity. */
  entries: Entry[];
  setEntries(entries: Entry[]): void;
  addEntry(entry: Entry): void;
  replaceEntry(replacement: Entry): void;
  removeEntry(id: string): void;
}

export function createEntriesStore(): StoreApi<EntriesState> {
  return createStore<EntriesState>()((set) => ({
    entries: [],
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
  }));
}

export function selectEntry(state: EntriesState, id: string): Entry | undefined {
  return state.entries.find((entry) => entry.id === id);
}
