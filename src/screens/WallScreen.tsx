import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { KeyboardAvoidingContent } from '@/components/common/KeyboardAvoidingContent';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';
import { MonthDialog } from '@/components/wall/MonthDialog';
import { SearchHeader } from '@/components/wall/SearchHeader';
import { WallRowView } from '@/components/wall/WallRowView';
import { searchEntries } from '@/domain/browsing/search';
import { createWallRows, findMonthIndex, type WallRow } from '@/domain/browsing/wallRows';
import { useEntries } from '@/hooks/useEntries';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { layout } from '@/theme/tokens';

export function WallScreen(): ReactElement {
  const router = useRouter();
  const { month: initialMonth } = useLocalSearchParams<{ month?: string }>();
  const entries = useEntries();
  const openEntry = useOpenEntry();
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<WallRow>>(null);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isMonthDialogVisible, setIsMonthDialogVisible] = useState(false);
  const rows = useMemo(() => createWallRows(searchEntries(entries, query ?? '')), [entries, query]);
  const hasEntries = entries.length > 0;

  function changeQuery(changedQuery: string | null): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setQuery(changedQuery);
  }

  function jumpToMonth(month: string): void {
    setIsMonthDialogVisible(false);
    void list.current?.scrollToIndex({ index: findMonthIndex(rows, month), animated: false });
  }

  return (
    <Screen hasBottomInset={false}>
      <KeyboardAvoidingContent>
        {hasEntries && query !== null ? (
          <SearchHeader query={query} onChange={changeQuery} onClose={() => changeQuery(null)} />
        ) : (
          <ScreenHeader title="Year wall" leading={<BackButton />}>
            {hasEntries && (
              <>
                <IconButton
                  icon="calendar-month-outline"
                  label="Jump to a month"
                  onPress={() => setIsMonthDialogVisible(true)}
                />
                <IconButton icon="magnify" label="Search" onPress={() => setQuery('')} />
              </>
            )}
          </ScreenHeader>
        )}
        {rows.length > 0 ? (
          <FlashList
            ref={list}
            testID="wall-list"
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item }) => <WallRowView row={item} onOpen={openEntry} />}
            initialScrollIndex={
              initialMonth && query === null ? findMonthIndex(rows, initialMonth) : undefined
            }
            // Rows change only by search or delete, after which the offset must stay where it is.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: insets.bottom + layout.margin }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        ) : (
          <ScrollContent>
            {hasEntries ? (
              <StatusMessage
                icon="magnify"
                title="No notes match"
                description="Try another word, or a shorter one."
              />
            ) : (
              <StatusMessage icon="view-grid-outline" title="Your wall fills as you log horizons.">
                <Button
                  variant="secondary"
                  label="Back to Home"
                  onPress={() => router.dismissTo('/')}
                />
              </StatusMessage>
            )}
          </ScrollContent>
        )}
      </KeyboardAvoidingContent>
      <MonthDialog
        isVisible={isMonthDialogVisible}
        months={rows.flatMap((row) => (row.type === 'month' ? row.month : []))}
        onSelect={jumpToMonth}
        onDismiss={() => setIsMonthDialogVisible(false)}
      />
    </Screen>
  );
}
