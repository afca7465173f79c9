import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, openApp } from './support/app';

const PHOTO_CENTER = { x: 195, y: 330 };

async function openNewestEntry(page) {
  await openApp(page, '/?entryCount=2');
  await getButton(page, /^Latest entry/).click();
  await expect.poll(() => getOverlayWidth(page)).toBe(390);
}

function getOverlayBounds(page) {
  return page.getByTestId('photo-viewer').getByTestId('horizon-overlay').boundingBox();
}

async function getOverlayWidth(page) {
  return Math.round((await getOverlayBounds(page)).width);
}

async function zoomByDoubleTap(page) {
  await page.mouse.dblclick(PHOTO_CENTER.x, PHOTO_CENTER.y);
  await expect.poll(() => getOverlayWidth(page)).toBe(3 * 390);
}

async function swipeLeft(page) {
  await page.mouse.move(330, PHOTO_CENTER.y);
  await page.mouse.down();
  await page.mouse.move(90, PHOTO_CENTER.y, { steps: 8 });
  await page.mouse.up();
}

test('a swipe shows the older entry', async ({ page }) => {
  await openNewestEntry(page);
  await swipeLeft(page);

  await expect(getVisibleText(page, 'First walk after the storm')).toBeVisible();
});

test('a swipe on a photo zoomed by double tap pans it and stays on the entry', async ({ page }) => {
  await openNewestEntry(page);
  await zoomByDoubleTap(page);
  await swipeLeft(page);

  // The drag pans the photo from its centred position at x = -390.
  await expect.poll(async () => (await getOverlayBounds(page)).x).toBeLessThan(-500);
  await expect(getButton(page, 'Newer entry')).toBeDisabled();
});

test('the overlay follows a pinch', async ({ page, context }) => {
  await openNewestEntry(page);
  const session = await context.newCDPSession(page);
  const getTouchPoints = (offsetX) =>
    [-offsetX, offsetX].map((dx, id) => ({ id, x: PHOTO_CENTER.x + dx, y: PHOTO_CENTER.y }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(30),
  });
  for (const offsetX of [45, 60, 90, 120, 150]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offsetX),
    });
  }

  await expect.poll(() => getOverlayWidth(page)).toBeGreaterThan(500);
});

test('the wall is still at the chosen month after a visit to an entry', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 10, 12));
  await openApp(page, '/wall?entryCount=150');
  await getButton(page, 'Jump to a month').click();
  await getButton(page, 'October 2026').click();
  await getButton(page, /^29 October 2026/).click();
  await getButton(page, 'Edit note').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'October 2026', exact: true })).toBeInViewport();
});
