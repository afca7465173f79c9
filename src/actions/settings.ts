import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/domain/journal/settings';
import { truncateToValueLimit } from '@/services/storageLimit';

import type { AppContext } from './context';
import { readPersistedValue, writePersistedValue } from './persistedValues';

const SETTINGS_STORAGE_KEY = 'settings';

export async function loadSettings(context: AppContext): Promise<void> {
  const settings = await readPersistedValue(context, SETTINGS_STORAGE_KEY, settingsSchema);
  context.stores.settings.getState().setSettings(settings ?? DEFAULT_SETTINGS);
}

export async function updateSettings(
  context: AppContext,
  changes: Partial<Settings>,
): Promise<void> {
  const { settings, setSettings } = context.stores.settings.getState();
  const updatedSettings = { ...settings, ...changes };
  setSettings(updatedSettings);
  const { backedUpVersions } = updatedSettings;
  await writePersistedValue(context, SETTINGS_STORAGE_KEY, {
    ...updatedSettings,
    // After a relaunch, an entry that is left out counts as in no backup.
    backedUpVersions: backedUpVersions && truncateToValueLimit(backedUpVersions),
  });
}
