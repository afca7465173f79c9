import { expect, test } from '@playwright/test';

import { getButton, getVisibleText } from './support/app';
import { openSampleEntry, SAMPLE_INDEXES } from './support/entry';

/** Off the centre of the first sample's photo. */
const TAP_POINT = { x: 120, y: 260 };
const DOUBLE_TAP_SCALE = 3;

function getPhotoBounds(page) {
  return page.getByTestId('photo-viewer').getByTestId('measured-photo').boundingBox();
}

/** Null while a rotation mounts the photo again. `expect.poll` retries a value, but not an error. */
async function getPhotoWidth(page) {
  const bounds = await getPhotoBounds(page);
  return bounds && Math.round(bounds.width);
}

async function openEntry(page, index = SAMPLE_INDEXES.landscape) {
  await openSampleEntry(page, index);
  await expect.poll(() => getPhotoWidth(page)).toBe(390);
}

async function zoomByDoubleTap(page, { x, y } = TAP_POINT) {
  await page.mouse.dblclick(x, y);
  await expect.poll(() => getPhotoWidth(page)).toBe(DOUBLE_TAP_SCALE * 390);
}

async function dragMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 8 });
  await page.mouse.up();
}

function swipeLeft(page) {
  return dragMouse(page, { x: 330, y: TAP_POINT.y }, { x: 90, y: TAP_POINT.y });
}

test('a swipe shows the older entry', async ({ page }) => {
  await openEntry(page);
  await swipeLeft(page);

  await expect(getVisibleText(page, 'First walk after the storm')).toBeVisible();
});

test('a tap on the photo hides the controls', async ({ page }) => {
  await openEntry(page);
  await page.mouse.click(TAP_POINT.x, TAP_POINT.y);

  await expect(getButton(page, 'Share')).toHaveCount(0);
});

test('a double tap keeps the tapped point under the finger', async ({ page }) => {
  await openEntry(page);
  const before = await getPhotoBounds(page);
  await zoomByDoubleTap(page);

  const after = await getPhotoBounds(page);
  expect(after.x + (TAP_POINT.x - before.x) * DOUBLE_TAP_SCALE).toBeCloseTo(TAP_POINT.x, -0.5);
  expect(after.y + (TAP_POINT.y - before.y) * DOUBLE_TAP_SCALE).toBeCloseTo(TAP_POINT.y, -0.5);
});

test('the line keeps its width on a zoomed photo', async ({ page }) => {
  await openEntry(page, SAMPLE_INDEXES.levelPortrait);
  await zoomByDoubleTap(page);

  expect((await page.getByTestId('zoomed-line').boundingBox()).height).toBeCloseTo(3.5, 1);
});

test('a swipe on a photo zoomed by double tap pans it and stays on the entry', async ({ page }) => {
  await openEntry(page);
  await zoomByDoubleTap(page);
  const { x } = await getPhotoBounds(page);
  await swipeLeft(page);

  await expect.poll(async () => (await getPhotoBounds(page)).x).toBeLessThan(x - 100);
  await expect(getButton(page, 'Newer entry')).toBeDisabled();
});

test("panning a zoomed panorama stops at the photo's edge", async ({ page }) => {
  await openEntry(page, SAMPLE_INDEXES.panorama);
  const { y, height } = await getPhotoBounds(page);
  const center = { x: 195, y: y + height / 2 };
  await zoomByDoubleTap(page, center);
  await page.mouse.down();
  await page.mouse.move(center.x, 820, { steps: 8 });

  await expect.poll(async () => (await getPhotoBounds(page)).y).toBeCloseTo(y, -0.5);
});

test('a rotation resets the zoom', async ({ page }) => {
  await openEntry(page);
  await zoomByDoubleTap(page);
  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(() => getPhotoWidth(page)).toBe(520);
});

test('a pinch zooms the photo', async ({ page, context }) => {
  await openEntry(page);
  const session = await context.newCDPSession(page);
  const getTouchPoints = (offsetX) =>
    [-offsetX, offsetX].map((dx, id) => ({ id, x: 195 + dx, y: TAP_POINT.y }));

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

  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(500);
});
