import { test } from '@playwright/test';

import { downloadFile, getButton, getVisibleText, openApp } from '../support/app';
import { captureState } from './captureState';

async function openWithFault(page, fault) {
  await openApp(page, `/?entryCount=12&purchased=lifetime&launchFault=${fault}`);
}

for (const fault of ['unreadable', 'newerVersion', 'storageFull', 'crash']) {
  test(fault, async ({ page }) => {
    await openWithFault(page, fault);
    await getVisibleText(page, 'Ready to export · 12 entries, 12 photos').waitFor();
    await captureState(page, `launch-${fault}`);
  });
}

test('export from the error screen', async ({ page }) => {
  await openWithFault(page, 'unreadable');
  await downloadFile(page, 'Export backup');
  await getButton(page, 'OK').waitFor();
  await captureState(page, 'launch-exported');
});

test('import into a newer journal', async ({ page }) => {
  await openWithFault(page, 'newerVersion');
  await getButton(page, 'Import backup').click();
  await captureState(page, 'launch-import-warning');
});

test('repaired journal', async ({ page }) => {
  await openWithFault(page, 'damaged');
  await getVisibleText(page, '2 photos recovered').waitFor();
  await captureState(page, 'launch-repaired');

  await getButton(page, 'Dismiss').click();
  await downloadFile(page, 'Export photos');
  await getVisibleText(page, 'Photos saved').waitFor();
  await captureState(page, 'launch-recovered-saved');

  await getButton(page, 'OK').click();
  await getButton(page, 'Delete').click();
  await captureState(page, 'launch-recovered-delete');
});
