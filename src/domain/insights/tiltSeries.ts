import { groupBy } from '@/utils/groupBy';

import { type DateRange, filterByDateRange } from '../browsing/dateRange';
import { getDayNumber, shiftEntryDate } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import type { Direction } from '../tilt/tilt';
import { getTilt } from './statistics';

export type TimeRange = 'month' | 'year' | 'all';

const MONTH_DAY_COUNT = 30;
const YEAR_DAY_COUNT = 365;
/** Gives a year one bar a week. */
const MAX_BAR_COUNT = 53;

export interface TiltBar extends DateRange {
  /** In wall order. */
  entries: Entry[];
  /** The tilt of the middle shot in each direction. Null where there is no such shot. */
  tiltsDeg: Record<Direction, number | null>;
}

export interface TiltSeries extends DateRange {
  /** The entries from `startDate` to `endDate`, in wall order. */
  entries: Entry[];
  daysPerBar: number;
  /** Oldest first. */
  bars: TiltBar[];
}

/** Unlike a median, this is always the tilt of a real shot, and never a value between two. */
function getUpperMedianTilt(entries: Entry[], direction: Direction): number | null {
  const tiltsDeg = entries.filter((entry) => entry.direction === direction).map(getTilt);
  return new Float64Array(tiltsDeg).sort()[Math.floor(tiltsDeg.length / 2)] ?? null;
}

function createBar(range: DateRange, entries: Entry[]): TiltBar {
  const tiltsDeg = {
    level: getUpperMedianTilt(entries, 'level'),
    clockwise: getUpperMedianTilt(entries, 'clockwise'),
    counterclockwise: getUpperMedianTilt(entries, 'counterclockwise'),
  };
  return { ...range, entries, tiltsDeg };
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
  const entries = filterByDateRange(allEntries, { startDate, endDate });

  const daysPerBar = Math.ceil(dayCount / MAX_BAR_COUNT);
  const endDay = getDayNumber(endDate);
  // Bars are counted back from `endDate`, so that only the oldest can be incomplete.
  const entriesByBar = groupBy(entries, ({ entryDate }) =>
    Math.floor((endDay - getDayNumber(entryDate)) / daysPerBar),
  );
  const bars = Array.from({ length: Math.ceil(dayCount / daysPerBar) }, (_, index) => {
    const barRange = {
      startDate: shiftEntryDate(endDate, 1 - Math.min((index + 1) * daysPerBar, dayCount)),
      endDate: shiftEntryDate(endDate, -index * daysPerBar),
    };
    return createBar(barRange, entriesByBar.get(index) ?? []);
  });
  return { startDate, endDate, entries, daysPerBar, bars: bars.reverse() };
}
