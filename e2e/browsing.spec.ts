import { expect, test } from '@playwright/test';

import { chooseFile, createPhotoFile, getButton, openApp } from './support/app';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const LAYOUT_DURATION_MS = 1000;

test.beforeEach(({ page }) => page.clock.setSystemTime(new Date(2027, 0, 10, 12)));

function getMonthHeader(page, monthName) {
  return page.getByRole('button', { name: new RegExp(`^${monthName}, \\d+ horizons`) });
}

/** Waits for the dialog to close, because Playwright scrolls the wall to retry a blocked click. */
async function jumpToMonth(page, monthName) {
  await getButton(page, 'Jump to a month').click();
  await getButton(page, monthName).click();
  await getButton(page, monthName).waitFor({ state: 'detached' });
}

async function openWallAtJuly2025(page) {
  await openApp(page, '/wall?entryCount=1000');
  await jumpToMonth(page, 'July 2025');
  await expect(getMonthHeader(page, 'July 2025')).toBeInViewport();
}

/** Resolves once the wall has reacted, so that no assertion passes on the previous layout. */
async function rotateViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DURATION_MS);
}

test('the wall stays at its month when the phone is turned, and turned back', async ({ page }) => {
  await openWallAtJuly2025(page);

  for (const viewport of [LANDSCAPE, PORTRAIT, LANDSCAPE, PORTRAIT]) {
    await rotateViewport(page, viewport);
    await expect(getMonthHeader(page, 'July 2025')).toBeInViewport();
  }
});

test('the wall stays at its month when the phone is turned on an entry', async ({ page }) => {
  await openWallAtJuly2025(page);
  await getButton(page, /^30 July 2025/).click();
  await getButton(page, 'Edit note').waitFor();
  await rotateViewport(page, LANDSCAPE);
  await getButton(page, 'Back').click();

  await expect(getMonthHeader(page, 'July 2025')).toBeInViewport();
});

test('the wall is still at the chosen month after a visit to an entry', async ({ page }) => {
  await openApp(page, '/wall?entryCount=150');
  await jumpToMonth(page, 'October 2026');
  await getButton(page, /^29 October 2026/).click();
  await getButton(page, 'Edit note').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'October 2026', exact: true })).toBeInViewport();
});

test('the wall stays at its month when Search is cancelled', async ({ page }) => {
  await openWallAtJuly2025(page);
  await getButton(page, 'Search').click();
  await page.getByPlaceholder('Notes or dates').fill('fog');
  await getButton(page, 'Cancel').click();

  await expect(getMonthHeader(page, 'July 2025')).toBeInViewport();
});

test('a link to a distant month opens the wall at that month', async ({ page }) => {
  await openApp(page, '/wall?entryCount=1000&month=2024-07');

  await expect(getMonthHeader(page, 'July 2024')).toBeInViewport();
});

for (const [width, height] of [
  [1200, 800],
  [720, 1280],
  [1600, 400],
]) {
  test(`Home shows a ${width}×${height} photo in its own shape`, async ({ page }) => {
    await openApp(page);
    await chooseFile(page, await createPhotoFile({ width, height }));
    await getButton(page, 'Save').click();
    const box = await page.getByTestId('latest-photo').boundingBox();

    expect(box.width / box.height).toBeCloseTo(width / height, 1);
  });
}

test("the week's days are 48 pt targets on a phone that is 360 pt wide", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openApp(page, '/?entryCount=1');
  const box = await getButton(page, 'Add a horizon for 10 January').boundingBox();

  expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(48);
});
