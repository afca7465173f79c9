import { getEntryYear, shiftEntryDate } from './entryDate';

const [deviceLocale] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-u-');

/** The device's language and region with the Gregorian calendar, in which the journal counts days. */
export const DATE_LOCALE = `${deviceLocale}-u-ca-gregory`;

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
export const formatLongMonth = createDateFormatter({ month: 'long' });
export const formatShortMonthAndYear = createDateFormatter({ month: 'short', year: 'numeric' });
export const formatWeekdayAndDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'long',
});
export const formatShortMonth = createDateFormatter({ month: 'short' });
export const formatWeekday = createDateFormatter({ weekday: 'long' });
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
