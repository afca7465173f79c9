import { test } from '@playwright/test';

import { getButton, getNoteInput, openApp } from '../support/app';
import { openSampleEntry, SAMPLE_INDEXES, saveNote } from '../support/entry';
import { captureState } from './captureState';
import { LONG_NOTE } from './longNote';

const PHOTO_POINT = { x: 195, y: 330 };

test('paid favourite', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.favorite, '&purchased=annual');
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

test('zoom and hidden controls', async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.landscape);
  await page.mouse.dblclick(PHOTO_POINT.x, PHOTO_POINT.y);
  await captureState(page, 'entry-zoomed');
  await page.mouse.click(PHOTO_POINT.x, PHOTO_POINT.y);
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
  await getButton(page, 'Back').click();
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
