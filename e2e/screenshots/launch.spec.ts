import { test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureState } from './captureState';

for (const fault of ['unreadable', 'newerVersion', 'storageFull', 'crash']) {
  test(fault, async ({ page }) => {
    await openApp(page, `/?entryCount=1&launchFault=${fault}`);
    await captureState(page, `launch-${fault}`);
  });
}
