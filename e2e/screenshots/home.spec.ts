import { test } from '@playwright/test';

import { getButton, openApp } from '../support/app';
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

test('paid journal', async ({ page }) => {
  await openApp(page, '/?entryCount=400&purchased=annual');
  await captureState(page, 'home-paid');
});
