import { addMonths } from 'date-fns/addMonths';

import { getEntryMonth, parseEntryDate, toEntryDate } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import type { MontagePeriod } from './days';

export type MontageView = 'month' | 'year';

const MONTH_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])$/;
const PERIOD_PATTERN = /^\d{4}(-\d{2})?$/;

export function getViewPeriod(view: MontageView, month: string): MontagePeriod {
  return view === 'month' ? month : month.slice(0, 4);
}

/** Returns the month of `today`, or of the latest entry if that is later. */
function getLastMonth(entries: Entry[], today: string): string {
  const latestDate = entries[0]?.entryDate ?? today;
  return getEntryMonth(latestDate > today ? latestDate : today);
}

/** Returns a link's `parameter` if it is a month that has begun, and otherwise the last month. */
export function parseMonth(parameter: unknown, entries: Entry[], today: string): string {
  const lastMonth = getLastMonth(entries, today);
  const isValid = typeof parameter === 'string' && MONTH_PATTERN.test(parameter);
  return isValid && parameter < lastMonth ? parameter : lastMonth;
}

/** Returns a link's `parameter` if it is a year or a month. */
export function parsePeriod(parameter: unknown): MontagePeriod | null {
  return typeof parameter === 'string' && PERIOD_PATTERN.test(parameter) ? parameter : null;
}

/**
 * Returns the month to show after a step of one period, or null beyond the journal's range. A step
 * between years lands on the latest month that has an entry.
 */
export function getAdjacentMonth(
  { view, month }: { view: MontageView; month: string },
  step: -1 | 1,
  entries: Entry[],
  today: string,
): string | null {
  const monthCount = view === 'year' ? 12 * step : step;
  const shiftedMonth = getEntryMonth(toEntryDate(addMonths(parseEntryDate(month), monthCount)));
  const period = getViewPeriod(view, shiftedMonth);
  const firstPeriod = getViewPeriod(view, getEntryMonth(entries.at(-1)?.entryDate ?? today));
  const lastPeriod = getViewPeriod(view, getLastMonth(entries, today));
  if (step < 0 ? period < firstPeriod : period > lastPeriod) return null;
  if (view === 'month') return shiftedMonth;

  const latestEntry = entries.find(({ entryDate }) => entryDate.startsWith(period));
  return latestEntry ? getEntryMonth(latestEntry.entryDate) : `${period}-01`;
}
