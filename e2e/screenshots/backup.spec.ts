import { expect, test } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { getButton, getVisibleText, openApp } from '../support/app';
import { chooseBackup, deleteAllEntries, downloadBackup } from '../support/backup';
import { captureState } from './captureState';

const SETTINGS_URL = '/settings?purchased=monthly&entryCount=6';

async function captureText(page, name, expectedText) {
  const text = getVisibleText(page, expectedText);
  await expect(text).toBeVisible();
  await captureState(page, name, () => text.scrollIntoViewIfNeeded());
}

/** Uses the preview controls, which only a wide window shows. */
async function setArchiveCondition(page, condition) {
  const phoneViewport = page.viewportSize();
  await page.setViewportSize({ width: 1280, height: 900 });
  await getButton(page.getByRole('group', { name: 'Backup file' }), condition).click();
  await page.setViewportSize(phoneViewport);
}

/** Moves the first `photoCount` photos to the recovery directory. Takes effect at the next load. */
function movePhotosToRecovery(page, photoCount) {
  return page.evaluate(async (count) => {
    const awaitResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open('evenline-documents'));
    const store = database.transaction('files', 'readwrite').objectStore('files');
    for (const path of await awaitResult(
      store.getAllKeys(IDBKeyRange.lowerBound('photos/'), count),
    )) {
      store.put(await awaitResult(store.get(path)), path.replace('photos/', 'recovery/'));
      store.delete(path);
    }
    await new Promise((resolve) => store.transaction.addEventListener('complete', resolve));
  }, photoCount);
}

function editManifest(zipBytes, mutateManifest) {
  const items = unzipSync(zipBytes);
  const manifest = JSON.parse(strFromU8(items['journal.json']));
  mutateManifest(manifest);
  return zipSync({ ...items, 'journal.json': strToU8(JSON.stringify(manifest)) });
}

test('backup-export', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  await captureText(page, 'backup-none', /^Export one to keep/);
  await setArchiveCondition(page, 'paused');
  await getButton(page, 'Export backup').click();
  await captureText(page, 'backup-exporting', '0 of 6');
  await setArchiveCondition(page, 'working');
  await captureText(page, 'backup-saved', 'Backup saved');
  await getButton(page, 'OK').click();
  await captureText(page, 'backup-recent', 'Last backup: today');

  await page.evaluate(() => {
    const lastBackupAt = Date.now() - 45 * 24 * 60 * 60 * 1000;
    localStorage.settings = JSON.stringify({ ...JSON.parse(localStorage.settings), lastBackupAt });
  });
  await openApp(page, SETTINGS_URL);
  await captureText(page, 'backup-old', /over a month ago/);

  await setArchiveCondition(page, 'pausedAtSave');
  await getButton(page, 'Export backup').click();
  await captureText(page, 'backup-saving', 'Saving to your folder…');
});

test('backup-merge', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  const zipBytes = editManifest(await downloadBackup(page), ({ entries }) => {
    entries[1].updatedAt += 1;
    entries[2].id = crypto.randomUUID();
    Object.assign(entries[3], { id: crypto.randomUUID(), photo: null });
    entries[4].entryDate = 'invalid';
  });
  await movePhotosToRecovery(page, 1);
  await openApp(page, SETTINGS_URL);
  await downloadBackup(page);
  await captureText(page, 'backup-saved-missing-photo', 'Backup saved');
  await getButton(page, 'OK').click();

  await chooseBackup(page, zipBytes);
  await captureText(page, 'backup-summary', 'Import this backup?');
  await getButton(page, 'Import').click();
  await captureText(page, 'backup-imported', 'Backup imported');
  await getButton(page, 'OK').click();
  await chooseBackup(page, zipBytes);
  await captureText(page, 'backup-unchanged', 'Nothing to import');
});

test('backup-cancel', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  const zipBytes = await downloadBackup(page);
  await getButton(page, 'OK').click();
  await deleteAllEntries(page);
  await captureText(page, 'backup-empty', 'Last backup: today');

  await chooseBackup(page, zipBytes);
  await getButton(page, 'Import').waitFor();
  await setArchiveCondition(page, 'paused');
  await getButton(page, 'Import').click();
  await captureText(page, 'backup-importing', '0 of 6');
  await getButton(page, 'Cancel').click();
  await captureText(page, 'backup-cancelling', 'Cancelling…');
  await setArchiveCondition(page, 'working');
  await captureText(page, 'backup-stopped', 'Import stopped');
});

test('backup-refused', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  const zipBytes = await downloadBackup(page);
  const setFields = (fields) =>
    editManifest(zipBytes, (manifest) => Object.assign(manifest, fields));
  const encryptedBytes = Buffer.from(zipBytes);
  encryptedBytes[encryptedBytes.lastIndexOf('PK\x01\x02') + 8] |= 1;

  for (const [name, bytes, expectedTitle] of [
    ['foreign', strToU8('Not a zip'), /isn't an Evenline backup/],
    ['damaged', zipBytes.subarray(0, 1000), /incomplete or damaged/],
    ['newer', setFields({ version: 3 }), /newer Evenline/],
    ['too-large', setFields({ entries: Array(50_001).fill(0) }), /too large/],
    ['unsupported', encryptedBytes, /can't be opened/],
  ]) {
    await getButton(page, 'OK').click();
    await chooseBackup(page, bytes);
    await captureText(page, `backup-${name}`, expectedTitle);
  }
});

test('backup-failure', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  await setArchiveCondition(page, 'paused');
  await chooseBackup(page, strToU8('PK'));
  await captureText(page, 'backup-reading', 'Reading backup…');
  await setArchiveCondition(page, 'failing');
  await captureText(page, 'backup-failed', "The import didn't finish");

  await openApp(page, `${SETTINGS_URL}&storage=full`);
  await getButton(page, 'Export backup').click();
  await captureText(page, 'backup-storage-full', 'Not enough storage');
});

test('backup-recovery', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  await movePhotosToRecovery(page, 6);
  await deleteAllEntries(page);
  await openApp(page, '/');
  await captureText(page, 'backup-recovery', '6 photos recovered');
  await getButton(page, 'Export photos').click();
  await captureText(page, 'backup-recovery-saved', 'Photos saved');
  await getButton(page, 'OK').click();
  await getButton(page, 'Delete').click();
  await captureText(page, 'backup-recovery-delete', 'Delete 6 recovered photos?');
});

test('entry whose photo is missing', async ({ page }) => {
  await openApp(page, '/?entryCount=1');
  await movePhotosToRecovery(page, 1);
  await openApp(page, '/');
  await getButton(page, /^Latest entry/).click();
  await captureText(page, 'entry-missing-photo', /^The full-size photo is missing/);
});
