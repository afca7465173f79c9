import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findMonthIndex, type WallRow } from '@/domain/browsing/wallRows';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { layout } from '@/theme/tokens';

import { WallRowView } from './WallRowView';

/** Returns the index of the first row that is at least half visible. */
function getTopRowIndex(list: FlashListRef<WallRow>): number {
  const index = list.getFirstVisibleIndex();
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  return list.getAbsoluteLastScrollOffset() > y + height / 2 ? index + 1 : index;
}

export interface WallListHandle {
  /** `month` is YYYY-MM. */
  scrollToMonth(month: string): void;
}

interface WallListProps {
  ref: Ref<WallListHandle>;
  rows: WallRow[];
}

/** A new width changes every row's height, so the list then mounts again at its top row. */
export function WallList({ ref, rows }: WallListProps): ReactElement {
  const openEntry = useOpenEntry();
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<WallRow>>(null);
  const listWidth = useRef<number | null>(null);
  const topRowIndex = useRef(0);
  const [resizeCount, setResizeCount] = useState(0);

  function scrollToRow(index: number): void {
    topRowIndex.current = index;
    void list.current?.scrollToIndex({ index, animated: false });
  }

  function restoreTopRow(): void {
    if (topRowIndex.current > 0) scrollToRow(topRowIndex.current);
  }

  function recordTopRow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // An event from the middle of a resize has an offset and row heights that do not match.
    const isResizing = Math.abs(nativeEvent.layoutMeasurement.width - (listWidth.current ?? 0)) > 1;
    if (list.current && !isResizing) topRowIndex.current = getTopRowIndex(list.current);
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width } = nativeEvent.layout;
    if (listWidth.current !== null && listWidth.current !== width) setResizeCount(resizeCount + 1);
    listWidth.current = width;
  }

  useImperativeHandle(ref, () => ({
    scrollToMonth: (month) => scrollToRow(findMonthIndex(rows, month)),
  }));

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        key={resizeCount}
        ref={list}
        testID="wall-list"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <WallRowView row={item} onOpen={openEntry} />}
        onLoad={restoreTopRow}
        onScroll={recordTopRow}
        // Rows that are added at the top must appear there, and not above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + layout.margin }}
      />
    </View>
  );
}
