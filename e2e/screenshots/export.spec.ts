import { test } from '@playwright/test';

import { chooseFile, createPhotoFile, getButton, getNoteInput, openApp } from '../support/app';
import { captureState } from './captureState';

async function openExport(page, url, sceneOptions, note) {
  await openApp(page, url);
  await chooseFile(page, await createPhotoFile(sceneOptions));
  await getNoteInput(page).fill(note);
  await getButton(page, 'Save').click();
  await getButton(page, /^Latest entry/).click();
  await getButton(page, 'More').click();
  await page.getByText('Export', { exact: true }).click();
}

async function captureFormat(page, formatLabel, name) {
  await page.getByRole('radio', { name: formatLabel }).click();
  await page.getByAltText(`${formatLabel} image`).waitFor();
  await captureState(page, name);
}

test('formats', async ({ page }) => {
  const note = 'Pulled over on the way home. The whole sky went orange for four minutes 🌅';
  await openExport(page, '/?purchased=annual', { horizonY: 0.75 }, note);
  for (const formatLabel of ['Measured', 'Straightened', 'Plain', 'Postcard']) {
    await captureFormat(page, formatLabel, `export-${formatLabel.toLowerCase()}`);
  }
});

test('a panorama with an Arabic note, on the free plan', async ({ page }) => {
  await openExport(page, '/', { width: 2400, height: 480 }, 'بحر هادئ في الصباح 🌊');
  await captureFormat(page, 'Measured', 'export-panorama');
  await captureFormat(page, 'Postcard', 'export-panorama-postcard');
});
