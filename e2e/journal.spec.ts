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

// One page, as a new user's first visit: each test continues where the previous one ended.
test.describe.configure({ mode: 'serial' });

const hostnames = new Set();
const errors = [];
let page;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  page.context().on('request', (request) => hostnames.add(new URL(request.url()).hostname));
  page.on('websocket', (socket) => hostnames.add(new URL(socket.url()).hostname));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await openApp(page);
});

test.afterAll(() => page.close());

test("Home has the theme's styles", async () => {
  await expect(page.getByRole('heading', { name: 'Evenline' })).toHaveCSS(
    'color',
    'rgb(250, 250, 250)',
  );
});

test('a picked JPEG gets its badge', async () => {
  await chooseFile(page, await createPhotoFile({ angleDeg: -2.3 }));

  await expect(getVisibleText(page, TILT_LABEL)).toBeVisible();
});

test('the saved entry is on Home after a reload', async () => {
  await getNoteInput(page).fill('Windy');
  await getButton(page, 'Save').click();
  await getVisibleText(page, '2 of 3 free entries left').waitFor();
  await page.reload();

  await expect(getButton(page, /^Latest entry/)).toContainText(TILT_LABEL);
});

test('the wall has its tile', async () => {
  await getButton(page, 'Year wall').click();

  await expect(page.getByTestId('wall-tile')).toContainText('2.3°');
});

test('the detail screen shows its note and full-size photo', async () => {
  await page.getByTestId('wall-tile').click();

  await expect(getVisibleText(page, 'Windy')).toBeVisible();
  await expect(page.getByTestId('photo-viewer').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1280,
  );
});

test('no request left localhost', () => {
  // A blob: or data: URL has no hostname.
  expect([...hostnames].filter(Boolean)).toEqual(['localhost']);
});

test('the page raised no error', () => {
  expect(errors).toEqual([]);
});
