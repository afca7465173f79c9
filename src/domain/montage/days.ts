import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  getDateInMonth,
  getDayOfMonth,
  getEntryMonth,
  parseEntryDate,
} from '../calendar/entryDate';
import type { Entry } from '../journal/entry';

/** A prefix of entry dates: YYYY-MM, YYYY or `ALL_DATES`. */
export type MontagePeriod = string;

export const ALL_DATES: MontagePeriod = '';

export interface MontageDay {
  date: string;
  /** Null for a missed day. */
  entry: Entry | null;
}

/**
 * Returns one entry for each date in `period`, oldest first: the date's latest favourite, or else
 * its latest entry. `entries` must be in wall order.
 */
export function selectDailyEntries(entries: Entry[], period: MontagePeriod): Entry[] {
  const entriesByDate = new Map<string, Entry>();
  for (const entry of entries) {
    if (!entry.entryDate.startsWith(period)) continue;
    const selectedEntry = entriesByDate.get(entry.entryDate);
    if (!selectedEntry || (entry.isFavorite && !selectedEntry.isFavorite)) {
      entriesByDate.set(entry.entryDate, entry);
    }
  }
  return [...entriesByDate.values()].reverse();
}

function countElapsedDays(month: string, today: string): number {
  const currentMonth = getEntryMonth(today);
  if (month > currentMonth) return 0;
  return month === currentMonth ? getDayOfMonth(today) : getDaysInMonth(parseEntryDate(month));
}

/** Returns the days of `month` up to `today`. */
export function listMonthDays(entries: Entry[], month: string, today: string): MontageDay[] {
  const entriesByDay = new Map(
    selectDailyEntries(entries, month).map((entry) => [getDayOfMonth(entry.entryDate), entry]),
  );
  // After a change of time zone, an entry can be dated later than `today`.
  const dayCount = Math.max(countElapsedDays(month, today), ...entriesByDay.keys());
  return Array.from({ length: dayCount }, (_, index) => ({
    date: getDateInMonth(month, index + 1),
    entry: entriesByDay.get(index + 1) ?? null,
  }));
}

export function countEntries(days: MontageDay[]): number {
  return days.filter(({ entry }) => entry).length;
}
