import { test } from '@playwright/test';

import {
  chooseFile,
  createPhotoFile,
  getButton,
  getNoteInput,
  getVisibleText,
  openApp,
} from '../support/app';
import { captureState } from './captureState';
import { LONG_NOTE } from './longNote';

test('result', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ angleDeg: -4.8, seed: 4 }));
  await getNoteInput(page).fill('Windy');
  await captureState(page, 'preview-result');
  await getButton(page, /^Date/).click();
  await captureState(page, 'preview-date-picker');
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel').click();
  await captureState(page, 'preview-discard');
});

test('portrait photo with a correction, a photo date and a full note', async ({ page }) => {
  const exif = { IFD2: { DateTimeOriginal: '2025:09:28 07:15:00' } };
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ angleDeg: 12.4, width: 900, height: 1600, exif }));
  await getButton(page, 'Turn the line clockwise').click();
  await captureState(page, 'preview-portrait-adjusted');
  await getNoteInput(page).fill(LONG_NOTE);
  await captureState(page, 'preview-full-note', () =>
    page.getByText('280 / 280').scrollIntoViewIfNeeded(),
  );
});

test('panorama on a full disk', async ({ page }) => {
  await openApp(page, '/?storage=full');
  await chooseFile(page, await createPhotoFile({ angleDeg: 0, width: 3000, height: 600 }));
  await getButton(page, 'Save').waitFor();
  await captureState(page, 'preview-panorama');
  await captureState(page, 'preview-storage-full', () => getButton(page, 'Save').click());
});

test('no horizon and unreadable file', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ kind: 'face' }));
  await getVisibleText(page, 'No clear horizon found').waitFor();
  await captureState(page, 'preview-no-horizon');
  const textFile = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await chooseFile(page, textFile, 'Choose another');
  await captureState(page, 'preview-unreadable');
});

test('spinner and timeout', async ({ page }) => {
  await openApp(page, '/?decoder=hanging');
  await chooseFile(page, await createPhotoFile());
  await captureState(page, 'preview-measuring');
  await getButton(page, 'Try again').waitFor();
  await captureState(page, 'preview-timeout');
});

test('error', async ({ page }) => {
  await openApp(page, '/?decoder=failing');
  await chooseFile(page, await createPhotoFile());
  await captureState(page, 'preview-error');
});
