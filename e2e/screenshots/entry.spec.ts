import { test } from '@playwright/test';

import { getButton, getNoteInput, openApp } from '../support/app';
import { openSampleEntry, SAMPLE_INDEXES, saveNote } from '../support/entry';
import { captureState } from './captureState';
import { LONG_NOTE } from './longNote';

const RESIZE_DURATION_MS = 500;

test('paid entry', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.landscape, '&purchased=annual');
  await getButton(page, 'Add to favourites').click();
  await captureState(page, 'entry');
  await page.getByRole('switch', { name: 'Straighten' }).click();
  await captureState(page, 'entry-straightened');
  await getButton(page, 'Delete').click();
  await captureState(page, 'entry-delete');
});

test('menu and its editors', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.estimate);
  await captureState(page, 'entry-estimate');
  await getButton(page, 'More').click();
  await captureState(page, 'entry-menu');
  await getButton(page, 'Change date').click();
  await captureState(page, 'entry-date');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Adjust tilt').click();
  await captureState(page, 'entry-adjust');
});

test('zoom', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.landscape);
  const photo = page.getByRole('img', { name: 'Photo with its horizon line' });
  await captureState(page, 'entry-zoomed', {
    prepareState: async () => {
      // A resize resets the zoom.
      await page.waitForTimeout(RESIZE_DURATION_MS);
      if ((await page.getByTestId('zoomed-line').count()) === 0) await photo.dblclick();
    },
  });
});

test('hidden controls', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.landscape);
  await page.getByRole('img', { name: 'Photo with its horizon line' }).click();
  await getButton(page, 'Share').waitFor({ state: 'hidden' });
  await captureState(page, 'entry-controls-hidden');
});

test('portrait photo with a full note, with Share locked', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.tallPortrait);
  await saveNote(page, LONG_NOTE);
  await captureState(page, 'entry-portrait-locked');
  await getButton(page, 'Read more').click();
  await captureState(page, 'entry-note-expanded');
  await getButton(page, 'Edit note').click();
  await captureState(page, 'entry-edit');
  await getNoteInput(page).fill(`Changed. ${LONG_NOTE}`);
  await captureState(page, 'entry-edit-cut');
  await getNoteInput(page).fill('Changed');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').waitFor();
  await captureState(page, 'entry-discard');
});

test('panorama without a note', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.panorama);
  await captureState(page, 'entry-panorama');
});

test('unknown id', async ({ page }) => {
  await openApp(page, '/entry/unknown');
  await captureState(page, 'entry-unknown');
});
