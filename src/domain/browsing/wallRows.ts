import { groupBy } from '@/utils/groupBy';

import { getEntryMonth } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';

const WALL_COLUMN_COUNT = 3;

export type WallRow =
  | { type: 'month'; key: string; month: string; entryCount: number }
  | { type: 'tiles'; key: string; entries: Entry[] };

/** Lays out `entries`, which are in wall order, as month headers followed by rows of tiles. */
export function createWallRows(entries: Entry[]): WallRow[] {
  const rows: WallRow[] = [];
  for (const [month, monthEntries] of groupBy(entries, ({ entryDate }) =>
    getEntryMonth(entryDate),
  )) {
    rows.push({ type: 'month', key: month, month, entryCount: monthEntries.length });
    for (let index = 0; index < monthEntries.length; index += WALL_COLUMN_COUNT) {
      const rowEntries = monthEntries.slice(index, index + WALL_COLUMN_COUNT);
      rows.push({ type: 'tiles', key: `${month}/${index}`, entries: rowEntries });
    }
  }
  return rows;
}

/** Returns the index of the header of `month` (YYYY-MM), or 0 if the month has no entry. */
export function findMonthIndex(rows: WallRow[], month: string): number {
  return Math.max(
    0,
    rows.findIndex((row) => row.type === 'month' && row.month === month),
  );
}
