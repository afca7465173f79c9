import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Entry } from '@/domain/journal/entry';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntries } from '@/hooks/useEntries';

/** The open entry's position among the entries that a swipe moves through. */
export interface EntryPaging {
  /** False for the wall, whose order is by date. */
  isResultList: boolean;
  index: number;
  entryCount: number;
  /** Undefined at that end of the list. */
  showPrevious: (() => void) | undefined;
  showNext: (() => void) | undefined;
}

/** Returns the results that `useOpenEntry` was given, without deleted entries, or else the wall. */
export function useEntryPaging(entry: Entry): EntryPaging {
  const router = useRouter();
  const { list } = useLocalSearchParams<{ list?: string }>();
  const entries = useEntries();
  const resultIds = useStore(useAppContext().stores.entryDetail, (state) => state.resultIds);
  const isResultList = list === 'results' && resultIds.includes(entry.id);
  const ids = useMemo(() => {
    const wallIds = new Set(entries.map(({ id }) => id));
    return isResultList ? resultIds.filter((id) => wallIds.has(id)) : [...wallIds];
  }, [entries, isResultList, resultIds]);
  const index = ids.indexOf(entry.id);

  function createShowHandler(id: string | undefined): (() => void) | undefined {
    return index < 0 || id === undefined ? undefined : () => router.setParams({ id });
  }

  return {
    isResultList,
    index,
    entryCount: ids.length,
    showPrevious: createShowHandler(ids[index - 1]),
    showNext: createShowHandler(ids[index + 1]),
  };
}
