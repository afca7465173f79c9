import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '@/domain/reminder/reminder';

export interface ReminderState {
  settings: ReminderSettings;
  /** True if the reminder is enabled and the system does not allow notifications. */
  isBlocked: boolean;
  setSettings(settings: ReminderSettings): void;
  setIsBlocked(isBlocked: boolean): void;
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>()((set) => ({
    settings: DEFAULT_REMINDER_SETTINGS,
    isBlocked: false,
    setSettings: (settings) => set({ settings }),
    setIsBlocked: (isBlocked) => set({ isBlocked }),
  }));
}
