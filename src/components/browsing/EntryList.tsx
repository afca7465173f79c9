import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Entry } from '@/domain/journal/entry';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { layout } from '@/theme/tokens';

import { EntryRow } from './EntryRow';

interface EntryListProps {
  ref?: Ref<FlashListRef<Entry>>;
  entries: Entry[];
  /** The words to highlight. */
  queryText?: string;
}

/** Rows of entries. Swiping from an opened one stays within `entries`. */
export function EntryList({ ref, entries, queryText = '' }: EntryListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const openEntry = useOpenEntry();
  const openResult = useCallback((entry: Entry) => openEntry(entry, entries), [openEntry, entries]);

  return (
    <FlashList
      ref={ref}
      testID="entry-list"
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <EntryRow entry={item} queryText={queryText} onOpen={openResult} />}
      // A new search starts at the top, and must not follow a row of the previous results.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + layout.margin }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
