import type { DateRange } from '../browsing/dateRange';
import { getDayNumber } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';

/** Consecutive days that each have an entry. */
export interface Streak extends DateRange {
  dayCount: number;
}

/** Yields the streaks of `entries`, which are in wall order, newest first. */
function* iterateStreaks(entries: Entry[]): Generator<Streak> {
  let streak: Streak | undefined;
  let previousDay = 0;
  for (const { entryDate } of entries) {
    const day = getDayNumber(entryDate);
    if (!streak || previousDay - day > 1) {
      if (streak) yield streak;
      streak = { startDate: entryDate, endDate: entryDate, dayCount: 1 };
    } else if (day < previousDay) {
      streak.startDate = entryDate;
      streak.dayCount += 1;
    }
    previousDay = day;
  }
  if (streak) yield streak;
}

/** Returns the streak that reaches `today`. Today without an entry does not end it yet. */
export function findCurrentStreak(entries: Entry[], today: string): Streak | undefined {
  const [latestStreak] = iterateStreaks(entries.filter(({ entryDate }) => entryDate <= today));
  const isCurrent = latestStreak && getDayNumber(today) - getDayNumber(latestStreak.endDate) <= 1;
  return isCurrent ? latestStreak : undefined;
}

/** Returns the longest streak, and the latest of several that are equally long. */
export function findBestStreak(entries: Entry[]): Streak | undefined {
  let bestStreak: Streak | undefined;
  for (const streak of iterateStreaks(entries)) {
    if (!bestStreak || streak.dayCount > bestStreak.dayCount) bestStreak = streak;
  }
  return bestStreak;
}
