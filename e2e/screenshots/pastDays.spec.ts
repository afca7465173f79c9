import { test } from '@playwright/test';

import { chooseFile, createPhotoFile, getButton, openApp } from '../support/app';
import { captureState } from './captureState';

function createDatedPhoto(day, options = {}) {
  const exif = { IFD2: { DateTimeOriginal: `2025:12:${day} 17:30:00` } };
  const scene = { seed: day, angleDeg: (day % 5) - 2, horizonY: 0.3 + (day % 4) / 8 };
  return createPhotoFile({ exif, width: 960, height: 640, ...scene, ...options });
}

/** One row of each kind: measured, refused, duplicate, undated and unreadable. */
function createPhotos() {
  return Promise.all([
    createDatedPhoto(19),
    createDatedPhoto(20, { kind: 'ridge' }),
    createDatedPhoto(21, { kind: 'face' }),
    createDatedPhoto(22),
    createDatedPhoto(22),
    createDatedPhoto(23, { kind: 'skyline' }),
    createDatedPhoto(24, { exif: undefined }),
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
  ]);
}

test('review and save', async ({ page }) => {
  await openApp(page, '/?purchased=annual');
  await chooseFile(page, await createPhotos(), 'Add past days');
  await getButton(page, 'Choose a date').waitFor();
  await captureState(page, 'past-days');
  await captureState(page, 'past-days-undated', { subject: getButton(page, 'Choose a date') });

  await getButton(page, 'Add a note').first().click();
  await page.keyboard.type('First evening');
  await captureState(page, 'past-days-note');

  await getButton(page, 'Close').click();
  await captureState(page, 'past-days-discard');

  await getButton(page, 'Keep editing').click();
  await getButton(page, /^Save \d/).click();
  await getButton(page, 'Show on the wall').waitFor();
  await captureState(page, 'past-days-saved');
});

test('over the free quota', async ({ page }) => {
  await openApp(page, '/');
  await chooseFile(page, await createPhotos(), 'Add past days');
  await page.getByText(/needs the paid plan/).waitFor();
  await captureState(page, 'past-days-quota');
});

test('measuring', async ({ page }) => {
  await openApp(page, '/?decoder=hanging');
  await chooseFile(page, await createPhotos(), 'Add past days');
  await captureState(page, 'past-days-measuring');
  await getButton(page, 'Try again').first().waitFor();
  await captureState(page, 'past-days-timeout');
});

test('full disk', async ({ page }) => {
  await openApp(page, '/?purchased=annual&storage=full');
  await chooseFile(page, [await createDatedPhoto(19), await createDatedPhoto(22)], 'Add past days');
  await captureState(page, 'past-days-storage-full', {
    prepareState: () => getButton(page, 'Save 2 horizons').click(),
  });
});

test('no photos', async ({ page }) => {
  await openApp(page, '/past-days');
  await captureState(page, 'past-days-empty');
});
