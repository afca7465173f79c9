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

function waitForSweep(page, degrees) {
  return page.getByTestId('draft-readout').getByText(degrees).waitFor();
}

test('result', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ angleDeg: -4.8, horizonY: 0.68, seed: 4 }));
  await getNoteInput(page).fill('Windy');
  await waitForSweep(page, '4.8°');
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
  await getButton(page, 'Adjust').click();
  await getButton(page, 'Turn the line clockwise').click();
  await captureState(page, 'adjust-portrait');
  await getButton(page, 'Done').click();
  await waitForSweep(page, '12.3°');
  await captureState(page, 'preview-portrait-adjusted');
  await getNoteInput(page).fill(LONG_NOTE);
  await captureState(page, 'preview-full-note', { subject: page.getByText('280 / 280') });
});

test('panorama on a full disk', async ({ page }) => {
  await openApp(page, '/?storage=full');
  await chooseFile(page, await createPhotoFile({ angleDeg: 0, width: 3000, height: 600 }));
  await waitForSweep(page, '0.0°');
  await captureState(page, 'preview-level-panorama');
  await captureState(page, 'preview-storage-full', {
    prepareState: () => getButton(page, 'Save').click(),
  });
});

test('Adjust, and a refused photo after a correction', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ horizonY: 0.62 }));
  await getNoteInput(page).fill('Windy');
  await getButton(page, 'Adjust').click();
  await captureState(page, 'adjust');
  await captureState(page, 'adjust-loupe', {
    prepareState: async () => {
      await page.mouse.up();
      await page.getByTestId('right-handle').hover();
      await page.mouse.down();
    },
  });
  await page.mouse.up();
  await getButton(page, 'Done').click();
  await chooseFile(page, await createPhotoFile({ kind: 'face' }), 'Choose another');
  await getVisibleText(page, 'No clear horizon found').waitFor();
  await captureState(page, 'preview-previous-photo');
});

test('an earlier day, and the same photo again', async ({ page }) => {
  const file = await createPhotoFile({
    exif: { IFD2: { DateTimeOriginal: '2025:09:28 07:15:00' } },
  });
  await openApp(page);
  await chooseFile(page, file);
  await getButton(page, /^Use the photo's date/).click();
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureState(page, 'preview-saved-earlier-day');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await chooseFile(page, file);
  await waitForSweep(page, '2.3°');
  await captureState(page, 'preview-duplicate');
});

test('estimate', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ kind: 'ridge', angleDeg: 3 }));
  await page.waitForFunction(() => JSON.parse(localStorage.draft)?.photo?.storedSize);
  // No rendered scene is reliably an estimate, so the persisted draft is made into one.
  await page.evaluate(() => {
    const draft = JSON.parse(localStorage.draft);
    draft.photo.analysis.confidence = 0.35;
    localStorage.draft = JSON.stringify(draft);
  });
  await page.reload();
  await page
    .getByText(/^Estimate/)
    .first()
    .waitFor();
  await captureState(page, 'preview-estimate');
});

test('no horizon and unreadable file', async ({ page }) => {
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ kind: 'face' }));
  await getVisibleText(page, 'No clear horizon found').waitFor();
  await captureState(page, 'preview-no-horizon');
  await getButton(page, 'Point to the horizon').click();
  await captureState(page, 'adjust-point');
  await page.getByRole('slider', { name: 'Point to measure' }).click({ position: { x: 9, y: 9 } });
  await page.getByText(/^No clear edge there/).waitFor();
  await captureState(page, 'adjust-no-edge');
  await getButton(page, 'Close').click();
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

test('a photo that was not stored before the app closed', async ({ page }) => {
  await openApp(page, '/?storage=full');
  await chooseFile(page, await createPhotoFile());
  await getNoteInput(page).fill('Windy');
  await waitForSweep(page, '2.3°');
  await page.waitForFunction(() => JSON.parse(localStorage.draft)?.note === 'Windy');
  await openApp(page, '/?storage=full');
  await getVisibleText(page, 'Choose this photo again').waitFor();
  await captureState(page, 'preview-expired');
});
