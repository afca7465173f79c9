import { reloadAppAsync } from 'expo';

import { addForegroundListener } from './addForegroundListener';

function getLocale(): string {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

/**
 * Date formatters keep the locale that they were created in. iOS restarts an app after a language
 * change, and this does the same for the JavaScript on Android. Drafts are persisted and survive it.
 */
export function reloadOnLocaleChange(): void {
  const launchLocale = getLocale();
  addForegroundListener(() => {
    if (getLocale() !== launchLocale) void reloadAppAsync('Locale changed');
  });
}
