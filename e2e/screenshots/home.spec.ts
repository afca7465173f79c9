import { test } from '@playwright/test';

import { chooseFile, createPhotoFile, getButton, openApp } from '../support/app';
import { captureState } from './captureState';

test('first launch', async ({ page }) => {
  await openApp(page, '/?photoAccess=denied');
  await captureState(page, 'home-empty');
  await getButton(page, "Today's horizon").click();
  await captureState(page, 'home-access-denied');
});

test('free journal', async ({ page }) => {
  await openApp(page, '/?entryCount=1');
  await captureState(page, 'home-free');
});

for (const [shape, width, height] of [
  ['tall', 720, 1280],
  ['panorama', 2000, 500],
]) {
  test(`today logged with a ${shape} photo`, async ({ page }) => {
    await openApp(page, '/?entryCount=2');
    await chooseFile(page, await createPhotoFile({ width, height }));
    await getButton(page, 'Save').click();
    await getButton(page, /^Latest entry/).waitFor();
    await captureState(page, `home-logged-${shape}`);
  });
}

test('paid journal', async ({ page }) => {
  await openApp(page, '/?entryCount=1100&purchased=annual');
  await captureState(page, 'home-paid');
  await captureState(page, 'home-memory', { subject: getButton(page, /^One year ago today/) });
  await getButton(page, /^On this day/).click();
  await captureState(page, 'memories');
});

test('no memories', async ({ page }) => {
  await openApp(page, '/memories');
  await captureState(page, 'memories-empty');
});
