import { test } from '@playwright/test';

import { chooseFile, createPhotoFile, getButton, getNoteInput, openApp } from '../support/app';
import { captureState } from './captureState';
import { LONG_NOTE } from './longNote';

async function openNewEntry(page, sceneOptions, note) {
  await openApp(page);
  await chooseFile(page, await createPhotoFile(sceneOptions));
  await getNoteInput(page).fill(note);
  await getButton(page, 'Save').click();
  await getButton(page, /^Latest entry/).click();
}

test('paid entry', async ({ page }) => {
  await openApp(page, '/wall?entryCount=6&purchased=annual');
  await page.getByTestId('wall-tile').nth(4).click();
  await captureState(page, 'entry');
  await page.getByRole('switch', { name: 'Straighten' }).click();
  await captureState(page, 'entry-straightened');
  await getButton(page, 'Delete').click();
  await captureState(page, 'entry-delete');
});

test('portrait photo with a full note, with Share locked', async ({ page }) => {
  await openNewEntry(page, { angleDeg: 12.4, width: 900, height: 1600 }, LONG_NOTE);
  await captureState(page, 'entry-portrait-locked');
  await getButton(page, 'Edit note').click();
  await captureState(page, 'entry-edit');
  await getNoteInput(page).fill('Changed');
  await getButton(page, 'Back').click();
  await captureState(page, 'entry-discard');
});

test('panorama without a note', async ({ page }) => {
  await openNewEntry(page, { angleDeg: 0, width: 3000, height: 600 }, '');
  await captureState(page, 'entry-panorama');
});

test('unknown id', async ({ page }) => {
  await openApp(page, '/entry/unknown');
  await captureState(page, 'entry-unknown');
});
