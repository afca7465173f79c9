import path from 'node:path';

import { test } from '@playwright/test';
import sharp from 'sharp';

import { chooseFile, createPhotoFile, getButton, getNoteInput, openApp } from '../support/app';
import { ROOT_DIRECTORY } from '../support/baseConfig';

const IMAGE_LOAD_DURATION_MS = 1500;

test.use({ deviceScaleFactor: 1.5 });

test('row of screens for the README', async ({ page }) => {
  const screens = [];
  async function captureScreen() {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(IMAGE_LOAD_DURATION_MS);
    screens.push(await page.screenshot());
  }

  await openApp(page, '/?entryCount=400&purchased=annual');
  await captureScreen();
  await chooseFile(page, await createPhotoFile({ angleDeg: -4.8, seed: 3 }));
  await getNoteInput(page).fill('Windy');
  await captureScreen();
  await getButton(page, 'Save').click();
  await getButton(page, 'Year wall').click();
  await captureScreen();
  await getButton(page, 'Back').click();
  await getButton(page, 'Insights').click();
  await getButton(page, 'Previous year').click();
  await captureScreen();

  await sharp(screens, { join: { across: screens.length, shim: 16, background: '#262626' } })
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toFile(path.join(ROOT_DIRECTORY, 'output/screens.jpg'));
});
