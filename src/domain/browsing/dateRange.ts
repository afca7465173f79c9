import * as v from '@badrap/valita';

import { createEnumSchema } from '@/utils/schemas';

import { formatDayAndMonth, formatFullDate } from '../calendar/dateFormat';
import { getEntryYear } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import { entryDateSchema } from '../journal/entryDateSchema';
import { DIRECTIONS } from '../tilt/tilt';

/** Both dates are YYYY-MM-DD, and are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** The parameters of the route that lists a range's entries. */
export const rangeFilterSchema = v.object({
  startDate: entryDateSchema,
  endDate: entryDateSchema,
  direction: createEnumSchema(DIRECTIONS).optional(),
});
export type RangeFilter = v.Infer<typeof rangeFilterSchema>;

export function filterByDateRange(entries: Entry[], { startDate, endDate }: DateRange): Entry[] {
  return entries.filter(({ entryDate }) => entryDate >= startDate && entryDate <= endDate);
}

/** Returns, for example, "4 January – 10 January", or one date for a single day. */
export function formatDateRange({ startDate, endDate }: DateRange, today: string): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  const isCurrentYear = dates.every((date) => getEntryYear(date) === getEntryYear(today));
  return dates.map(isCurrentYear ? formatDayAndMonth : formatFullDate).join(' – ');
}
