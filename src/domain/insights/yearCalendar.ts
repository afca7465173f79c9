import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

import { groupBy } from '@/utils/groupBy';

import { getDateInMonth, getEntryYear, listMonths, parseEntryDate } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import { getTypicalTilt } from './statistics';

export interface CalendarMonth {
  /** YYYY-MM. */
  month: string;
  /** The column of the month's first day, with Monday as 0. */
  firstWeekdayIndex: number;
  /** Each day's typical tilt in degrees. Null for a day without an entry. */
  dayTilts: (number | null)[];
  loggedDayCount: number;
}

export function createYearCalendar(entries: Entry[], year: number): CalendarMonth[] {
  const yearEntries = entries.filter(({ entryDate }) => getEntryYear(entryDate) === year);
  const entriesByDate = groupBy(yearEntries, ({ entryDate }) => entryDate);

  return listMonths(year).map((month) => {
    const firstDay = parseEntryDate(`${month}-01`);
    const dayTilts = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) => {
      const entryDate = getDateInMonth(month, index + 1);
      const dayEntries = entriesByDate.get(entryDate);
      return dayEntries ? getTypicalTilt(dayEntries) : null;
    });
    return {
      month,
      firstWeekdayIndex: getISODay(firstDay) - 1,
      dayTilts,
      loggedDayCount: dayTilts.filter((tilt) => tilt !== null).length,
    };
  });
}
