import { isValid } from 'date-fns/isValid';

import { isFutureDate, parseEntryDate } from '../calendar/entryDate';

const TIMESTAMP_PATTERN = /^(\d{4}:\d{2}:\d{2})(?: ((?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d))?/;
const MIN_TAKEN_DATE = '1900-01-01';
/** What software writes for a zero QuickTime or Unix timestamp, in any time zone. */
const EPOCH_DATES = ['1903-12-31', '1904-01-01', '1969-12-31', '1970-01-01'];

/** The camera's local day and time, as written and with no time-zone shift. */
export interface TakenTimestamp {
  /** YYYY-MM-DD. */
  takenDate: string | null;
  /** HH:MM:SS. */
  takenTime: string | null;
}

function isPossibleDate(takenDate: string): boolean {
  return (
    isValid(parseEntryDate(takenDate)) &&
    takenDate >= MIN_TAKEN_DATE &&
    !EPOCH_DATES.includes(takenDate) &&
    !isFutureDate(takenDate)
  );
}

/** Parses "2027:01:05 09:30:00". Both fields are null if no photo can have that date. */
export function parseExifTimestamp(timestamp: unknown): TakenTimestamp {
  const [, datePart, takenTime = null] = TIMESTAMP_PATTERN.exec(String(timestamp)) ?? [];
  const takenDate = datePart?.replaceAll(':', '-');
  if (!takenDate || !isPossibleDate(takenDate)) return { takenDate: null, takenTime: null };
  return { takenDate, takenTime };
}
