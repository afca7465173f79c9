import { Mutex } from 'async-mutex';

import { getToday } from '@/domain/calendar/entryDate';
import {
  listReminders,
  type Reminder,
  type ReminderSettings,
  reminderSettingsSchema,
} from '@/domain/reminder/reminder';
import { addForegroundListener } from '@/services/addForegroundListener';

import type { AppContext } from './context';
import { logRejection } from './errorLog';
import { readPersistedValue, writePersistedValue } from './persistedValues';

const REMINDER_STORAGE_KEY = 'reminder';
const REMINDER_TEXT = { title: "Today's horizon", body: 'How level was your day?' };

/** Rejects if the change cannot be persisted, since the next launch would undo it. */
export async function updateReminder(
  context: AppContext,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  const { settings, setSettings } = context.stores.reminder.getState();
  const updatedSettings = { ...settings, ...changes };
  if (!(await writePersistedValue(context, REMINDER_STORAGE_KEY, updatedSettings))) {
    throw new Error(`Writing the AsyncStorage key ${REMINDER_STORAGE_KEY} failed`);
  }
  setSettings(updatedSettings);
}

/** Requests the permission. Resolves with false, and leaves the reminder off, if it is denied. */
export async function enableReminder(context: AppContext): Promise<boolean> {
  const isGranted = await context.services.notifications.requestPermission();
  if (isGranted) await updateReminder(context, { isEnabled: true });
  return isGranted;
}

function listDueReminders({ stores }: AppContext): Reminder[] {
  const { isEnabled, time } = stores.reminder.getState().settings;
  if (!isEnabled) return [];
  const today = getToday();
  const isTodayLogged = stores.entries
    .getState()
    .entries.some(({ entryDate }) => entryDate === today);
  return listReminders({ time, today, isTodayLogged, now: Date.now() });
}

async function loadReminderSettings(context: AppContext): Promise<void> {
  const settings = await readPersistedValue(context, REMINDER_STORAGE_KEY, reminderSettingsSchema);
  if (settings) context.stores.reminder.getState().setSettings(settings);
}

/**
 * Schedules the reminders now, on every foreground, and when the settings or today's entries
 * change, until the result is called. Call it once the entries have loaded.
 */
export function startReminderSync(context: AppContext): () => void {
  const { notifications } = context.services;
  const { entries: entriesStore, reminder: reminderStore } = context.stores;
  const mutex = new Mutex();
  let scheduledKey: string | null = null;

  async function scheduleIfChanged(): Promise<void> {
    const { settings, setIsBlocked } = reminderStore.getState();
    const isBlocked = settings.isEnabled && !(await notifications.hasPermission());
    setIsBlocked(isBlocked);
    const reminders = isBlocked ? [] : listDueReminders(context);
    const key = JSON.stringify(reminders);
    if (key === scheduledKey) return;

    // Stays null after a failure, so that the next call schedules again.
    scheduledKey = null;
    await notifications.cancelNotifications();
    // Independent calls: one whose time passes meanwhile rejects, and must not stop the others.
    await Promise.all(
      reminders.map((reminder) =>
        notifications.scheduleNotification({ ...reminder, ...REMINDER_TEXT }),
      ),
    );
    scheduledKey = key;
  }

  function requestSchedule(): void {
    void logRejection(context, 'scheduleReminders', mutex.runExclusive(scheduleIfChanged));
  }

  void mutex.runExclusive(() => loadReminderSettings(context));
  requestSchedule();
  const unsubscribeEntries = entriesStore.subscribe(requestSchedule);
  const unsubscribeReminder = reminderStore.subscribe((state, previousState) => {
    if (state.settings !== previousState.settings) requestSchedule();
  });
  const removeForegroundListener = addForegroundListener(requestSchedule);
  return () => {
    unsubscribeEntries();
    unsubscribeReminder();
    removeForegroundListener();
  };
}
