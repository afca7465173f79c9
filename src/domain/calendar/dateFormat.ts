import { getEntryYear, shiftEntryDate } from './entryDate';

/**
 * Returns a formatter of YYYY-MM-DD or YYYY-MM strings in the device's locale.
 * An `Intl.DateTimeFormat` keeps the time zone that it was created in, so parsing and formatting
 * use the same fixed zone. The result then cannot shift when the phone changes zone.
 */
function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (calendarDate: string) => string {
  const formatter = new Intl.DateTimeFormat(undefined, {
    ...options,
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return (calendarDate) => formatter.format(new Date(calendarDate));
}

export const formatFullDate = createDateFormatter({
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
export const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'long' });
export const formatMonthAndYear = createDateFormatter({ month: 'long', year: 'numeric' });
export const formatShortMonth = createDateFormatter({ month: 'short' });
export const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' });

/** Omits the year when it is the year of `today`. */
export function formatCompactDate(entryDate: string, today: string): string {
  const isCurrentYear = getEntryYear(entryDate) === getEntryYear(today);
  return isCurrentYear ? formatDayAndMonth(entryDate) : formatFullDate(entryDate);
}

/** Returns, for example, "Today · 10 January", "Yesterday · 9 January" or "5 March 2026". */
export function formatRelativeDate(entryDate: string, today: string): string {
  const compactDate = formatCompactDate(entryDate, today);
  if (entryDate === today) return `Today · ${compactDate}`;
  if (entryDate === shiftEntryDate(today, -1)) return `Yesterday · ${compactDate}`;
  return compactDate;
}
