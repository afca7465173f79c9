import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { isAfter } from 'date-fns/isAfter';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function toEntryDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `entryDate` in the current time zone. */
export function parseEntryDate(entryDate: string): Date {
  return parseISO(entryDate);
}

/** Hermes's `Date` keeps the time zone of the app's launch. A new `Intl` format reads the current one. */
export function getToday(): string {
  const format = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(new Date()).split('/');
  return `${year}-${month}-${day}`;
}

export function isFutureDate(entryDate: string): boolean {
  return isAfter(parseEntryDate(entryDate), parseEntryDate(getToday()));
}

export function shiftEntryDate(entryDate: string, dayCount: number): string {
  return toEntryDate(addDays(parseEntryDate(entryDate), dayCount));
}

/** Returns the YYYY-MM part of `entryDate`. */
export function getEntryMonth(entryDate: string): string {
  return entryDate.slice(0, 7);
}

export function getEntryYear(entryDate: string): number {
  return Number(entryDate.slice(0, 4));
}

export function getDayOfMonth(entryDate: string): number {
  return Number(entryDate.slice(8));
}

/** `month` is YYYY-MM. */
export function getDateInMonth(month: string, dayOfMonth: number): string {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}`;
}

/** Numbers calendar days consecutively, independent of time zone and daylight saving. */
export function getDayNumber(entryDate: string): number {
  return Date.parse(entryDate) / millisecondsInDay;
}

/** Returns the twelve months of `year` as YYYY-MM. */
export function listMonths(year: number): string[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}
