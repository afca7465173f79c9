import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { getDayOfMonth, parseEntryDate, shiftEntryDate } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';

const RECENT_DAY_COUNT = 7;
const MONTHS_IN_YEAR = 12;

export interface RecentDay {
  entryDate: string;
  /** The day's latest entry. */
  entry: Entry | undefined;
}

export interface Memory {
  entry: Entry;
  ageInMonths: number;
}

/** Returns the seven days that end with `today`, oldest first. `entries` is in wall order. */
export function getRecentDays(entries: Entry[], today: string): RecentDay[] {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const entryDate = shiftEntryDate(today, index + 1 - RECENT_DAY_COUNT);
    return { entryDate, entry: entries.find((entry) => entry.entryDate === entryDate) };
  });
}

function isAnniversary({ ageInMonths }: Memory): boolean {
  return ageInMonths % MONTHS_IN_YEAR === 0;
}

/** Returns the latest entry on this day of an earlier year, or else of an earlier month. */
export function findMemory(entries: Entry[], today: string): Memory | undefined {
  const dayOfMonth = getDayOfMonth(today);
  const memories = entries
    .filter(({ entryDate }) => entryDate < today && getDayOfMonth(entryDate) === dayOfMonth)
    .map((entry) => ({
      entry,
      ageInMonths: differenceInCalendarMonths(
        parseEntryDate(today),
        parseEntryDate(entry.entryDate),
      ),
    }));
  return memories.find(isAnniversary) ?? memories[0];
}

/** Returns, for example, "One year ago today" or "3 months ago today". */
export function formatMemoryAge(memory: Memory): string {
  const unit = isAnniversary(memory) ? 'year' : 'month';
  const count = isAnniversary(memory) ? memory.ageInMonths / MONTHS_IN_YEAR : memory.ageInMonths;
  return count === 1 ? `One ${unit} ago today` : `${count} ${unit}s ago today`;
}
