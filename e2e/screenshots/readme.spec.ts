import path from 'node:path';

import { test } from '@playwright/test';
import sharp from 'sharp';

import { chooseFile, createPhotoFile, getButton, getNoteInput, openApp } from '../support/app';
import { ROOT_DIRECTORY } from '../support/baseConfig';

const IMAGE_LOAD_DURATION_MS = 4000;
const YEAR_RENDER_DURATION_MS = 20_000;

test.use({ deviceScaleFactor: 1.5 });

test('row of screens for the README', async ({ page }) => {
  const screens = [];
  async function captureScreen() {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(IMAGE_LOAD_DURATION_MS);
    screens.push(await page.screenshot());
  }

  await openApp(page, '/?entryCount=730&purchased=annual');
  await chooseFile(page, await createPhotoFile({ angleDeg: -4.8, horizonY: 0.62, seed: 3 }));
  await getNoteInput(page).fill('Windy');
  await captureScreen();
  await getButton(page, 'Save').click();
  await captureScreen();
  const lastYear = new Date().getFullYear() - 1;
  await openApp(page, `/montage?month=${lastYear}-10`);
  await captureScreen();
  await page.getByRole('tab', { name: 'Year' }).click();
  await page.waitForTimeout(YEAR_RENDER_DURATION_MS);
  await captureScreen();

  await sharp(screens, { join: { across: screens.length, shim: 16, background: '#262626' } })
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toFile(path.join(ROOT_DIRECTORY, 'output/screens.jpg'));
});
