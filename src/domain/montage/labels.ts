import { formatLongMonth, formatMonthAndYear, formatWeekdayAndDate } from '../calendar/dateFormat';
import { getEntryYear } from '../calendar/entryDate';
import { getFirstLine } from '../journal/note';
import { formatTiltLabel } from '../tilt/tilt';
import type { MontageDay } from './days';

/** Omits the year when it is `currentYear`. */
export function formatMonthName(month: string, currentYear: number): string {
  return getEntryYear(month) === currentYear ? formatLongMonth(month) : formatMonthAndYear(month);
}

/** What a screen reader says for one day of a montage. */
export function formatDayLabel({ date, entry }: MontageDay): string {
  const details = entry
    ? [formatTiltLabel(entry.angleDeg), getFirstLine(entry.note)]
    : ['No horizon yet. Add one'];
  return [formatWeekdayAndDate(date), ...details].filter(Boolean).join(', ');
}
