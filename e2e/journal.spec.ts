import { expect, test } from '@playwright/test';

import {
  chooseFile,
  createPhotoFile,
  getButton,
  getNoteInput,
  getVisibleText,
  openApp,
} from './support/app';

const TILT_LABEL = 'Tilted 2.3 degrees clockwise';

/** Saves a photo with the note "Windy" into an empty journal. */
async function saveWindyEntry(page) {
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ angleDeg: -2.3 }));
  await getNoteInput(page).fill('Windy');
  await getButton(page, 'Save').click();
  await getVisibleText(page, '2 of 3 free entries left').waitFor();
}

/** A new user's first visit: saves an entry, reloads, and opens it from the wall. */
async function saveAndReopenEntry(page) {
  await saveWindyEntry(page);
  await page.reload();
  await getButton(page, 'Year wall').click();
  await page.getByTestId('wall-tile').click();
  await getButton(page, 'Edit note').waitFor();
}

function expectFullSizePhoto(page) {
  const image = page.getByTestId('photo-viewer').locator('img').last();
  return expect(image).toHaveJSProperty('naturalWidth', 1280);
}

test("Home has the theme's styles", async ({ page }) => {
  await openApp(page);

  await expect(page.getByRole('heading', { name: 'Evenline' })).toHaveCSS(
    'color',
    'rgb(250, 250, 250)',
  );
});

test('a picked JPEG gets its badge', async ({ page }) => {
  await openApp(page);

  await chooseFile(page, await createPhotoFile({ angleDeg: -2.3 }));

  await expect(getVisibleText(page, TILT_LABEL)).toBeVisible();
});

test('a saved entry is on Home after a reload', async ({ page }) => {
  await saveWindyEntry(page);

  await page.reload();

  await expect(getButton(page, /^Latest entry/)).toContainText(TILT_LABEL);
});

test('the wall has a tile for a saved entry after a reload', async ({ page }) => {
  await saveWindyEntry(page);
  await page.reload();

  await getButton(page, 'Year wall').click();

  await expect(page.getByTestId('wall-tile')).toContainText('2.3°');
});

test('the detail screen shows the note', async ({ page }) => {
  await saveAndReopenEntry(page);

  await expect(getVisibleText(page, 'Windy')).toBeVisible();
});

test('the detail screen shows the full-size photo', async ({ page }) => {
  await saveAndReopenEntry(page);

  await expectFullSizePhoto(page);
});

test('a first visit sends no request beyond localhost', async ({ page, context }) => {
  const hostnames = new Set();
  context.on('request', (request) => hostnames.add(new URL(request.url()).hostname));
  page.on('websocket', (socket) => hostnames.add(new URL(socket.url()).hostname));

  await saveAndReopenEntry(page);
  await expectFullSizePhoto(page);

  // A blob: or data: URL has no hostname.
  expect([...hostnames].filter(Boolean)).toEqual(['localhost']);
});

test('a first visit raises no error', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await saveAndReopenEntry(page);
  await expectFullSizePhoto(page);

  expect(errors).toEqual([]);
});
