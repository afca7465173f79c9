import { expect, test } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { getButton, getVisibleText, openApp } from '../support/app';
import { chooseBackup, deleteAllEntries, downloadBackup } from '../support/backup';
import { captureState } from './captureState';
import { LONG_NOTE } from './longNote';

const SETTINGS_URL = '/settings?purchased=monthly&entryCount=6';

async function captureText(page, name, expectedText) {
  const text = getVisibleText(page, expectedText);
  await expect(text).toBeVisible();
  await captureState(page, name, { subject: text });
}

test.beforeEach(({ page }) =>
  page.addInitScript(() =>
    window.addEventListener('standInsCreated', ({ detail }) => (window.standIns = detail)),
  ),
);

function setArchiveCondition(page, archive) {
  return page.evaluate((value) => window.standIns.conditions.setState({ archive: value }), archive);
}

/** Pauses the archive as soon as the dialog reaches the check of the photos. */
function pauseAtCheck(page) {
  return page.evaluate(() => {
    const observer = new MutationObserver(() => {
      if (!document.body.textContent.includes('Checking photos…')) return;
      observer.disconnect();
      window.standIns.conditions.setState({ archive: 'paused' });
    });
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  });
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
    const settings = JSON.parse(localStorage.settings);
    const [missingId, editedId] = Object.keys(settings.backedUpVersions);
    delete settings.backedUpVersions[missingId];
    settings.backedUpVersions[editedId] = 0;
    localStorage.settings = JSON.stringify({ ...settings, lastBackupAt });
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
    Object.assign(entries[2], {
      id: crypto.randomUUID(),
      entryDate: '2072-01-07',
      note: LONG_NOTE.repeat(2),
    });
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

test('backup-changes', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  const zipBytes = editManifest(await downloadBackup(page), ({ entries }) => {
    const updatedAt = Date.now() + 24 * 60 * 60 * 1000;
    Object.assign(entries[0], { updatedAt, note: 'The wind dropped just before sunset.' });
    Object.assign(entries[1], { updatedAt, note: LONG_NOTE, angleDeg: 7.5, isFavorite: true });
  });
  await getButton(page, 'OK').click();

  await chooseBackup(page, zipBytes);
  await captureText(page, 'backup-changes', 'Import this backup?');
  const keepOption = page.getByRole('radio', { name: /^On this phone/ }).last();
  await keepOption.click();
  await captureState(page, 'backup-changes-kept', { subject: keepOption });
  await getButton(page, 'Import').click();
  await captureText(page, 'backup-changes-imported', '1 entry kept as on this phone');
});

test('backup-prompt', async ({ page }) => {
  await openApp(page, '/?purchased=monthly&entryCount=30');
  const button = getButton(page, 'Back up');
  await captureState(page, 'backup-prompt', { subject: button });
});

test('backup-cancel', async ({ page }) => {
  await openApp(page, SETTINGS_URL);
  const zipBytes = await downloadBackup(page);
  await getButton(page, 'OK').click();
  await deleteAllEntries(page);
  await captureText(page, 'backup-empty', 'Last backup: today');

  await pauseAtCheck(page);
  await chooseBackup(page, zipBytes);
  await captureText(page, 'backup-checking', 'Checking photos…');
  await setArchiveCondition(page, 'working');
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
    ['nested', zipSync({ 'Evenline-backup-1.zip': zipBytes }), /inside this zip/],
    ['encoding', zipSync({ 'journal.json': Buffer.from('{}', 'utf16le') }), /isn't UTF-8/],
    ['syntax', zipSync({ 'journal.json': strToU8('{,}') }), /has a mistake/],
    ['invalid-records', setFields({ entries: [{}] }), /entries can't be read/],
    ['newer', setFields({ version: 3 }), /newer Evenline/],
    ['too-large', setFields({ entries: Array(50_001).fill(0) }), /too large/],
    ['unsupported', encryptedBytes, /can't be opened/],
  ]) {
    await getButton(page, 'OK').click();
    // A dialog that reopens while it fades out is mounted again.
    await getButton(page, 'OK').waitFor({ state: 'detached' });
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

test('entry whose photo is missing', async ({ page }) => {
  await openApp(page, '/?entryCount=1');
  await movePhotosToRecovery(page, 1);
  await openApp(page, '/');
  await getButton(page, /^Latest entry/).click();
  await captureText(page, 'entry-missing-photo', /^The full-size photo is missing/);
  await getButton(page, 'More').click();
  await getButton(page, 'Export').click();
  await captureText(page, 'export-missing-photo', "This photo couldn't be opened");
});
