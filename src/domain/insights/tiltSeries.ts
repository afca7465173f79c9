import { groupBy } from '@/utils/groupBy';

import { getDayNumber, shiftEntryDate } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import { getMedianAngle } from './statistics';

export const TIME_RANGES = ['month', 'year', 'all'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

const MONTH_DAY_COUNT = 30;
const YEAR_DAY_COUNT = 365;
/** Gives a year one bar a week. */
const MAX_BAR_COUNT = 53;

export interface TiltSeries {
  startDate: string;
  endDate: string;
  /** The entries from `startDate` to `endDate`, in wall order. */
  entries: Entry[];
  daysPerBar: number;
  /** The median signed angle of each bar, oldest first. Null where there is no entry. */
  anglesDeg: (number | null)[];
}

function getDayCount(entries: Entry[], range: TimeRange, endDate: string): number {
  if (range === 'month') return MONTH_DAY_COUNT;
  if (range === 'year') return YEAR_DAY_COUNT;
  const firstDate = entries.at(-1)?.entryDate ?? endDate;
  return Math.max(MONTH_DAY_COUNT, getDayNumber(endDate) - getDayNumber(firstDate) + 1);
}

/** `allEntries` is in wall order. */
export function createTiltSeries(allEntries: Entry[], range: TimeRange, today: string): TiltSeries {
  // An entry that was saved in another time zone can be dated tomorrow.
  const tomorrow = shiftEntryDate(today, 1);
  const endDate = allEntries[0]?.entryDate === tomorrow ? tomorrow : today;
  const dayCount = getDayCount(allEntries, range, endDate);
  const startDate = shiftEntryDate(endDate, 1 - dayCount);
  const entries = allEntries.filter(
    ({ entryDate }) => entryDate >= startDate && entryDate <= endDate,
  );

  const daysPerBar = Math.ceil(dayCount / MAX_BAR_COUNT);
  const barCount = Math.ceil(dayCount / daysPerBar);
  const endDay = getDayNumber(endDate);
  const entriesByBar = groupBy(
    entries,
    ({ entryDate }) => barCount - 1 - Math.floor((endDay - getDayNumber(entryDate)) / daysPerBar),
  );
  const anglesDeg = Array.from({ length: barCount }, (_, index) =>
    getMedianAngle(entriesByBar.get(index) ?? []),
  );
  return { startDate, endDate, entries, daysPerBar, anglesDeg };
}
