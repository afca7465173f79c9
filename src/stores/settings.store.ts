import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/journal/settings';

export interface SettingsState {
  settings: Settings;
  setSettings(settings: Settings): void;
}

export function createSettingsStore(): StoreApi<SettingsState> {
  return createStore<SettingsState>()((set) => ({
    settings: DEFAULT_SETTINGS,
    setSettings: (settings) => set({ settings }),
  }));
}
