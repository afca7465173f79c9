import { memoize } from '@/utils/memoize';

import { formatDayAndMonth, formatMonthAndYear, formatShortMonth } from '../calendar/dateFormat';
import { getDayOfMonth, getEntryMonth } from '../calendar/entryDate';
import { splitFoldedWords } from './foldText';

/** A shorter word would name a month or a decade by accident. */
const MIN_PREFIX_LENGTH = 3;
const TRAILING_PUNCTUATION = /[.,]$/;
const DAY_OF_MONTH = /^0?(\d\d?)(?:st|nd|rd|th)?$/;

/** Returns the folded words that name `month` (YYYY-MM) in the device's locale. */
const getMonthTerms = memoize((month) => {
  // Some languages inflect the month's name after a day, so that form is included, without the day.
  const names = [formatMonthAndYear(month), formatShortMonth(month), formatDayAndMonth(month)];
  return splitFoldedWords(names.join(' ')).filter((term) => !DAY_OF_MONTH.test(term));
});

/** Writes a folded word as a date does: "july," becomes "july", and "04" and "4th" become "4". */
export function toDateWord(queryWord: string): string {
  return queryWord.replace(TRAILING_PUNCTUATION, '').replace(DAY_OF_MONTH, '$1');
}

export function isDateTermMatched(term: string, dateWord: string): boolean {
  return dateWord.length >= MIN_PREFIX_LENGTH ? term.startsWith(dateWord) : term === dateWord;
}

/** Tests whether `dateWord` is the day, or starts the month, the year or the YYYY-MM-DD form. */
export function isDateMatched(entryDate: string, dateWord: string): boolean {
  return (
    dateWord === String(getDayOfMonth(entryDate)) ||
    isDateTermMatched(entryDate, dateWord) ||
    getMonthTerms(getEntryMonth(entryDate)).some((term) => isDateTermMatched(term, dateWord))
  );
}
