import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { createRandomGenerator } from '../dev/scenes/random';
import { measureHorizonOffset } from '../tests/support/montagePixels';
import { chooseFile, createPhotoFile, getButton, openApp } from './support/app';

const DAY_COUNT = 7;
const LAST_DAY = 28;

/** Adds seas with random tilts and heights, which the real detector measures, to February 2026. */
async function addSeas(page) {
  const getRandom = createRandomGenerator(16);
  const photos = Array.from({ length: DAY_COUNT }, (_, index) =>
    createPhotoFile({
      seed: index,
      angleDeg: getRandom(-10, 10),
      horizonY: getRandom(0.25, 0.75),
      exif: { IFD2: { DateTimeOriginal: `2026:02:${LAST_DAY - index} 12:00:00` } },
    }),
  );
  await openApp(page, '/?purchased=annual');
  await chooseFile(page, await Promise.all(photos), 'Add past days');
  await getButton(page, `Save ${DAY_COUNT} horizons`).click();
  await getButton(page, 'Show on the wall').waitFor();
}

/** Returns the largest distance of the horizon from the middle row, in the columns of `element`. */
async function measureMaxOffset(page, element, columns) {
  const screenshot = await page.screenshot({ clip: await element.boundingBox() });
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Math.max(...columns.map((x) => Math.abs(measureHorizonOffset({ data, ...info }, x))));
}

test("every slice's horizon is within 1 px of the month's middle row", async ({ page }) => {
  await addSeas(page);
  await openApp(page, '/montage?month=2026-02');
  const image = page.getByTestId('month-panorama').locator('img').last();
  // The 21 missed days take the first 90 px, and each photo 300 / 7.
  const columns = Array.from({ length: DAY_COUNT }, (_, index) =>
    Math.round(105 + (300 * index) / DAY_COUNT),
  );
  await expect.poll(() => measureMaxOffset(page, image, columns)).toBeLessThan(1);
});

test('the horizon stays within 1 px of the middle row during playback', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await addSeas(page);
  await openApp(page, '/montage/play?period=2026-02');
  const stage = page.getByTestId('playback-stage');
  for (let day = LAST_DAY - DAY_COUNT + 1; day <= LAST_DAY; day++) {
    await page.getByRole('heading', { name: `${day} February` }).waitFor();
    await expect.poll(() => measureMaxOffset(page, stage, [30, 190, 350])).toBeLessThan(1);
    if (day < LAST_DAY) await getButton(page, 'Next day').click();
  }
});
