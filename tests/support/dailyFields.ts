import { shiftEntryDate } from '@/domain/calendar/entryDate';

/** Returns fields for one entry a day, newest first. By default they end yesterday. */
export function createDailyFields(dayCount, endDate = '2027-01-09') {
  return Array.from({ length: dayCount }, (_, index) => ({
    entryDate: shiftEntryDate(endDate, -index),
  }));
}
