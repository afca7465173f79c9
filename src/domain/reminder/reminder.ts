import * as v from '@badrap/valita';

import { shiftEntryDate } from '../calendar/entryDate';
import { createTimestampConverter } from '../calendar/localTime';

/** A repeating notification cannot skip a day, so each day has its own. iOS keeps at most 64. */
const SCHEDULED_DAY_COUNT = 60;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export const reminderSettingsSchema = v.object({
  isEnabled: v.boolean(),
  /** Local time of day, HH:mm. */
  time: v.string().assert((time) => TIME_PATTERN.test(time)),
});

export type ReminderSettings = v.Infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = { isEnabled: false, time: '18:00' };

export interface Reminder {
  /** YYYY-MM-DDTHH:mm, which stays the same when the phone changes time zone. */
  localDateTime: string;
  timestamp: number;
}

interface ScheduleOptions {
  time: string;
  today: string;
  isTodayLogged: boolean;
  now: number;
}

/** Returns the reminders that are still to come. No later day than today can be logged yet. */
export function listReminders({ time, today, isTodayLogged, now }: ScheduleOptions): Reminder[] {
  const toTimestamp = createTimestampConverter();
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => shiftEntryDate(today, index))
    .filter((date) => !(date === today && isTodayLogged))
    .map((date) => `${date}T${time}`)
    .map((localDateTime) => ({ localDateTime, timestamp: toTimestamp(localDateTime) }))
    .filter(({ timestamp }) => timestamp > now);
}
