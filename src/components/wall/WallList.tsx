import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findMonthIndex, type WallRow } from '@/domain/browsing/wallRows';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useViewport } from '@/hooks/useViewport';
import { layout } from '@/theme/tokens';

import { WallRowView } from './WallRowView';

/** Square tiles would show barely one row on a phone held sideways. */
const LANDSCAPE_ASPECT_RATIO = 16 / 9;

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

/**
 * Turning the phone changes every row's height, so FlashList's scroll offset and its measured rows
 * become wrong. The list then mounts again, and scrolls to the row that was at the top.
 */
export function WallList({ ref, rows }: WallListProps): ReactElement {
  const openEntry = useOpenEntry();
  const insets = useSafeAreaInsets();
  const tileAspectRatio = useViewport().isLandscape ? LANDSCAPE_ASPECT_RATIO : 1;
  const list = useRef<FlashListRef<WallRow>>(null);
  const topRowIndex = useRef(0);
  /** Proportional to a tile's height. Null until the mounted list has loaded. */
  const loadedRowScale = useRef<number | null>(null);
  const [mountCount, setMountCount] = useState(0);

  function getRowScale(): number {
    return (list.current?.getWindowSize().width ?? 0) / tileAspectRatio;
  }

  function scrollToRow(index: number): void {
    topRowIndex.current = index;
    void list.current?.scrollToIndex({ index, animated: false });
  }

  function restoreTopRow(): void {
    loadedRowScale.current = getRowScale();
    if (topRowIndex.current > 0) scrollToRow(topRowIndex.current);
  }

  function recordTopRow(): void {
    if (!list.current || loadedRowScale.current === null) return;
    topRowIndex.current = getTopRowIndex(list.current);
  }

  function remountIfResized(): void {
    if (loadedRowScale.current === null || loadedRowScale.current === getRowScale()) return;
    loadedRowScale.current = null;
    setMountCount((count) => count + 1);
  }

  useImperativeHandle(ref, () => ({
    scrollToMonth: (month) => scrollToRow(findMonthIndex(rows, month)),
  }));

  return (
    <FlashList
      key={mountCount}
      ref={list}
      testID="wall-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <WallRowView row={item} tileAspectRatio={tileAspectRatio} onOpen={openEntry} />
      )}
      onLoad={restoreTopRow}
      onScroll={recordTopRow}
      onCommitLayoutEffect={remountIfResized}
      // Rows that are added at the top must appear there, and not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom + layout.margin }}
    />
  );
}
