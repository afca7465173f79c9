import { isValid } from 'date-fns/isValid';

import { parseEntryDate } from '../calendar/entryDate';

/** Converts an EXIF timestamp ("2027:01:05 09:30:00") to YYYY-MM-DD. Null if it holds no date. */
export function parseExifDate(timestamp: unknown): string | null {
  const datePart = /^\d{4}:\d{2}:\d{2}/.exec(String(timestamp))?.[0];
  if (!datePart) return null;
  const entryDate = datePart.replaceAll(':', '-');
  return isValid(parseEntryDate(entryDate)) ? entryDate : null;
}
