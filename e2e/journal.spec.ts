import { expect, test } from '@playwright/test';

import {
  chooseFile,
  createPhotoFile,
  getButton,
  getNoteInput,
  getVisibleText,
  openPreview,
} from './support/preview';

const TILT_LABEL = 'Tilted 2.3 degrees clockwise';

async function saveEntry(page) {
  await openPreview(page);
  await chooseFile(page, await createPhotoFile({ angleDeg: -2.3 }));
  await expect(getVisibleText(page, TILT_LABEL)).toBeVisible();
  await getNoteInput(page).fill('Windy');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '2 of 3 free entries left')).toBeVisible();
}

async function browseToEntry(page) {
  await expect(getButton(page, /^Latest entry/)).toContainText(TILT_LABEL);
  await getButton(page, 'Year wall').click();
  await expect(page.getByTestId('wall-tile')).toContainText('2.3°');
  await page.getByTestId('wall-tile').click();
  await expect(getVisibleText(page, 'Windy')).toBeVisible();
}

test('a picked photo is on Home, the wall and the detail screen after a reload', async ({
  page,
}) => {
  await saveEntry(page);
  await page.reload();
  await browseToEntry(page);

  await expect(page.getByTestId('photo-viewer').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1280,
  );
});

test('no request leaves localhost', async ({ page, context }) => {
  const hostnames = new Set();
  context.on('request', (request) => hostnames.add(new URL(request.url()).hostname));
  page.on('websocket', (socket) => hostnames.add(new URL(socket.url()).hostname));

  await saveEntry(page);
  await page.reload();
  await browseToEntry(page);

  // A blob: or data: URL has no hostname.
  expect([...hostnames].filter(Boolean)).toEqual(['localhost']);
});

test('saving and browsing raise no error', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await saveEntry(page);
  await browseToEntry(page);

  expect(errors).toEqual([]);
});
