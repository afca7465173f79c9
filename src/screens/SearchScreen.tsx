import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';

import { EntryList } from '@/components/browsing/EntryList';
import { Button } from '@/components/common/Button';
import { KeyboardAvoidingContent } from '@/components/common/KeyboardAvoidingContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { SearchFilters } from '@/components/search/SearchFilters';
import { SearchHeader } from '@/components/search/SearchHeader';
import { searchEntries, type SearchQuery } from '@/domain/browsing/search';
import type { Entry } from '@/domain/journal/entry';
import { useEntries } from '@/hooks/useEntries';

function getEmptyHint({ text, isFavoritesOnly, isLevelOnly }: SearchQuery): string {
  if (text.trim() === '' && isLevelOnly) return 'A level shot is one whose badge reads Level.';
  if (text.trim() === '' && isFavoritesOnly) return 'Tap the star on an entry to keep it here.';
  return 'Try another word, a month or a year.';
}

/** A screen of its own, so that the wall beneath it keeps its scroll position. */
export function SearchScreen(): ReactElement {
  const entries = useEntries();
  const list = useRef<FlashListRef<Entry>>(null);
  const [query, setQuery] = useState<SearchQuery>({ text: '' });
  const results = useMemo(() => searchEntries(entries, query), [entries, query]);

  function changeQuery(changedQuery: SearchQuery): void {
    list.current?.scrollToTop({ animated: false });
    setQuery(changedQuery);
  }

  return (
    <Screen hasBottomInset={false}>
      <KeyboardAvoidingContent>
        <SearchHeader text={query.text} onChange={(text) => changeQuery({ ...query, text })} />
        <SearchFilters query={query} resultCount={results.length} onChange={changeQuery} />
        {results.length > 0 ? (
          <EntryList ref={list} entries={results} queryText={query.text} />
        ) : (
          <ScrollContent>
            <StatusMessage
              icon="magnify"
              title="No horizons match"
              description={getEmptyHint(query)}
            >
              {(query.isFavoritesOnly || query.isLevelOnly) && (
                <Button
                  variant="secondary"
                  label="Clear filters"
                  onPress={() => changeQuery({ text: query.text })}
                />
              )}
            </StatusMessage>
          </ScrollContent>
        )}
      </KeyboardAvoidingContent>
    </Screen>
  );
}
