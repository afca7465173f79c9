import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isLeapYear } from 'date-fns/isLeapYear';

import { formatCount } from '@/utils/plural';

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

function createMemory(entry: Entry, today: string): Memory {
  const entryDay = parseEntryDate(entry.entryDate);
  return { entry, ageInMonths: differenceInCalendarMonths(parseEntryDate(today), entryDay) };
}

/** Returns the MM-DD endings of the dates whose anniversary is `today`. */
function getAnniversarySuffixes(today: string): string[] {
  const isLeapDaySkipped = today.endsWith('02-28') && !isLeapYear(parseEntryDate(today));
  return isLeapDaySkipped ? ['02-28', '02-29'] : [today.slice(5)];
}

/**
 * Returns the entries on this day of every earlier year, newest first. A journal without one
 * gives the latest entry on this day of an earlier month.
 */
export function findMemories(entries: Entry[], today: string): Memory[] {
  const pastEntries = entries.filter(({ entryDate }) => entryDate < today);
  const suffixes = getAnniversarySuffixes(today);
  const anniversaries = pastEntries.filter(({ entryDate }) =>
    suffixes.includes(entryDate.slice(5)),
  );
  if (anniversaries.length > 0) return anniversaries.map((entry) => createMemory(entry, today));

  const dayOfMonth = getDayOfMonth(today);
  const entry = pastEntries.find(({ entryDate }) => getDayOfMonth(entryDate) === dayOfMonth);
  return entry ? [createMemory(entry, today)] : [];
}

/** Describes the memories after the first, for example "2 more years". Undefined for none. */
export function formatRemainingMemories(memories: Memory[]): string | undefined {
  if (memories.length < 2) return undefined;
  const yearCount = new Set(memories.map(({ ageInMonths }) => ageInMonths)).size;
  return yearCount > 1
    ? formatCount(yearCount - 1, 'more year')
    : formatCount(memories.length - 1, 'more horizon');
}

/** Returns, for example, "One year ago today" or "3 months ago today". */
export function formatMemoryAge(memory: Memory): string {
  const unit = isAnniversary(memory) ? 'year' : 'month';
  const count = isAnniversary(memory) ? memory.ageInMonths / MONTHS_IN_YEAR : memory.ageInMonths;
  return count === 1 ? `One ${unit} ago today` : `${count} ${unit}s ago today`;
}
