import { expect, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { getButton, getVisibleText, openApp } from './support/app';
import { chooseBackup, deleteAllEntries, downloadBackup } from './support/backup';

/** Each record includes the checksum of its photo. */
function readRecords(zipBytes) {
  return JSON.parse(strFromU8(unzipSync(zipBytes)['journal.json'])).entries;
}

test('a backup restores a deleted journal', async ({ page }) => {
  await openApp(page, '/settings?entryCount=5');
  const zipBytes = await downloadBackup(page);
  await getButton(page, 'OK').click();
  await deleteAllEntries(page);

  await chooseBackup(page, zipBytes);
  await getButton(page, 'Import').click();
  await expect(getVisibleText(page, '5 entries added')).toBeVisible();

  await openApp(page, '/settings');
  expect(readRecords(await downloadBackup(page))).toEqual(readRecords(zipBytes));
});
