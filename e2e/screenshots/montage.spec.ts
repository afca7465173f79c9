import { test } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { captureState } from './captureState';

/** Each viewport size renders its own images. */
const RENDER_DURATION_MS = 4000;

function captureMontage(page, name) {
  return captureState(page, name, { prepareState: () => page.waitForTimeout(RENDER_DURATION_MS) });
}

function selectTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

for (const entryCount of [0, 1, 3]) {
  test(`month with ${entryCount} entries`, async ({ page }) => {
    await openApp(page, `/montage?entryCount=${entryCount}`);
    await captureMontage(page, `montage-month-${entryCount}`);
  });
}

test('earlier month without entries', async ({ page }) => {
  await openApp(page, '/montage?month=2025-02');
  await captureMontage(page, 'montage-month-empty');
});

test('export of a month without entries', async ({ page }) => {
  await openApp(page, '/montage/export?month=2025-02&format=panorama');
  await captureState(page, 'montage-export-empty');
});

test('export on the free plan', async ({ page }) => {
  await openApp(page, '/montage/export?entryCount=3');
  await captureMontage(page, 'montage-export-locked');
});

test('full month and year', async ({ page }) => {
  await openApp(page, '/montage?entryCount=740&purchased=annual');
  await selectTab(page, 'Year');
  await captureMontage(page, 'montage-current-year');
  await getButton(page, 'Previous year').click();
  await captureMontage(page, 'montage-year');
  await selectTab(page, 'Month');
  await captureMontage(page, 'montage-month');
});

test('playback', async ({ page }) => {
  await openApp(page, '/montage?entryCount=40');
  await getButton(page, 'Previous month').click();
  await getButton(page, /^Play \d/).click();
  await getButton(page, 'Pause').click();
  await captureMontage(page, 'montage-playback');
});

test('playback with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/montage?entryCount=40');
  await getButton(page, 'Previous month').click();
  await getButton(page, /^Play \d/).click();
  await captureMontage(page, 'montage-playback-manual');
});

test('export', async ({ page }) => {
  await openApp(page, '/montage?entryCount=120&purchased=annual');
  await getButton(page, 'Previous month').click();
  await getButton(page, 'Export').click();
  for (const format of ['Panorama', 'Wallpaper', 'Poster']) {
    await selectTab(page, format);
    await captureMontage(page, `montage-export-${format.toLowerCase()}`);
  }
  await captureState(page, 'montage-export-progress', {
    prepareState: async () => {
      const shareButton = getButton(page, 'Share poster');
      if (await shareButton.isVisible()) await shareButton.click();
    },
  });
});
